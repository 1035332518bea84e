import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Column} from './Layout';

/** A screen's scrolling content. */
export function Page({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column>{children}</Column>
    </ScrollView>
  );
}
