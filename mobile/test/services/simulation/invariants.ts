import { listQueue } from '../../../services/store/queue';
import { contentOf } from './ledger';
import type { World } from './world';

function demand(holds: unknown, broken: string) {
  if (!holds) throw new Error(broken);
}

function demandSame(actual: unknown, expected: unknown, broken: string) {
  const [found, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  demand(found === wanted, `${broken}\n  found  ${found}\n  wanted ${wanted}`);
}

/** True at every moment, faults or not. */
export function checkNothingUnreadyLeft({ ledger, surprises }: World) {
  if (surprises.length > 0) throw surprises[0];
  demandSame(ledger.leaks, [], 'Unready work left the device.');
  demandSame(ledger.meteredPhotos, [], 'A photo went over mobile data against Wi-Fi only.');
  for (const id of ledger.left) demand(ledger.audits.get(id)?.isReady, `Unready work left the device: ${id}.`);
}

/** With no tap, the signed-in user's ready work has arrived, or says why it waits for Retry. */
export async function checkNothingWaitsSilently({ auditor, device }: World) {
  const queue = await device.workspace.store.read(listQueue);
  for (const { id, status, syncError } of await auditor.audits()) {
    demand(status !== 'ready' && status !== 'syncing', `Stuck: ${id} is still ${status}.`);
    const items = queue.filter((item) => item.auditId === id);
    const isExplained = (item) => item.needsRetry && item.lastError;
    if (status === 'synced') demand(items.every(isExplained), `Stuck: an action of ${id} waits for no reason.`);
    if (status !== 'failed') continue;
    demand(syncError && (items.length === 0 || items.some(isExplained)), `Stuck: ${id} failed with no reason.`);
  }
}

/** After Retry, only a retired checklist or a copy keeps one of the signed-in user's ready audits off the server. */
export async function checkArrived({ auditor, ledger, server, user, templateVersion }: World) {
  const [photos, actions] = [await server.photos(), await server.actions()];
  for (const [id, { owner, isReady, content }] of ledger.audits) {
    if (owner !== user || !isReady) continue;
    const audit = await auditor.audit(id);
    demand(audit, `Work was lost on the device: ${id}.`);
    if (audit.status !== 'synced') {
      const isRetired = audit.templateVersion < templateVersion && audit.syncError.includes('Withdrawn.');
      demand(audit.replacedBy || isRetired, `Stuck: ${id} failed after Retry: ${audit.syncError}`);
      continue;
    }
    const revisions = (await server.revisions(id)).sort((first, second) => first.sequence - second.sequence);
    const current = revisions.at(-1);
    demand(current, `The server differs: it lacks ${id}.`);
    demand(new Set(revisions.map((each) => each.sequence)).size === revisions.length, `${id} was stored twice.`);
    const local = await auditor.actions(id);
    const kept = local.map((action) => action.id);
    const held = contentOf({
      ...current,
      photos: current.photos.map((photo) => ({ ...photo, bytes: photos.find((row) => row.id === photo.id)?.bytes })),
      // One that was deleted on the device after it had arrived can't be called back.
      actions: actions.filter((row) => row.auditId === id && (kept.includes(row.id) || !ledger.discarded.has(row.id))),
    });
    demandSame(held, content, `The server differs from the device on ${id}.`);
    demandSame(await auditor.queue(id), [], `Stuck: ${id} still has items queued.`);
    for (const { title, notifyState } of local) demand(notifyState === 'sent', `Stuck: ${title} is ${notifyState}.`);
  }
}

/** For all users at once. */
export async function checkWhole({ ledger, server, unrecordedEmails }: World) {
  for (const [id, { isReady, content }] of ledger.audits) {
    demandSame(ledger.onDisk(id), { isReady, content }, `Work was lost or changed on the device: ${id}.`);
    demand(!content.report.join().includes('no file'), `A photo of ${id} has lost its file.`);
  }
  const actions = await server.actions();
  for (const row of [...(await server.revisions()), ...(await server.photos()), ...actions]) {
    const sender = row.authorId ?? row.uploaderId;
    demandSame(sender, ledger.audits.get(row.auditId)?.owner ?? sender, `Another user sent part of ${row.auditId}.`);
  }
  // No sender can know that such a copy arrived. Its repeat has the same Message-ID, by which a mailbox drops it.
  const emails = server.emails.filter((email) => !unrecordedEmails.has(email));
  for (const { id } of unrecordedEmails)
    demand(
      emails.some((email) => email.id === id),
      `${id} changed its id.`,
    );
  demandSame(
    emails.map(({ to, subject }) => [/Action \d+ of the run/.exec(subject)?.[0], to.address]).sort(),
    actions.map(({ title, assigneeId }) => [title, `${assigneeId}@example.com`]).sort(),
    'Not one e-mail for each action.',
  );
}
