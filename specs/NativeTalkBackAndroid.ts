import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Asks TalkBack to stop speaking and to drop what it has queued. */
  interrupt(): Promise<void>;
}

// Codegen leaves a module out of iOS when its name ends in "Android".
export default TurboModuleRegistry.get<Spec>('TalkBackAndroid');
