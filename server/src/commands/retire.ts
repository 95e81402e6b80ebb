import { foldIdentifier, isBlank } from '@site-audit/core';

import { moveOffRetiredVersions } from '../audits/templateVersions';
import { OperatorError } from '../errors';
import type { Services } from '../services';
import { beginListChange } from '../store/organisations';
import { markRetired } from '../store/templates';

interface Retirement {
  orgCode: string;
  templateId: string;
  version: number;
  reason: string;
}

/** Returns how many open assignments moved to another version. */
export async function retireTemplate({ db, now }: Services, { orgCode, templateId, version, reason }: Retirement) {
  if (isBlank(reason)) throw new OperatorError('Give a reason: auditors read it when their audit is refused.');
  const orgId = foldIdentifier(orgCode);
  return db.transaction().execute(async (transaction) => {
    if (!(await beginListChange(transaction, orgId))) throw new OperatorError(`There is no organisation ${orgCode}.`);
    if (!(await markRetired(transaction, { orgId, id: templateId, version }, reason.trim()))) {
      throw new OperatorError(`${orgCode} has no version ${version} of the template "${templateId}".`);
    }
    return moveOffRetiredVersions(transaction, orgId, now());
  });
}
