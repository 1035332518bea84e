import type {Flag} from '@/ports/Flag';
import type {Stop} from '@/ports/Stop';

export class FakeFlag implements Flag {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(private value: boolean) {}

  get(): boolean {
    return this.value;
  }

  set(value: boolean): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(value));
    }
  }

  onChange(listener: (value: boolean) => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
