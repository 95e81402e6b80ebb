import type { Device } from '../ports';
import type { Database, Queries } from './database';

/** What a commit changed, so that a keystroke doesn't make screens read 10,000 subjects again. */
export type Topic = 'answers' | 'work' | 'catalogue';

/** Handed to every query of the store. Each must keep to the rows of `account`. */
export interface Scope extends Queries {
  account: number;
  /** The same instant throughout one transaction. It labels rows and never orders them. */
  now: Date;
  newId(): string;
}

/** One account's view of the device's database. */
export class Store {
  private readonly listeners = new Set<(topic: Topic) => void>();

  constructor(
    private readonly database: Database,
    readonly account: number,
    private readonly device: Pick<Device, 'clock' | 'newId'>,
  ) {}

  read<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result> {
    return this.database.read((queries) => work(this.scope(queries)));
  }

  /** `topics` is read after the commit, so `work` may still add to it. */
  async write<Result>(work: (scope: Scope) => Promise<Result>, topics: Iterable<Topic> = ['work']): Promise<Result> {
    const result = await this.database.transaction((queries) => work(this.scope(queries)));
    for (const topic of topics) for (const listener of this.listeners) listener(topic);
    return result;
  }

  subscribe(listener: (topic: Topic) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private scope(queries: Queries): Scope {
    return { ...queries, account: this.account, now: this.device.clock.now(), newId: this.device.newId };
  }
}
