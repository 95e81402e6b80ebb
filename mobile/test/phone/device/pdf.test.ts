import { phone } from '../phone';
import { load } from './freshApp';

const share = (fileName: string, html = '<p>Report</p>') => load('pdf').sharePdf({ html, fileName });

afterEach(() => jest.useRealTimers());

test('the report is printed on A4 and shared as a PDF under its name', async () => {
  const anchor = { x: 700, y: 20, width: 44, height: 44 };
  await load('pdf').sharePdf({ html: '<p>Report</p>', fileName: 'North warehouse 2027-01-15', anchor });
  expect(phone.printer.jobs).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);
  expect(phone.shared).toMatchObject([
    {
      name: 'North warehouse 2027-01-15.pdf',
      content: '<p>Report</p>',
      options: { mimeType: 'application/pdf', anchor },
    },
  ]);
});

test.each([
  ['Bay 3/4: "A" #2 100%.PDF', 'Bay 3 4 A 2 100.pdf'],
  ['../../notes', 'notes.pdf'],
  ['فحص المستودع', 'فحص المستودع.pdf'],
  ['???', 'Report.pdf'],
  ['🔥'.repeat(200), `${'🔥'.repeat(60)}.pdf`],
])('name %# becomes one that a file can have', async (fileName, expected) => {
  await share(fileName);
  expect(phone.shared[0].name).toBe(expected);
});

test('two shares at once take turns, and only the last file is kept', async () => {
  await Promise.all([share('Report', 'first'), share('Report', 'second')]);
  expect(phone.shared.map(({ content }) => content)).toEqual(['first', 'second']);
  expect(phone.filesIn(phone.cache())).toEqual(['shared-reports/Report.pdf']);
});

test('a print that never answers ends in a message, and the next one works', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'performance'] });
  phone.printer.hangs = true;
  const failure = share('Stuck').catch((error) => error.message);
  while (phone.printer.jobs.length === 0) await new Promise(setImmediate);
  jest.runOnlyPendingTimers();
  expect(await failure).toMatch('took too long');

  jest.useRealTimers();
  phone.printer.hangs = false;
  await share('Next');
  expect(phone.shared).toMatchObject([{ name: 'Next.pdf' }]);
});
