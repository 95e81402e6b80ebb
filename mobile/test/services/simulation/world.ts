import { PASSWORD } from '../../../../server/test/fixtures';
import { AppError } from '../../../services/errors';
import { TestAuditor } from '../support/auditor';
import { settle } from '../support/clock';
import { TestDevice } from '../support/device';
import type { TestServer } from '../support/server';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { Wire } from './wire';

export const USERS = ['auditor', 'second'];

/** One device, the server and the wire between them. */
export class World {
  readonly trace: string[] = [];
  readonly dice: Dice;
  readonly device: TestDevice;
  readonly auditor: TestAuditor;
  readonly ledger: Ledger;
  readonly wire: Wire;
  readonly surprises: unknown[] = [];
  templateVersion = 1;
  private releaseHold?: () => void;

  constructor(
    seed: number,
    readonly server: TestServer,
  ) {
    this.dice = new Dice(seed);
    this.device = new TestDevice(server);
    this.auditor = new TestAuditor(this.device);
    this.ledger = new Ledger(this.device.disk);
    this.wire = new Wire(this.device.network, this.dice, this.note, this.ledger.noteLeaving);
  }

  note = (event: string) => void this.trace.push(event);

  get user() {
    return this.device.accounts?.state.getState().session?.user.id;
  }

  /** Starts a command and leaves it running. It may fail only with a message meant for the auditor. */
  start(command: Promise<unknown>) {
    return command.catch((error) => error instanceof AppError || this.surprises.push(error));
  }

  /** Resolves when the command has ended, or the app has died and been launched again. */
  async finish(command: Promise<unknown>) {
    let hasEnded = false;
    void this.start(command).then(() => (hasEnded = true));
    await settle();
    while (!hasEnded && this.device.accounts) {
      if (this.wire.held.length === 0) throw new Error('Stuck: a command waits for nothing that will come.');
      await this.wire.pass(1);
    }
    await this.revive();
  }

  async revive() {
    if (this.device.accounts) return;
    this.note('launch');
    await this.device.launch();
    await settle();
  }

  /** As on the screens, Mark ready and deleting from a locked audit happen in Review, and leaving it starts a sync. */
  openReview(auditId: string) {
    this.leaveReview();
    this.releaseHold = this.device.workspace.sync.hold(auditId);
  }

  leaveReview() {
    this.releaseHold?.();
    this.releaseHold = undefined;
  }

  signIn(user: string) {
    this.note(`sign in as ${user}`);
    const credentials = { orgCode: 'ACME', email: `${user}@example.com`, password: PASSWORD };
    return this.finish(this.device.accounts.signIn(credentials));
  }

  /** Requests on the wire stay there, and so time out, unless `afterTimer` passes them. */
  async wait(milliseconds: number, afterTimer = settle) {
    this.server.time += milliseconds;
    await this.device.clock.advance(milliseconds, afterTimer);
  }
}
