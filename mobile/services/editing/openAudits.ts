import { AnswerSheet, isEditable } from '@site-audit/core';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors';
import { listAnswers } from '../store/answers';
import { readAudit, type LocalAudit } from '../store/auditQueries';
import type { Scope, Store } from '../store/store';
import { readChecklist } from '../store/templates';
import { AuditEditor } from './auditEditor';
import type { Autosave } from './autosave';

export interface OpenAudit {
  /** The audit's row as it stood when it was opened. */
  audit: LocalAudit;
  editor: AuditEditor;
}

export interface Lease {
  opened: Promise<OpenAudit>;
  release(): void;
}

export async function readAnswerSheet(scope: Scope, audit: LocalAudit): Promise<AnswerSheet> {
  return new AnswerSheet(...(await Promise.all([readChecklist(scope, audit), listAnswers(scope, audit.id)])));
}

/** Gives every screen of one audit the same editor, and keeps that editor while it holds anything not yet on disk. */
export class OpenAudits {
  /** By audit id. */
  readonly editors = createStore<Record<string, AuditEditor>>(() => ({}));
  private readonly holders = new Map<string, number>();

  constructor(
    private readonly store: Store,
    private readonly autosave: Autosave,
  ) {
    autosave.states.subscribe(() => this.closeUnused());
  }

  isOpen(auditId: string): boolean {
    return this.holders.has(auditId) || this.autosave.stateOf(auditId) !== 'saved';
  }

  lease(auditId: string): Lease {
    this.holders.set(auditId, (this.holders.get(auditId) ?? 0) + 1);
    return { opened: this.open(auditId), release: () => this.release(auditId) };
  }

  /** For a deleted audit: an assignment can come back under the same id, and must come back empty. */
  forget(auditId: string): void {
    this.close(auditId);
    this.autosave.discard(auditId);
  }

  private open(auditId: string): Promise<OpenAudit> {
    return this.store.read(async (scope) => {
      const audit = await readAudit(scope, auditId);
      const current = this.editors.getState()[auditId];
      if (current) return { audit, editor: current };
      if (audit.problem) throw new AppError(audit.problem);
      const editor = new AuditEditor(auditId, await readAnswerSheet(scope, audit), this.autosave);
      // The app may have ended while a parent was being typed, before its hidden answers were cleared.
      if (isEditable(audit.status)) editor.finishTyping();
      if (this.isOpen(auditId)) this.editors.setState({ [auditId]: editor });
      return { audit, editor };
    });
  }

  private release(auditId: string): void {
    const others = (this.holders.get(auditId) ?? 1) - 1;
    if (others > 0) {
      this.holders.set(auditId, others);
      return;
    }
    this.editors.getState()[auditId]?.finishTyping();
    this.holders.delete(auditId);
    this.closeUnused();
  }

  private closeUnused(): void {
    for (const auditId of Object.keys(this.editors.getState())) if (!this.isOpen(auditId)) this.close(auditId);
  }

  private close(auditId: string): void {
    this.editors.setState(({ [auditId]: _closed, ...others }) => others, true);
  }
}
