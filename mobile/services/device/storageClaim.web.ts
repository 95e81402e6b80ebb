import { onceUntilFailure } from './onceUntilFailure';

/** On a reload, the page that is leaving may hold the lock for a moment longer. */
const LOCK_WAIT_MS = 3000;
const ALREADY_OPEN = 'Site Audit is already open in another tab. Close that tab, then try again.';

function lockUntilPageCloses(): Promise<void> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_WAIT_MS);
    navigator.locks
      .request('site-audit', { signal }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((error: unknown) => reject(signal.aborted ? new Error(ALREADY_OPEN) : error));
  });
}

/** Makes this tab the only one that uses the database: SQLite breaks until a reload in a tab that comes second. */
export const claimStorage = onceUntilFailure(async () => {
  if (!window.isSecureContext) {
    throw new Error('Browsers keep offline data only for https:// addresses and localhost. Open Site Audit at one.');
  }
  await lockUntilPageCloses();
  // Not awaited, because Firefox asks the user. A refusal only leaves the browser's usual eviction rules in force.
  navigator.storage.persist().catch(() => {});
});
