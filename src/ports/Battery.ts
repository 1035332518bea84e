export interface BatteryState {
  /** From 0 to 100, or null when unknown. */
  percent: number | null;
  isCharging: boolean;
}

export interface Battery {
  /** Never rejects. */
  read(): Promise<BatteryState>;
}
