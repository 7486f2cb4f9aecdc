import { advice } from './advice';
import { alerts } from './alerts';
import { auth } from './auth';
import { beacons } from './beacons';
import { charts } from './charts';
import { commands } from './commands';
import { common } from './common';
import { danger } from './danger';
import { dogs } from './dogs';
import { dogSelection } from './dogSelection';
import { fences } from './fences';
import { health } from './health';
import { history } from './history';
import { household } from './household';
import { library } from './library';
import { liveMap } from './liveMap';
import { map } from './map';
import { places } from './places';
import { settings } from './settings';
import { shell } from './shell';
import { trainer } from './trainer';
import { vet } from './vet';

/** One namespace per feature. */
export const en = {
  advice,
  alerts,
  auth,
  beacons,
  charts,
  commands,
  common,
  danger,
  dogs,
  dogSelection,
  fences,
  health,
  history,
  household,
  library,
  liveMap,
  map,
  places,
  settings,
  shell,
  trainer,
  vet,
};
