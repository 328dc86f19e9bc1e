import type * as v from 'valibot';
import type { Collection } from '../domain/collection';
import type { Endpoint } from '../domain/endpoint';
import type { Observer, Stop } from './listening';

/** A field's name. `id` is the document's id. */
type Field<Data> = (keyof Data & string) | 'id';

/** A Firestore query as plain data. */
export interface Query<Data> {
  where?: [Field<Data>, '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains', unknown][];
  orderBy?: [Field<Data>, 'asc' | 'desc'][];
  /** A cursor has one value for each of the first fields in `orderBy`. */
  startAt?: unknown[];
  startAfter?: unknown[];
  endAt?: unknown[];
  limit?: number;
}

/** In a write, this stands for the moment at which the server takes it. */
export const SERVER_TIME = Symbol('server time');

export type Fields<Data> = { [Name in keyof Data]?: Data[Name] | typeof SERVER_TIME };

export interface Transaction {
  get<Data>(from: Collection<Data>, id: string): Promise<Data | null>;
  /** Creates the document, or merges these fields into it. */
  merge<Data>(into: Collection<Data>, id: string, fields: Fields<NoInfer<Data>>): void;
  delete(from: Collection<unknown>, id: string): void;
}

/** Reads give only what the server itself said, and null for a missing document. */
export interface Database {
  get<Data>(from: Collection<Data>, id: string): Promise<Data | null>;
  list<Data>(from: Collection<Data>, query: Query<NoInfer<Data>>): Promise<Data[]>;
  watch<Data>(from: Collection<Data>, id: string, observer: Observer<NoInfer<Data> | null>): Stop;
  watchList<Data>(
    from: Collection<Data>,
    query: Query<NoInfer<Data>>,
    observer: Observer<NoInfer<Data>[]>,
  ): Stop;
  set<Data>(into: Collection<Data>, id: string, fields: Fields<NoInfer<Data>>): Promise<void>;
  /** Transactions run one at a time, so one that timed out cannot land after the next. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Resolves if Firestore answers. It costs no read. */
  ping(): Promise<void>;
}

export type Call = <Schema extends v.GenericSchema, Output>(
  endpoint: Endpoint<Schema, Output>,
  input: v.InferInput<Schema>,
) => Promise<Output>;

/** The server, as one account sees it. Every failure is a ServiceError. */
export interface Backend extends Database {
  call: Call;
}
