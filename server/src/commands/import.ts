import { countOf } from '@site-audit/core';

import { importFromFile } from '../import/importOrganisation';
import type { Services } from '../services';

const LOGO_HINT = 'pdfStyle.logoUrl is ignored. To set the logo, name an image file in organisation.logo.';

export async function importAndReport(services: Services, file: string, orgCode?: string): Promise<string> {
  const { organisation, users, subjects, templates, audits, isNew } = await importFromFile(services, file, orgCode);
  const lists = Object.entries({ user: users, subject: subjects, template: templates, audit: audits });
  const counts = lists.map(([name, list]) => countOf(list?.length ?? 0, name));
  const report = `${isNew ? 'Created' : 'Updated'} ${organisation.code} with ${counts.join(', ')}.`;
  return organisation.pdfStyle?.logoUrl && !organisation.logo ? `${report}\n${LOGO_HINT}` : report;
}
