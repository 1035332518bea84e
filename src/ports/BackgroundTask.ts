export type TaskAction = 'whereAmI' | 'repeat' | 'stop';

export interface TaskNotification {
  /** What the system's settings call this kind of notification. */
  channelName: string;
  title: string;
  /** Plain text. */
  body: string;
  actions: {id: TaskAction; label: string}[];
}

/**
 * Keeps the app running with the screen locked. The core awaits each call
 * before it makes the next.
 */
export interface BackgroundTask {
  /** Only while the app is in front and location is granted. */
  start(notification: TaskNotification): Promise<void>;
  /** Changes the notification of a running task. */
  update(notification: TaskNotification): Promise<void>;
  /** Removes the notification and releases the wake lock. */
  stop(): Promise<void>;
  /** Takes the wake lock again, in case the system released it. */
  keepAwake(): void;
  onAction(listener: (action: TaskAction) => void): void;
}
