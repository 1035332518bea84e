import {Appearance} from 'react-native';

import {Driver} from '@test/support/Driver';

import {followThemeSetting} from './followThemeSetting';

it('tells the system of the theme at launch and when it changes', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const {core} = new Driver();
  followThemeSetting(core.store);

  core.settings.change('theme', 'dark');

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
