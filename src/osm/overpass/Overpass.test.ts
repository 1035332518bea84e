/** @jest-environment node */
import {html, json, serviceAnswering} from '@test/support/loopbackServer';
import {crossroads} from '@test/towns/crossroads';

const BOX = {south: 52.2, west: -1.206, north: 52.2045, east: -1.197};
const {elements} = crossroads();

it('posts the query for a box, and reads the streets', async () => {
  const {service, call, requests} = await serviceAnswering(json({elements}));

  const {segments} = await service.streetsIn(BOX, call);

  expect(segments.map(({name}) => name)).toEqual(['Alder Road', 'Birch Lane']);
  expect(new URLSearchParams(requests[0].body).get('data')).toContain(
    '[bbox:52.2000,-1.2060,52.2045,-1.1970]',
  );
});

it('takes an empty list with no remark for an empty area', async () => {
  const {service, call} = await serviceAnswering(json({elements: []}));

  expect(await service.streetsIn(BOX, call)).toEqual({
    segments: [],
    addresses: [],
    landmarks: [],
  });
});

it('reports the bytes received', async () => {
  const {service, call} = await serviceAnswering(json({elements: []}));
  const onProgress = jest.fn();

  await service.streetsIn(BOX, {...call, onProgress});

  expect(onProgress).toHaveBeenLastCalledWith(15);
});

it.each([
  ['429', html(429), 'busy'],
  ['504', html(504), 'busy'],
  ['400', html(400), 'notResponding'],
  ['HTML with 200', html(200), 'incomplete'],
  [
    'part of the data with a remark',
    json({elements, remark: 'runtime error: Query timed out'}),
    'incomplete',
  ],
  [
    'no data with a remark',
    json({elements: [], remark: 'runtime error: out of memory'}),
    'incomplete',
  ],
  ['JSON with no elements', json({version: 0.6}), 'incomplete'],
  [
    'JSON that is cut short',
    response => response.end('{"elements":[{"type":'),
    'incomplete',
  ],
  [
    'a reply over 50 MB',
    response => response.end(' '.repeat(51_000_000)),
    'tooLarge',
  ],
])('rejects %s', async (_, answer, failure) => {
  const {service, call} = await serviceAnswering(answer);

  await expect(service.streetsIn(BOX, call)).rejects.toMatchObject({failure});
});

it('rejects when the connection drops in mid-reply', async () => {
  const {service, call} = await serviceAnswering(response =>
    response.write('{"elements":[', () => response.destroy()),
  );

  await expect(service.streetsIn(BOX, call)).rejects.toThrow();
});

it('hangs up when the call is aborted', async () => {
  const cancellation = new AbortController();
  const {service, call} = await serviceAnswering(() => cancellation.abort());

  await expect(
    service.streetsIn(BOX, {...call, signal: cancellation.signal}),
  ).rejects.toThrow('canceled');
});

it('never has two requests under way', async () => {
  const events: string[] = [];
  const {service, call} = await serviceAnswering(response => {
    events.push('asked');
    setTimeout(() => {
      events.push('answered');
      json({elements})(response);
    }, 30);
  });

  await Promise.all([
    service.streetsIn(BOX, call),
    service.streetsIn(BOX, call),
  ]);

  expect(events).toEqual(['asked', 'answered', 'asked', 'answered']);
});

it.each([429, 406])('keeps quiet for 30 s after a %d', async status => {
  const {service, call, clock} = await serviceAnswering(html(status));
  await Promise.allSettled([service.streetsIn(BOX, call)]);

  service.streetsIn(BOX, call);
  await clock.advance();

  expect([...clock.timers].map(timer => timer.dueAt - clock.now())).toEqual([
    30_000,
  ]);
});
