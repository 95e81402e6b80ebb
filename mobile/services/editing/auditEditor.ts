import {
  completionProblem,
  EMPTY_ENTRY,
  isEmptyEntry,
  type AnswerProblem,
  type AnswerSheet,
  type ChecklistItem,
  type Entry,
  type Tally,
} from '@site-audit/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveAnswer } from '../store/answers';
import { recordEdit } from '../store/auditChanges';
import type { Autosave } from './autosave';

export interface EditorState {
  /** A new array only when a question appears or disappears. */
  visibleItems: ChecklistItem[];
  tally: Tally;
  /** By section index. A section's tally keeps its identity until a change touches that section. */
  sectionTallies: Tally[];
  /** How many questions block Complete. Null until Complete has been refused. */
  remaining: number | null;
}

/** Answers that a change has just cleared by hiding their questions. */
export interface Clearing {
  count: number;
  /** Absent when the change was made before the app last ended. */
  undo?(): void;
}

interface Cause {
  item: ChecklistItem;
  before: Entry;
}

/** An open audit's answers. Each edit shows at once and goes to the disk behind it. */
export class AuditEditor {
  /** Notifies on every edit, so a subscriber can read `sheet` too. */
  readonly state: StoreApi<EditorState>;
  private readonly clearingListeners = new Set<(clearing: Clearing) => void>();
  private typing: Cause | null = null;
  /** Kept until a screen can tell the auditor. */
  private clearedOnOpening = 0;
  private blocking: Set<ChecklistItem> | null = null;

  constructor(
    readonly auditId: string,
    readonly sheet: AnswerSheet,
    private readonly autosave: Autosave,
  ) {
    this.state = createStore<EditorState>(() => ({
      visibleItems: sheet.visibleItems(),
      tally: sheet.tally(),
      sectionTallies: sheet.checklist.sections.map((_, index) => sheet.sectionTally(index)),
      remaining: null,
    }));
  }

  isTyping(item: ChecklistItem): boolean {
    return this.typing?.item === item;
  }

  /** Whether Complete has been refused, and this question would stop it again. */
  isBlocking(item: ChecklistItem): boolean {
    return this.blocking?.has(item) ?? false;
  }

  /** For a tap or a pick. Answers that it hides are cleared in the same transaction. */
  choose(item: ChecklistItem, entry: Entry): void {
    this.finishTyping();
    const before = this.sheet.entry(item);
    this.apply(new Map([[item, entry]]));
    this.clearHidden({ item, before });
  }

  /** For a keystroke. Answers that it hides are kept until `finishTyping`, as the next key may bring them back. */
  type(item: ChecklistItem, entry: Entry): void {
    if (this.typing?.item !== item) {
      this.finishTyping();
      this.typing = { item, before: this.sheet.entry(item) };
    }
    this.apply(new Map([[item, entry]]));
  }

  finishTyping(): void {
    const cause = this.typing;
    this.typing = null;
    this.clearHidden(cause);
  }

  /** Starts the audit if nothing else has, and returns what stands between it and Review. */
  complete(): AnswerProblem[] {
    this.finishTyping();
    this.saveTally();
    const problems = this.sheet.problems();
    this.blocking = problems.length > 0 ? new Set(problems.map(({ item }) => item)) : null;
    this.state.setState({ remaining: this.blocking?.size ?? null });
    return problems;
  }

  onClearing(listener: (clearing: Clearing) => void): () => void {
    this.clearingListeners.add(listener);
    if (this.clearedOnOpening > 0) listener({ count: this.clearedOnOpening });
    this.clearedOnOpening = 0;
    return () => this.clearingListeners.delete(listener);
  }

  private clearHidden(cause: Cause | null): void {
    const cleared = this.sheet.clearHidden();
    if (cleared.size === 0) return;
    this.apply(new Map([...cleared.keys()].map((item) => [item, EMPTY_ENTRY])));
    if (!cause) {
      this.clearedOnOpening = cleared.size;
      return;
    }
    const clearing = { count: cleared.size, undo: () => this.restore(cause, cleared) };
    for (const listener of this.clearingListeners) listener(clearing);
  }

  private restore({ item, before }: Cause, cleared: Map<ChecklistItem, Entry>): void {
    this.finishTyping();
    const undone = { item, before: this.sheet.entry(item) };
    // A question that has been answered again since keeps its newer answer.
    const stillEmpty = [...cleared].filter(([each]) => isEmptyEntry(this.sheet.entry(each)));
    this.apply(new Map([[item, before], ...stillEmpty]));
    this.clearHidden(undone);
  }

  private apply(entries: Map<ChecklistItem, Entry>): void {
    const { auditId, sheet } = this;
    const touchedSections = new Set<number>();
    let visibilityChanged = false;
    for (const [item, entry] of entries) {
      const toggled = sheet.set(item, entry);
      visibilityChanged ||= toggled.length > 0;
      for (const each of [item, ...toggled]) {
        touchedSections.add(each.sectionIndex);
        this.recheck(each);
      }
      const questionId = item.question.id;
      this.autosave.save(auditId, {
        key: `answer:${questionId}`,
        topic: 'answers',
        write: (scope) => saveAnswer(scope, auditId, questionId, entry),
      });
    }
    this.saveTally();
    this.state.setState((state) => ({
      visibleItems: visibilityChanged ? sheet.visibleItems() : state.visibleItems,
      tally: sheet.tally(),
      sectionTallies: state.sectionTallies.map((tally, index) =>
        touchedSections.has(index) ? sheet.sectionTally(index) : tally,
      ),
      remaining: this.blocking?.size ?? null,
    }));
  }

  private recheck(item: ChecklistItem): void {
    const { blocking, sheet } = this;
    if (!blocking) return;
    if (sheet.isVisible(item) && completionProblem(item.question, sheet.entry(item))) blocking.add(item);
    else blocking.delete(item);
  }

  private saveTally(): void {
    const tally = this.sheet.tally();
    this.autosave.save(this.auditId, {
      key: 'tally',
      topic: 'answers',
      write: (scope) => recordEdit(scope, this.auditId, tally),
    });
  }
}
