export const help = {
  title: 'Help',
  voiceOver: {
    title: 'Exploring with VoiceOver',
    text: 'Open Explore Map and touch the map in the middle of the screen. Then slide one finger to hear streets and numbers.\nIf the map stays silent, touch the top of the screen, turn the rotor to Direct Touch and switch it on.\nVoiceOver gestures do not work on the map itself. Touch above or below it to leave.',
  },
  talkBack: {
    title: 'Exploring with TalkBack',
    text: 'Rest one finger on the map for a moment, then slide it slowly. A quick flick counts as a TalkBack gesture.\nA short vibration marks each new street. Junctions and your own position each feel different.',
  },
  actions: {
    title: 'Custom actions',
    text: 'Home’s buttons, list rows and the caption above the map have actions that do a job on the spot.\nWith VoiceOver, swipe up or down to choose one, then double-tap. With TalkBack, open the TalkBack menu and choose Actions.\nEvery action is also a button, and each feature has its own Repeat.',
  },
  monitor: {
    title: 'Monitor and battery savers',
    text: 'Monitor and Report keep speaking with the screen locked if location is allowed all the time. Alerts sound only while one of them is on.\nA battery saver can close the app. On Android, set the battery use of Hereabouts to Unrestricted. On iPhone, do not swipe the app away.\nMonitor stops when the battery falls below 10%, unless it is charging.',
  },
  privacy: {
    title: 'What leaves the phone',
    text: 'The Overpass server receives the map squares that you need, each about 500 metres wide.\nThe Nominatim server receives what you search for, and the exact spot when the map has no house number for it or has not loaded.\nFavourites stay on the phone and are not backed up. Use Share all to keep a copy.',
  },
};
