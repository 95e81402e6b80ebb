import type { MailMessage } from '../../../../server/src/mail/transport';
import { PASSWORD } from '../../../../server/test/fixtures';
import { AppError } from '../../../services/errors';
import { TestAuditor } from '../support/auditor';
import { MINUTE, settle } from '../support/clock';
import { TestDevice } from '../support/device';
import { fates, type Fate } from '../support/network';
import type { TestServer } from '../support/server';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { NETWORK_FAULTS, Wire } from './wire';

export const USERS = ['auditor', 'second'];

export type Move = (world: World) => unknown;
/** By name, each with how often it is made. */
export type Moves = Record<string, [number, Move]>;

/** About what a photo takes, and an action with its e-mail. A request that gets through first loses only its reply. */
const REQUEST_STEPS = [12, 50];

/** One device, the server and the wire between them. */
export class World {
  readonly trace: string[] = [];
  readonly dice: Dice;
  readonly device: TestDevice;
  readonly auditor: TestAuditor;
  readonly ledger: Ledger;
  readonly wire: Wire;
  readonly surprises: unknown[] = [];
  /** Audits that the auditor has let through on mobile data. */
  readonly letThrough = new Set<string>();
  /** Copies that the mail server accepted from a server which died before it could record that. */
  readonly unrecordedEmails = new Set<MailMessage>();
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
    const faults = { ...NETWORK_FAULTS, 'server killed': this.killServerDuring };
    this.wire = new Wire(this.device.network, faults, this.dice, this.note, (request) =>
      this.ledger.noteLeaving(request, this.mayUploadPhotos),
    );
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
    await this.server.app.outbox.deliverDue();
  }

  private mayUploadPhotos = (auditId: string) =>
    this.device.connection.current() !== 'cellular' ||
    !this.device.workspace.settings.state.getState().wifiOnlyPhotos ||
    this.letThrough.has(auditId);

  private killServerDuring: Fate = async (deliver, request) => {
    const { server, dice } = this;
    const earlier = server.emails.length;
    server.killAfter(dice.below(dice.pick(REQUEST_STEPS)));
    await deliver();
    const action = (await server.actions()).find(({ id }) => id === request.id);
    if (action?.notifyState !== 'sent')
      for (const email of server.emails.slice(earlier)) this.unrecordedEmails.add(email);
    // Long enough for its claim on an e-mail to lapse, which a repeated request would wait for in real time.
    server.time += 2 * MINUTE;
    await server.restart();
    return fates.dropped(deliver, request);
  };
}
