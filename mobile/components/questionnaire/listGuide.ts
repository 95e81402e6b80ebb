import type { FlashListRef } from '@shopify/flash-list';
import { isAnswered, isTyped, type ChecklistItem } from '@site-audit/core';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuditEditor } from '@/services/editing/auditEditor';

import { isQuestion, type Row } from './rows';

interface GuideState {
  sectionIndex: number;
  /** Where the auditor is: the question last answered or jumped to while it is in view, or else the topmost. */
  place: ChecklistItem | undefined;
  /** The question that the last jump led to, until another is answered. */
  marked: ChecklistItem | null;
  /** The jump under way. */
  jump: { row: Row; focus: boolean } | null;
}

// A card with only its foot in view is one that the auditor has scrolled past.
const SLIVER = 72;

/** Knows where the auditor is in the list, and takes them elsewhere. Scrolling it re-renders no card. */
export class ListGuide {
  readonly state: StoreApi<GuideState>;
  private list: FlashListRef<Row> | null = null;
  private rows: readonly Row[] = [];
  /** A jump to a row that the list has yet to be given. */
  private awaited: (() => void) | undefined;
  private visited: ChecklistItem | undefined;

  constructor(
    private readonly editor: AuditEditor,
    start: ChecklistItem | undefined,
  ) {
    this.state = createStore<GuideState>(() => ({
      sectionIndex: start?.sectionIndex ?? 0,
      place: start,
      marked: null,
      jump: null,
    }));
  }

  attach(list: FlashListRef<Row> | null): void {
    this.list = list;
  }

  /** Typing can show or hide questions above the field, which would carry it off the screen and out of the list. */
  followRows(rows: readonly Row[]): void {
    const { place } = this.state.getState();
    const hasMoved = place && this.editor.isTyping(place) && rows.indexOf(place) !== this.rows.indexOf(place);
    this.rows = rows;
    if (hasMoved) this.jumpTo(place, place, true);
    else this.awaited?.();
  }

  /** Brings a question to the top and marks it. With `focus`, its field takes the keyboard if it has one. */
  showQuestion(item: ChecklistItem, focus = false): void {
    this.visited = item;
    this.state.setState({ marked: item, place: item, sectionIndex: item.sectionIndex });
    this.jumpTo(item, item, focus && isTyped(item.question));
  }

  showSection(sectionIndex: number): void {
    const { sheet } = this.editor;
    const section = sheet.checklist.sections[sectionIndex];
    const first = section?.items.find((item) => sheet.isVisible(item));
    if (!section || !first) return;
    this.visited = undefined;
    this.state.setState({ marked: null });
    this.jumpTo(section, first, false);
  }

  /** Goes round from the auditor's place: to what blocks Complete if it was refused, or else to any blank question. */
  showNextUnanswered(): boolean {
    const { editor } = this;
    const { visibleItems, remaining } = editor.state.getState();
    const isOpen = (item: ChecklistItem) =>
      remaining ? editor.isBlocking(item) : !isAnswered(editor.sheet.entry(item).value);
    const { place } = this.state.getState();
    const from = place ? place.number + Number(place === this.visited) : 0;
    const next = visibleItems.find((item) => item.number >= from && isOpen(item)) ?? visibleItems.find(isOpen);
    if (next) this.showQuestion(next, true);
    return next !== undefined;
  }

  /** The auditor has turned to this question. */
  visit(item: ChecklistItem): void {
    this.visited = item;
    this.awaited = undefined;
    this.state.setState(({ marked, jump }) => ({
      place: item,
      marked: marked === item ? item : null,
      jump: jump?.row === item ? jump : null,
    }));
  }

  jumpTo(row: Row, place: ChecklistItem, focus: boolean): void {
    const index = this.rows.indexOf(row);
    this.awaited = index < 0 ? () => this.jumpTo(row, place, focus) : undefined;
    if (!this.list || index < 0) return;
    if (!focus) Keyboard.dismiss();
    const jump = { row, focus };
    this.state.setState({ jump, place, sectionIndex: place.sectionIndex });
    void this.list.scrollToIndex({ index, animated: false }).then(() => {
      if (this.state.getState().jump === jump) this.endJump();
    });
  }

  readonly endJump = (): void => this.state.setState({ jump: null });

  /** The list aims at estimated heights, so its target moves as the rows around it are measured. */
  readonly holdTarget = (): void => {
    const { jump } = this.state.getState();
    const layout = jump && this.list?.getLayout(this.rows.indexOf(jump.row));
    if (layout) this.list?.scrollToOffset({ offset: layout.y, animated: false, skipFirstItemOffset: false });
  };

  readonly followScroll = (): void => {
    const { list, visited } = this;
    if (!list || this.state.getState().jump) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const top = list.getAbsoluteLastScrollOffset();
    const inView = this.rows
      .slice(startIndex, endIndex + 1)
      .filter((_, position) => {
        const layout = list.getLayout(startIndex + position);
        return layout && layout.y + layout.height > top + SLIVER;
      })
      .filter(isQuestion);
    const place = inView.find((item) => item === visited) ?? inView[0];
    // A short last section never reaches the top.
    const atEnd = top + list.getWindowSize().height >= list.getChildContainerDimensions().height;
    const leading = !atEnd ? inView[0] : place === visited ? place : inView.at(-1);
    if (leading) this.state.setState({ place, sectionIndex: leading.sectionIndex });
  };
}
