import { Migrator, type ColumnDataType, type CreateTableBuilder, type Kysely, type Migration } from 'kysely';

import type { Database } from './tables';

interface TableShape {
  key?: string[];
  required: Record<string, ColumnDataType>;
  optional?: Record<string, ColumnDataType>;
  indexes?: string[][];
}

const texts = (...names: string[]) => Object.fromEntries(names.map((name) => [name, 'text' as const]));

const FIRST_TABLES: Record<string, TableShape> = {
  organisations: {
    key: ['id'],
    required: {
      ...texts('id', 'name', 'primaryColor', 'headerText', 'footerText', 'listStamp'),
      showScores: 'integer',
    },
    optional: { logoHash: 'text', logo: 'bytea' },
  },
  users: {
    key: ['orgId', 'id'],
    required: { ...texts('orgId', 'id', 'email', 'foldedEmail', 'displayName', 'role'), active: 'integer' },
    optional: texts('passwordHash'),
    indexes: [['orgId', 'foldedEmail']],
  },
  sessions: {
    key: ['refreshHash'],
    required: texts('refreshHash', 'orgId', 'userId', 'expiresAt'),
    indexes: [['orgId', 'userId'], ['expiresAt']],
  },
  accessTokens: { key: ['hash'], required: texts('hash', 'refreshHash', 'expiresAt'), indexes: [['expiresAt']] },
  signInFailures: { required: texts('accountHash', 'address', 'failedAt'), indexes: [['accountHash'], ['failedAt']] },
  subjects: { key: ['orgId', 'id'], required: texts('orgId', 'id', 'type', 'name', 'reference') },
  templates: {
    key: ['orgId', 'id', 'version'],
    required: { ...texts('orgId', 'id', 'name', 'publishedAt', 'sections'), version: 'integer' },
    optional: texts('retiredReason'),
  },
  audits: {
    key: ['orgId', 'id'],
    required: {
      ...texts('orgId', 'id', 'templateId', 'subjectId', 'assignedTo', 'updatedAt'),
      templateVersion: 'integer',
      closed: 'integer',
      cancelled: 'integer',
    },
    optional: texts('dueDate'),
    indexes: [['orgId', 'assignedTo', 'closed', 'cancelled']],
  },
  pastAssignees: { key: ['orgId', 'auditId', 'userId'], required: texts('orgId', 'auditId', 'userId') },
  revisions: {
    key: ['orgId', 'auditId', 'number'],
    required: {
      ...texts('orgId', 'auditId', 'authorId', 'fingerprint', 'syncedAt'),
      number: 'integer',
      sequence: 'integer',
      score: 'double precision',
      maxScore: 'double precision',
      content: 'text',
    },
  },
  photos: {
    key: ['orgId', 'id'],
    required: texts('orgId', 'id', 'auditId', 'uploaderId', 'caption', 'sha256', 'uploadedAt'),
    indexes: [['orgId', 'auditId']],
  },
  actions: {
    key: ['orgId', 'id'],
    required: {
      ...texts('orgId', 'id', 'auditId', 'title', 'description', 'priority', 'dueDate', 'assigneeId', 'status'),
      ...texts('authorId', 'createdAt', 'notifyState'),
      permanent: 'integer',
    },
    optional: texts('questionId', 'notifyReason'),
    indexes: [['orgId', 'auditId']],
  },
  outbox: {
    key: ['orgId', 'actionId'],
    required: { ...texts('orgId', 'actionId', 'messageId'), attempts: 'integer' },
    optional: texts('nextTryAt', 'claimedUntil', 'claimToken'),
    indexes: [['nextTryAt']],
  },
};

async function createTable(db: Kysely<unknown>, name: string, { key, required, optional, indexes }: TableShape) {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(required)) table = table.addColumn(column, type, (it) => it.notNull());
  for (const [column, type] of Object.entries(optional ?? {})) table = table.addColumn(column, type);
  if (key) table = table.addPrimaryKeyConstraint(`${name}_key`, key);
  await table.execute();
  for (const columns of indexes ?? []) {
    await db.schema
      .createIndex([name, ...columns].join('_'))
      .on(name)
      .columns(columns)
      .execute();
  }
}

const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': {
    async up(db: Kysely<unknown>) {
      for (const [name, shape] of Object.entries(FIRST_TABLES)) await createTable(db, name, shape);
    },
  },
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
