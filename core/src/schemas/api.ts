import { array, boolean, mixed, number, object, string, type InferType } from 'yup';

import { LIMITS } from '../limits';
import { answerValueField, counterField, idField, instantField, textField, uuidField } from './fields';
import { actionSchema, auditSchema, organisationSchema, subjectSchema, templateSchema, userSchema } from './records';

// Validate these with `checkStrictly`: yup otherwise casts, and would take 5 for "5".

export const errorReplySchema = object({
  code: string().required(),
  reason: string().required(),
  missingPhotoIds: array(string().required()),
});

export const credentialsSchema = object({
  orgCode: string().max(LIMITS.idLength).required('Enter your organisation code.'),
  email: string().max(320).required('Enter your e-mail address.'),
  password: string().max(1024).required('Enter your password.'),
});

export const refreshRequestSchema = object({ refreshToken: string().max(1024).required() });

export const sessionReplySchema = object({
  token: string().required(),
  refreshToken: string().required(),
  expiresAt: instantField().required(),
  user: userSchema.required(),
  organisation: organisationSchema.required(),
});

export const assignmentListSchema = array(auditSchema.required()).required();
export const subjectListSchema = array(subjectSchema.required()).required();
export const userListSchema = array(userSchema.required()).required();

/** Leaves the sections unread, so that one template the app can't use doesn't cost it the others. */
export const templateListSchema = array(
  templateSchema
    .omit(['sections'])
    .shape({ sections: array(mixed()).required(), retired: boolean().required() })
    .required(),
).required();

export const photoFieldsSchema = object({
  id: uuidField().required(),
  auditId: uuidField().required(),
  caption: textField(LIMITS.captionLength).nullable(),
});

export const photoReplySchema = object({ remoteKey: string().required() });

const submittedAnswerSchema = object({
  id: uuidField().required(),
  questionId: idField().required(),
  value: answerValueField().nullable().defined(),
  updatedAt: instantField().required(),
});

const submittedPhotoSchema = object({
  id: uuidField().required(),
  questionId: idField().min(1).nullable(),
  remoteKey: idField().required(),
  caption: textField(LIMITS.captionLength).defined(),
  takenAt: instantField().required(),
});

export const auditSubmissionSchema = object({
  templateId: idField().required(),
  templateVersion: counterField().required(),
  subjectId: idField().required(),
  updatedAt: instantField().required(),
  sequence: counterField().nullable(),
  copyOf: uuidField().nullable(),
  answers: array(submittedAnswerSchema.required()).max(LIMITS.questionsPerTemplate).required(),
  photos: array(submittedPhotoSchema.required())
    .max(LIMITS.questionsPerTemplate * LIMITS.photosPerQuestion)
    .required(),
});

export const auditReplySchema = object({
  id: uuidField().required(),
  syncedAt: instantField().required(),
  score: number().required(),
  maxScore: number().required(),
  current: boolean().required(),
});

export const actionSubmissionSchema = actionSchema.omit(['id', 'notifyState']);

const notifyOutcomeFields = { notifyReason: string().nullable(), permanent: boolean().nullable() };

export const actionReplySchema = object({
  id: uuidField().required(),
  notifyState: string()
    .oneOf(['sent', 'failed'] as const)
    .required(),
  ...notifyOutcomeFields,
});

export const storedActionSchema = actionSchema.shape(notifyOutcomeFields);

export type ErrorReply = InferType<typeof errorReplySchema>;
export type Credentials = InferType<typeof credentialsSchema>;
export type SessionReply = InferType<typeof sessionReplySchema>;
export type ListedTemplate = InferType<typeof templateListSchema>[number];
export type PhotoFields = InferType<typeof photoFieldsSchema>;
export type AuditSubmission = InferType<typeof auditSubmissionSchema>;
export type AuditReply = InferType<typeof auditReplySchema>;
export type ActionSubmission = InferType<typeof actionSubmissionSchema>;
export type ActionReply = InferType<typeof actionReplySchema>;
export type StoredAction = InferType<typeof storedActionSchema>;
