import * as v from 'valibot';

/** A Firestore collection and the shape of its documents, declared once for the app and the server. */
export interface Collection<Data> {
  name: string;
  schema: v.GenericSchema<unknown, Data>;
}

export type RecordOf<Of> = Of extends Collection<infer Data> ? Data : never;

/** A schema that has an `id` field gets the document's id there. It is never stored as a field. */
export function collection<Data>(name: string, schema: v.GenericSchema<unknown, Data>) {
  return { name, schema } satisfies Collection<Data>;
}

const timestamp = v.custom<{ toMillis(): number }>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Epoch milliseconds in code and on the phone, and a Timestamp in Firestore. */
export const instant = v.pipe(
  v.union([v.number(), timestamp]),
  v.transform(time => (typeof time === 'number' ? time : time.toMillis())),
);

/** A field that a document may lack, which is then null. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

/** A document as a checked record. It throws on one that does not fit. */
export function parseRecord<Data>({ schema }: Collection<Data>, id: string, data: object) {
  return v.parse(schema, { ...data, id });
}

/** Where valibot keeps the schemas inside an optional, an object, an array and a record. */
interface Nesting {
  wrapped?: Nesting;
  entries?: Record<string, Nesting>;
  item?: Nesting;
  value?: Nesting;
}

function fieldSchema(schema: Nesting | undefined, field: string): Nesting | undefined {
  return schema?.wrapped
    ? fieldSchema(schema.wrapped, field)
    : (schema?.entries?.[field] ?? schema?.value);
}

function withTimestamps(
  schema: Nesting | undefined,
  value: unknown,
  toTimestamp: (millis: number) => unknown,
): unknown {
  if (schema?.wrapped) {
    return withTimestamps(schema.wrapped, value, toTimestamp);
  }
  if (schema === instant && typeof value === 'number') {
    return toTimestamp(value);
  }
  if (Array.isArray(value)) {
    return value.map(item => withTimestamps(schema?.item, item, toTimestamp));
  }
  // Anything with a class of its own, such as bytes or an increment, is Firestore's to interpret.
  if (value && Object.getPrototypeOf(value)?.constructor.name === 'Object') {
    return Object.fromEntries(
      Object.entries(value).map(([path, inner]) => [
        path,
        withTimestamps(path.split('.').reduce(fieldSchema, schema), inner, toTimestamp),
      ]),
    );
  }
  return value;
}

/** Some or all of a record's fields, as Firestore stores them. A key may be a dotted path. */
export function toDocument(
  { schema }: Collection<unknown>,
  { id: _id, ...fields }: Record<string, unknown>,
  toTimestamp: (millis: number) => unknown,
) {
  return withTimestamps(schema as Nesting, fields, toTimestamp) as Record<string, unknown>;
}
