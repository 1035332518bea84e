import {Driver} from '../support/Driver';
import {at} from '../towns/TownPlan';
// What a phone holds in format 1. Every release must open it, so it is never edited.
import stored from './format1.json';

function launchOnSample() {
  return new Driver({
    prepare: ({disk, online}) => {
      Object.entries(stored.records).forEach(([key, text]) =>
        disk.records.set(key, text),
      );
      Object.entries(stored.files).forEach(([name, text]) =>
        disk.files.set(name, text),
      );
      online.set(false);
    },
  });
}

it('opens favourites of format 1', () => {
  expect(launchOnSample().core.favourites.all).toMatchObject([
    {name: 'Café', address: '', alertDistanceM: 100, alertEnabled: false},
    {
      name: 'Home',
      address: '2 Alder Road',
      lat: 52.20225,
      lon: -1.2015,
      alertDistanceM: 50,
      alertEnabled: true,
      createdAt: '2027-01-04T09:00:00.000Z',
    },
  ]);
});

it('opens settings of format 1', () => {
  expect(launchOnSample().core.settings.current).toMatchObject({
    units: 'imperial',
    speechRate: 1.5,
    monitorIntervalM: 50,
    defaultAlertM: 200,
    theme: 'dark',
    headingUp: true,
    announceJunctions: false,
    nominatimUrl: 'https://search.example.org',
    overpassUrl: 'https://streets.example.org/api/interpreter',
    disclaimerAccepted: true,
  });
});

it('opens the streets and numbers of street format 1', async () => {
  const app = launchOnSample();
  await app.openMap();

  await app.touch([5, 20], [5, 50], [50, -70], [-55, 80]);

  expect(app.heard()).toEqual([
    'Map ready',
    'Alder Road, 2',
    'about 4, Alder Road',
    'A82',
    'Market Square',
  ]);
});

it('opens the landmarks of street format 1', async () => {
  const app = launchOnSample();

  await app.core.aroundMe.ask(at(0, 0));

  expect(app.lastHeard()).toMatch(
    /Alder Road, zebra crossing with tactile paving.*Town Hall, bus stop/,
  );
});
