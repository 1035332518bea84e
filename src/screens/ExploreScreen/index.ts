export {ExploreScreen} from './ExploreScreen';
