export {SafetyScreen} from './SafetyScreen';
