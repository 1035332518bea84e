import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider} from 'jotai';
import {type ReactElement, useMemo, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import {ThemedRoot} from '@/components/ThemedRoot';
import {THEMES} from '@/constant/theme';
import {type Wiring, WiringContext} from '@/hooks/useWiring';
import {i18n} from '@/i18n';
import {SheetHost} from '@/modals/SheetHost';
import {AppStack} from '@/navigation/AppStack';

interface Props extends Wiring {
  themes?: typeof THEMES;
}

export default function App({
  core,
  Surface,
  moveFocus,
  themes = THEMES,
}: Props): ReactElement {
  const wiring = useMemo(
    () => ({core, Surface, moveFocus}),
    [core, Surface, moveFocus],
  );
  const [queryClient] = useState(() => new QueryClient());

  return (
    <WiringContext value={wiring}>
      <StoreProvider store={core.store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedRoot themes={themes}>
                <SheetHost>
                  <AppStack />
                </SheetHost>
              </ThemedRoot>
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </WiringContext>
  );
}
