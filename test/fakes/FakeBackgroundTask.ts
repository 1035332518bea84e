import type {
  BackgroundTask,
  TaskAction,
  TaskNotification,
} from '@/ports/BackgroundTask';
import type {Clock} from '@/ports/Clock';

export class FakeBackgroundTask implements BackgroundTask {
  notification: TaskNotification | null = null;
  holdsWakeLock = false;
  /** How long the system takes over each call. */
  delayMs = 0;
  refusesToStart = false;
  press: (action: TaskAction) => void = () => {};

  constructor(private readonly clock: Clock) {}

  async start(notification: TaskNotification): Promise<void> {
    this.holdsWakeLock = true;
    if (this.refusesToStart) {
      throw new Error('The service may not start');
    }
    await this.update(notification);
  }

  async update(notification: TaskNotification | null): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.after(this.delayMs, resolve),
      );
    }
    this.notification = notification;
  }

  async stop(): Promise<void> {
    this.holdsWakeLock = false;
    await this.update(null);
  }

  keepAwake(): void {
    this.holdsWakeLock = true;
  }

  onAction(listener: (action: TaskAction) => void): void {
    this.press = listener;
  }
}
