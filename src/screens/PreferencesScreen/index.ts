export {PreferencesScreen} from './PreferencesScreen';
