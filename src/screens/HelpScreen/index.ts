export {HelpScreen} from './HelpScreen';
