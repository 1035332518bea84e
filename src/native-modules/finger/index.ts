export {TalkBackSurface} from './TalkBackSurface';
export {VoiceOverSurface} from './VoiceOverSurface';
