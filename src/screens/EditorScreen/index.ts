export {EditorScreen} from './EditorScreen';
