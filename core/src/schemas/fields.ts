import { array, number, string, type AnyObject } from 'yup';

import { LIMITS } from '../limits';
import { toPoints, toUnits } from '../scoring';
import { COLOUR, DAY, INSTANT, textUpTo, UUID, type Rule } from './rules';

// Each field lets an absent value pass, so that a schema adds `.required()` or `.nullable()` as it needs.

const stringThat = ({ demand, holds, jsonSchema }: Rule<string>) =>
  string()
    .test('rule', `\${path} must be ${demand}`, (text) => typeof text !== 'string' || holds(text))
    .meta({ jsonSchema });

export const textField = (limit: number) => stringThat(textUpTo(limit));
export const idField = () => string().max(LIMITS.idLength);
export const uuidField = () => stringThat(UUID);
export const dayField = () => stringThat(DAY);
export const instantField = () => stringThat(INSTANT);
export const colourField = () => stringThat(COLOUR);

/**
 * A list of flat records, checked in one plain loop. An `array(object())` spends tens of microseconds on each
 * record, which for an audit's answers is more than all the rest of storing it.
 */
export function recordListField<Entry extends object>(
  rules: { [Field in keyof Required<Entry>]: Rule<Entry[Field]> },
  limit: number,
) {
  const fields: [string, Rule<unknown>][] = Object.entries(rules);
  const items = {
    type: 'object',
    properties: Object.fromEntries(fields.map(([field, rule]) => [field, { type: rule.types, ...rule.jsonSchema }])),
    required: fields.filter(([, rule]) => !rule.holds(undefined)).map(([field]) => field),
  };
  return array<AnyObject, Entry>()
    .max(limit)
    .test('records', (entries, { path, createError }) => {
      for (const [index, entry] of (entries ?? []).entries()) {
        const broken = fields.find(([field, rule]) => !rule.holds((entry as Record<string, unknown> | null)?.[field]));
        if (!broken) continue;
        return createError({ path: `${path}[${index}].${broken[0]}`, message: `\${path} must be ${broken[1].demand}` });
      }
      return true;
    })
    .meta({ jsonSchema: { items } });
}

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
