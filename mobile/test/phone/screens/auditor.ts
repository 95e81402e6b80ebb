// What an auditor does in every test of a screen.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { auditId, organisationWith, SIGN_IN } from '../../../../e2e/support/organisation';
import { plainImage } from '../../../../e2e/testImages';
import { launchApp, startServer } from '../launch';
import { phone } from '../phone';

/** The running app. A relaunch replaces its members, so don't keep one across it. */
export const app = {} as Awaited<ReturnType<typeof launchApp>>;

type Name = string | RegExp;

export const relaunch = async () => Object.assign(app, await launchApp());
export const button = (name: Name) => app.screen.findByRole('button', { name });
export const press = async (name: Name, role = 'button') => app.user.press(await app.screen.findByRole(role, { name }));
export const see = (text: Name) => app.screen.findByText(text);
export const fill = async (label: string, text: string) =>
  app.fireEvent.changeText(await app.screen.findByLabelText(label), text);
export const expectText = (testId: string, text: Name) =>
  app.waitFor(() => expect(app.screen.getByTestId(testId)).toHaveTextContent(text));
export const openAudit = async (number = 1) =>
  app.user.press(await app.screen.findByTestId(`audit-${auditId(number)}`));

/** The signed-in account's services, for what happens behind a screen's back. */
export async function currentWorkspace() {
  return (await jest.requireActual('@/services/launch').launch()).state.getState().session.workspace;
}

/** Starts a server with one checklist, and the app on its sign-in screen. */
export async function install(checklist, organisation = {}) {
  const file = path.join(phone.root, 'organisation.json');
  writeFileSync(file, JSON.stringify(organisationWith(checklist, organisation)));
  const server = await startServer(file);
  await relaunch();
  return server;
}

export async function signIn({ orgCode, email, password } = SIGN_IN) {
  await fill('Organisation code', orgCode);
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

/** From a new phone to the questionnaire of the first assignment. */
export async function startAudit(checklist, organisation = {}) {
  const server = await install(checklist, organisation);
  await signIn();
  await openAudit();
  return server;
}

/** Adds a photo to the first assignment without the screens, which photos.test.ts covers. */
export async function addPhoto(questionId: string) {
  const file = path.join(phone.root, 'photo.jpg');
  await plainImage(80, 60).jpeg().toFile(file);
  await (await currentWorkspace()).photos.add({ auditId: auditId(), questionId }, [pathToFileURL(file).href]);
}
