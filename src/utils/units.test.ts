import {ALERT_DISTANCE_M} from '@/models/Favourite';

import {parseDistance} from './units';

it.each([
  ['100', 'metric', 100],
  [' 1 000 ', 'metric', 1000],
  ['99,6', 'metric', 100],
  ['99.4', 'metric', 99],
  ['328', 'imperial', 100],
  ['66', 'imperial', 20],
  ['3281', 'imperial', 1000],
] as const)('reads "%s" in %s as %d metres', (text, units, metres) => {
  expect(parseDistance(text, units, ALERT_DISTANCE_M)).toBe(metres);
});

it.each(['', 'far', '19', '1001', '-50', '1e2'])('refuses "%s"', text => {
  expect(parseDistance(text, 'metric', ALERT_DISTANCE_M)).toBeNull();
});
