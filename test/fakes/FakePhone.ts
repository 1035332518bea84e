import type {Fix} from '@/models/Fix';
import type {LatLon} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import type {BatteryState} from '@/ports/Battery';
import type {Clock} from '@/ports/Clock';
import type {Vibration} from '@/ports/Haptics';
import type {Ports} from '@/ports/Ports';

import {FakeAddressService} from './FakeAddressService';
import {FakeBackgroundTask} from './FakeBackgroundTask';
import {FakeDisk} from './FakeDisk';
import {FakeEar} from './FakeEar';
import {FakeFlag} from './FakeFlag';
import {FakePermissions} from './FakePermissions';
import {FakeCompass, FakeLocation} from './FakeSensors';

/** A phone that is online, charged, unlocked and allowed to use GPS, until told otherwise. */
export class FakePhone {
  readonly compass = new FakeCompass();
  readonly gps = new FakeLocation();
  readonly inFront = new FakeFlag(true);
  readonly online = new FakeFlag(true);
  readonly permissions = new FakePermissions();
  readonly vibrations: Vibration[] = [];
  readonly sharedFiles: {name: string; text: string}[] = [];
  readonly ear: FakeEar;
  readonly service: FakeAddressService;
  readonly task: FakeBackgroundTask;
  battery: BatteryState = {percent: 80, isCharging: false};
  /** Null is a user who cancels the picker. */
  fileToPick: Uint8Array | null = null;
  usesMetric = true;

  constructor(
    private readonly clock: Clock,
    town: StreetData,
    readonly disk = new FakeDisk(),
  ) {
    this.ear = new FakeEar(clock);
    this.service = new FakeAddressService(clock, town);
    this.task = new FakeBackgroundTask(clock);
  }

  ports(): Ports {
    const {disk} = this;
    return {
      addressService: this.service,
      backgroundTask: this.task,
      battery: {read: async () => this.battery},
      clock: this.clock,
      compass: this.compass,
      device: {appVersion: '1.0.0', usesMetric: this.usesMetric},
      fileExchange: {
        shareGpx: async (name, text) => {
          if (disk.writesLeft <= 0) {
            throw new Error('The disk is full');
          }
          this.sharedFiles.push({name, text});
        },
        pick: async () => {
          const file = this.fileToPick;
          return file && {bytes: file.length, read: async () => file};
        },
      },
      haptics: {play: vibration => this.vibrations.push(vibration)},
      inFront: this.inFront,
      location: this.gps,
      lookups: disk.storeOf(disk.lookups),
      online: this.online,
      permissions: this.permissions,
      records: disk.storeOf(disk.records),
      screenReader: this.ear.screenReader,
      streetFolder: disk.folder(),
      voice: this.ear.voice,
    };
  }

  /** GPS reports this now. The default is someone standing still, with a good signal. */
  beAt({lat, lon}: LatLon, details: Partial<Fix> = {}): void {
    this.gps.report({
      lat,
      lon,
      accuracyM: 8,
      speedMps: 0,
      courseDeg: null,
      takenAt: this.clock.now(),
      ...details,
    });
  }
}
