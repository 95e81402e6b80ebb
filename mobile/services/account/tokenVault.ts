import type { SessionReply } from '@site-audit/core';
import { Mutex } from 'async-mutex';

import { ApiError, isFailure } from '../api/apiError';
import { logOut, renewSession } from '../api/authApi';
import { AppError } from '../errors';
import type { Device, KeyValueStore } from '../ports';

interface Secret {
  /** The keychain outlives an iOS reinstall, so each secret says whose it is. */
  owner: string;
  value: string;
  expiresAt: string;
  receivedAt: number;
}

const KEYS = ['refreshToken', 'token'] as const;
type Secrets = Record<(typeof KEYS)[number], Secret | null>;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Never fails: a keychain that won't answer must not stop a sign-out. */
export async function eraseTokens(secrets: KeyValueStore): Promise<void> {
  await Promise.allSettled(KEYS.map((key) => secrets.remove(key)));
}

/** Age counts too, because on a device whose clock is behind, a token never looks near its expiry. */
function isStale({ expiresAt, receivedAt }: Secret, now: number): boolean {
  return Date.parse(expiresAt) - now < HOUR || Math.abs(now - receivedAt) > 6 * HOUR;
}

/** One account's tokens. They are kept in memory as well, so a keychain error costs nothing until the next launch. */
export class TokenVault {
  private held: Secrets | null = null;
  private renewal: Promise<string> | null = null;
  private renewalRequest: AbortController | null = null;
  private renewedAt = -Infinity;
  private readonly keychain = new Mutex();

  constructor(
    private readonly device: Device,
    private readonly owner: string,
  ) {}

  /** A token that is fit to send, renewed first if it is near or past its expiry. */
  async token(): Promise<string> {
    const held = await this.load();
    const now = this.device.clock.now().getTime();
    // To a clock that is far ahead even a new token looks expired, and each request would renew it again.
    const isJustRenewed = Math.abs(now - this.renewedAt) < 5 * MINUTE;
    if (held.token && (isJustRenewed || !isStale(held.token, now))) return held.token.value;
    return (this.renewal ??= this.renew(held).finally(() => (this.renewal = null)));
  }

  async keep({ token, refreshToken, expiresAt }: SessionReply): Promise<void> {
    const stamp = { owner: this.owner, expiresAt, receivedAt: this.device.clock.now().getTime() };
    const held = { token: { ...stamp, value: token }, refreshToken: { ...stamp, value: refreshToken } };
    this.replace(held);
    await this.keychain.runExclusive(() =>
      Promise.allSettled(KEYS.map((key) => this.device.secrets.set(key, JSON.stringify(held[key])))),
    );
  }

  async drop(): Promise<void> {
    const token = (await this.load().catch(() => null))?.token;
    this.replace({ token: null, refreshToken: null });
    await this.keychain.runExclusive(() => eraseTokens(this.device.secrets));
    // Signing out works with no connection; the server's copy then runs out by itself.
    if (token) logOut(this.device, token.value).catch(() => undefined);
  }

  /** A renewal still on its way is of no use now, and a sign-out mustn't wait for it. */
  private replace(held: Secrets): void {
    this.held = held;
    this.renewalRequest?.abort();
  }

  private async load(): Promise<Secrets> {
    if (this.held) return this.held;
    const [token, refreshToken] = await Promise.all([this.read('token'), this.read('refreshToken')]);
    return (this.held ??= { token, refreshToken });
  }

  private async read(key: keyof Secrets): Promise<Secret | null> {
    const stored = await this.device.secrets.get(key).catch((cause: unknown) => {
      throw new AppError('This device’s secure storage didn’t answer. Unlock the device and try again.', { cause });
    });
    const secret = stored === null ? null : (JSON.parse(stored) as Secret);
    return secret?.owner === this.owner ? secret : null;
  }

  private async renew(held: Secrets): Promise<string> {
    if (!held.refreshToken) throw new ApiError('unauthorised', 'Sign in again to sync.');
    try {
      this.renewalRequest = new AbortController();
      const reply = await renewSession(this.device, held.refreshToken.value, this.renewalRequest.signal);
      this.renewalRequest = null;
      this.renewedAt = this.device.clock.now().getTime();
      if (this.held === held) await this.keep(reply);
    } catch (error) {
      // A refusal says nothing of the work being sent, so it must not be recorded against that work.
      if (this.held === held) throw isFailure(error, 'refused') ? new ApiError('unauthorised', error.message) : error;
    }
    // A sign-in or sign-out in the meantime has the last word.
    if (!this.held?.token) throw new ApiError('unauthorised', 'Sign in again to sync.');
    return this.held.token.value;
  }
}
