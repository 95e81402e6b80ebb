import { AppError } from '../errors';
import type { Database } from './database';
import { sql } from './sql';

const BELONGS_TO_AUDIT = 'FOREIGN KEY (account, auditId) REFERENCES audits (account, id) ON DELETE CASCADE';

/** Append only: a released step never changes. The database's `user_version` counts the steps that it has had. */
const MIGRATIONS = [
  `
  CREATE TABLE accounts (
    account INTEGER PRIMARY KEY,
    server TEXT NOT NULL,
    orgId TEXT NOT NULL,
    userId TEXT NOT NULL,
    sequence INTEGER NOT NULL DEFAULT 0,
    lastSyncAt TEXT,
    lastRefreshAt TEXT,
    pendingPick TEXT,
    UNIQUE (server, orgId, userId)
  );
  CREATE TABLE downloads (
    account INTEGER NOT NULL REFERENCES accounts,
    name TEXT NOT NULL,
    etag TEXT,
    body TEXT NOT NULL,
    PRIMARY KEY (account, name)
  );
  CREATE TABLE templates (
    account INTEGER NOT NULL REFERENCES accounts,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    name TEXT NOT NULL,
    listed INTEGER NOT NULL,
    retired INTEGER NOT NULL,
    questionCount INTEGER NOT NULL,
    problem TEXT,
    sections TEXT NOT NULL,
    PRIMARY KEY (account, id, version)
  );
  CREATE TABLE audits (
    account INTEGER NOT NULL REFERENCES accounts,
    id TEXT NOT NULL,
    origin TEXT NOT NULL,
    templateId TEXT NOT NULL,
    templateVersion INTEGER NOT NULL,
    subjectId TEXT NOT NULL,
    subjectName TEXT NOT NULL,
    subjectType TEXT NOT NULL,
    subjectReference TEXT NOT NULL,
    dueDate TEXT,
    status TEXT NOT NULL DEFAULT 'not_started',
    score REAL NOT NULL DEFAULT 0,
    maxScore REAL NOT NULL DEFAULT 0,
    answered INTEGER NOT NULL DEFAULT 0,
    visible INTEGER NOT NULL DEFAULT 0,
    lastQuestionId TEXT,
    sequence INTEGER NOT NULL DEFAULT 0,
    copyOf TEXT,
    replacedBy TEXT,
    maybeOnServer INTEGER NOT NULL DEFAULT 0,
    refused INTEGER NOT NULL DEFAULT 0,
    outranked INTEGER NOT NULL DEFAULT 0,
    startedAt TEXT,
    readyAt TEXT,
    updatedAt TEXT NOT NULL,
    syncedAt TEXT,
    syncError TEXT,
    PRIMARY KEY (account, id)
  );
  CREATE TABLE answers (
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    id TEXT NOT NULL,
    entry TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (account, auditId, questionId),
    ${BELONGS_TO_AUDIT}
  ) WITHOUT ROWID;
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    questionId TEXT,
    localUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    caption TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    remoteKey TEXT,
    uploadState TEXT NOT NULL DEFAULT 'pending',
    ${BELONGS_TO_AUDIT}
  );
  CREATE INDEX photosByAudit ON photos (account, auditId);
  CREATE TABLE incomingPhotos (
    id TEXT PRIMARY KEY,
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    source TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    ${BELONGS_TO_AUDIT}
  );
  CREATE TABLE actions (
    id TEXT PRIMARY KEY,
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    questionId TEXT,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    priority TEXT NOT NULL,
    dueDate TEXT NOT NULL,
    assigneeId TEXT NOT NULL,
    assigneeName TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'open',
    notifyState TEXT NOT NULL DEFAULT 'pending',
    notifyReason TEXT,
    permanent INTEGER NOT NULL DEFAULT 0,
    dismissed INTEGER NOT NULL DEFAULT 0,
    refused INTEGER NOT NULL DEFAULT 0,
    ${BELONGS_TO_AUDIT}
  );
  CREATE INDEX actionsByAudit ON actions (account, auditId);
  CREATE TABLE actionDrafts (
    id TEXT PRIMARY KEY,
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    fields TEXT NOT NULL,
    acceptedDueDate TEXT,
    ${BELONGS_TO_AUDIT}
  );
  CREATE INDEX actionDraftsByAudit ON actionDrafts (account, auditId);
  CREATE TABLE syncItems (
    id TEXT PRIMARY KEY,
    account INTEGER NOT NULL,
    auditId TEXT NOT NULL,
    kind TEXT NOT NULL,
    refId TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    needsRetry INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    nextTryAt TEXT NOT NULL,
    UNIQUE (account, auditId, refId),
    ${BELONGS_TO_AUDIT}
  );
  `,
];

export async function migrate(database: Database): Promise<void> {
  const applied = await database.read(
    async (queries) => (await queries.first<{ user_version: number }>(sql`PRAGMA user_version`))?.user_version ?? 0,
  );
  if (applied > MIGRATIONS.length) {
    throw new AppError('The work on this device was saved by a newer Site Audit. Update the app to open it.');
  }
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await database.transaction((queries) => queries.script(`${step} PRAGMA user_version = ${index + 1};`));
  }
}
