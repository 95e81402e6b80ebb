import fc from 'fast-check';
import { array, lazy, number, object, ref, string, tuple } from 'yup';

import {
  assignmentListSchema,
  auditSubmissionSchema,
  checkStrictly,
  subjectListSchema,
  templateListSchema,
  templateSchema,
  userListSchema,
} from '../src';

const ID = '0194655e-7c00-7a3b-8c11-2f6d9e0a4b57';
const AT = '2027-01-15T09:30:00Z';

const options = [{ value: 'yes', label: 'Yes', score: 1.5 }];
const showIf = { questionId: 'q0', equals: 'yes' };
const question = { id: 'q', label: 'Clear?', type: 'radio', options, mandatory: true, maxScore: 2, showIf, order: 1 };
const sections = [{ id: 's', title: 'Exits', order: 1, questions: [question, { ...question, showIf: null }] }];
const template = { id: 't', orgId: 'o', name: 'Walk', version: 1, publishedAt: AT, sections };
const audit = { templateId: 't', templateVersion: 1, subjectId: 's', updatedAt: AT };

const RARE_FEATURES = object({
  closed: object({ kind: string().notOneOf(['a']) }).noUnknown(),
  pair: tuple([string(), number()]),
  either: lazy((value) => (typeof value === 'number' ? number().min(1) : string().min(2))),
  limit: number(),
  under: number().lessThan(ref('limit')),
  note: string().when('limit', { is: 5, then: (note) => note.required() }),
  echo: string().test((echo, { parent }) => echo !== parent.note),
});

const SAMPLES = [
  ['users', userListSchema, [{ id: 'u', orgId: 'o', email: 'a@example.com', displayName: 'Lead', role: 'admin' }]],
  ['subjects', subjectListSchema, [{ id: 's', orgId: 'o', type: 'asset', name: 'Pump', reference: '' }]],
  [
    'assignments',
    assignmentListSchema,
    [{ ...audit, id: ID, assignedTo: 'u', dueDate: '2027-02-01', status: 'not_started', score: 0, maxScore: 0 }],
  ],
  ['templates', templateListSchema, [{ ...template, retired: false }]],
  ['a template', templateSchema, template],
  [
    'a submission',
    auditSubmissionSchema,
    {
      ...audit,
      answers: [{ id: ID, questionId: 'q', value: ['yes'], updatedAt: AT }],
      photos: [{ id: ID, questionId: null, remoteKey: 'key', caption: '', takenAt: AT }],
    },
  ],
  [
    'rarely used features',
    RARE_FEATURES,
    { closed: { kind: 'b' }, pair: ['a', 1], either: 2, limit: 5, under: 3, note: 'a', echo: 'b' },
  ],
];

const ODD_VALUES = [
  undefined,
  null,
  '',
  'a',
  'x'.repeat(2001),
  0,
  -1,
  5,
  1e-7,
  1e10,
  NaN,
  true,
  [],
  [null],
  {},
  { a: 1 },
];

/** Every copy of `value` that has one part of it, or the whole, replaced. */
function variantsOf(value) {
  const inner = Object.keys(typeof value === 'object' && value ? value : {}).flatMap((key) =>
    variantsOf(value[key]).map((part) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part })),
  );
  return [...ODD_VALUES, ...inner];
}

function problemsOf(check) {
  try {
    check();
    return [];
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    return error.errors;
  }
}

function expectYupsVerdict(schema, value) {
  const all = problemsOf(() => schema.validateSync(value, { strict: true, abortEarly: false }));
  expect(problemsOf(() => checkStrictly(schema, value, { abortEarly: false }))).toEqual(all);
  const first = problemsOf(() => checkStrictly(schema, value));
  expect(first).toHaveLength(Math.min(1, all.length));
  expect(all).toEqual(expect.arrayContaining(first));
}

test.each(SAMPLES)('any one change to %s gets yup’s own verdict, in its words', (_name, schema, sample) => {
  expect(checkStrictly(schema, sample)).toBe(sample);
  for (const variant of variantsOf(sample)) expectYupsVerdict(schema, variant);
});

test('so does any JSON at all', () => {
  const schemas = fc.constantFrom(...SAMPLES.map(([, schema]) => schema));
  fc.assert(fc.property(schemas, fc.jsonValue(), expectYupsVerdict));
});

test('a fault at the end of a list doesn’t have the rest read twice', () => {
  const isShort = jest.fn((text) => text.length < 5);
  const schema = object({ names: array(string().test('short', '${path} is too long', isShort)) });
  expect(() => checkStrictly(schema, { names: ['a', 'b', 'too long'] })).toThrow('names[2] is too long');
  expect(isShort.mock.calls.map(([text]) => text)).toEqual(['a', 'b', 'too long', 'too long']);
});
