import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { LIMITS } from '../limits';
import {
  ACTION_STATUSES,
  AUDIT_STATUSES,
  NOTIFY_STATES,
  PRIORITIES,
  QUESTION_TYPES,
  SUBJECT_TYPES,
  USER_ROLES,
  type Action,
  type Audit,
  type Option,
  type Organisation,
  type PdfStyle,
  type Question,
  type Section,
  type Subject,
  type Template,
  type User,
} from '../records';
import { isBlank } from '../text';
import { colourField, counterField, dayField, idField, instantField, scoreField, textField, uuidField } from './fields';

export const userSchema = object({
  id: idField().required(),
  orgId: idField().required(),
  email: string().required(),
  displayName: string().required(),
  role: string().oneOf(USER_ROLES).required(),
}) satisfies ObjectSchema<User>;

const pdfStyleSchema = object({
  logoUrl: string().nullable(),
  primaryColor: colourField().required(),
  headerText: string().defined(),
  footerText: string().defined(),
  showScores: boolean().required(),
}) satisfies ObjectSchema<PdfStyle>;

export const organisationSchema = object({
  id: idField().required(),
  name: string().required(),
  pdfStyle: pdfStyleSchema.required(),
}) satisfies ObjectSchema<Organisation>;

export const subjectSchema = object({
  id: idField().required(),
  orgId: idField().required(),
  type: string().oneOf(SUBJECT_TYPES).required(),
  name: string().required(),
  reference: string().defined(),
}) satisfies ObjectSchema<Subject>;

export const optionSchema = object({
  value: textField(LIMITS.textAnswerLength).required(),
  label: string().required(),
  score: scoreField().required(),
}) satisfies ObjectSchema<Option>;

export const questionSchema = object({
  id: idField().required(),
  label: string().required(),
  type: string().oneOf(QUESTION_TYPES).required(),
  options: array(optionSchema.required()).required(),
  mandatory: boolean().required(),
  maxScore: scoreField().min(0).nullable(),
  showIf: object({ questionId: idField().required(), equals: string().required() }).nullable().default(undefined),
  order: number().required(),
}) satisfies ObjectSchema<Question>;

export const sectionSchema = object({
  id: idField().required(),
  title: string().required(),
  order: number().required(),
  questions: array(questionSchema.required()).required(),
}) satisfies ObjectSchema<Section>;

export const templateSchema = object({
  id: idField().required(),
  orgId: idField().required(),
  name: string().required(),
  version: counterField().required(),
  sections: array(sectionSchema.required()).required(),
  publishedAt: instantField().required(),
}) satisfies ObjectSchema<Template>;

export const auditSchema = object({
  id: uuidField().required(),
  templateId: idField().required(),
  templateVersion: counterField().required(),
  subjectId: idField().required(),
  assignedTo: idField().required(),
  dueDate: dayField().nullable(),
  status: string().oneOf(AUDIT_STATUSES).required(),
  score: number().required(),
  maxScore: number().required(),
  updatedAt: instantField().required(),
  syncedAt: instantField().nullable(),
  syncError: string().nullable(),
}) satisfies ObjectSchema<Audit>;

/** The messages of the fields that an auditor fills in are written to stand under those fields. */
export const actionSchema = object({
  id: uuidField().required(),
  auditId: uuidField().required(),
  questionId: idField().nullable(),
  title: textField(LIMITS.actionTitleLength)
    .label('The title')
    .defined()
    .test('filled', 'Give the action a title.', (title) => !isBlank(title)),
  description: textField(LIMITS.actionDescriptionLength).label('The description').defined(),
  priority: string().oneOf(PRIORITIES).required(),
  dueDate: dayField().label('The due date').required('Choose a due date.'),
  assigneeId: idField().required('Choose who should do this.'),
  status: string().oneOf(ACTION_STATUSES).required(),
  notifyState: string().oneOf(NOTIFY_STATES).required(),
}) satisfies ObjectSchema<Action>;
