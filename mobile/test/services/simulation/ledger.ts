import { createHash } from 'node:crypto';

import { isEditable, type AuditStatus } from '@site-audit/core';

import type { TestRequest } from '../support/server';
import type { TestDisk } from '../support/storage';

const hashOf = (bytes?: Uint8Array) => (bytes ? createHash('sha256').update(bytes).digest('hex') : 'no file');
const lines = (rows, fieldsOf): string[] => rows.map((row) => JSON.stringify(fieldsOf(row))).sort();

/** What the device and the server must agree on, in a form that is the same for both. */
export const contentOf = ({ templateVersion, subjectId, answers, photos, actions }) => ({
  report: [
    `version ${templateVersion} at ${subjectId}`,
    ...lines(answers, ({ questionId, value }) => [questionId, value]),
    ...lines(photos, ({ id, questionId, caption, bytes }) => [id, questionId, caption, hashOf(bytes)]),
  ],
  actions: lines(actions, (row) => [row.id, row.questionId, row.title, row.priority, row.dueDate, row.assigneeId]),
});

/** Each started audit as its owner's last command on it left it. Nothing else may change it. */
export class Ledger {
  readonly audits = new Map<string, { owner: string; isReady: boolean; content?: ReturnType<typeof contentOf> }>();
  /** Audits of which something has left the device. */
  readonly left = new Set<string>();
  /** Actions that their owner has tried to delete. */
  readonly discarded = new Set<string>();
  /** Kept for later, because the app would take an error thrown at the wire for a network fault. */
  readonly leaks: string[] = [];
  readonly meteredPhotos: string[] = [];

  constructor(private readonly disk: TestDisk) {}

  /** Straight from the disk, so that a fault in the app's queries can't hide itself. Null unless it is started. */
  onDisk(auditId: string) {
    const [audit] = this.select<{ status: AuditStatus; templateVersion: number; subjectId: string }>(
      `audits WHERE id = ? AND status <> 'not_started'`,
      auditId,
    );
    if (!audit) return null;
    const answers = this.select<{ entry: string }>('answers WHERE auditId = ?', auditId);
    const photos = this.select<{ localUri: string }>('photos WHERE auditId = ?', auditId);
    const content = contentOf({
      ...audit,
      answers: answers.map((row) => ({ ...row, ...JSON.parse(row.entry) })),
      photos: photos.map((row) => ({ ...row, bytes: this.disk.documents.get(row.localUri) })),
      actions: this.select('actions WHERE auditId = ?', auditId),
    });
    return { isReady: !isEditable(audit.status), content };
  }

  /** After a command on `auditId`, which may also have made a new audit. */
  record(owner: string, auditId: string) {
    const started = this.select<{ id: string }>(`audits WHERE status <> 'not_started'`).map(({ id }) => id);
    for (const id of [auditId, ...started.filter((each) => !this.audits.has(each))]) {
      const audit = this.onDisk(id);
      if (audit) {
        this.audits.set(id, { owner, ...audit });
      } else {
        this.audits.delete(id);
        this.left.delete(id);
      }
    }
  }

  noteLeaving({ line, id, json, body }: TestRequest, mayUploadPhotos: (auditId: string) => boolean) {
    if (!/^(PUT|POST \/photos)/.test(line)) return;
    const auditId = body instanceof FormData ? String(body.get('auditId')) : (json.auditId ?? id);
    this.left.add(auditId);
    if (!this.audits.get(auditId)?.isReady) this.leaks.push(line);
    if (body instanceof FormData && !mayUploadPhotos(auditId)) this.meteredPhotos.push(id);
  }

  private select<Row>(source: string, ...params: string[]) {
    return this.disk.database.prepare(`SELECT * FROM ${source}`).all(params) as Row[];
  }
}
