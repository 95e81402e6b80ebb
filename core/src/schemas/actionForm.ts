import type { InferType } from 'yup';

import { isPastDay } from '../dates';
import { actionSchema } from './records';

const actionFieldsSchema = actionSchema.pick([
  'questionId',
  'title',
  'description',
  'priority',
  'dueDate',
  'assigneeId',
]);

/** The part of an action that an auditor fills in. */
export type ActionFields = InferType<typeof actionFieldsSchema>;

/** A due date is held against today only when it is set or changed, so `savedDueDate` passes however old it is. */
export function actionFormSchema(now: () => Date, savedDueDate?: string) {
  return actionFieldsSchema.test('not-past', ({ dueDate }, { createError }) => {
    if (!dueDate || dueDate === savedDueDate || !isPastDay(dueDate, now())) return true;
    return createError({ path: 'dueDate', message: 'The due date can’t be in the past.' });
  });
}
