import { uuidField } from '@site-audit/core';
import { object } from 'yup';

/** A UUID means the same in either letter case, and is stored in lower case. */
export const canonicalId = (uuid: string) => uuid.toLowerCase();

export const idParamsSchema = object({ id: uuidField().required() });
