import { createApi } from '../api/api';
import { Autosave } from '../editing/autosave';
import { OpenAudits } from '../editing/openAudits';
import { PhotoIntake } from '../photos/photoIntake';
import type { Device } from '../ports';
import type { Database } from '../store/database';
import { Store } from '../store/store';
import { createRefresh } from '../sync/refresh';
import { SyncEngine } from '../sync/syncEngine';
import { loadSettings, type Settings } from './settings';
import { TokenVault } from './tokenVault';

/** Everything that belongs to one user of one organisation on one server. */
export interface Workspace {
  device: Device;
  store: Store;
  settings: Settings;
  tokens: TokenVault;
  autosave: Autosave;
  openAudits: OpenAudits;
  photos: PhotoIntake;
  sync: SyncEngine;
  /** Downloads all that offline work needs. */
  refresh(): Promise<void>;
}

export async function createWorkspace(
  device: Device,
  database: Database,
  account: number,
  owner: string,
): Promise<Workspace> {
  const store = new Store(database, account, device);
  const settings = await loadSettings(device.preferences, account);
  const tokens = new TokenVault(device, owner);
  const api = createApi(device, () => tokens.token());
  const autosave = new Autosave(store, device.clock);
  const openAudits = new OpenAudits(store, autosave);
  const photos = new PhotoIntake(store, device);
  const sync = new SyncEngine({ device, store, api, settings, tokens });
  const isInUse = (auditId: string) => openAudits.isOpen(auditId) || photos.hasIncoming(auditId);
  const refresh = createRefresh(store, api, device.files, isInUse);
  // Housekeeping: whatever it can't do now, it does at the next launch.
  photos.start().catch(() => undefined);
  return { device, store, settings, tokens, autosave, openAudits, photos, sync, refresh };
}
