import type { AnswerValue } from '@site-audit/core';

import { saveAction } from '../../../services/editing/actionCommands';
import { createReport, markReady } from '../../../services/editing/auditCommands';
import { listActions, type FilledAction } from '../../../services/store/actions';
import { listAnswers } from '../../../services/store/answers';
import { findAudit, listAudits } from '../../../services/store/auditQueries';
import { listSubjects } from '../../../services/store/downloads';
import { listPhotos } from '../../../services/store/photos';
import { listQueue } from '../../../services/store/queue';
import { listTemplateChoices } from '../../../services/store/templates';
import { shownWaitOf } from '../../../services/sync/syncState';
import type { TestDevice } from './device';

/** What whoever is signed in does and sees on a device, through the same commands and queries as the screens. */
export class TestAuditor {
  constructor(private readonly device: TestDevice) {}

  private get store() {
    return this.device.workspace.store;
  }

  /** On the first checklist and subject. */
  async newReport() {
    const [template] = await this.store.read(listTemplateChoices);
    const [subject] = await this.store.read(listSubjects);
    return createReport(this.device.workspace, template, subject);
  }

  async answer(auditId: string, values: Record<string, AnswerValue>) {
    const { openAudits, autosave } = this.device.workspace;
    const { opened, release } = openAudits.lease(auditId);
    try {
      const { editor } = await opened;
      for (const [questionId, value] of Object.entries(values)) {
        editor.choose(editor.sheet.checklist.byId.get(questionId), { value });
      }
      return await autosave.flush(auditId);
    } finally {
      release();
    }
  }

  /** Resolves to the photo's bytes. */
  async addPhoto(auditId: string, questionId = 'clear') {
    const { photos } = this.device.workspace;
    const { uri, bytes } = await this.device.shoot();
    await photos.add({ auditId, questionId }, [uri]);
    return bytes;
  }

  async addAction(auditId: string, fields: Partial<FilledAction> = {}) {
    const action: FilledAction = {
      id: this.device.newId(),
      auditId,
      questionId: 'clear',
      title: 'Move the pallets',
      description: '',
      priority: 'high',
      dueDate: '2027-01-15',
      assigneeId: 'lead',
      assigneeName: 'Warehouse lead',
      ...fields,
    };
    await saveAction(this.device.workspace, action);
    return action;
  }

  /** Fills in a fire safety audit, new unless `id` is given, and marks it ready. Nothing starts to send it. */
  async readyAudit({ id = undefined as string | undefined, photos = 0, actions = 0 } = {}) {
    id ??= await this.newReport();
    await this.answer(id, { clear: 'no', why: 'Pallets' });
    for (let count = 0; count < photos; count++) await this.addPhoto(id);
    for (let count = 1; count <= actions; count++) await this.addAction(id, { title: `Action ${count}` });
    await this.device.idle();
    await markReady(this.device.workspace, id);
    return id;
  }

  syncNow() {
    const { sync, refresh } = this.device.workspace;
    return sync.syncNow(refresh);
  }

  audits = () => this.store.read(listAudits);
  audit = (auditId: string) => this.store.read((scope) => findAudit(scope, auditId));
  photos = (auditId: string) => this.store.read((scope) => listPhotos(scope, auditId));
  actions = (auditId: string) => this.store.read((scope) => listActions(scope, auditId));
  queue = (auditId?: string) => this.store.read((scope) => listQueue(scope, auditId));

  /** By question id. */
  async answers(auditId: string) {
    const answers = await this.store.read((scope) => listAnswers(scope, auditId));
    return Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value]));
  }

  /** Why the audit isn't being sent, as the Sync tab shows it. */
  async wait(auditId: string) {
    const queued = { audit: await this.audit(auditId), items: await this.queue(auditId) };
    return shownWaitOf(queued, this.device.workspace.sync.state.getState(), this.device.clock.now());
  }
}
