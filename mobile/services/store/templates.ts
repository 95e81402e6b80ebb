import {
  checkStrictly,
  compileChecklist,
  templateSchema,
  TemplateError,
  type Checklist,
  type ListedTemplate,
  type Section,
} from '@site-audit/core';
import { ValidationError } from 'yup';

import { AppError } from '../errors';
import { sql } from './sql';
import type { Scope } from './store';

export interface TemplateVersion {
  templateId: string;
  templateVersion: number;
}

export interface TemplateChoice extends TemplateVersion {
  name: string;
  questionCount: number;
  /** Why it can't be used, if it can't. */
  problem: string | null;
}

export const MISSING_TEMPLATE = 'Its checklist isn’t on this device. Refresh when you have a connection.';

function inspect(template: ListedTemplate): Pick<TemplateChoice, 'questionCount' | 'problem'> {
  try {
    const checklist = compileChecklist(checkStrictly(templateSchema, template));
    return { questionCount: checklist.items.length, problem: null };
  } catch (error) {
    if (!(error instanceof TemplateError || error instanceof ValidationError)) throw error;
    // Only a question's type has a fixed list of values.
    const advice =
      error instanceof ValidationError && error.type === 'oneOf'
        ? `It has a question of the type “${String(error.value)}”. Update the app, or tell your administrator.`
        : `Tell your administrator: ${error.message}`;
    return { questionCount: 0, problem: `This app can’t use its checklist. ${advice}` };
  }
}

/** A version never changes, so one that is here and usable is neither checked nor written again. */
export async function saveTemplates({ run, account }: Scope, templates: ListedTemplate[]): Promise<void> {
  await run(sql`UPDATE templates SET listed = 0 WHERE account = ${account}`);
  for (const template of templates) {
    const { id, version, name, retired, sections } = template;
    const known = await run(sql`
      UPDATE templates SET listed = 1, retired = ${retired}
      WHERE account = ${account} AND id = ${id} AND version = ${version} AND problem IS NULL`);
    if (known) continue;
    const { questionCount, problem } = inspect(template);
    await run(sql`
      REPLACE INTO templates (account, id, version, name, listed, retired, questionCount, problem, sections)
      VALUES (${account}, ${id}, ${version}, ${name}, 1, ${retired}, ${questionCount}, ${problem},
        ${JSON.stringify(sections)})`);
  }
}

/** A newer app may be able to use it, so it is worth downloading and checking again. */
export async function holdsUnusableTemplate({ first, account }: Scope): Promise<boolean> {
  return (await first(sql`SELECT 1 FROM templates WHERE account = ${account} AND listed AND problem NOTNULL`)) !== null;
}

export async function dropUnusedTemplates({ run, account }: Scope): Promise<void> {
  await run(sql`
    DELETE FROM templates WHERE account = ${account} AND NOT listed
    AND (id, version) NOT IN (SELECT templateId, templateVersion FROM audits WHERE account = ${account})`);
}

/** What New report offers: the newest version of each that is not retired. */
export function listTemplateChoices({ all, account }: Scope): Promise<TemplateChoice[]> {
  // With MAX, SQLite takes the other columns from the row that holds the maximum.
  return all(sql`
    SELECT id AS templateId, MAX(version) AS templateVersion, name, questionCount, problem
    FROM templates WHERE account = ${account} AND listed AND NOT retired
    GROUP BY id ORDER BY name COLLATE NOCASE`);
}

export async function readChecklist({ first, account }: Scope, wanted: TemplateVersion): Promise<Checklist> {
  const row = await first<{ problem: string | null; sections: string }>(sql`
    SELECT problem, sections FROM templates
    WHERE account = ${account} AND id = ${wanted.templateId} AND version = ${wanted.templateVersion}`);
  if (!row || row.problem) throw new AppError(row?.problem ?? MISSING_TEMPLATE);
  return compileChecklist({ sections: JSON.parse(row.sections) as Section[] });
}
