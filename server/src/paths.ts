import { existsSync } from 'node:fs';
import path from 'node:path';

// This file and the bundle both lie one folder below server/, so the same steps hold for each.
export const SAMPLE_FILE = path.resolve(__dirname, '../sample/organisation.json');
export const WEB_APP_DIR = path.resolve(__dirname, '../../mobile/dist');

/** Where the demo keeps its data, unless DATA_DIR names a folder that it may use. */
export const DEMO_DIR = '.demo-data';

export const databaseFileIn = (dataDir: string) => path.join(dataDir, 'site-audit.sqlite');
export const photoDirIn = (dataDir: string) => path.join(dataDir, 'photos');
export const demoMarkerIn = (dataDir: string) => path.join(dataDir, 'DEMO');

export const holdsDatabase = (dataDir: string) => existsSync(databaseFileIn(dataDir));
export const holdsDemo = (dataDir: string) => existsSync(demoMarkerIn(dataDir));
