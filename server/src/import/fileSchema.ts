import {
  colourField,
  counterField,
  dayField,
  idField,
  isBlank,
  isInstant,
  optionSchema,
  questionSchema,
  scoreField,
  sectionSchema,
  SUBJECT_TYPES,
  templateSchema,
  textField,
  USER_ROLES,
  uuidField,
} from '@site-audit/core';
import { array, boolean, mixed, number, object, string, type InferType, type ISchema, type ObjectShape } from 'yup';

const UNKNOWN_FIELDS = '${path} has fields that are misspelt or unknown: ${unknown}';

const record = <Shape extends ObjectShape>(shape: Shape) => object(shape).noUnknown(UNKNOWN_FIELDS);
const listOf = <Entry>(entry: ISchema<Entry>) => array(entry).nullable();
const name = () =>
  string()
    .nullable()
    .test('filled', '${path} must not be blank', (text) => typeof text !== 'string' || !isBlank(text));

/** Databases write a space for the T, and a zone as +0100 or +01. */
export const standardInstant = (text: string) =>
  text.replace(/(?<=^\S{10}) /, 'T').replace(/(?<=:[\d.]+[+-]\d\d)(\d\d)?$/, (minutes) => `:${minutes || '00'}`);

/** Fields of the data model that the server sets itself, which a file copied from the API will hold. */
const ignored = (...fields: string[]) =>
  Object.fromEntries(fields.map((field) => [field, mixed().nullable()])) as object;

const fileOption = optionSchema.shape({ label: name(), score: scoreField().nullable() }).noUnknown(UNKNOWN_FIELDS);

const fileQuestion = questionSchema
  .shape({
    options: listOf(fileOption.required()),
    mandatory: boolean().nullable(),
    order: number().nullable(),
    showIf: record({ questionId: idField().required(), equals: string().required() }).nullable().optional(),
  })
  .noUnknown(UNKNOWN_FIELDS);

const fileSection = sectionSchema
  .shape({ order: number().nullable(), questions: listOf(fileQuestion.required()) })
  .noUnknown(UNKNOWN_FIELDS);

export const fileTemplateSchema = templateSchema
  .omit(['orgId'])
  .shape({
    ...ignored('orgId', 'retired'),
    publishedAt: string()
      .nullable()
      .test(
        'instant',
        '${path} must be a time with its zone, such as 2027-01-15T09:30:00Z',
        (text) => typeof text !== 'string' || isInstant(standardInstant(text)),
      ),
    sections: array(fileSection.required()).required(),
  })
  .noUnknown(UNKNOWN_FIELDS)
  .required();

const fileOrganisation = record({
  ...ignored('id', 'orgId'),
  code: idField().concat(name()).required(),
  name: name(),
  logo: name(),
  pdfStyle: record({
    logoUrl: mixed().nullable(),
    primaryColor: colourField().nullable(),
    headerText: string().nullable(),
    footerText: string().nullable(),
    showScores: boolean().nullable(),
  })
    .nullable()
    .optional(),
});

// Only ids are required from here on, because an update may name just the fields that change.

const fileUser = record({
  ...ignored('orgId'),
  id: idField().required(),
  email: textField(320)
    .matches(/^\s*[^\s@<>,;"]+@[^\s@<>,;"]+\s*$/, '${path} must be one e-mail address')
    .test(
      'visible',
      '${path} holds an invisible character, as pasted text may. Type it again',
      (email) => !/\p{C}/u.test(email?.trim() ?? ''),
    )
    .nullable(),
  displayName: name(),
  role: string().oneOf(USER_ROLES).nullable(),
  password: string().min(1, '${path} is empty. Leave it out for a user who doesn’t sign in').max(1024).nullable(),
  active: boolean().nullable(),
});

const fileSubject = record({
  ...ignored('orgId'),
  id: idField().required(),
  type: string().oneOf(SUBJECT_TYPES).nullable(),
  name: name(),
  reference: string().nullable(),
});

const fileAudit = record({
  ...ignored('orgId', 'status', 'score', 'maxScore', 'updatedAt', 'syncedAt', 'syncError'),
  id: uuidField().required(),
  templateId: idField().nullable(),
  templateVersion: counterField().nullable(),
  subjectId: idField().nullable(),
  assignedTo: idField().nullable(),
  dueDate: dayField().nullable(),
  cancelled: boolean().nullable(),
});

export const importFileSchema = record({
  ...ignored('orgId'),
  organisation: fileOrganisation.required(),
  users: listOf(fileUser.required()),
  subjects: listOf(fileSubject.required()),
  templates: listOf(fileTemplateSchema),
  audits: listOf(fileAudit.required()),
}).required();

export type ImportFile = InferType<typeof importFileSchema>;
export type FileTemplate = InferType<typeof fileTemplateSchema>;
export type FileQuestion = InferType<typeof fileQuestion>;
export type FileUser = InferType<typeof fileUser>;
export type FileSubject = InferType<typeof fileSubject>;
export type FileAudit = InferType<typeof fileAudit>;
