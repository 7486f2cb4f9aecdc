import { alerts } from './alerts';
import { auth } from './auth';
import { charts } from './charts';
import { commands } from './commands';
import { common } from './common';
import { dogs } from './dogs';
import { dogSelection } from './dogSelection';
import { fences } from './fences';
import { health } from './health';
import { liveMap } from './liveMap';
import { map } from './map';
import { settings } from './settings';
import { shell } from './shell';

/** One namespace per feature. */
export const en = {
  alerts,
  auth,
  charts,
  commands,
  common,
  dogs,
  dogSelection,
  fences,
  health,
  liveMap,
  map,
  settings,
  shell,
};
