import {bearingBetween, metresBetween} from './geo';

it('measures a quarter of the equator by the haversine formula', () => {
  expect(metresBetween({lat: 0, lon: 0}, {lat: 0, lon: 90})).toBeCloseTo(
    10_007_543,
    0,
  );
});

it('takes the short way across the 180th meridian', () => {
  const [west, east] = [
    {lat: 0, lon: 179.999},
    {lat: 0, lon: -179.999},
  ];

  expect([
    Math.round(metresBetween(west, east)),
    bearingBetween(west, east),
  ]).toEqual([222, 90]);
});
