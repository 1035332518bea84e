import CompassHeading from 'react-native-compass-heading';

import {createCompass} from './createCompass';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(async () => {}),
}));

function headingsFrom(reading: {heading: number; accuracy: number}) {
  const headings: number[] = [];
  createCompass().watch(degrees => headings.push(degrees));
  CompassHeading.start.mock.lastCall[1](reading);
  return headings;
}

it('passes on a magnetic heading', () => {
  expect(headingsFrom({heading: 92, accuracy: 10})).toEqual([92]);
});

it('wraps the negative heading of an iPad in landscape', () => {
  expect(headingsFrom({heading: -80, accuracy: 10})).toEqual([280]);
});

it('drops a heading that iOS does not trust', () => {
  expect(headingsFrom({heading: 92, accuracy: -1})).toEqual([]);
});

it('leaves a newer watch running when an old one is stopped again', () => {
  const compass = createCompass();
  const stopOld = compass.watch(jest.fn());
  stopOld();
  compass.watch(jest.fn());

  stopOld();

  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});
