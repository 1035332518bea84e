export {AreasScreen} from './AreasScreen';
