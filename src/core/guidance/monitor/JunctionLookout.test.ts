import {monitoring} from '@test/support/Driver';
import {alderRoad} from '@test/towns/crossroads';

describe('a junction', () => {
  it('is described once, about 25 m before', async () => {
    const app = await monitoring();

    await app.travel([
      [7, -60],
      [7, 60],
    ]);

    expect(app.heardLike(/^Junction/)).toEqual([
      'Junction in 25 metres: Birch Lane goes left and right, Alder Road goes ahead.',
    ]);
  });

  it('has its arms named as the walker faces', async () => {
    const app = await monitoring(
      alderRoad().street('Birch Lane', [0, 0], [99, 0]),
    );

    await app.travel([
      [7, 60],
      [7, 10],
    ]);

    expect(app.lastHeard()).toBe(
      'Junction in 25 metres: Birch Lane goes left, Alder Road goes ahead.',
    );
  });

  it('is not described with the setting off', async () => {
    const app = await monitoring();
    app.core.settings.change('announceJunctions', false);

    await app.travel([
      [7, -60],
      [7, 0],
    ]);

    expect(app.heard()).toEqual(['On Alder Road']);
  });

  it('is described again to someone who overshoots and turns back', async () => {
    const app = await monitoring();

    await app.travel([
      [7, -40],
      [7, 45],
      [7, 10],
    ]);

    expect(app.heardLike(/^Junction/)).toHaveLength(2);
  });

  it('is described after a long answer, at the distance that is true by then', async () => {
    const app = await monitoring();
    await app.travel([
      [7, -60],
      [7, -30],
    ]);
    app.phone.ear.speakingMs = 11_000;
    app.core.speech.answer('aroundMe', 'A long list. '.repeat(20));

    await app.travel([
      [7, -30],
      [7, 0],
    ]);

    expect(app.lastHeard()).toMatch(/^Junction in 15 metres/);
  });

  it('is described to a very slow walker', async () => {
    const app = await monitoring();

    await app.travel(
      [
        [7, -60],
        [7, 0],
      ],
      {speedMps: 0.45},
    );

    expect(app.heardLike(/^Junction/)).toHaveLength(1);
  });

  it('is described though one fix claimed the speed of a bus', async () => {
    const app = await monitoring();
    await app.stand([7, -40], {speedMps: 5.5, courseDeg: 0});

    await app.travel([
      [7, -39],
      [7, -10],
    ]);

    expect(app.heardLike(/^Junction/)).toHaveLength(1);
  });
});
