import {createOsmService} from '@/osm/createOsmService';
import type {AddressService} from '@/ports/AddressService';
import type {Ports} from '@/ports/Ports';
import {FakePhone} from '@test/fakes/FakePhone';
import {oakby} from '@test/towns/oakby';

import {browserClock, browserFiles, keepAcrossReloads} from './browser';

/** The tests' fake phone, on real time, with the browser's files. */
export class BrowserPhone extends FakePhone {
  isLive = false;

  constructor() {
    super(browserClock, oakby().data());
    keepAcrossReloads(this.disk);
    Object.assign(this.permissions, {location: 'notGranted', userAllows: true});
  }

  ports(): Ports {
    const ports = super.ports();
    const live = createOsmService({
      clock: browserClock,
      appVersion: ports.device.appVersion,
    });
    const service = (): AddressService => (this.isLive ? live : this.service);
    return {
      ...ports,
      fileExchange: browserFiles,
      addressService: {
        search: (text, call) => service().search(text, call),
        reverse: (point, call) => service().reverse(point, call),
        streetsIn: (box, call) => service().streetsIn(box, call),
      },
    };
  }
}
