import {AccessibilityInfo, type HostInstance} from 'react-native';

/** Moves the screen reader's focus. */
export function moveFocus(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
