export {FavouritesScreen} from './FavouritesScreen';
