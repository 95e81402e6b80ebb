import { countOf } from '@site-audit/core';

import { OperatorError } from '../errors';

const MOST_SHOWN = 20;

/** Gathers what is wrong with a file, so that one run names all of it. */
export class Problems {
  private readonly found: string[] = [];

  add(problem: string): void {
    this.found.push(problem);
  }

  /** Passes on a field that a new record needs. What it gives for a missing one is never saved. */
  need<Value extends string>(value: Value | null | undefined, place: string): Value {
    if (value === null || value === undefined) this.add(`${place} is required for a new record.`);
    return (value ?? '') as Value;
  }

  /** Reports each entry of a list whose key an earlier entry has. */
  checkUnique(list: string, keys: string[], what = 'id'): void {
    const firstPlaces = new Map<string, number>();
    keys.forEach((key, index) => {
      if (firstPlaces.has(key)) this.add(`${list}[${index}] repeats the ${what} of ${list}[${firstPlaces.get(key)}].`);
      else firstPlaces.set(key, index);
    });
  }

  throwIfAny(): void {
    if (this.found.length === 0) return;
    const hidden = this.found.length - MOST_SHOWN;
    const lines = [
      ...this.found.slice(0, MOST_SHOWN),
      ...(hidden > 0 ? [`And ${countOf(hidden, 'more problem')}.`] : []),
    ];
    throw OperatorError.listing('Nothing was imported.', lines);
  }
}
