import {
  ArraySchema,
  ObjectSchema,
  Schema,
  TupleSchema,
  ValidationError,
  type AnySchema,
  type InferType,
  type TestContext,
  type ValidateOptions,
} from 'yup';

/** The path to the first part of a value that may be wrong, such as `.users[3].id`, or null when all of it is sound. */
type Search = (value: unknown, parent?: unknown) => string | null;

const HERE = '';
const FAILED = new ValidationError('');
const searches = new WeakMap<AnySchema, Search>();

function passesOwnTests(schema: Schema): (value: unknown, parent: unknown) => boolean {
  const { oneOf } = schema.describe();
  const tests = schema.tests.flatMap((test) => test.OPTIONS ?? []);
  const context: TestContext = {
    schema,
    path: HERE,
    options: {},
    parent: undefined,
    originalValue: undefined,
    resolve: (limit) => limit as never,
    createError: () => FAILED,
  };
  return (value, parent) => {
    const isAbsent = value === null || value === undefined;
    if (!schema.isType(value) || (oneOf.length > 0 && !isAbsent && !oneOf.includes(value))) return false;
    context.parent = parent;
    for (const { test, skipAbsent } of tests) {
      if (!(skipAbsent && isAbsent) && test.call(context, value, context) !== true) return false;
    }
    return true;
  };
}

function searchInside(schema: Schema): Search {
  if (schema instanceof ObjectSchema) {
    const fields = Object.entries(schema.fields).map(([name, field]) => ({ name, search: searchOf(field) }));
    return (record) => {
      for (const { name, search } of fields) {
        const path = search((record as Record<string, unknown>)[name], record);
        if (path !== null) return `.${name}${path}`;
      }
      return null;
    };
  }
  if (!(schema instanceof ArraySchema && schema.innerType)) return () => null;
  const search = searchOf(schema.innerType);
  return (list) => {
    const entries = list as unknown[];
    for (let index = 0; index < entries.length; index++) {
      const path = search(entries[index], list);
      if (path !== null) return `[${index}]${path}`;
    }
    return null;
  };
}

/** Lazy and conditional schemas, tuples and `notOneOf` are left to yup. */
function isPlain(schema: unknown): schema is Schema {
  if (!(schema instanceof Schema) || schema instanceof TupleSchema) return false;
  return schema.resolve({}) === schema && schema.describe().notOneOf.length === 0;
}

function searchOf(schema: unknown): Search {
  if (!isPlain(schema)) return () => HERE;
  const [passes, inside] = [passesOwnTests(schema), searchInside(schema)];
  return (value, parent) => {
    if (!passes(value, parent)) return HERE;
    return value === null || value === undefined ? null : inside(value);
  };
}

/**
 * yup's strict `validateSync`, for values of any size. yup spends microseconds on the bookkeeping of each field, which
 * is seconds for a large list. So this runs the schema's own tests in a plain loop, and asks yup only about a fault.
 */
export function checkStrictly<Checked extends AnySchema>(
  schema: Checked,
  value: unknown,
  options: Pick<ValidateOptions, 'abortEarly'> = {},
): InferType<Checked> {
  const search = searches.get(schema) ?? searchOf(schema);
  searches.set(schema, search);
  const path = search(value);
  if (path === null) return value;
  const strictly = { ...options, strict: true, disableStackTrace: true };
  if (path !== HERE && options.abortEarly !== false) schema.validateSyncAt(path.replace(/^\./, ''), value, strictly);
  return schema.validateSync(value, strictly);
}
