export const USER_ROLES = ['auditor', 'admin'] as const;
export const SUBJECT_TYPES = ['asset', 'location', 'project', 'permit', 'legal_requirement'] as const;
export const QUESTION_TYPES = ['text', 'textarea', 'dropdown', 'checkbox', 'radio', 'date', 'time', 'number'] as const;
export const AUDIT_STATUSES = ['not_started', 'in_progress', 'ready', 'syncing', 'synced', 'failed'] as const;
export const PRIORITIES = ['low', 'medium', 'high'] as const;
export const ACTION_STATUSES = ['open', 'closed'] as const;
export const NOTIFY_STATES = ['pending', 'sent', 'failed'] as const;

export type UserRole = (typeof USER_ROLES)[number];
export type SubjectType = (typeof SUBJECT_TYPES)[number];
export type QuestionType = (typeof QUESTION_TYPES)[number];
export type AuditStatus = (typeof AUDIT_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type ActionStatus = (typeof ACTION_STATUSES)[number];
export type NotifyState = (typeof NOTIFY_STATES)[number];
export type UploadState = 'pending' | 'uploaded' | 'failed';
export type SyncItemKind = 'audit' | 'photo' | 'action';

export interface User {
  id: string;
  orgId: string;
  email: string;
  displayName: string;
  role: UserRole;
}

export interface PdfStyle {
  logoUrl?: string | null;
  primaryColor: string;
  headerText: string;
  footerText: string;
  showScores: boolean;
}

export interface Organisation {
  id: string;
  name: string;
  pdfStyle: PdfStyle;
}

export interface Subject {
  id: string;
  orgId: string;
  type: SubjectType;
  name: string;
  reference: string;
}

export interface Option {
  value: string;
  label: string;
  score: number;
}

export interface Condition {
  questionId: string;
  equals: string;
}

export interface Question {
  id: string;
  label: string;
  type: QuestionType;
  options: Option[];
  mandatory: boolean;
  maxScore?: number | null;
  showIf?: Condition | null;
  order: number;
}

export interface Section {
  id: string;
  title: string;
  order: number;
  questions: Question[];
}

export interface Template {
  id: string;
  orgId: string;
  name: string;
  version: number;
  sections: Section[];
  publishedAt: string;
}

export interface Audit {
  id: string;
  templateId: string;
  templateVersion: number;
  subjectId: string;
  assignedTo: string;
  dueDate?: string | null;
  status: AuditStatus;
  score: number;
  maxScore: number;
  updatedAt: string;
  syncedAt?: string | null;
  syncError?: string | null;
}

export type AnswerValue = string | string[] | null;

export interface Answer {
  id: string;
  auditId: string;
  questionId: string;
  value: AnswerValue;
  updatedAt: string;
}

export interface Photo {
  id: string;
  auditId: string;
  questionId?: string | null;
  /** Relative to the app's document folder, because iOS moves that folder on each update. */
  localUri: string;
  remoteKey?: string | null;
  caption: string;
  takenAt: string;
  uploadState: UploadState;
}

export interface Action {
  id: string;
  auditId: string;
  questionId?: string | null;
  title: string;
  description: string;
  priority: Priority;
  dueDate: string;
  assigneeId: string;
  status: ActionStatus;
  notifyState: NotifyState;
}

export interface SyncItem {
  id: string;
  kind: SyncItemKind;
  refId: string;
  attempts: number;
  lastError?: string | null;
  nextTryAt: string;
}
