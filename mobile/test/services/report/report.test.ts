import { markReady } from '../../../services/editing/auditCommands';
import { logoPath } from '../../../services/photos/photoFiles';
import { loadReport } from '../../../services/report/loadReport';
import { reportFileName, reportHtml } from '../../../services/report/reportHtml';
import { saveDownload } from '../../../services/store/downloads';
import { saveCaption } from '../../../services/store/photos';
import { ASSIGNED_ID, fireTemplate, organisationFile, signedIn } from '../support';

async function auditing({ pdfStyle = {}, ...lists } = {}) {
  const file = { ...organisationFile(), ...lists };
  Object.assign(file.organisation.pdfStyle, pdfStyle);
  const phone = await signedIn(file);
  await phone.device.connect('offline');
  const load = () => loadReport(phone.device.accounts.state.getState().session, ASSIGNED_ID);
  return { ...phone, load, html: async () => reportHtml(await load()) };
}

const bodyOf = (html: string) => html.slice(html.indexOf('<body>'));
const textOf = (html: string) =>
  bodyOf(html)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('shows the style, the facts, the scores, the answers and the actions, with no connection', async () => {
  const pdfStyle = { headerText: 'Safety department', footerText: 'Confidential' };
  const { auditor, workspace, html } = await auditing({ pdfStyle });
  await auditor.answer(ASSIGNED_ID, { clear: 'no', why: 'Pallets', lit: 'yes' });
  const jpeg = await auditor.addPhoto(ASSIGNED_ID);
  const [photo] = await auditor.photos(ASSIGNED_ID);
  await workspace.store.write((scope) => saveCaption(scope, photo, 'Exit B'));
  await auditor.addAction(ASSIGNED_ID, { description: 'All four of them' });
  await markReady(workspace, ASSIGNED_ID);

  const page = await html();
  expect(page).toContain('background: #0A6E4F; color: #ffffff');
  expect(page).toContain(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
  const text = textOf(page);
  expect(text).toContain('ACME Ltd Safety department ACME north warehouse Fire safety · version 1');
  expect(text).toContain('Subject type Location Reference W-1 Auditor Auditor Answered 3 of 4');
  expect(text).toMatch(/Started \d January 2027 Completed \d January 2027 Due 1 February 2027/);
  expect(text).toContain('Exits 3 of 4 5/10 (50%) Total 3 of 4 5/10 (50%)');
  expect(text).toContain('1 Are the exits clear? No 0/5 Exit B 2 What blocks them? Pallets');
  expect(text).toContain('3 Are the signs lit? Yes 5/5 4 Notes Not answered');
  expect(text).toContain('Move the pallets High priority All four of them Assignee Warehouse lead');
  expect(text).toContain('Due date 15 January 2027 Question 1 Are the exits clear? Confidential');
});

test('says Draft, in the document and its name, until Mark ready', async () => {
  const { auditor, workspace, load } = await auditing();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  const draft = await load();
  expect(textOf(reportHtml(draft))).toContain('Draft');
  expect(reportFileName(draft)).toMatch(/^ACME north warehouse - Fire safety 2027-01-0\d \(Draft\)$/);

  await markReady(workspace, ASSIGNED_ID);
  const ready = await load();
  expect(reportHtml(ready)).not.toContain('Draft');
  expect(reportFileName(ready)).toMatch(/^ACME north warehouse - Fire safety 2027-01-0\d$/);
});

test('with scores off, the scores of the answers change nothing in the document', async () => {
  const { auditor, html } = await auditing({ pdfStyle: { showScores: false } });
  await auditor.answer(ASSIGNED_ID, { clear: 'yes', lit: 'yes' });
  const fullMarks = await html();
  await auditor.answer(ASSIGNED_ID, { lit: 'no' });
  expect((await html()).replace('>No<', '>Yes<')).toBe(fullMarks);
  expect(bodyOf(fullMarks)).not.toMatch(/score|\d\/\d|%|success|danger/i);
});

test('leaves out a hidden question’s answer, and shows its photos and actions apart', async () => {
  const { auditor, html } = await auditing();
  await auditor.answer(ASSIGNED_ID, { clear: 'no', why: 'A forklift' });
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  expect(textOf(await html())).not.toMatch(/What blocks them|Other photos/);

  await auditor.answer(ASSIGNED_ID, { clear: 'no', why: 'A forklift' });
  const jpeg = await auditor.addPhoto(ASSIGNED_ID, 'why');
  await auditor.addAction(ASSIGNED_ID, { questionId: 'why' });
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  const page = await html();
  expect(page).not.toContain('forklift');
  expect(textOf(page)).toContain('Other photos 2 What blocks them? Hidden by another answer Actions A1 Move the');
  expect(page.slice(page.indexOf('Other photos'))).toContain(jpeg.toString('base64'));
});

test('shows an answer that is on screen but not yet saved', async () => {
  const { auditor, device, html } = await auditing();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  device.disk.full = true;
  expect(await auditor.answer(ASSIGNED_ID, { notes: 'Guard missing' })).toBe(false);
  expect(textOf(await html())).toContain('Notes Guard missing');
});

test('has the logo only while one is held', async () => {
  const { workspace, device, html } = await auditing();
  await device.disk.files.write(logoPath(workspace.store), Buffer.from('logo'));
  expect(await html()).not.toContain('<img');
  await workspace.store.write((scope) => saveDownload(scope, 'logo', '/organisation/logo'));
  expect(await html()).toContain(`<img alt="ACME Ltd logo" src="data:image/png;base64,${btoa('logo')}">`);
});

test('names a photo whose file is gone, with its caption, and counts it at the top', async () => {
  const { auditor, workspace, device, html } = await auditing();
  await auditor.addPhoto(ASSIGNED_ID);
  const [photo] = await auditor.photos(ASSIGNED_ID);
  await workspace.store.write((scope) => saveCaption(scope, photo, 'Exit B'));
  device.disk.documents.delete(photo.thumbnailUri);
  expect(textOf(await html())).toMatch(/1 photo is missing from this device.*Photo missing from this device\. Exit B/);
});

test('keeps everybody’s text as text, in the page and in its styles', async () => {
  const text = `"'\\</style></title><x-injected onload="a"> & }`;
  const template = { ...fireTemplate(), name: text };
  template.sections[0].title = template.sections[0].questions[3].label = text;
  const { auditor, workspace, load } = await auditing({
    pdfStyle: { headerText: text, footerText: text },
    templates: [template],
    subjects: [{ id: 'north', type: 'asset', name: text, reference: text }],
  });
  await auditor.answer(ASSIGNED_ID, { notes: text });
  await auditor.addPhoto(ASSIGNED_ID);
  const [photo] = await auditor.photos(ASSIGNED_ID);
  await workspace.store.write((scope) => saveCaption(scope, photo, text));
  await auditor.addAction(ASSIGNED_ID, { title: text, description: text, assigneeName: text });
  const report = await load();
  report.auditorName = report.organisation.name = report.organisation.pdfStyle.primaryColor = text;

  const page = reportHtml(report);
  expect(page).not.toMatch(/<x-|onload="/);
  expect(page.match(/<\/style>|<\/title>/g)).toEqual(['</title>', '</style>']);
  expect(page.slice(page.indexOf('<style>'), page.indexOf('</style>'))).not.toContain('x-injected');
  expect(page).toContain('&lt;x-injected onload=&quot;a&quot;&gt; &amp; }');
  expect(page).toContain('background: #00529b');
  expect(page).toContain('content="default-src &#39;none&#39;; img-src data:;');
});

test('writes in black on a pale colour', async () => {
  const { html } = await auditing({ pdfStyle: { primaryColor: '#fe0' } });
  expect(await html()).toContain('background: #fe0; color: #000000');
});
