import {
  bestAttainableScore,
  compileChecklist,
  hasOptions,
  isBlank,
  parseNumber,
  TemplateError,
  valueProblem,
  type Question,
  type Section,
} from '@site-audit/core';

import { versionName } from '../audits/templateVersions';
import type { Database } from '../db/tables';
import { addTemplate, findStoredTemplate } from '../store/templates';
import { standardInstant, type FileQuestion, type FileTemplate } from './fileSchema';
import type { Problems } from './problems';

type PreparedTemplate = Omit<FileTemplate, 'sections'> & { sections: Section[] };

const titleOf = ({ id, version }: Pick<FileTemplate, 'id' | 'version'>) => `Template "${id}" version ${version}`;

/** An entry with no order takes that of the one before it, so it stays where the file has it. */
function withOrder<Entry extends { order?: number | null }>(entries: Entry[]): (Entry & { order: number })[] {
  const isNumbered = entries.some((entry) => typeof entry.order === 'number');
  let order = 0;
  return entries.map((entry, index) => {
    order = entry.order ?? (isNumbered ? order : index + 1);
    return { ...entry, order };
  });
}

// Fields are rebuilt in one order, so that equal content gives equal JSON however the file was laid out.
function toQuestion({
  id,
  label,
  type,
  options,
  mandatory,
  maxScore,
  showIf,
  order,
}: FileQuestion & { order: number }) {
  const question: Question = {
    id,
    label,
    type,
    options: (options ?? []).map(({ value, label, score }) => ({ value, label: label ?? value, score: score ?? 0 })),
    mandatory: mandatory ?? false,
    order,
  };
  question.maxScore = maxScore ?? bestAttainableScore(question) ?? undefined;
  question.showIf = showIf ? { questionId: showIf.questionId, equals: showIf.equals } : undefined;
  return question;
}

function canBeAnswered(parent: Question, equals: string): boolean {
  if (isBlank(equals)) return false;
  if (parent.type === 'number') return parseNumber(equals, null) !== null;
  return valueProblem(parent, parent.type === 'checkbox' ? [equals] : equals) === null;
}

function checkConditions(template: PreparedTemplate, problems: Problems): void {
  for (const { question, parent } of compileChecklist(template).items) {
    if (!parent || !question.showIf || canBeAnswered(parent.question, question.showIf.equals)) continue;
    const values = parent.question.options.slice(0, 10).map((option) => `"${option.value}"`);
    problems.add(
      `${titleOf(template)}: Question "${question.id}" can never show, because "${parent.question.id}" can’t be ` +
        `answered "${question.showIf.equals}". ` +
        (hasOptions(parent.question)
          ? `Its values include ${values.join(', ')}.`
          : `It takes a ${parent.question.type}.`),
    );
  }
}

/** Fills in what the file left out, and proves that each template can be answered. */
export function prepareTemplates(templates: FileTemplate[], problems: Problems): PreparedTemplate[] {
  const names = templates.map(({ id, version }) => versionName(id, version));
  problems.checkUnique('templates', names, 'id and version');
  return templates.map((given) => {
    const sections = withOrder(given.sections).map(({ id, title, order, questions }) => ({
      id,
      title,
      order,
      questions: withOrder(questions ?? []).map(toQuestion),
    }));
    const template = { ...given, sections };
    try {
      checkConditions(template, problems);
    } catch (error) {
      if (!(error instanceof TemplateError)) throw error;
      problems.add(`${titleOf(template)}: ${error.message}`);
    }
    return template;
  });
}

export async function importTemplates(
  db: Database,
  orgId: string,
  templates: PreparedTemplate[],
  now: Date,
  problems: Problems,
): Promise<void> {
  for (const { id, version, name, publishedAt, sections } of templates) {
    const stored = await findStoredTemplate(db, { orgId, id, version });
    if (!stored) {
      await addTemplate(db, {
        orgId,
        id,
        version,
        name,
        sections,
        publishedAt: publishedAt ? standardInstant(publishedAt) : now.toISOString(),
      });
    } else if (stored.name !== name || stored.sections !== JSON.stringify(sections)) {
      problems.add(`${titleOf(stored)} is already imported with other content. Give the changed one a new version.`);
    }
  }
}
