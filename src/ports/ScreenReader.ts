export interface ScreenReader {
  isOn(): boolean;
  /**
   * Resolves when the screen reader reports the end, which TalkBack never does.
   * Without `interrupt`, the text waits for what the screen reader is saying.
   */
  announce(text: string, options: {interrupt: boolean}): Promise<void>;
}
