import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { importAndReport } from '../src/commands/import';
import { importFromFile } from '../src/import/importOrganisation';
import { ASSIGNED_ID, fireTemplate, organisationFile, submission } from './fixtures';
import { startServer } from './harness';
import { fileWith } from './processes';

async function setUp() {
  const server = await startServer();
  const auditor = await server.signIn();
  const list = async (url: string) => (await auditor.get(url)).body;
  return {
    ...server,
    auditor,
    list,
    everything: () => Promise.all(['/organisation', '/audits', '/templates', '/subjects', '/users'].map(list)),
    load: async (content, orgCode?: string) => importFromFile(server.services, await fileWith(content), orgCode),
  };
}

const templateOf = (...questions: object[]) => ({
  id: 'new',
  name: 'New',
  version: 1,
  sections: [{ id: 'one', title: 'One', questions }],
});
const text = (id: string, more = {}) => ({ id, label: id, type: 'text', ...more });
const after = (questionId: string, equals = 'yes') => ({ showIf: { questionId, equals } });
const withQuestions = (...questions: object[]) => ({ templates: [templateOf(...questions)] });

test('the same file again changes nothing, however an editor saved it', async () => {
  const { load, everything, advance } = await setUp();
  const before = await everything();
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  advance(5);
  await load(`\ufeff${JSON.stringify(organisationFile(), reversed, '\t').replaceAll('\n', '\r\n')}\r\n`);
  expect(await everything()).toEqual(before);
});

test('optional fields may be null or missing, and a missing maxScore is the best attainable', async () => {
  const { load, list } = await setUp();
  const options = [
    { value: 'a', label: 'A', score: 0.1 },
    { value: 'b', score: 0.2 },
    { value: 'c', label: null, score: null },
  ];
  const nulls = { options: null, mandatory: null, maxScore: null, showIf: null, order: null };
  await load(
    {
      ...templateOf(
        text('plain', nulls),
        text('ticks', { type: 'checkbox', options }),
        text('one', { type: 'radio', options }),
      ),
      orgId: 'x',
    },
    'acme',
  );
  const template = (await list('/templates')).find((each) => each.id === 'new');
  expect(template.orgId).toBe((await list('/organisation')).id);
  expect(template.sections[0].questions).toMatchObject([
    { id: 'plain', options: [], mandatory: false, order: 1 },
    { id: 'ticks', maxScore: 0.3, order: 2, options: [{ label: 'A' }, { label: 'b' }, { label: 'c', score: 0 }] },
    { id: 'one', maxScore: 0.2, order: 3 },
  ]);
});

test('an update changes only what it names, and does not reopen a submitted audit', async () => {
  const { load, list, auditor, signIn } = await setUp();
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission());
  await load({
    organisation: { code: ' acme ', name: null, logo: null, pdfStyle: { showScores: false, primaryColor: null } },
    users: [
      { id: 'auditor', email: 'second@example.com', password: null },
      { id: 'second', email: 'auditor@example.com' },
      { id: 'left', displayName: 'Still gone' },
    ],
    subjects: null,
    audits: [{ id: ASSIGNED_ID, dueDate: '2027-03-01' }],
  });
  expect(await list('/organisation')).toMatchObject({
    name: 'ACME Ltd',
    pdfStyle: { showScores: false, primaryColor: '#0A6E4F' },
  });
  expect((await signIn('second')).session.user).toMatchObject({ id: 'auditor', displayName: 'Auditor' });
  expect(await list('/users')).toHaveLength(3);
  expect(await list('/audits')).toEqual([]);
});

test.each([
  ['2027-01-15 09:30:00Z', '2027-01-15T09:30:00Z'],
  ['2027-01-15T09:30:00-0530', '2027-01-15T09:30:00-05:30'],
  ['2027-01-15 09:30:00.25+01', '2027-01-15T09:30:00.25+01:00'],
  ['2027-01-15T09:30+01:00', '2027-01-15T09:30+01:00'],
])('the time %s is listed as %s', async (publishedAt, listed) => {
  const { load, list } = await setUp();
  await load({ ...fireTemplate(2), publishedAt }, 'ACME');
  expect((await list('/templates')).at(-1).publishedAt).toBe(listed);
});

test('a logoUrl, which sets no logo, is pointed out', async () => {
  const { services } = await setUp();
  const file = await fileWith({ organisation: { code: 'ACME', pdfStyle: { logoUrl: 'logo.png' } } });
  expect(await importAndReport(services, file)).toMatch(/^Updated ACME.*\n.*organisation\.logo\.$/);
});

