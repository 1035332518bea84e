import type {AddressService} from './AddressService';
import type {BackgroundTask} from './BackgroundTask';
import type {Battery} from './Battery';
import type {Clock} from './Clock';
import type {Compass} from './Compass';
import type {FileExchange} from './FileExchange';
import type {Flag} from './Flag';
import type {Folder} from './Folder';
import type {Haptics} from './Haptics';
import type {KeyValueStore} from './KeyValueStore';
import type {LocationSource} from './LocationSource';
import type {Permissions} from './Permissions';
import type {ScreenReader} from './ScreenReader';
import type {Voice} from './Voice';

/** Everything that the core needs from outside. */
export interface Ports {
  addressService: AddressService;
  backgroundTask: BackgroundTask;
  battery: Battery;
  clock: Clock;
  compass: Compass;
  fileExchange: FileExchange;
  haptics: Haptics;
  /** False once the app is hidden or the screen locks. A system dialog leaves it true. */
  inFront: Flag;
  location: LocationSource;
  online: Flag;
  permissions: Permissions;
  screenReader: ScreenReader;
  voice: Voice;
  /** Favourites, settings and offline areas. */
  records: KeyValueStore;
  /** The address cache. */
  lookups: KeyValueStore;
  streetFolder: Folder;
  device: {appVersion: string; usesMetric: boolean};
}
