import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { exportOrganisation } from '../src/export/exportOrganisation';
import type { Services } from '../src/services';
import { temporaryFolder } from './harness';
import { runCommand } from './processes';

async function readExport(write: (folder: string) => Promise<unknown>) {
  const folder = await temporaryFolder();
  await write(folder);
  const read = (name: string) => readFile(path.join(folder, name));
  return {
    audits: JSON.parse(String(await read('audits.json'))),
    text: async (name: string) => String(await read(name)),
    photo: (id: string) => read(`photos/${id}.jpg`),
  };
}

export const exported = (services: Services, orgCode = 'ACME') =>
  readExport((folder) => exportOrganisation(services, orgCode, folder));

export const exportedByCommand = (env: object) =>
  readExport(async (folder) => expect(await runCommand(['export', 'ACME', folder], env)).toMatchObject({ code: 0 }));

export const valuesOf = ({ answers }) => Object.fromEntries(answers.map((each) => [each.questionId, each.value]));
