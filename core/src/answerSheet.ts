import { completionProblem, EMPTY_ENTRY, isAnswered, isEmptyEntry, type Entry } from './answers';
import type { Checklist, ChecklistItem } from './checklist';
import { conditionHolds } from './conditions';
import { earnedUnits, possibleUnits, toPoints, type Score } from './scoring';

export interface Tally extends Score {
  answered: number;
  visible: number;
}

export interface AnswerProblem {
  item: ChecklistItem;
  message: string;
}

class Counter {
  answered = 0;
  visible = 0;
  earned = 0;
  possible = 0;

  toTally(): Tally {
    const { answered, visible } = this;
    return { answered, visible, score: toPoints(this.earned), maxScore: toPoints(this.possible) };
  }
}

/**
 * The answers to one checklist, with the visibility, progress and scores that follow from them.
 * A change costs only the questions that it touches, so a tap takes as long at 5,000 questions as at 50.
 *
 * Hiding a question takes its entry out of every result at once, but erases it only in `clearHidden`:
 * the caller decides when, since a parent that is being typed passes through many values.
 */
export class AnswerSheet {
  private readonly entries = new Map<ChecklistItem, Entry>();
  private readonly shown = new Set<ChecklistItem>();
  private readonly hiddenWithEntry = new Set<ChecklistItem>();
  private readonly overall = new Counter();
  private readonly bySection: Counter[];

  /** Entries may come in any order. Those of unknown questions are ignored. */
  constructor(
    readonly checklist: Checklist,
    entries: Iterable<Entry & { questionId: string }> = [],
  ) {
    this.bySection = checklist.sections.map(() => new Counter());
    for (const entry of entries) {
      const item = checklist.byId.get(entry.questionId);
      if (item) this.remember(item, entry);
    }
    this.settle(checklist.items.filter((item) => !item.parent));
  }

  entry(item: ChecklistItem): Entry {
    return this.entries.get(item) ?? EMPTY_ENTRY;
  }

  isVisible(item: ChecklistItem): boolean {
    return this.shown.has(item);
  }

  visibleItems(): ChecklistItem[] {
    return this.checklist.items.filter((item) => this.shown.has(item));
  }

  tally(): Tally {
    return this.overall.toTally();
  }

  sectionTally(sectionIndex: number): Tally {
    return (this.bySection[sectionIndex] ?? new Counter()).toTally();
  }

  /** Returns the questions that appeared or disappeared. */
  set(item: ChecklistItem, entry: Entry): ChecklistItem[] {
    const visible = this.shown.has(item);
    if (visible) this.count(item, -1);
    this.remember(item, entry);
    if (visible) this.count(item, 1);
    return this.settle(item.dependants);
  }

  /** Erases the entries of hidden questions and returns them, for Undo. */
  clearHidden(): Map<ChecklistItem, Entry> {
    const cleared = new Map([...this.hiddenWithEntry].map((item) => [item, this.entry(item)]));
    for (const item of cleared.keys()) this.remember(item, EMPTY_ENTRY);
    return cleared;
  }

  /** All that blocks Complete, in display order. */
  problems(): AnswerProblem[] {
    return this.visibleItems().flatMap((item) => {
      const message = completionProblem(item.question, this.entry(item));
      return message === null ? [] : [{ item, message }];
    });
  }

  private remember(item: ChecklistItem, entry: Entry): void {
    if (isEmptyEntry(entry)) this.entries.delete(item);
    else this.entries.set(item, entry);
    this.trackHiddenEntry(item);
  }

  private trackHiddenEntry(item: ChecklistItem): void {
    if (this.entries.has(item) && !this.shown.has(item)) this.hiddenWithEntry.add(item);
    else this.hiddenWithEntry.delete(item);
  }

  private shouldShow({ parent, question: { showIf } }: ChecklistItem): boolean {
    if (!parent || !showIf) return true;
    return this.shown.has(parent) && conditionHolds(parent.question, this.entry(parent).value, showIf.equals);
  }

  /** A work list rather than recursion, because a chain of conditions may be thousands deep. */
  private settle(candidates: readonly ChecklistItem[]): ChecklistItem[] {
    const toggled: ChecklistItem[] = [];
    const pending = [...candidates];
    for (let item = pending.pop(); item; item = pending.pop()) {
      const visible = this.shouldShow(item);
      if (visible === this.shown.has(item)) continue;
      if (visible) this.shown.add(item);
      else this.shown.delete(item);
      this.count(item, visible ? 1 : -1);
      this.trackHiddenEntry(item);
      toggled.push(item);
      pending.push(...item.dependants);
    }
    return toggled;
  }

  private count(item: ChecklistItem, sign: 1 | -1): void {
    const { value } = this.entry(item);
    const earned = earnedUnits(item.question, value);
    for (const counter of [this.overall, this.bySection[item.sectionIndex]]) {
      if (!counter) continue;
      counter.visible += sign;
      counter.answered += isAnswered(value) ? sign : 0;
      counter.earned += sign * earned;
      counter.possible += sign * possibleUnits(item.question);
    }
  }
}
