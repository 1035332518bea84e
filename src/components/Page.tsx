import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {PageColumn} from './Layout';

/** A screen's scrolling content. */
export function Page({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <PageColumn>{children}</PageColumn>
    </ScrollView>
  );
}
