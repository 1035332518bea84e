import {readFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';

import {speakingAtom} from '@/atoms/speech';
import {createCore} from '@/core/createCore';
import {readStreetReply} from '@/osm/overpass/readReply';
import {FakeClock} from '@test/fakes/FakeClock';
import {FakePhone} from '@test/fakes/FakePhone';
import {readTownFile} from '@test/towns/readTownFile';

import {playStep} from './playStep';
import {scenarioSchema} from './scenario';

async function replay(path: string | undefined): Promise<void> {
  if (!path) {
    throw new Error('Usage: npm run -s replay -- SCENARIO.json');
  }
  const {town, steps} = scenarioSchema.parse(
    JSON.parse(readFileSync(path, 'utf8')),
  );
  const folder = dirname(path);
  const clock = new FakeClock();
  const phone = new FakePhone(
    clock,
    readStreetReply(readTownFile(resolve(folder, town))),
  );
  const core = createCore(phone.ports());

  for (const [index, step] of steps.entries()) {
    phone.ear.onHeard = ({text}) =>
      print({
        step: index,
        feature: core.store.get(speakingAtom)?.feature,
        said: text,
      });
    await playStep({core, phone, clock, folder}, step);
  }
  print({favourites: core.favourites.all, requests: phone.service.requests});
}

function print(line: object): void {
  console.log(JSON.stringify(line));
}

replay(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
