export {WhereAmIScreen} from './WhereAmIScreen';
