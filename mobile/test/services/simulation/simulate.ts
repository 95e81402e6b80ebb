import { listFailedEmails } from '../../../services/store/actions';
import { HOUR } from '../support/clock';
import { TestServer } from '../support/server';
import { checkArrived, checkNothingUnreadyLeft, checkNothingWaitsSilently, checkWhole } from './invariants';
import { makeMove } from './moves';
import { USERS, World } from './world';

const MOVES_A_RUN = 50;
/** Far more requests than a run has work for, so reaching it means that the app sends in a loop. */
const MOST_REQUESTS = 1000;

let organisation: Promise<Buffer> | undefined;

/** Importing hashes passwords, so it is done once and each run starts from a copy. */
async function importOnce() {
  const server = await TestServer.start();
  const snapshot = server.services.snapshot();
  await server.close();
  return snapshot;
}

async function drain({ wire }: World) {
  await wire.pass(MOST_REQUESTS);
  if (wire.held.length > 0) throw new Error('Stuck: the app never stops sending.');
}

/** Signs in only if the app asks, and waits out the longest retry, since sync must resume with no tap. */
async function leaveAlone(world: World) {
  await drain(world);
  await world.wait(2 * HOUR, () => drain(world));
  if (world.device.workspace.sync.state.getState().signInNeeded) {
    await world.signIn(world.user);
    await drain(world);
    await world.wait(2 * HOUR, () => drain(world));
  }
}

/** The server retries the others by itself, and the next sync learns of that. */
async function resendRefusedEmails(world: World) {
  const { store, sync } = world.device.workspace;
  await world.finish(sync.run());
  for (const action of await store.read(listFailedEmails)) {
    if (action.permanent) await world.finish(sync.resendEmail(action));
  }
}

async function recover(world: World) {
  const { device, server, auditor, wire } = world;
  world.note('faults stop');
  wire.faultPercent = 0;
  device.killAfter(Infinity);
  device.disk.full = false;
  server.mailFault = null;
  device.connection.set('unmetered');
  device.inFront.set(true);
  world.leaveReview();
  for (const user of new Set([world.user ?? USERS[0], ...USERS])) {
    if (world.user !== user) await world.signIn(user);
    await leaveAlone(world);
    await checkNothingWaitsSilently(world);
    for (const id of new Set((await auditor.queue()).filter((item) => item.needsRetry).map((item) => item.auditId))) {
      world.note(`retry ${id}`);
      await world.finish(device.workspace.sync.retry(id));
    }
    await leaveAlone(world);
    await resendRefusedEmails(world);
    await checkArrived(world);
  }
  checkNothingUnreadyLeft(world);
  await checkWhole(world);
}

/** Resolves to all that happened, and the invariant that broke, if one did. The same seed gives the same run. */
export async function simulate(seed: number) {
  const world = new World(seed, await TestServer.start(await (organisation ??= importOnce())));
  const { device, server, dice, wire, trace } = world;
  try {
    // The first picture waits for the encoder's thread, which no command in a run may do.
    await device.shoot();
    await world.revive();
    await world.signIn(USERS[0]);
    await world.finish(device.workspace.refresh());
    wire.faultPercent = dice.pick([15, 35, 55]);
    for (let count = 0; count < MOVES_A_RUN; count++) {
      await makeMove(world);
      checkNothingUnreadyLeft(world);
    }
    await recover(world);
    return { trace, failure: null };
  } catch (error) {
    return { trace, failure: `Seed ${seed}: ${error.stack}` };
  } finally {
    device.kill();
    await server.close();
    device.disk.database.close();
  }
}
