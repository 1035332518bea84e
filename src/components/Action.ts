import type {AccessibilityProps} from 'react-native';

import type {IconName} from '@/assets/icons';

/** Something that the user can do, as a button or as a screen reader's custom action. */
export interface Action {
  label: string;
  run: () => void;
  icon?: IconName;
  emphasis?: 'primary' | 'danger';
}

/** iOS finds an action by its label, so the labels must differ. */
export function asCustomActions(
  actions: Action[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({label}) => ({name: label, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({label}) => label === nativeEvent.actionName)?.run(),
  };
}
