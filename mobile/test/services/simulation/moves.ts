import { isEditable } from '@site-audit/core';

import { deleteAction, resendEmail } from '../../../services/editing/actionCommands';
import { deleteAudit, markReady, reopen } from '../../../services/editing/auditCommands';
import { copyToNewReport, isCopyable } from '../../../services/editing/copyReport';
import { deletePhoto, typeCaption } from '../../../services/photos/photoCommands';
import type { LocalAudit } from '../../../services/store/auditQueries';
import { listSubjects } from '../../../services/store/downloads';
import { EVENTS } from './events';
import { USERS, type Move, type Moves, type World } from './world';

const editable = (audit: LocalAudit) => isEditable(audit.status) && !audit.problem;
const started = (audit: LocalAudit) => audit.status !== 'not_started';
const locked = (audit: LocalAudit) => !isEditable(audit.status);

/** A command on one of the audits that fit, if there is any. A kill may cut it off anywhere. */
const onAudit =
  (fits: (audit: LocalAudit) => boolean, command: (world: World, id: string) => Promise<unknown>): Move =>
  async (world) => {
    const { user, dice, auditor, ledger } = world;
    let auditId: string | undefined;
    const choose = async () => {
      const audit = dice.pick((await auditor.audits()).filter(fits));
      auditId = audit?.id;
      if (!audit) return;
      world.note(`  on ${audit.id}, ${audit.status}`);
      await command(world, audit.id);
    };
    await world.finish(choose());
    if (auditId) ledger.record(user, auditId);
  };

const onPhoto = (fits, command) =>
  onAudit(fits, async (world, id) => {
    world.openReview(id);
    const photo = world.dice.pick(await world.auditor.photos(id));
    if (photo) await command(world.device.workspace, photo);
  });

const answer = onAudit(editable, ({ auditor, dice, trace }, id) =>
  auditor.answer(id, { clear: dice.pick(['yes', 'no']), lit: dice.pick(['yes', 'no']), notes: `${trace.length}` }),
);

const addPhoto = onAudit(editable, ({ auditor }, id) => auditor.addPhoto(id));

const addAction = onAudit(editable, ({ auditor, trace }, id) =>
  auditor.addAction(id, { title: `Action ${trace.length} of the run` }),
);

async function newReport(world: World) {
  const create = async () => {
    const { store, refresh } = world.device.workspace;
    if ((await store.read(listSubjects)).length === 0) await refresh();
    await world.auditor.newReport();
  };
  await world.finish(create());
}

const makeReady = onAudit(
  (audit) => audit.status === 'in_progress' && audit.answered > 0,
  (world, id) => {
    world.openReview(id);
    world.ledger.audits.get(id).isReady = true;
    return markReady(world.device.workspace, id);
  },
);

/** Single edits alone would seldom bring an audit as far as the wire, where the faults are. */
async function wholeAudit(world: World) {
  const { auditor, dice, ledger } = world;
  let filled: string | undefined;
  await newReport(world);
  await onAudit(editable, async ({ trace }, id) => {
    await auditor.answer(id, { clear: 'no', why: 'Pallets' });
    for (let left = dice.below(3); left > 0; left--) await auditor.addPhoto(id);
    for (let left = dice.below(3); left > 0; left--) {
      await auditor.addAction(id, { title: `Action ${trace.length}${left} of the run` });
    }
    filled = id;
  })(world);
  if (!ledger.audits.has(filled)) return;
  await makeReady(world);
  world.leaveReview();
}

/** On a full disk these would land at some later time, which the ledger can't follow. So room is made first. */
const EDITS: Moves = {
  'new report': [2, newReport],
  answer: [4, answer],
  'add photo': [3, addPhoto],
  'add action': [3, addAction],
  caption: [
    2,
    onPhoto(editable, (workspace, photo) => {
      typeCaption(workspace, photo, `${photo.caption}Left exit. `);
      return workspace.autosave.flush(photo.auditId);
    }),
  ],
  'whole audit': [12, wholeAudit],
};

const AUDITOR: Moves = {
  ...EDITS,
  'delete photo': [3, onPhoto(started, deletePhoto)],
  'delete action': [
    2,
    onAudit(started, async ({ dice, auditor, device, ledger }, id) => {
      const action = dice.pick(await auditor.actions(id));
      if (!action) return;
      ledger.discarded.add(action.id);
      await deleteAction(device.workspace, action);
    }),
  ],
  'delete audit': [2, onAudit(started, ({ device }, id) => deleteAudit(device.workspace, id))],
  'mark ready': [5, makeReady],
  'leave Review': [4, (world) => world.leaveReview()],
  reopen: [4, onAudit(locked, ({ device }, id) => reopen(device.workspace, id))],
  copy: [3, onAudit(isCopyable, ({ device }, id) => copyToNewReport(device.workspace, id))],
  retry: [
    5,
    onAudit(
      (audit) => locked(audit) && !audit.replacedBy,
      async (world, id) => void world.start(world.device.workspace.sync.retry(id)),
    ),
  ],
  resend: [
    2,
    onAudit(
      (audit) => audit.failedEmails > 0,
      async (world, id) => {
        const action = (await world.auditor.actions(id)).find(({ notifyState }) => notifyState === 'failed');
        if (action) void world.start(resendEmail(world.device.workspace, action));
      },
    ),
  ],
  'set Wi-Fi only': [
    3,
    (world) => world.finish(world.device.workspace.settings.change({ wifiOnlyPhotos: world.dice.chance(75) })),
  ],
  'send on mobile data': [
    1,
    onAudit(locked, async (world, id) => {
      world.letThrough.add(id);
      void world.start(world.device.workspace.sync.sendOnceOnMobileData(id));
    }),
  ],
  'sync now': [3, (world) => void world.start(world.auditor.syncNow())],
  refresh: [1, (world) => void world.start(world.device.workspace.refresh())],
  'answer the prompt': [
    6,
    (world) => world.device.workspace.sync.state.getState().signInNeeded && world.signIn(world.user),
  ],
  'sign out': [1, (world) => world.finish(world.device.accounts.signOut())],
  'switch user': [1, (world) => world.signIn(world.dice.pick(USERS))],
};

const MOVES = Object.entries({ ...AUDITOR, ...EVENTS }).flatMap(([name, [weight, move]]) =>
  Array.from({ length: weight }, () => ({ name, move })),
);

export async function makeMove(world: World) {
  const { dice, wire } = world;
  const { name, move } = dice.pick(MOVES);
  if (!world.user && name in AUDITOR) {
    await world.signIn(dice.pick(USERS));
  } else {
    world.note(name);
    if (name in EDITS) world.device.disk.full = false;
    await move(world);
  }
  await wire.pass(dice.pick([0, 1, 1, 2, 5]));
  await world.revive();
}
