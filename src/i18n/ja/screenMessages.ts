import { detail } from './detail';
import { privacy } from './privacy';
import { search } from './search';
import { stats } from './stats';
import { sync } from './sync';

export const screenMessages = { detail, privacy, search, stats, sync };
