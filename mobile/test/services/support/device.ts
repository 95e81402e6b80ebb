import sharp from 'sharp';

import { PASSWORD } from '../../../../server/test/fixtures';
import { Accounts } from '../../../services/account/accounts';
import type { Connection, Device } from '../../../services/ports';
import { settle, TestClock } from './clock';
import { TestNetwork } from './network';
import type { TestServer } from './server';
import { TestDisk, TestKeyValues } from './storage';

const plainJpeg = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

class Setting<Value> {
  readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  current = () => this.value;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value) {
    if (value === this.value) return;
    this.value = value;
    for (const listener of this.listeners) listener();
  }
}

/** A phone for the app's services. Its storage outlives each launch of the app. */
export class TestDevice {
  readonly disk = new TestDisk();
  readonly keychain = new TestKeyValues();
  readonly preferences = new TestKeyValues();
  readonly connection = new Setting<Connection>('unmetered');
  readonly inFront = new Setting(true);
  readonly clock: TestClock;
  readonly network: TestNetwork;
  apiUrl = 'https://audit.example.com';
  /** Null while the app isn't running. */
  accounts: Accounts | null = null;
  private lastLaunched: Accounts;
  private process: { callsLeft: number } | null = null;
  private ids = 0;

  /** Ids count up, so that a run repeats exactly. Devices that share a server need different serial numbers. */
  constructor(
    readonly server: TestServer,
    private readonly serial = 1,
  ) {
    this.clock = new TestClock(server.time);
    this.network = new TestNetwork(server, () => this.connection.current() === 'offline');
  }

  /**
   * A kill can fall between a read's last query and the caller getting its result. That caller goes on in the app that
   * died, whose storage and network never answer again.
   */
  get workspace() {
    return this.lastLaunched.state.getState().session.workspace;
  }

  newId = () => `${String(this.serial).padStart(8, '0')}-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;

  /** Kills the app first if it is running. Resolves before the sync that a launch starts. */
  async launch() {
    this.kill();
    this.accounts = this.lastLaunched = await Accounts.open(this.startProcess());
    return this.accounts;
  }

  /** Signs in as `<user>@example.com`, launching if need be, and downloads the lists. */
  async signIn(user = 'auditor', { orgCode = 'ACME', password = PASSWORD } = {}) {
    await (this.accounts ?? (await this.launch())).signIn({ orgCode, email: `${user}@example.com`, password });
    await this.workspace.refresh();
    await this.idle();
    return this.workspace;
  }

  /** With no warning: whatever the app was waiting for never comes, and its open transaction is rolled back. */
  kill() {
    this.process = null;
    this.accounts = null;
    this.connection.listeners.clear();
    this.inFront.listeners.clear();
    this.network.inFlight.clear();
    this.disk.rollBack();
  }

  /** Kills the app after this many more calls to its storage or the network, so in the middle of something. */
  killAfter(calls: number) {
    this.process.callsLeft = calls;
  }

  /** Resolves when the app can do no more without a timer, a tap, or the reply to a stalled request. */
  idle = async () => {
    do await settle();
    while (await this.network.serverFinished());
  };

  /** Lets time pass, for the server too, and the app do what falls due. */
  async wait(milliseconds: number) {
    await this.idle();
    this.server.time += milliseconds;
    await this.clock.advance(milliseconds, this.idle);
  }

  async connect(connection: Connection) {
    this.connection.set(connection);
    await this.idle();
  }

  /** A JPEG in the cache, as the camera leaves it. A comment segment makes each one different. */
  async shoot() {
    const jpeg = await plainJpeg;
    const comment = Buffer.from(this.newId());
    const marker = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
    const bytes = Buffer.concat([jpeg.subarray(0, 2), marker, comment, jpeg.subarray(2)]);
    return { uri: this.disk.addTemporary(bytes), bytes };
  }

  private startProcess(): Device {
    const process = (this.process = { callsLeft: Infinity });
    const isAlive = () => this.process === process;
    const never = () => new Promise(() => undefined);
    const mortal =
      (call) =>
      (...args) => {
        if (isAlive() && process.callsLeft-- <= 0) this.kill();
        if (!isAlive()) return never();
        return call(...args).finally(() => isAlive() || never());
      };
    const port = <Port>(calls: Port) =>
      Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, mortal(call)])) as Port;
    return {
      sql: port(this.disk.sql),
      files: port(this.disk.files),
      images: port(this.disk.images),
      secrets: port(this.keychain.port),
      preferences: port(this.preferences.port),
      fetch: mortal(this.network.fetch),
      connection: this.connection,
      inFront: this.inFront,
      clock: {
        now: this.clock.now,
        after: (milliseconds, callback) => this.clock.after(milliseconds, () => isAlive() && callback()),
      },
      newId: this.newId,
      apiUrl: this.apiUrl,
    };
  }
}
