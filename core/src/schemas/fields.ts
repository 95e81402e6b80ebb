import { number, string } from 'yup';

import { HEX_COLOUR } from '../colour';
import { isDay, isInstant } from '../dates';
import { LIMITS } from '../limits';
import { toPoints, toUnits } from '../scoring';
import { fitsLength, formatCount } from '../text';

// Each field lets an absent value pass, so that a schema adds `.required()` or `.nullable()` as it needs.

const stringThat = (name: string, demand: string, holds: (text: string) => boolean) =>
  string().test(name, `\${path} must be ${demand}`, (text) => typeof text !== 'string' || holds(text));

export const textField = (limit: number) =>
  stringThat('length', `at most ${formatCount(limit)} characters`, (text) => fitsLength(text, limit));

export const idField = () => string().max(LIMITS.idLength);

/** Any version and variant: yup's own `uuid()` refuses version 7. */
export const uuidField = () =>
  stringThat('uuid', 'a UUID', (text) => /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text));

export const dayField = () => stringThat('day', 'a real date, as YYYY-MM-DD', isDay);

export const instantField = () => stringThat('instant', 'a time such as 2027-01-15T09:30:00Z', isInstant);

export const colourField = () => stringThat('colour', 'a colour such as #0A6E4F', (text) => HEX_COLOUR.test(text));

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
