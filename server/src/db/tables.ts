import type { Action, SubjectType, UserRole } from '@site-audit/core';
import type { Kysely } from 'kysely';

// SQLite takes no booleans or dates, so flags are 0 or 1 and instants are ISO text in UTC, which sorts by time.
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface OrganisationRow {
  /** The folded organisation code. */
  id: string;
  name: string;
  primaryColor: string;
  headerText: string;
  footerText: string;
  showScores: Flag;
  logo: Buffer | null;
  logoHash: string | null;
  /** Changes whenever an operator changes the organisation's lists. */
  listStamp: string;
}

export interface UserRow {
  orgId: string;
  id: string;
  email: string;
  foldedEmail: string;
  displayName: string;
  role: UserRole;
  passwordHash: string | null;
  active: Flag;
}

export interface SessionRow {
  refreshHash: string;
  orgId: string;
  userId: string;
  expiresAt: string;
}

export interface AccessTokenRow {
  hash: string;
  refreshHash: string;
  expiresAt: string;
}

export interface SignInFailureRow {
  accountHash: string;
  address: string;
  failedAt: string;
}

export interface SubjectRow {
  orgId: string;
  id: string;
  type: SubjectType;
  name: string;
  reference: string;
}

export interface TemplateRow {
  orgId: string;
  id: string;
  version: number;
  name: string;
  publishedAt: string;
  retiredReason: string | null;
  /** JSON. */
  sections: string;
}

export interface AuditRow {
  orgId: string;
  id: string;
  templateId: string;
  templateVersion: number;
  subjectId: string;
  /** The present assignee. An audit made on a device is assigned to its creator. */
  assignedTo: string;
  dueDate: string | null;
  updatedAt: string;
  /** Submitted, or replaced by a copy. */
  closed: Flag;
  cancelled: Flag;
}

export interface PastAssigneeRow {
  orgId: string;
  auditId: string;
  userId: string;
}

export interface RevisionRow {
  orgId: string;
  auditId: string;
  /** Counts from 1 in order of arrival. */
  number: number;
  authorId: string;
  sequence: number;
  fingerprint: string;
  syncedAt: string;
  score: number;
  maxScore: number;
  /** The submission, as JSON. */
  content: string;
}

export interface PhotoRow {
  orgId: string;
  id: string;
  auditId: string;
  uploaderId: string;
  caption: string;
  sha256: string;
  uploadedAt: string;
}

export interface ActionRow extends Required<Action> {
  orgId: string;
  authorId: string;
  createdAt: string;
  notifyReason: string | null;
  permanent: Flag;
}

export interface OutboxRow {
  orgId: string;
  actionId: string;
  messageId: string;
  attempts: number;
  nextTryAt: string | null;
  claimedUntil: string | null;
  claimToken: string | null;
}

export interface Tables {
  organisations: OrganisationRow;
  users: UserRow;
  sessions: SessionRow;
  accessTokens: AccessTokenRow;
  signInFailures: SignInFailureRow;
  subjects: SubjectRow;
  templates: TemplateRow;
  audits: AuditRow;
  pastAssignees: PastAssigneeRow;
  revisions: RevisionRow;
  photos: PhotoRow;
  actions: ActionRow;
  outbox: OutboxRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
