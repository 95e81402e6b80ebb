import { UnreachableError } from '../api/apiError';
import type { Clock } from '../ports';
import type { QueueItem } from '../store/queue';

/** How long after a request has failed the system may take to say why. */
const NOTICE_MILLISECONDS = 15_000;

/**
 * On a phone a request often fails a moment before the system reports that the signal has gone, or that the app was
 * suspended. Such a failure is recorded like any other, so that it shows at once, and excused when the report comes.
 */
export class LostRequests {
  private disturbances = 0;
  private recent: { item: QueueItem; failedAt: number }[] = [];
  private excused: QueueItem[] = [];

  constructor(private readonly clock: Clock) {}

  async watch(item: QueueItem, request: () => Promise<void>): Promise<void> {
    const before = this.disturbances;
    try {
      await request();
    } catch (error) {
      if (!(error instanceof UnreachableError)) throw error;
      if (this.disturbances > before) this.excused.push(item);
      else this.recent = [...this.justFailed(), { item, failedAt: this.clock.now().getTime() }];
      throw error;
    }
  }

  /** The connection has changed, or the app has left or come to the front. */
  noteDisturbance(): void {
    this.disturbances++;
    // Latest first, so that an item that failed twice gets both attempts back.
    this.excused.push(
      ...this.justFailed()
        .reverse()
        .map(({ item }) => item),
    );
    this.recent = [];
  }

  /** Each item as it stood before the attempt that shouldn't count. */
  takeExcused(): QueueItem[] {
    return this.excused.splice(0);
  }

  private justFailed() {
    const now = this.clock.now().getTime();
    return this.recent.filter(({ failedAt }) => Math.abs(now - failedAt) <= NOTICE_MILLISECONDS);
  }
}
