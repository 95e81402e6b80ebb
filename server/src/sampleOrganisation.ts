import { localDay, startOfLocalDay } from '@site-audit/core';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import sample from '../sample/organisation.json';

/** The day from which the file's due dates are counted. On it, one audit is overdue. */
const FILE_TODAY = '2027-01-06';

/** The sample import file, with its due dates moved so that they lie around today. Its logo is in `server/sample`. */
export function sampleOrganisation(now: Date): typeof sample {
  const shift = differenceInCalendarDays(now, startOfLocalDay(FILE_TODAY));
  const audits = sample.audits.map((audit) => ({
    ...audit,
    dueDate: localDay(addDays(startOfLocalDay(audit.dueDate), shift)),
  }));
  return { ...sample, audits };
}
