import {useNavigation, useRoute} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {CrashGuard} from './CrashGuard';
import {ScreenHeader} from './ScreenHeader';

/** What every screen has: a header, safe edges, room for the keyboard, escape and a crash guard. */
export function ScreenFrame({
  title,
  children,
}: PropsWithChildren<{title?: string}>): ReactElement {
  const navigation = useNavigation();
  const isFirst = navigation.getState()?.routes[0].key === useRoute().key;
  const goBack = isFirst ? undefined : () => navigation.goBack();

  return (
    <Frame
      onAccessibilityEscape={goBack}
      collapsable={false}
      $insets={useSafeAreaInsets()}>
      <ScreenHeader title={title} onBack={goBack} />
      <Body behavior="padding">
        <CrashGuard>{children}</CrashGuard>
      </Body>
    </Frame>
  );
}

const Frame = styled.View<{$insets: EdgeInsets}>`
  flex: 1;
  padding: ${({$insets: {top, right, bottom, left}}) => `${top}px ${right}px ${bottom}px ${left}px`};
  background-color: ${({theme}) => theme.colour.page};
`;

const Body = styled(KeyboardAvoidingView)`
  flex: 1;
`;
