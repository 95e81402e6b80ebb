import { HEX_COLOUR } from '../colour';
import { isDay, isInstant } from '../dates';
import { LIMITS } from '../limits';
import type { AnswerValue } from '../records';
import { fitsLength, formatCount } from '../text';

/** What one value must be: in words, as a plain test, and as the OpenAPI document shows it. */
export interface Rule<Value> {
  demand: string;
  holds: (value: unknown) => value is Value;
  types: string[];
  jsonSchema?: object;
}

const isText = (value: unknown) => typeof value === 'string';

const textThat = (demand: string, holds: (text: string) => boolean, jsonSchema?: object): Rule<string> => ({
  demand,
  holds: (value): value is string => isText(value) && holds(value),
  types: ['string'],
  jsonSchema,
});

export const orAbsent = <Value>(rule: Rule<Value>): Rule<Value | null | undefined> => ({
  ...rule,
  holds: (value): value is Value | null | undefined => value === null || value === undefined || rule.holds(value),
  types: [...rule.types, 'null'],
});

export const textUpTo = (limit: number) =>
  textThat(`at most ${formatCount(limit)} characters`, (text) => fitsLength(text, limit), { maxLength: limit });

export const ID = textThat(
  `text of 1 to ${LIMITS.idLength} characters`,
  (text) => text !== '' && text.length <= LIMITS.idLength,
  { minLength: 1, maxLength: LIMITS.idLength },
);

/** Any version and variant: yup's own `uuid()` refuses version 7. */
export const UUID = textThat('a UUID', (text) => /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text), {
  format: 'uuid',
});

export const DAY = textThat('a real date, as YYYY-MM-DD', isDay, { format: 'date' });
export const INSTANT = textThat('a time such as 2027-01-15T09:30:00Z', isInstant, { format: 'date-time' });
export const COLOUR = textThat('a colour such as #0A6E4F', (text) => HEX_COLOUR.test(text));

export const ANSWER_VALUE: Rule<AnswerValue> = {
  demand: 'text, a list of texts or null',
  holds: (value): value is AnswerValue =>
    value === null || isText(value) || (Array.isArray(value) && value.every(isText)),
  types: ['string', 'array', 'null'],
  jsonSchema: { items: { type: 'string' } },
};
