/** Text-to-speech. */
export interface Voice {
  /**
   * Cuts off whatever it is saying and speaks. Resolves when the text ends or
   * is cut off, and rejects when the engine fails or is refused the audio.
   * `rate` runs from 0.5 to 2, and 1 is the platform's normal speed.
   */
  speak(text: string, rate: number): Promise<void>;
  stop(): void;
}
