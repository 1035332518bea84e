import {t} from '.';
import {distanceWords} from './phrases';

it.each([
  [1, 'metric', '5 metres'],
  [42, 'metric', '40 metres'],
  [98, 'metric', '100 metres'],
  [144, 'metric', '140 metres'],
  [996, 'metric', '1 kilometre'],
  [1240, 'metric', '1.2 kilometres'],
  [30, 'imperial', '100 feet'],
  [500, 'imperial', '0.3 miles'],
  [1609, 'imperial', '1 mile'],
] as const)('speaks %d m in %s as "%s"', (metres, units, words) => {
  expect(distanceWords(metres, units)).toBe(words);
});

it.each(["King's <Road> & Co", '{{distance}}', '$t(app.name)', "$& $' $$"])(
  'speaks the name %s as it is',
  name => {
    expect(t('guidance.alert', {name, distance: '50 metres'})).toBe(
      `Approaching ${name}, 50 metres`,
    );
  },
);
