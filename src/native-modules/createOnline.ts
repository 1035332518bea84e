import NetInfo from '@react-native-community/netinfo';

import type {Flag} from '@/ports/Flag';

import {createFlag} from './createFlag';

export function createOnline(): Flag {
  // Until the phone says otherwise, a request is worth trying.
  const {get, set, onChange} = createFlag(true);

  // By default NetInfo keeps pinging a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => set(isConnected !== false));

  return {get, onChange};
}
