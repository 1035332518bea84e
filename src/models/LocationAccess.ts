/** `switchedOff` is for the whole phone. `notGranted` includes never asked. */
export type LocationProblem = 'notGranted' | 'approximate' | 'switchedOff';

export type LocationAccess = 'precise' | LocationProblem;
