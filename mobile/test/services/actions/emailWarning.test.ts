import { MailError } from '../../../../server/src/mail/transport';
import { dismissEmailWarning, resendEmail } from '../../../services/editing/actionCommands';
import { HOUR, signedIn } from '../support';

async function failedEmail(permanent: boolean) {
  const parts = await signedIn();
  const { server, auditor } = parts;
  server.mailFault = new MailError('The mail server said no.', { permanent });
  const auditId = await auditor.readyAudit({ actions: 1 });
  await auditor.syncNow();
  const [action] = await auditor.actions(auditId);
  return { ...parts, action, warnings: async () => (await auditor.audit(auditId)).failedEmails };
}

it('keeps the warning across a restart, until the server gets through by itself', async () => {
  const { device, server, auditor, workspace, action, warnings } = await failedEmail(false);
  expect(action).toMatchObject({ notifyState: 'failed', notifyReason: 'The mail server said no.' });
  await dismissEmailWarning(workspace, action);
  await device.launch();
  await device.wait(HOUR);
  expect(await warnings()).toBe(1);
  server.mailFault = null;
  await server.app.outbox.deliverDue();
  await auditor.syncNow();
  expect(await warnings()).toBe(0);
  expect(server.emails).toHaveLength(1);
});

it('holds a Resend made offline until the connection returns', async () => {
  const { device, server, workspace, action, warnings } = await failedEmail(true);
  server.mailFault = null;
  await device.connect('offline');
  expect(await resendEmail(workspace, action)).toMatchObject({ notifyState: 'failed', queued: true });
  await device.connect('unmetered');
  expect(await warnings()).toBe(0);
  expect(server.emails).toHaveLength(1);
});

it('lets a permanent failure be dismissed for good', async () => {
  const { device, auditor, workspace, action, warnings } = await failedEmail(true);
  await dismissEmailWarning(workspace, action);
  await device.launch();
  await auditor.syncNow();
  expect(await warnings()).toBe(0);
});
