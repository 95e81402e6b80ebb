import { messageOf, OperatorError } from '../errors';
import type { Services } from '../services';
import type { Api } from './api';

// Longer than an action waits for its e-mail.
const SHUTDOWN_GRACE_MS = 20_000;
const IDLE_SWEEP_MS = 100;

export interface RunningServer {
  url: string;
  /** Takes no new connections, lets requests finish within the grace period, then closes the database. */
  close(): Promise<void>;
}

export async function listen(
  app: Api,
  { db }: Services,
  { host, port, graceMs = SHUTDOWN_GRACE_MS }: { host: string; port: number; graceMs?: number },
): Promise<RunningServer> {
  const close = async () => {
    // A connection that is busy now stays open after its reply, unless it is swept.
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await db.destroy();
  };
  await app.ready();
  try {
    return { url: await app.listen({ host, port }), close };
  } catch (error) {
    await close();
    throw new OperatorError(`The server can’t listen on ${host}:${port}. Check HOST and PORT. (${messageOf(error)})`);
  }
}
