// First, because uuid needs `crypto.getRandomValues` and Hermes has none.
import 'react-native-get-random-values';

import {AppRegistry, Platform} from 'react-native';

import {createCore} from '@/core/createCore';
import {createPhonePorts} from '@/native-modules/createPhonePorts';
import {TalkBackSurface, VoiceOverSurface} from '@/native-modules/finger';
import {followThemeSetting} from '@/native-modules/followThemeSetting';
import {moveFocus} from '@/native-modules/moveFocus';

import App from './App';
import {name} from './app.json';

// These outlive the screens, so Monitor carries on when Android destroys the
// activity. Building the ports also registers notifee's runner and handlers.
const ports = createPhonePorts();
const core = createCore(ports);
followThemeSetting(core.store);

const Surface = Platform.OS === 'ios' ? VoiceOverSurface : TalkBackSurface;

function Root() {
  return <App core={core} Surface={Surface} moveFocus={moveFocus} />;
}

AppRegistry.registerComponent(name, () => Root);
