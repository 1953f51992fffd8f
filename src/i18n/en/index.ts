import { backup } from './backup';
import { common } from './common';
import { comparison } from './comparison';
import { detail } from './detail';
import { entry } from './entry';
import { history } from './history';
import { library } from './library';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { schedule } from './schedule';
import { search } from './search';
import { season } from './season';
import { settings } from './settings';
import { stats } from './stats';
import { storage } from './storage';
import { sync } from './sync';
import { undo } from './undo';

export const en = {
  backup,
  common,
  comparison,
  detail,
  entry,
  history,
  library,
  privacy,
  reminders,
  schedule,
  search,
  season,
  settings,
  stats,
  storage,
  sync,
  undo,
};
