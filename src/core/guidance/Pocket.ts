import {onlyWhileOpenAtom} from '@/atoms/guidance';
import {voiceFailedAtom} from '@/atoms/speech';

import type {Base} from '../Base';
import type {GuideName} from './Guide';
import {notificationFor} from './notification';
import {TaskSwitch} from './TaskSwitch';

/** Keeps the app running with the screen locked, for the guides that are on, where that is allowed. */
export class Pocket {
  private readonly task: TaskSwitch;
  private guides: GuideName[] = [];
  private isAllowed = false;

  constructor(private readonly base: Base) {
    const {backgroundTask, inFront, store} = base;
    this.task = new TaskSwitch(backgroundTask, isRunning => {
      // Android refuses to start a location service for an app that is not visible.
      const canRun = this.isAllowed && (isRunning || inFront.get());
      return canRun && this.guides.length > 0
        ? notificationFor(this.guides, store.get(voiceFailedAtom))
        : null;
    });
    store.sub(voiceFailedAtom, () => this.task.sync());
  }

  get isRunning(): boolean {
    return this.task.isRunning;
  }

  async runFor(guides: GuideName[], isAllowed = this.isAllowed): Promise<void> {
    this.guides = guides;
    this.isAllowed = isAllowed;
    await this.task.sync();
    this.base.store.set(
      onlyWhileOpenAtom,
      this.guides.length > 0 && !this.isRunning,
    );
  }

  keepAwake(): void {
    this.task.keepAwake();
  }
}
