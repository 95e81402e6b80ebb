import path from 'node:path';

import { localDay, startOfLocalDay } from '@site-audit/core';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import sample from '../sample/organisation.json';
import { importOrganisation } from './import/importOrganisation';
import { SAMPLE_FILE } from './paths';
import type { Services } from './services';

/** The day from which the file's due dates are counted. On it, one audit is overdue. */
const FILE_TODAY = '2027-01-06';

/** The sample import file, with its due dates moved so that they lie around today. */
export function sampleOrganisation(now: Date): typeof sample {
  const shift = differenceInCalendarDays(now, startOfLocalDay(FILE_TODAY));
  const audits = sample.audits.map((audit) => ({
    ...audit,
    dueDate: localDay(addDays(startOfLocalDay(audit.dueDate), shift)),
  }));
  return { ...sample, audits };
}

export async function importSample(services: Services): Promise<void> {
  await importOrganisation(services, sampleOrganisation(services.now()), { folder: path.dirname(SAMPLE_FILE) });
}
