import { alerts } from './alerts';
import { auth } from './auth';
import { commands } from './commands';
import { common } from './common';
import { dogs } from './dogs';
import { fences } from './fences';
import { liveMap } from './liveMap';
import { map } from './map';
import { settings } from './settings';
import { shell } from './shell';

/** One namespace per feature. */
export const en = { alerts, auth, commands, common, dogs, fences, liveMap, map, settings, shell };
