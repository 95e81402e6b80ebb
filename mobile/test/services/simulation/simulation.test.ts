import { Outbox } from '../../../../server/src/mail/outbox';
import { queueEmail } from '../../../../server/src/store/outbox';
import * as auditChanges from '../../../services/store/auditChanges';
import { dequeue } from '../../../services/store/queue';
import { sql } from '../../../services/store/sql';
import * as outcomes from '../../../services/store/syncOutcomes';
import { simulate } from './simulate';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

async function firstFailure() {
  for (const seed of SEEDS) {
    const { failure } = await simulate(seed);
    if (failure) return failure;
  }
  return 'No seed failed.';
}

afterEach(() => jest.restoreAllMocks());

it.each(SEEDS)('delivers everything exactly once with seed %i', async (seed) => {
  expect((await simulate(seed)).failure).toBeNull();
});

it('repeats a run exactly from its seed', async () => {
  expect((await simulate(7)).trace).toEqual((await simulate(7)).trace);
});

describe('catches a planted bug:', () => {
  it('an action that leaves the queue when its request fails', async () => {
    const { recordSetback } = outcomes;
    jest
      .spyOn(outcomes, 'recordSetback')
      .mockImplementation((scope, item, setback) =>
        item.kind === 'action' ? dequeue(scope, item.auditId, item.refId) : recordSetback(scope, item, setback),
      );
    expect(await firstFailure()).toMatch(/The server differs from the device|Action .* is pending/);
  });

  it('Reopen that takes an audit which is being sent', async () => {
    jest
      .spyOn(auditChanges, 'unlockAudit')
      .mockImplementation((scope, id) =>
        auditChanges.updateAudit(scope, id, sql`status = 'in_progress'`, sql`status IN ('ready', 'syncing')`),
      );
    expect(await firstFailure()).toContain('Unready work left the device');
  });

  it('a server that e-mails again when an action is repeated', async () => {
    const { deliver } = Outbox.prototype;
    jest.spyOn(Outbox.prototype, 'deliver').mockImplementation(async function (key) {
      const { db, now } = this.services;
      await db.deleteFrom('outbox').where('actionId', '=', key.id).execute();
      await db.updateTable('actions').set({ notifyState: 'pending' }).where('id', '=', key.id).execute();
      await queueEmail(db, key, now());
      return deliver.call(this, key);
    });
    expect(await firstFailure()).toContain('Not one e-mail for each action');
  });
});
