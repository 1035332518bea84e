export {AroundMeScreen} from './AroundMeScreen';
