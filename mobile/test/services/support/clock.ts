import type { Clock } from '../../../services/ports';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Resolves when all that needs no timer and no reply has happened. Storage here answers within the same turn. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

/** As on a phone, timers count the time that passes, whatever the wall clock is set to. */
export class TestClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<{ at: number; callback: () => void }>();

  constructor(private origin: number) {}

  now = () => new Date(this.origin + this.elapsed);

  after = (milliseconds: number, callback: () => void) => {
    const timer = { at: this.elapsed + Math.max(0, milliseconds), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Sets the wall clock forward or back. No time passes. */
  jump(milliseconds: number) {
    this.origin += milliseconds;
  }

  /** Lets time pass. `afterEach` is awaited after each timer, so that the timers it leads to can fire too. */
  async advance(milliseconds: number, afterEach: () => Promise<unknown> = settle) {
    const end = this.elapsed + milliseconds;
    for (;;) {
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((first, second) => first.at - second.at);
      if (!next) break;
      this.timers.delete(next);
      this.elapsed = next.at;
      next.callback();
      await afterEach();
    }
    this.elapsed = end;
  }
}
