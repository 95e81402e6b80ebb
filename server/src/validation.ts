import { cutToLength } from '@site-audit/core';
import type { ValidationError } from 'yup';

const LONGEST_PROBLEM = 300;
const TYPE_NAMES: Record<string, string> = {
  string: 'text in double quotes',
  number: 'a number without quotes',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** yup's own message for a wrong type quotes the whole value, which may be huge or a password. */
export function describeProblem({ type, path, params, message }: ValidationError): string {
  const typeName = type === 'typeError' && TYPE_NAMES[String(params?.type)];
  const problem = typeName ? `${path || 'the JSON'} must be ${typeName}` : message.replace(/^this /, 'the JSON ');
  return `${cutToLength(problem, LONGEST_PROBLEM).replace(/\.$/, '')}.`;
}
