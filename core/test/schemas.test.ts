import {
  actionFormSchema,
  actionReplySchema,
  auditSubmissionSchema,
  scoreField,
  templateListSchema,
  uuidField,
} from '../src';

const ID = '0194655e-7c00-7a3b-8c11-2f6d9e0a4b57';
const AT = '2027-01-15T09:30:00Z';
const passes = (schema, value) => schema.isValidSync(value, { strict: true });

describe('the action form', () => {
  const now = () => new Date(2027, 0, 15, 12);
  const fields = { title: 'Mend it', description: '', priority: 'high', dueDate: '2027-01-15', assigneeId: 'u1' };

  test.each([
    [{ title: '  ' }, 'Give the action a title.'],
    [{ title: 'x'.repeat(121) }, 'The title must be at most 120 characters'],
    [{ description: 'x'.repeat(2001) }, 'The description must be at most 2,000 characters'],
    [{ dueDate: '2027-01-14' }, 'The due date can’t be in the past.'],
    [{ dueDate: '2027-02-30' }, 'The due date must be a real date'],
    [{ assigneeId: '' }, 'Choose who should do this.'],
  ])('says what is wrong (case %#)', (change, message) => {
    expect(() => actionFormSchema(now).validateSync({ ...fields, ...change })).toThrow(message);
  });

  test('takes a title of 120 emoji', () => {
    expect(passes(actionFormSchema(now), { ...fields, title: '🔥'.repeat(120) })).toBe(true);
  });

  test('lets a saved due date pass into the past, but not change to another past day', () => {
    const schema = actionFormSchema(now, '2027-01-10');
    expect(['2027-01-10', '2027-01-11'].map((dueDate) => passes(schema, { ...fields, dueDate }))).toEqual([
      true,
      false,
    ]);
  });
});

test('an answer is text, a list of texts or null', () => {
  const audit = { templateId: 't', templateVersion: 1, subjectId: 's', updatedAt: AT, photos: [] };
  const accepts = (value) =>
    passes(auditSubmissionSchema, { ...audit, answers: [{ id: ID, questionId: 'q', value, updatedAt: AT }] });
  expect(['5', ['a'], null, 5, [5], {}, undefined].filter(accepts)).toEqual(['5', ['a'], null]);
});

test('a reply to an action is sent or failed, and a sign-in page is neither', () => {
  const replies = [{ id: ID, notifyState: 'sent' }, { id: ID, notifyState: 'pending' }, {}, '<html>'];
  expect(replies.map((reply) => passes(actionReplySchema, reply))).toEqual([true, false, false, false]);
});

test('a list of templates passes although one has a question of an unknown type', () => {
  const sections = [{ questions: [{ type: 'signature' }] }];
  const listed = { id: 't', orgId: 'o', name: 'New', version: 1, publishedAt: AT, retired: false, sections };
  expect(passes(templateListSchema, [listed])).toBe(true);
});

test('ids are UUIDs of any version, and scores have at most six decimals', () => {
  expect([ID, `${ID}0`, '../photo'].filter((id) => passes(uuidField(), id))).toEqual([ID]);
  expect([0.1, -2, 0.0000001, 1e7, NaN].filter((score) => passes(scoreField(), score))).toEqual([0.1, -2]);
});
