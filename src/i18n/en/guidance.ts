export const guidance = {
  signalLost: 'GPS signal lost',
  signalFound: 'GPS signal found',
  alert: 'Approaching {{name}}, {{distance}}',
  onlyWhileOpen: '{{guide}} works only while the app is open',
  allowBackground:
    'To hear it with the screen locked, allow location all the time in the phone’s settings.',
  paused: '{{guides}} paused until the app is open again',
  off: '{{guides}} off',
  killed:
    '{{guides}} stopped because the app was closed. Help explains how to keep it running.',
  channel: 'Monitor and Report',
  running: '{{guides}} on',
  runningBody: 'Hereabouts is using your location.',
  whereAmI: 'Where am I',
  stop: 'Stop',
};

export const monitor = {
  title: 'Monitor',
  started: 'Monitor on',
  batteryWarning: 'Long use of GPS can drain the battery heavily',
  batteryLow: 'Battery at {{percent}}%. Monitor stops below {{limit}}%.',
  batteryStop: 'Battery below {{limit}}%. Monitor off',
  batteryRefusal:
    'Monitor cannot start with the battery below {{limit}}%. Connect a charger.',
  alertsOn: 'Report and alerts are still on',
  alertsOff: 'Alerts are off too',
  on: 'On {{street}}',
  noStreet: 'No street nearby',
  passing: 'Passing {{stop}}',
  passed: 'Passed {{stop}}',
  leftArea: 'Leaving the offline area',
  noMessage: 'Nothing said yet',
  lastAlert: 'Last alert',
  noAlert: 'No alert yet',
  repeatAlert: 'Repeat alert',
  hush: 'Hush',
  hushHelp: 'Silences updates. Alerts stay on.',
  hushed: 'Hush on. Alerts stay on.',
  unhushed: 'Hush off',
};

export const report = {
  title: 'Report',
  choose: 'Choose a destination',
  waiting: 'Report to {{name}}. Waiting for GPS.',
  progress: '{{name}}, {{distance}} remaining, {{percent}}% done.',
  arrived: 'Arrived near {{name}}, {{distance}} away. Report off.',
  deleted: '{{name}} was deleted. Report off.',
  to: 'To {{name}}',
  invitation: 'Hear how far it is to a favourite as you travel.',
  remaining: '{{distance}} remaining in a straight line',
  noFigure: 'Waiting for GPS',
  done: '{{percent}}% done',
  bar: 'Trip progress',
  lastStop: 'Last stop passed: {{stop}}',
  stop: 'Stop',
};
