import type {ReactElement} from 'react';
import type {AccessibilityRole} from 'react-native';

import {FingerSurface} from '@/components/FingerSurface';
import type {FingerSurfaceProps} from '@/components/FingerSurface';

// React Native turns this into the direct-touch trait, but leaves it out of its
// types. On Android it throws.
const DIRECT_TOUCH = 'allowsDirectInteraction' as AccessibilityRole;

/** iOS only. VoiceOver hands the touches on this surface straight to the app. */
export function VoiceOverSurface(props: FingerSurfaceProps): ReactElement {
  // A `role` would take the place of `accessibilityRole`.
  return (
    <FingerSurface
      {...props}
      accessible
      accessibilityRole={DIRECT_TOUCH}
      role={undefined}
    />
  );
}
