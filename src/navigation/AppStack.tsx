import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dimensions, Platform} from 'react-native';
import {useTheme} from 'styled-components/native';

import {useCore} from '@/hooks/useWiring';
import {useLocationPrompt} from '@/modals/useLocationPrompt';

import type {Routes} from './routes';
import {ScreenFrame} from './ScreenFrame';
import {SCREENS} from './screenList';

const TABLET_FROM_DP = 600;

const {Navigator, Screen} = createNativeStackNavigator<Routes>();

export function AppStack(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useCore();
  const {scheme, colour} = useTheme();
  useLocationPrompt();

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: {...DefaultTheme.colors, background: colour.page},
      }}>
      <Navigator
        initialRouteName={
          settings.current.disclaimerAccepted ? 'Home' : 'Safety'
        }
        screenOptions={{
          headerShown: false,
          orientation: isAndroidPhone() ? 'portrait_up' : 'default',
        }}
        screenLayout={framed}>
        {SCREENS.map(({name, component, title}) => (
          // iOS takes a swipe anywhere as "back", which on the map is a finger exploring.
          <Screen
            key={name}
            name={name}
            component={component}
            options={{title: t(title), gestureEnabled: name !== 'Explore'}}
          />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}

function framed({
  options,
  children,
}: {
  options: {title?: string};
  children: ReactElement;
}): ReactElement {
  return <ScreenFrame title={options.title}>{children}</ScreenFrame>;
}

/** iPhones are held in portrait by Info.plist. Android's manifest cannot tell phones from tablets. */
function isAndroidPhone(): boolean {
  const {width, height} = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) < TABLET_FROM_DP;
}
