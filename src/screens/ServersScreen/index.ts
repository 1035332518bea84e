export {ServersScreen} from './ServersScreen';
