import {reportProgressAtom} from '@/atoms/guidance';
import {Driver} from '@test/support/Driver';

async function reportingOver(metres) {
  const app = new Driver();
  await app.stand([0, 0]);
  await app.do(() => app.core.report.start(app.save('Office', [0, metres])));
  return app;
}

it('speaks at the start, at each milestone, and on arrival', async () => {
  const app = await reportingOver(1000);

  await app.travel(
    [
      [0, 0],
      [0, 980],
    ],
    {speedMps: 10},
  );

  expect(app.heard('report')).toEqual([
    'Office, 1 kilometre remaining, 0% done.',
    'Office, 750 metres remaining, 25% done.',
    'Office, 500 metres remaining, 50% done.',
    'Office, 250 metres remaining, 75% done.',
    'Office, 200 metres remaining, 80% done.',
    'Office, 100 metres remaining, 90% done.',
    'Arrived near Office, 20 metres away. Report off.',
  ]);
});

it('speaks at least every 60 s on a walk with the screen locked', async () => {
  const app = await reportingOver(1000);
  app.phone.inFront.set(false);

  await app.travel([
    [0, 0],
    [0, 1000],
  ]);

  const times = app.phone.ear.heard.map(({at}) => at);
  expect(Math.max(...times.slice(1).map((time, i) => time - times[i]))).toBe(
    60_000,
  );
});

it('stays quiet while the rider stands still', async () => {
  const app = await reportingOver(1000);

  await app.stand([3, 3], {}, 200);

  expect(app.heard('report')).toHaveLength(1);
});

it('speaks a milestone once, however GPS wavers around it', async () => {
  const app = await reportingOver(1000);

  for (const y of [500, 490, 500, 490, 500]) {
    await app.stand([0, y]);
  }

  expect(app.heardLike(/50%/)).toHaveLength(1);
});

it('never goes below 0% on a detour', async () => {
  const app = await reportingOver(1000);

  await app.travel(
    [
      [0, 0],
      [0, -650],
    ],
    {speedMps: 10},
  );

  expect(app.lastHeard()).toBe('Office, 1.6 kilometres remaining, 0% done.');
});

it('measures the trip from the first good fix', async () => {
  const app = new Driver();
  await app.do(() => app.core.report.start(app.save('Office', [0, 1000])));

  await app.stand([0, -1000], {accuracyM: 300}, 3);
  await app.stand([0, 0]);

  expect(app.heard('report')).toEqual([
    'Report to Office. Waiting for GPS.',
    'Office, 1 kilometre remaining, 0% done.',
  ]);
});

it('does not announce arrival on a fix worse than 25 m', async () => {
  const app = await reportingOver(1000);

  await app.stand([0, 990], {accuracyM: 40});

  expect(app.lastHeard()).toBe('Office, 10 metres remaining, 99% done.');
});

it('ends at once for a trip that starts at the destination', async () => {
  expect((await reportingOver(20)).heard('report')).toEqual([
    'Arrived near Office, 20 metres away. Report off.',
  ]);
});

it('ends aloud when the destination is deleted', async () => {
  const app = await reportingOver(1000);

  await app.do(() => app.core.favourites.delete(app.core.favourites.all[0]));

  expect(app.heard('report').at(-1)).toBe('Office was deleted. Report off.');
});

it('shows no figure while the signal is lost', async () => {
  const app = await reportingOver(1000);

  await app.wait(40);

  expect(app.core.store.get(reportProgressAtom)).toBeNull();
});

it('makes no request of the network', async () => {
  const app = await reportingOver(1000);

  await app.travel(
    [
      [0, 0],
      [0, 500],
    ],
    {speedMps: 10},
  );

  expect(app.phone.service.requests).toEqual({
    search: 0,
    reverse: 0,
    streetsIn: 0,
  });
});