test('a wrong file is refused whole, with the place and the cause', async () => {
  const { load, everything } = await setUp();
  const before = await everything();
  const radio = text('a', { type: 'radio', options: [{ value: 'yes' }] });
  const assignment = { id: randomUUID(), templateId: 'fire', subjectId: 'north', assignedTo: 'auditor' };
  const cases: [object, RegExp][] = [
    [{ subject: [] }, /misspelt or unknown: subject/],
    [withQuestions(text('a', { mandatroy: true })), /In "a": templates\[0]\.sections\[0]\.questions\[0] .*mandatroy/],
    [withQuestions(text('a', { type: 'slider' })), /questions\[0]\.type must be one of/],
    [withQuestions(text('a', { mandatory: 'yes' })), /mandatory must be true or false/],
    [withQuestions(text('a', { type: 'radio' })), /"a" has no options/],
    [withQuestions(text('a'), text('a')), /"a" is repeated/],
    [withQuestions(text('a', after('b'))), /"b", which does not exist/],
    [withQuestions(text('a', after('b')), text('b', after('a'))), /loop/],
    [withQuestions(radio, text('b', after('a', 'Yes'))), /"b" can never show.*"Yes".*"yes"/],
    [withQuestions(text('a', { type: 'number' }), text('b', after('a', '>5'))), /"b" can never show/],
    [withQuestions(...Array(5001).fill({})), /5,001 questions, and the limit is 5,000\.$/],
    [
      { templates: [{ ...fireTemplate(), name: 'Changed' }] },
      /"fire" version 1 is already imported with other content/,
    ],
    [{ users: [{ id: 'x', email: 'AUDITOR@example.com', displayName: 'X' }] }, /"auditor" and "x" share the e-mail/],
    [{ users: [{ id: 'x', email: 'a@example.com, b@example.com' }] }, /users\[0]\.email must be one e-mail address/],
    [{ users: [{ id: 'x' }] }, /users\[0]\.email is required[^]*users\[0]\.displayName is required/],
    [{ users: [{ id: 'x', password: 123456 }] }, /password must be text in double quotes\.$/],
    [{ users: [{ id: 'x', email: 'x\u200b@example.com' }] }, /email holds an invisible character/],
    [{ users: [{ id: 'lead', password: '' }] }, /password is empty\. Leave it out/],
    [{ templates: [{ ...fireTemplate(2), publishedAt: '2027-01-01 09:00' }] }, /must be a time with its zone/],
    [{ users: [null] }, /users\[0] is a required/],
    [{ audits: [assignment, assignment] }, /audits\[1] repeats the id of audits\[0]/],
    [{ audits: [{ ...assignment, dueDate: '2027-02-30' }] }, /dueDate must be a real date/],
    [{ audits: [{ ...assignment, assignedTo: 'x', subjectId: 'y' }] }, /no subject "y"[^]*no user "x"/],
    [{ audits: [{ ...assignment, templateVersion: 7 }] }, /no version 7 of the template "fire"/],
    [{ organisation: { code: 'ACME', logo: 'absent.png' } }, /organisation\.logo: absent\.png can’t be read/],
    [{ organisation: { code: 'NEW' } }, /no organisation NEW/],
  ];
  const sound = {
    organisation: { code: 'ACME', name: 'Renamed' },
    subjects: [{ id: 'south', type: 'asset', name: 'South' }],
  };
  for (const [lists, cause] of cases) await expect(load({ ...sound, ...lists })).rejects.toThrow(cause);
  expect(await everything()).toEqual(before);
});

test('text that is not JSON is refused with its line and column', async () => {
  const { load } = await setUp();
  await expect(load('{\r\n  "users": [],\r\n}')).rejects.toThrow(/line 3, column 1: .*comma/);
  await expect(load('{\n  “users”: []\n}')).rejects.toThrow(/line 2, column 3: .*straight double quotes/);
  await expect(load('{ "users": [], "users": [] }')).rejects.toThrow(/column 16: the field "users" is given twice/);
  await expect(load('['.repeat(100_000))).rejects.toThrow(/nested too deeply/);
  await expect(load('')).rejects.toThrow(/line 1, column 1/);
  await expect(load(Buffer.from('{"name":"Café"}', 'latin1'))).rejects.toThrow(/not UTF-8/);
});

test('--org is needed for a bare template, and must agree with a whole file', async () => {
  const { load } = await setUp();
  await expect(load(fireTemplate(2))).rejects.toThrow(/--org CODE/);
  await expect(load(organisationFile(), 'OTHER')).rejects.toThrow(/the file is for ACME/);
});

test('10,000 subjects and 1,000 assignments are imported', async () => {
  const { load, list } = await setUp();
  const subjects = Array.from({ length: 10_000 }, (_, index) => ({
    id: `s${index}`,
    type: 'asset',
    name: `Asset ${index}`,
  }));
  const audits = subjects
    .slice(0, 1000)
    .map(({ id }) => ({ id: randomUUID(), templateId: 'fire', subjectId: id, assignedTo: 'auditor' }));
  await load({ organisation: { code: 'ACME' }, subjects, audits });
  expect([(await list('/subjects')).length, (await list('/audits')).length]).toEqual([10_001, 1001]);
});

test('a mistake in each of very many records is still explained', async () => {
  const { update } = await setUp();
  const subjects = Array(50_000).fill({ id: 's', type: 'Asset', name: 7, reference: 7, ref: 'W-1' });
  await expect(update({ subjects })).rejects.toThrow(/^Nothing was imported\.\s+In "s": subjects\[0]/);
});

const SAMPLES_DIR = process.env.SAMPLES_DIR;

(SAMPLES_DIR ? test : test.skip).each([
  ['property-inspection', 295],
  ['school-facility', 273],
  ['subdistrict-profile-ar', 73],
])('the real form %s is imported', async (id, size) => {
  const { services, list } = await setUp();
  await importFromFile(services, path.join(SAMPLES_DIR, 'templates', `${id}.json`), 'ACME');
  const template = (await list('/templates')).find((each) => each.id === id);
  expect(template.sections.flatMap((section) => section.questions)).toHaveLength(size);
});
