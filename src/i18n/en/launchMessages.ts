import { backup } from './backup';
import { common } from './common';
import { entry } from './entry';
import { library } from './library';
import { schedule } from './schedule';
import { settings } from './settings';
import { storage } from './storage';

export const launchMessages = { backup, common, entry, library, schedule, settings, storage };
