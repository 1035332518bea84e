export {MonitorScreen} from './MonitorScreen';
