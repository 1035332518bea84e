export {NewAreaScreen} from './NewAreaScreen';
