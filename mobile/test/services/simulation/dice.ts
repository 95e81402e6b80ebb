import { createHash } from 'node:crypto';

/** Every choice that a run makes, drawn from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  below(limit: number) {
    return createHash('sha256').update(`${this.seed}:${this.rolls++}`).digest().readUInt32BE() % limit;
  }

  chance = (percent: number) => this.below(100) < percent;

  pick = <Item>(items: readonly Item[]): Item | undefined => items[this.below(items.length || 1)];
}
