import type {BackgroundTask, TaskNotification} from '@/ports/BackgroundTask';

/** Brings the background task to the wanted state, one call at a time, however fast wishes change. */
export class TaskSwitch {
  private running: TaskNotification | null = null;
  private line: Promise<void> = Promise.resolve();

  constructor(
    private readonly task: BackgroundTask,
    private readonly wanted: (isRunning: boolean) => TaskNotification | null,
  ) {}

  get isRunning(): boolean {
    return this.running !== null;
  }

  /** Never rejects. Check `isRunning` afterwards. */
  sync(): Promise<void> {
    this.line = this.line.then(() => this.apply()).catch(() => this.cleanUp());
    return this.line;
  }

  keepAwake(): void {
    if (this.isRunning) {
      this.task.keepAwake();
    }
  }

  private async apply(): Promise<void> {
    const {running} = this;
    const wanted = this.wanted(this.isRunning);
    if (running && !wanted) {
      this.running = null;
      await this.task.stop();
    } else if (wanted && JSON.stringify(wanted) !== JSON.stringify(running)) {
      await (running ? this.task.update(wanted) : this.task.start(wanted));
      this.running = wanted;
    }
  }

  /** A start that failed half way may have left a wake lock or a notification. */
  private async cleanUp(): Promise<void> {
    if (!this.running) {
      await Promise.allSettled([this.task.stop()]);
    }
  }
}
