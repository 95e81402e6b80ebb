import type { Priority, SubjectType } from './records';

export const SUBJECT_TYPE_LABELS: Record<SubjectType, string> = {
  asset: 'Asset',
  location: 'Location',
  project: 'Project',
  permit: 'Permit',
  legal_requirement: 'Legal requirement',
};

export const PRIORITY_LABELS: Record<Priority, string> = { low: 'Low', medium: 'Medium', high: 'High' };
