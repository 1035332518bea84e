import {Driver} from '@test/support/Driver';

function slowSpeech() {
  const app = new Driver();
  app.phone.ear.speakingMs = 400;
  const say = (text, priority, topic?) =>
    app.core.speech.say({feature: 'monitor', text, priority, topic});
  return {app, say};
}

describe('the queue', () => {
  it('speaks alerts, then answers, then Report, then Monitor', async () => {
    const {app, say} = slowSpeech();

    say('first', 'urgent');
    ['monitor', 'report', 'answer', 'urgent'].forEach(priority =>
      say(priority, priority),
    );
    await app.wait(5);

    expect(app.heard()).toEqual([
      'first',
      'urgent',
      'answer',
      'report',
      'monitor',
    ]);
  });

  it('lets nothing cut off an alert', async () => {
    const {app, say} = slowSpeech();

    say('Approaching Stop', 'urgent');
    say('Alder Road', 'answer');
    await app.wait(0.3);

    expect(app.heard()).toEqual(['Approaching Stop']);
  });

  it('replaces waiting numbers with newer ones, and keeps the street change', async () => {
    const {app, say} = slowSpeech();

    say('busy', 'answer');
    say('On Birch Lane', 'monitor', 'street');
    say('Numbers 1 to 5', 'monitor', 'numbers');
    say('Numbers 7 to 9', 'monitor', 'numbers');
    await app.wait(5);

    expect(app.heard()).toEqual(['busy', 'On Birch Lane', 'Numbers 7 to 9']);
  });

  it('says a street change again after an alert has cut it off', async () => {
    const {app, say} = slowSpeech();

    say('On Birch Lane', 'monitor');
    say('Approaching Stop', 'urgent');
    await app.wait(5);

    expect(app.heard()).toEqual([
      'On Birch Lane',
      'Approaching Stop',
      'On Birch Lane',
    ]);
  });

  it('moves on when a screen reader never reports the end', async () => {
    const {app, say} = slowSpeech();
    Object.assign(app.phone.ear, {
      isScreenReaderOn: true,
      speakingMs: Infinity,
    });

    say('On Alder Road', 'monitor');
    say('On Birch Lane', 'monitor');
    await app.wait(3);

    expect(app.heard()).toEqual(['On Alder Road', 'On Birch Lane']);
  });

  it('says a message again if a move of focus cut it off', async () => {
    const {app, say} = slowSpeech();
    app.phone.ear.isScreenReaderOn = true;

    say('Stop saved', 'answer');
    app.core.speech.waitForFocus();
    await app.wait(2);

    expect(app.heard()).toEqual(['Stop saved', 'Stop saved']);
  });
});

it.each([
  {isInFront: true, isScreenReaderOn: true, by: 'screenReader'},
  {isInFront: true, isScreenReaderOn: false, by: 'voice'},
  {isInFront: false, isScreenReaderOn: true, by: 'voice'},
])(
  'uses only the $by when in front is $isInFront and the reader is $isScreenReaderOn',
  ({isInFront, isScreenReaderOn, by}) => {
    const {phone, core} = new Driver();
    phone.inFront.set(isInFront);
    phone.ear.isScreenReaderOn = isScreenReaderOn;

    core.speech.answer('monitor', 'Hello');

    expect(phone.ear.heard).toMatchObject([{by}]);
  },
);

it("repeats a feature's own last message, whatever was said since", () => {
  const app = new Driver();
  app.core.speech.answer('whereAmI', 'Near Alder Road.');
  app.core.speech.answer('search', 'No places found');

  app.core.speech.repeat('whereAmI');

  expect(app.lastHeard()).toBe('Near Alder Road.');
});

describe('a speech engine that fails', () => {
  async function afterTwoFailures(isScreenReaderOn) {
    const app = new Driver();
    app.phone.inFront.set(false);
    Object.assign(app.phone.ear, {isVoiceBroken: true, isScreenReaderOn});
    app.core.speech.news('monitor', 'One');
    app.core.speech.news('monitor', 'Two');
    await app.wait(10);
    return app;
  }

  it('is reported once through the screen reader, which takes over', async () => {
    const app = await afterTwoFailures(true);

    expect(app.heard()).toEqual([
      expect.stringMatching(/^Speech is not working/),
      'One',
      'Two',
    ]);
  });

  it('vibrates once for someone with no screen reader', async () => {
    expect((await afterTwoFailures(false)).phone.vibrations).toEqual(['alert']);
  });

  it('explains the silence when it comes back', async () => {
    const app = await afterTwoFailures(false);

    app.phone.ear.isVoiceBroken = false;
    await app.do(() => app.core.speech.news('monitor', 'Three'));

    expect(app.heard()).toEqual([
      'Three',
      'Speech is back. You may have missed a message.',
    ]);
  });
});
