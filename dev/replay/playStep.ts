import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

import type {Core} from '@/core/createCore';
import type {Favourite} from '@/models/Favourite';
import type {LatLon} from '@/models/Geo';
import {SECOND_MS} from '@/utils/time';
import type {FakeClock} from '@test/fakes/FakeClock';
import type {FakePhone} from '@test/fakes/FakePhone';

import type {Step} from './scenario';

const CANVAS = {width: 390, height: 390};

interface Stage {
  core: Core;
  phone: FakePhone;
  clock: FakeClock;
  folder: string;
}

export async function playStep(stage: Stage, step: Step): Promise<void> {
  const {core, phone, clock, folder} = stage;
  if (step.online !== undefined) {
    phone.online.set(step.online);
  }
  if (step.fix) {
    const {accuracy, speed, course} = step.fix;
    phone.beAt(step.fix, {
      accuracyM: known(accuracy) ?? Infinity,
      speedMps: known(speed),
      courseDeg: known(course),
    });
  }
  if (step.touch) {
    await restFingerOn(stage, step.touch);
  }
  if (step.ask) {
    core[step.ask].ask();
  }
  if (step.monitor !== undefined) {
    core.monitor.switchTo(step.monitor);
  }
  if (step.favourite) {
    core.favourites.save({...step.favourite, address: ''});
  }
  if (step.report) {
    core.report.start(favouriteCalled(core, step.report));
  }
  if (step.import) {
    phone.fileToPick = new Uint8Array(
      readFileSync(resolve(folder, step.import)),
    );
    if (await core.transfer.openFile()) {
      core.transfer.confirmImport();
    }
  }
  if (step.download) {
    core.areas.add(
      favouriteCalled(core, step.download.favourite),
      step.download.radiusM,
    );
  }
  await clock.advance(step.wait * SECOND_MS);
}

async function restFingerOn(
  {core: {explore}, clock}: Stage,
  point: LatLon,
): Promise<void> {
  explore.resize(CANVAS);
  explore.open(point);
  explore.resume();
  await clock.advance();
  explore.touch({x: CANVAS.width / 2, y: CANVAS.height / 2});
  await clock.advance(SECOND_MS);
  explore.pause();
}

/** Receivers give a negative number for a reading that they do not have. */
function known(reading: number | null | undefined): number | null {
  return typeof reading === 'number' && reading >= 0 ? reading : null;
}

function favouriteCalled(core: Core, name: string): Favourite {
  const favourite = core.favourites.all.find(other => other.name === name);
  if (!favourite) {
    throw new Error(`The scenario has saved no favourite called ${name}`);
  }
  return favourite;
}
