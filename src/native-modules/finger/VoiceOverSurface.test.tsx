import {fireEvent, render, screen} from '@testing-library/react-native';

import {VoiceOverSurface} from './VoiceOverSurface';

function renderMap() {
  const finger = {onFingerAt: jest.fn(), onFingerLift: jest.fn()};
  render(
    <VoiceOverSurface
      accessibilityLabel="Map"
      accessibilityRole="image"
      role="img"
      {...finger}
    />,
  );
  return {...finger, map: screen.getByLabelText('Map')};
}

it('asks VoiceOver for direct touch, whatever role the screen gave', () => {
  const {map} = renderMap();

  expect(map).toHaveProp('accessibilityRole', 'allowsDirectInteraction');
  expect(map.props.role).toBeUndefined();
});

it('follows a finger until it lifts', () => {
  const {map, onFingerAt, onFingerLift} = renderMap();

  fireEvent(map, 'responderGrant', {nativeEvent: {locationX: 1, locationY: 2}});
  fireEvent(map, 'responderMove', {nativeEvent: {locationX: 3, locationY: 4}});
  fireEvent(map, 'responderRelease');

  expect(onFingerAt.mock.calls).toEqual([[{x: 1, y: 2}], [{x: 3, y: 4}]]);
  expect(onFingerLift).toHaveBeenCalledTimes(1);
});
