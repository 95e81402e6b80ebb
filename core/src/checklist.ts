import { hasOptions } from './answers';
import { LIMITS } from './limits';
import { QUESTION_TYPES, type Question, type Template } from './records';
import { formatCount } from './text';

export class TemplateError extends Error {
  override name = 'TemplateError';
}

export interface ChecklistItem {
  question: Question;
  /** Counts from 1 across the whole checklist, hidden questions included, so a question's number never changes. */
  number: number;
  sectionIndex: number;
  parent: ChecklistItem | null;
  dependants: ChecklistItem[];
}

export interface ChecklistSection {
  id: string;
  title: string;
  items: ChecklistItem[];
}

/** A template in display order, with its conditions linked and proved sound. */
export interface Checklist {
  sections: ChecklistSection[];
  items: ChecklistItem[];
  byId: ReadonlyMap<string, ChecklistItem>;
}

function inOrder<T extends { order: number }>(entries: readonly T[]): T[] {
  return [...entries].sort((first, second) => first.order - second.order);
}

function firstRepeat(ids: string[]): string | undefined {
  const seen = new Set<string>();
  return ids.find((id) => seen.size === seen.add(id).size);
}

function checkQuestion(question: Question): void {
  if (!QUESTION_TYPES.includes(question.type)) {
    throw new TemplateError(`Question "${question.id}" has the unknown type "${question.type}".`);
  }
  if (!hasOptions(question)) return;
  if (question.options.length === 0) throw new TemplateError(`Question "${question.id}" has no options.`);
  const repeated = firstRepeat(question.options.map((option) => option.value));
  if (repeated !== undefined) throw new TemplateError(`Question "${question.id}" repeats the option "${repeated}".`);
}

function linkConditions({ items, byId }: Checklist): void {
  for (const item of items) {
    const { id, showIf } = item.question;
    if (!showIf) continue;
    const parent = byId.get(showIf.questionId);
    if (!parent) throw new TemplateError(`Question "${id}" depends on "${showIf.questionId}", which does not exist.`);
    item.parent = parent;
    parent.dependants.push(item);
  }
}

function checkForLoops({ items }: Checklist): void {
  const reachable = new Set(items.filter((item) => !item.parent));
  for (const item of reachable) for (const dependant of item.dependants) reachable.add(dependant);
  const climbed = new Set<ChecklistItem>();
  for (let item = items.find((each) => !reachable.has(each)) ?? null; item; item = item.parent) {
    if (climbed.has(item)) {
      throw new TemplateError(`Question "${item.question.id}" depends on itself through a loop of conditions.`);
    }
    climbed.add(item);
  }
}

/** Throws a `TemplateError` that names the cause when the template can't be answered. */
export function compileChecklist(template: Pick<Template, 'sections'>): Checklist {
  const size = template.sections.reduce((count, section) => count + section.questions.length, 0);
  if (size > LIMITS.questionsPerTemplate) {
    throw new TemplateError(
      `It has ${formatCount(size)} questions, and the limit is ${formatCount(LIMITS.questionsPerTemplate)}.`,
    );
  }
  const repeatedSection = firstRepeat(template.sections.map((section) => section.id));
  if (repeatedSection !== undefined) throw new TemplateError(`The section id "${repeatedSection}" is repeated.`);

  const byId = new Map<string, ChecklistItem>();
  const sections = inOrder(template.sections).map(({ id, title, questions }, sectionIndex) => ({
    id,
    title,
    items: inOrder(questions).map((question) => {
      if (byId.has(question.id)) throw new TemplateError(`The question id "${question.id}" is repeated.`);
      checkQuestion(question);
      const item: ChecklistItem = { question, number: byId.size + 1, sectionIndex, parent: null, dependants: [] };
      byId.set(question.id, item);
      return item;
    }),
  }));
  const checklist = { sections, items: [...byId.values()], byId };
  linkConditions(checklist);
  checkForLoops(checklist);
  return checklist;
}
