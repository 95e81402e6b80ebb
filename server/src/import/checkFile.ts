import { checkStrictly, foldIdentifier, formatCount, LIMITS } from '@site-audit/core';
import { ValidationError, type AnySchema, type InferType } from 'yup';

import { OperatorError } from '../errors';
import { describeProblem } from '../validation';
import { fileTemplateSchema, importFileSchema, type ImportFile } from './fileSchema';
import { Problems } from './problems';

const fieldOf = (value: unknown, field: string): unknown =>
  typeof value === 'object' && value !== null ? Reflect.get(value, field) : undefined;

function listIn(value: unknown, field: string): unknown[] {
  const list = fieldOf(value, field);
  return Array.isArray(list) ? list : [];
}

/** The id of the innermost record on a path, which is easier to search a file for than its position. */
function nearestId(content: unknown, path = ''): string | undefined {
  let id: unknown;
  let value = content;
  for (const step of path.match(/[^.[\]]+/g) ?? []) {
    value = fieldOf(value, step);
    id = fieldOf(value, 'id') ?? id;
  }
  return typeof id === 'string' ? id : undefined;
}

/** Comes before the schema, so that a template past the limit is refused without its questions being read. */
function checkSizes(templates: unknown[]): void {
  const problems = new Problems();
  for (const template of templates) {
    const size = listIn(template, 'sections').flatMap((section) => listIn(section, 'questions')).length;
    if (size <= LIMITS.questionsPerTemplate) continue;
    const [count, limit] = [size, LIMITS.questionsPerTemplate].map(formatCount);
    problems.add(`Template "${String(fieldOf(template, 'id'))}" has ${count} questions, and the limit is ${limit}.`);
  }
  problems.throwIfAny();
}

function checkAgainst<Schema extends AnySchema>(
  schema: Schema,
  content: unknown,
  abortEarly = false,
): InferType<Schema> {
  try {
    return checkStrictly(schema, content, { abortEarly });
  } catch (error) {
    // yup runs out of stack when it gathers some hundred thousand problems. The first then stands for them all.
    if (error instanceof RangeError && !abortEarly) return checkAgainst(schema, content, true);
    if (!ValidationError.isError(error)) throw error;
    const problems = new Problems();
    for (const problem of abortEarly ? [error] : error.inner) {
      const id = nearestId(content, problem.path);
      problems.add(`${id ? `In "${id}": ` : ''}${describeProblem(problem)}`);
    }
    problems.throwIfAny();
    throw error;
  }
}

/** With `orgCode`, the content may be one bare template. */
export function checkImportFile(content: unknown, orgCode?: string): ImportFile {
  if (fieldOf(content, 'sections') !== undefined) {
    if (orgCode === undefined)
      throw new OperatorError('This file is one template. Name its organisation with --org CODE.');
    checkSizes([content]);
    return { organisation: { code: orgCode }, templates: [checkAgainst(fileTemplateSchema, content)] };
  }
  checkSizes(listIn(content, 'templates'));
  const file = checkAgainst(importFileSchema, content);
  if (orgCode !== undefined && foldIdentifier(orgCode) !== foldIdentifier(file.organisation.code)) {
    throw new OperatorError(`--org names ${orgCode}, but the file is for ${file.organisation.code}.`);
  }
  return file;
}
