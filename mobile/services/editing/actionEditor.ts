import { actionFormSchema, isPastDay, type ActionFields, type User } from '@site-audit/core';
import type { ObjectSchema } from 'yup';
import { shallow } from 'zustand/vanilla/shallow';

import type { Workspace } from '../account/workspace';
import type { ActionDraft } from '../store/actionDrafts';
import type { ActionKey, LocalAction } from '../store/actions';
import { saveAction } from './actionCommands';
import { typeDraft, withdrawDraft } from './actionDrafting';

export interface ActionSource {
  key: ActionKey;
  saved: LocalAction | null;
  draft: ActionDraft | null;
  /** The fields as they are without a draft: the saved action's, or those that a new one starts with. */
  unchanged: ActionFields;
}

/** The rules of one open action form: what it keeps as a draft, and what it accepts. */
export class ActionEditor {
  private fields: ActionFields;
  private acceptedDueDate: string | undefined;
  private saving: Promise<void> | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly source: ActionSource,
  ) {
    const { draft, unchanged } = source;
    this.fields = draft?.fields ?? unchanged;
    this.acceptedDueDate = draft ? (draft.acceptedDueDate ?? undefined) : unchanged.dueDate;
  }

  /** The fields as they now stand. */
  current(): ActionFields {
    return { ...this.fields };
  }

  isChanged(): boolean {
    return !shallow(this.fields, this.source.unchanged);
  }

  change(fields: ActionFields): void {
    if (shallow(fields, this.fields)) return;
    const { dueDate } = fields;
    if (dueDate !== this.fields.dueDate) {
      this.acceptedDueDate = isPastDay(dueDate, this.now()) ? this.source.saved?.dueDate : dueDate;
    }
    this.fields = { ...fields };
    if (!this.saving) this.keepDraft();
  }

  schema(users: readonly User[]): ObjectSchema<ActionFields> {
    const { saved } = this.source;
    const schema = actionFormSchema(() => this.now(), this.acceptedDueDate)
      // An emptied date is missing, not malformed.
      .transform((fields: ActionFields) => ({ ...fields, dueDate: fields.dueDate || undefined }));
    return schema.test('listed', ({ assigneeId }, context) => {
      if (!assigneeId || users.some((user) => user.id === assigneeId)) return true;
      const who = assigneeId === saved?.assigneeId ? saved.assigneeName : 'The person you chose';
      // A function, because yup would fill in any `${…}` in a name.
      const message = () => `${who} is no longer in the user list and can’t be e-mailed. Choose someone else.`;
      return context.createError({ path: 'assigneeId', message });
    });
  }

  /** For fields that have passed `schema`. However often it is called, it saves once. */
  save(users: readonly User[]): Promise<void> {
    const assigneeName = users.find((user) => user.id === this.fields.assigneeId)?.displayName ?? '';
    this.saving ??= saveAction(this.workspace, { ...this.source.key, ...this.fields, assigneeName }).catch(
      (error: unknown) => {
        this.saving = null;
        this.keepDraft();
        throw error;
      },
    );
    return this.saving;
  }

  private keepDraft(): void {
    const { workspace, fields, acceptedDueDate } = this;
    const { key, saved } = this.source;
    if (this.isChanged()) typeDraft(workspace, { ...key, fields, acceptedDueDate, isEdit: saved !== null });
    else withdrawDraft(workspace, key);
  }

  private now(): Date {
    return this.workspace.device.clock.now();
  }
}
