import fc from 'fast-check';

import {tidyText} from '@/utils/text';
import {Driver} from '@test/support/Driver';
import {at} from '@test/towns/TownPlan';

const wpt = (name, y = 0) =>
  `<wpt lat="${at(0, y).lat}" lon="${at(0, y).lon}"><name>${name}</name></wpt>`;
const gpx = (...waypoints) => `<gpx>${waypoints.join('')}</gpx>`;
const names = app => app.core.favourites.all.map(favourite => favourite.name);

async function imported(file) {
  const app = new Driver();
  await app.importFile(file);
  return app;
}

async function sentToAnotherPhone(sender) {
  await sender.core.transfer.share(sender.core.favourites.all);
  return imported(sender.phone.sharedFiles[0].text);
}

describe('sharing', () => {
  it('keeps awkward names as they are', async () => {
    const sender = new Driver();
    ['Tea & <Toast>', '007', 'Café'].forEach(name => sender.save(name, [0, 0]));

    expect(names(await sentToAnotherPhone(sender))).toEqual([
      '007',
      'Café',
      'Tea & <Toast>',
    ]);
  });

  it('carries any valid favourites whole', async () => {
    const markup = fc.constantFrom(
      '&',
      '&amp;',
      '&#38;',
      'lt;',
      '<',
      ']]>',
      '<![CDATA[',
      '"',
      "'",
      '$&',
      '<!DOCTYPE',
      ' ',
      '0',
      '1e3',
    );
    const text = fc
      .string({
        unit: fc.oneof(markup, fc.string({unit: 'binary', maxLength: 2})),
        maxLength: 8,
      })
      .map(tidyText);
    const draft = fc.record(
      {
        name: text.filter(Boolean),
        address: text,
        lat: fc.integer({min: -90e7, max: 90e7}).map(units => units / 1e7),
        lon: fc
          .integer({min: -180e7, max: 180e7 - 1})
          .map(units => units / 1e7),
        alertDistanceM: fc.integer({min: 20, max: 1000}),
        alertEnabled: fc.boolean(),
      },
      {noNullPrototype: true},
    );

    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(draft, {
          minLength: 1,
          selector: ({lat}) => Math.round(lat),
        }),
        async drafts => {
          const sender = new Driver();
          drafts.forEach(each => sender.core.favourites.save(each));

          const receiver = await sentToAnotherPhone(sender);

          expect(receiver.core.favourites.all).toEqual(
            expect.arrayContaining(
              drafts.map(each => expect.objectContaining(each)),
            ),
          );
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });

  it('says so when the file cannot be written', async () => {
    const app = new Driver();
    const home = app.save('Home', [0, 0]);
    app.phone.disk.writesLeft = 0;

    await app.core.transfer.share([home]);

    expect(app.lastHeard()).toMatch(/^Could not share/);
  });
});

describe('importing', () => {
  it('keeps two stops 18 m apart, and skips both when they come again after a restart', async () => {
    const file = gpx(wpt('Stop'), wpt('Stop', 18));
    const app = await (await imported(file)).relaunch();

    await app.importFile(file);

    expect([names(app), app.lastHeard()]).toEqual([
      ['Stop', 'Stop'],
      '0 added, 2 skipped: 2 already saved',
    ]);
  });

  it('skips the same name within 10 m, whatever its case and spacing', async () => {
    expect(
      names(await imported(gpx(wpt('Bus stop'), wpt(' BUS  STOP', 9)))),
    ).toEqual(['Bus stop']);
  });

  it('counts points with bad coordinates as skipped', async () => {
    const app = await imported(
      gpx(
        wpt('Home'),
        '<wpt lat="" lon="1"/>',
        '<wpt lat="91" lon="1"/>',
        '<wpt lat="1" lon="181"/>',
      ),
    );

    expect(app.lastHeard()).toBe('1 added, 3 skipped: 3 with bad coordinates');
  });

  it('names a nameless point by its order in the file', async () => {
    expect(names(await imported(gpx(wpt('A'), wpt('B'), wpt(''))))).toEqual([
      'A',
      'B',
      'Place 3',
    ]);
  });

  it('cuts a name to 80 characters without splitting one', async () => {
    expect(names(await imported(gpx(wpt('🚏'.repeat(90)))))).toEqual([
      '🚏'.repeat(80),
    ]);
  });

  it('brings places from other apps with alerts off, and says so first', async () => {
    const app = await imported(gpx(wpt('Home')));

    expect(app.heard()[0]).toBe(
      '1 place to add. Places from other apps arrive with alerts off.',
    );
    expect(app.core.favourites.all).toMatchObject([{alertEnabled: false}]);
  });

  it('says "No places in this file" for a track', async () => {
    expect((await imported('<gpx><trk/></gpx>')).heard()).toEqual([
      'No places in this file',
    ]);
  });

  it('says "File not readable", and why', async () => {
    expect((await imported('<kml/>')).heard()).toEqual([
      'File not readable. It is not a GPX file.',
    ]);
  });

  it('says nothing when the picker is cancelled', async () => {
    const app = new Driver();

    await app.core.transfer.openFile();

    expect(app.heard()).toEqual([]);
  });

  it('refuses a file over 10 MB, naming the limit', async () => {
    expect((await imported(new Uint8Array(11_000_000))).lastHeard()).toBe(
      'File not readable. It is over the limit of 10 megabytes.',
    );
  });

  it('refuses to go past 10,000 favourites, naming the limit', async () => {
    const app = await imported(
      gpx(
        ...Array.from({length: 10_001}, (_, i) => wpt(`Tea &amp; toast ${i}`)),
      ),
    );

    expect(app.heard()).toEqual([
      'Nothing was imported. Hereabouts holds at most 10,000 favourites.',
    ]);
  });

  it('adds nothing if the disk fills half way', async () => {
    const app = new Driver({prepare: phone => (phone.disk.writesLeft = 2)});

    await app.importFile(gpx(wpt('A'), wpt('B'), wpt('C')));

    expect(app.lastHeard()).toMatch(/^Nothing was imported/);
    expect(names(await app.relaunch())).toEqual([]);
  });

  it('adds nothing if the app is killed half way', async () => {
    const app = new Driver({prepare: phone => (phone.disk.changesLeft = 3)});
    await app.importFile(gpx(wpt('A'), wpt('B'), wpt('C')));

    app.phone.disk.changesLeft = Infinity;

    expect(names(await app.relaunch())).toEqual([]);
  });
});
