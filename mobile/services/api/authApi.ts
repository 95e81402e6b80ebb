import { sessionReplySchema, type Credentials, type SessionReply } from '@site-audit/core';

import type { Device } from '../ports';
import { readJson, send } from './http';

const readSession = (response: Response) => readJson(response, sessionReplySchema);

export function logIn(device: Device, credentials: Credentials): Promise<SessionReply> {
  return send(device, { method: 'POST', path: '/auth/login', json: credentials }, readSession);
}

export function renewSession(device: Device, refreshToken: string, signal: AbortSignal): Promise<SessionReply> {
  return send(device, { method: 'POST', path: '/auth/refresh', json: { refreshToken }, signal }, readSession);
}

export function logOut(device: Device, token: string): Promise<void> {
  return send(device, { method: 'POST', path: '/auth/logout', token }, () => Promise.resolve());
}
