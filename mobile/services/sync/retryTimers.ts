import type { Clock } from '../ports';

interface Timer {
  until: number;
  elapsed: boolean;
  cancel(): void;
}

/** One timer for each audit that is backing off. Timers run on through a change of the clock, so they have the say. */
export class RetryTimers {
  private readonly timers = new Map<string, Timer>();

  constructor(
    private readonly clock: Clock,
    private readonly onElapsed: () => void,
  ) {}

  /** Starts the timer for this wait if it has none yet. */
  isOver(key: string, until: Date): boolean {
    const running = this.timers.get(key);
    if (running?.until === until.getTime()) return running.elapsed;
    this.clear(key);
    const timer: Timer = {
      until: until.getTime(),
      elapsed: false,
      cancel: this.clock.after(until.getTime() - this.clock.now().getTime(), () => {
        timer.elapsed = true;
        this.onElapsed();
      }),
    };
    this.timers.set(key, timer);
    return false;
  }

  clear(key: string): void {
    this.timers.get(key)?.cancel();
    this.timers.delete(key);
  }

  clearAll(): void {
    for (const key of this.timers.keys()) this.clear(key);
  }
}
