import { auditId, question, template, yesNo } from '../../../../e2e/support/organisation';
import { phone } from '../phone';
import { addPhoto, app, currentWorkspace, press, startAudit } from './auditor';

const AUDIT = auditId();
const WALK = template(
  [yesNo('a', { mandatory: true }), question('b', 'text', { showIf: { questionId: 'a', equals: 'No' } })],
  [yesNo('c')],
);

/** Signs in, answers the first question with Yes, lets `prepare` add to the audit, and taps Complete. */
async function reviewing({ checklist = WALK, prepare = async () => {} } = {}) {
  await startAudit(checklist);
  const { screen, user, within } = app;
  await user.press(within(await screen.findByTestId('question-a')).getByRole('radio', { name: 'Yes' }));
  await prepare();
  await press('Complete');
  await screen.findByTestId('answer:a');
  return { ...app, workspace: await currentWorkspace() };
}

const submissions = () => phone.network.requests.filter(({ method }) => method === 'PUT');

test('shows the score and the visible answers, and an answer leads back to its question', async () => {
  const { screen, within } = await reviewing();
  expect(screen.getByTestId('score')).toHaveTextContent('5/10 (50%)');
  expect(screen.getByRole('button', { name: 'Section 1, 1 of 1 answered, 5/5 (100%)' })).toBeOnTheScreen();
  expect(within(screen.getByTestId('answer:c')).getByText('Not answered')).toBeOnTheScreen();
  expect(screen.queryByTestId('answer:b')).toBeNull();
  await press(/Question c/);
  expect(await screen.findByTestId('question-c')).toBeOnTheScreen();
});

test('a ready audit stays on the device while Review is open, reopens, and syncs on leaving', async () => {
  const { screen, user, waitFor, workspace } = await reviewing();
  await press('Mark ready');
  await screen.findByText(/It syncs when you leave this screen/);
  expect(screen.queryByRole('button', { name: /Question a|Add action/ })).toBeNull();
  await workspace.sync.run();
  await press('Reopen');
  await press('Complete');
  await press('Mark ready');
  await screen.findByRole('button', { name: 'Reopen' });
  expect(submissions()).toEqual([]);

  await press('Back');
  await waitFor(() => expect(screen.getByTestId(`audit-${AUDIT}`)).toHaveTextContent(/Synced/));
  await user.press(screen.getByTestId(`audit-${AUDIT}`));
  await screen.findByText(/It is now read-only/);
  expect(screen.queryByRole('button', { name: /Reopen|Mark ready|Delete/ })).toBeNull();
});

test('a hidden question’s photo stands apart, and it and the audit can be deleted when ready', async () => {
  const { screen, within, waitFor } = await reviewing({ prepare: () => addPhoto('b') });
  expect(within(screen.getByTestId('apart:b')).getByText('Question b')).toBeOnTheScreen();
  await press('Mark ready');
  await screen.findByRole('button', { name: 'Reopen' });
  await press('Delete photo 1');
  await press('Delete photo');
  await waitFor(() => expect(screen.queryByTestId('apart:b')).not.toBeOnTheScreen());

  await press('Delete audit');
  await press('Delete');
  await screen.findByRole('button', { name: 'New report' });
  expect(submissions()).toEqual([]);
});

test('a filter leaves only the answers with photos, until the last photo is deleted', async () => {
  const { screen } = await reviewing({ prepare: () => addPhoto('c') });
  expect(screen.queryByRole('button', { name: 'With actions' })).toBeNull();
  await press('With photos');
  expect(screen.getAllByTestId(/^(answer|sectionScore):/).map(({ props }) => props.testID)).toEqual(['answer:c']);
  await press('Delete photo 1');
  await press('Delete photo');
  await screen.findByTestId('answer:a');
  expect(screen.queryByRole('button', { name: 'With photos' })).toBeNull();
});

test('Mark ready points out a draft, and the auditor can go on without it', async () => {
  const { screen, workspace } = await reviewing();
  const { putDraft } = jest.requireActual('@/services/store/actionDrafts');
  const fields = { title: 'Fix', description: '', priority: 'low', dueDate: '', assigneeId: '', questionId: null };
  await workspace.store.write((scope) => putDraft(scope, { id: 'draft', auditId: AUDIT, fields }));
  await screen.findByText(/0 actions · 1 draft/);
  await press('Mark ready');
  await screen.findByText('1 action is not finished');
  expect(screen.getByRole('button', { name: 'Fix' })).toBeOnTheScreen();
  await press('Mark ready anyway');
  await screen.findByRole('button', { name: 'Reopen' });
  expect(screen.getByText('A draft is not sent, and nobody is e-mailed.')).toBeOnTheScreen();
});

test('a change that is not saved shows, and blocks Mark ready until there is room', async () => {
  const { screen, workspace, waitFor } = await reviewing();
  await workspace.autosave.flush(AUDIT);
  phone.disk.full = true;
  const lease = workspace.openAudits.lease(AUDIT);
  const { editor } = await lease.opened;
  editor.choose(editor.sheet.checklist.byId.get('c'), { value: 'Yes' });
  lease.release();
  await screen.findByText('Not saved');
  await waitFor(() => expect(screen.getByTestId('score')).toHaveTextContent('10/10 (100%)'));
  await press('Mark ready');
  await screen.findByText(/Some changes are not saved yet/);

  phone.disk.full = false;
  await press('Mark ready');
  await screen.findByRole('button', { name: 'Reopen' });
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('an audit that has gone from the device has a way back', async () => {
  const { screen, workspace } = await reviewing();
  await jest.requireActual('@/services/editing/auditCommands').deleteAudit(workspace, AUDIT);
  await screen.findByText('It is no longer on this device.');
  await press('Back to Audits');
  expect(await screen.findByRole('button', { name: 'New report' })).toBeOnTheScreen();
});

test('draws only the first rows of 5,000 questions', async () => {
  const others = Array.from({ length: 4999 }, (_, index) => yesNo(`q${index}`));
  const { screen } = await reviewing({ checklist: template([yesNo('a'), ...others]) });
  expect(screen.getByTestId('score')).toHaveTextContent('5/25000 (0%)');
  expect(screen.getAllByTestId(/^answer:/).length).toBeLessThan(30);
});

test('previews offline with scripts and links off, and shares that document once, under a readable name', async () => {
  const { screen, user, waitFor } = await reviewing({ prepare: () => addPhoto('a') });
  phone.connect('none');
  await press('Preview PDF');
  const { props } = await screen.findByTestId('web-view');
  expect(props.source.html).toContain('data:image/jpeg;base64,/9j/');
  expect(props.javaScriptEnabled).toBe(false);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);

  const share = screen.getByRole('button', { name: 'Share' });
  await user.press(share);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].name).toMatch(/^North warehouse - Fire safety walk \d{4}-\d\d-\d\d \(Draft\)\.pdf$/);
  expect(phone.shared[0].content).toBe(props.source.html);

  await waitFor(() => expect(share).toBeEnabled());
  phone.printer.hangs = true;
  await user.press(share);
  await waitFor(() => expect(share).toBeDisabled());
});

test('a preview whose web view runs out of memory says so, and can be tried again', async () => {
  const { screen, fireEvent } = await reviewing();
  await press('Preview PDF');
  fireEvent(await screen.findByTestId('web-view'), 'renderProcessGone');
  await screen.findByText(/ran short of memory/);
  await press('Try again');
  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});
