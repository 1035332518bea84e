export type Vibration = 'street' | 'junction' | 'ownPosition' | 'alert';

export interface Haptics {
  /** Each feels different. `alert` can be felt from a pocket. */
  play(vibration: Vibration): void;
}
