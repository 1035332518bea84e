import {writeGpx} from './writeGpx';

const home = {
  name: 'Home',
  address: '',
  alertDistanceM: 100,
  alertEnabled: true,
};

it.each([
  [{lat: 1e-7, lon: 0}, 'lat="0.000000100" lon="0.000000000"'],
  [{lat: 0, lon: 180}, 'lat="0.000000000" lon="-180.000000000"'],
])('writes %j as the GPX schema requires', (point, attributes) => {
  expect(writeGpx([{...home, ...point}])).toContain(`<wpt ${attributes}>`);
});
