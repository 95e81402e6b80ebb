import { mixed, number, string } from 'yup';

import { HEX_COLOUR } from '../colour';
import { isDay, isInstant } from '../dates';
import { LIMITS } from '../limits';
import type { AnswerValue } from '../records';
import { toPoints, toUnits } from '../scoring';
import { fitsLength, formatCount } from '../text';

// Each field lets an absent value pass, so that a schema adds `.required()` or `.nullable()` as it needs.

const isText = (value: unknown) => typeof value === 'string';

/** `jsonSchema` is how the OpenAPI document shows the demand. */
const textThat = (demand: string, holds: (text: string) => boolean, jsonSchema?: object) =>
  string()
    .test('rule', `\${path} must be ${demand}`, (text) => !isText(text) || holds(text))
    .meta({ jsonSchema });

/** Any version and variant: yup's own `uuid()` refuses version 7. */
const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const textField = (limit: number) =>
  textThat(`at most ${formatCount(limit)} characters`, (text) => fitsLength(text, limit), { maxLength: limit });
export const idField = () => string().max(LIMITS.idLength);
export const uuidField = () => textThat('a UUID', (text) => UUID.test(text), { format: 'uuid' });
export const dayField = () => textThat('a real date, as YYYY-MM-DD', isDay, { format: 'date' });
export const instantField = () => textThat('a time such as 2027-01-15T09:30:00Z', isInstant, { format: 'date-time' });
export const colourField = () => textThat('a colour such as #0A6E4F', (text) => HEX_COLOUR.test(text));

export const answerValueField = () =>
  mixed<NonNullable<AnswerValue>>()
    .test(
      'rule',
      '${path} must be text, a list of texts or null',
      (value) =>
        value === undefined || value === null || isText(value) || (Array.isArray(value) && value.every(isText)),
    )
    .meta({ jsonSchema: { type: ['string', 'array', 'null'], items: { type: 'string' } } });

/** Fits a 32-bit column. */
export const counterField = () => number().integer().min(0).max(2_147_483_647);

export const scoreField = () =>
  number()
    .min(-LIMITS.scoreMagnitude)
    .max(LIMITS.scoreMagnitude)
    .test(
      'decimals',
      `\${path} must have at most ${LIMITS.scoreDecimals} decimal places`,
      (points) => typeof points !== 'number' || toPoints(toUnits(points)) === points,
    );
