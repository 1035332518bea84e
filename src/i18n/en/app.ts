export const common = {
  and: '{{first}} and {{last}}',
  more: '{{count}} more',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  delete: 'Delete',
  explore: 'Explore',
  repeat: 'Repeat',
  nothingToRepeat: 'Nothing to repeat',
  moreFor: 'More for {{name}}',

  notSaved: 'Not saved. The phone’s storage may be full.',
  attribution: '© OpenStreetMap contributors',
};

export const app = {
  name: 'Hereabouts',
  dismiss: 'Dismiss',
  voiceFailed:
    'Speech is not working. Check text-to-speech in the phone’s settings.',
  voiceBack: 'Speech is back. You may have missed a message.',
  damaged_one:
    '{{count}} saved item is damaged and cannot be shown. It has been kept, and the rest are safe.',
  damaged_other:
    '{{count}} saved items are damaged and cannot be shown. They have been kept, and the rest are safe.',
  newer:
    'Some saved items come from a newer Hereabouts. They are untouched. Update the app to use them.',
  crashTitle: 'This screen stopped working',
  crashHelp:
    'Your favourites are safe, and Monitor and Report carry on. Choose Back to Home.',
  backToHome: 'Back to Home',
};

export const safety = {
  title: 'Safety notice',
  disclaimer:
    'Hereabouts does not replace a cane, a guide dog or your own attention.',
  scope:
    'It tells you where you are. It gives no directions, knows nothing of traffic or obstacles, and its map can be wrong.',
  accuracy:
    'GPS error is usually under fifteen metres, and sometimes a few dozen.',
  accept: 'I understand',
};

export const location = {
  notGranted: 'Location permission off',
  approximate: 'Precise location off',
  switchedOff: 'Location is switched off on this phone',
  mend: {
    notGranted:
      'Allow location for Hereabouts in the phone’s settings. Search works without it.',
    approximate:
      'An approximate position cannot tell streets apart. Turn on precise location for Hereabouts.',
    switchedOff:
      'Switch location on in the phone’s settings. On iPhone it is under Privacy & Security, Location Services.',
  },
  openSettings: 'Open system settings',
  finding: 'Finding your position',
  noFix: 'No GPS position yet',
  uncertain: 'Position uncertain',
  accuracy: 'Accuracy {{distance}}',
  accuracyUnknown: 'Accuracy unknown',
  course: 'Heading {{direction}}',
  compass: 'Facing {{direction}}',
  headingUnknown: 'Heading unknown',
  foreground: {
    title: 'Use your location?',
    text: 'Hereabouts needs your precise location to tell you where you are. To get streets and addresses, it sends the places that you look up to OpenStreetMap’s Nominatim and Overpass servers. There is no account, and nothing is sent to us.',
  },
  background: {
    title: 'Keep talking in your pocket?',
    text: 'To speak while the screen is locked, Monitor and Report need location all the time. It is used in the background only while one of them is on.',
  },
  proceed: 'Continue',
  notNow: 'Not now',
};

export const home = {
  exploreHelp: 'Slide a finger over the streets',
  whereAmIHelp: 'Hear your street and heading',
  monitorHelp: 'Updates as you walk',
  favouritesHelp: 'Your saved places and alerts',
  reportHelp: 'How far to a favourite',
  speakLocation: 'Speak my location',
  monitorOn: 'Turn Monitor on',
  monitorOff: 'Turn Monitor off',
  speakAround: 'Speak what is around me',
  openMonitor: 'Open Monitor',
  reportingTo: 'On, to {{name}}',
};
