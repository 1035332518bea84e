import {fireEvent, render, screen} from '@testing-library/react-native';

import {TalkBackSurface} from './TalkBackSurface';

function renderMap() {
  const finger = {onFingerAt: jest.fn(), onFingerLift: jest.fn()};
  render(
    <TalkBackSurface
      accessible
      accessibilityLabel="Map"
      accessibilityRole="image"
      {...finger}
    />,
  );
  return finger;
}

function hover(x: number, y: number, lifted: boolean) {
  fireEvent(screen.getByTestId('hover-surface'), 'fingerHover', {
    nativeEvent: {x, y, lifted},
  });
}

it('follows the finger that TalkBack delivers as hover', () => {
  const {onFingerAt} = renderMap();

  hover(12, 34, false);

  expect(onFingerAt.mock.calls).toEqual([[{x: 12, y: 34}]]);
});

it('takes the end of the hover as a lift, not as a move', () => {
  const {onFingerAt, onFingerLift} = renderMap();

  hover(12, -5, true);

  expect(onFingerLift).toHaveBeenCalledTimes(1);
  expect(onFingerAt).not.toHaveBeenCalled();
});

it('follows a plain touch with TalkBack off', () => {
  const {onFingerAt} = renderMap();

  fireEvent(screen.getByTestId('hover-surface'), 'responderGrant', {
    nativeEvent: {locationX: 1, locationY: 2},
  });

  expect(onFingerAt).toHaveBeenCalledWith({x: 1, y: 2});
});

it("keeps the label and role on the hover view's parent", () => {
  renderMap();

  expect(screen.getByRole('image', {name: 'Map'})).toContainElement(
    screen.getByTestId('hover-surface'),
  );
});
