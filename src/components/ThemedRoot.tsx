import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider} from 'styled-components/native';

import type {THEMES} from '@/constant/theme';
import {useSettings} from '@/hooks/useSettings';

export function ThemedRoot({
  themes,
  children,
}: PropsWithChildren<{themes: typeof THEMES}>): ReactElement {
  const {theme: chosen} = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? systemScheme : chosen;
  return (
    <ThemeProvider theme={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}
