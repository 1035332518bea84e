import type {AddressService} from '@/ports/AddressService';
import type {Clock} from '@/ports/Clock';

import {Nominatim} from './nominatim/Nominatim';
import {Overpass} from './overpass/Overpass';

export function createOsmService({
  clock,
  appVersion,
}: {
  clock: Clock;
  appVersion: string;
}): AddressService {
  const userAgent = `Hereabouts/${appVersion} (talking street map for blind walkers; app.hereabouts)`;
  const nominatim = new Nominatim(clock, userAgent);
  const overpass = new Overpass(clock, userAgent);
  return {
    search: (text, call) => nominatim.search(text, call),
    reverse: (point, call) => nominatim.reverse(point, call),
    streetsIn: (box, call) => overpass.streetsIn(box, call),
  };
}
