export type SqlValue = string | number;

/** Runs one statement, written with `?` for its values, in SQL that both databases accept. */
export type Query = <Row = never>(sql: string, values?: SqlValue[]) => Promise<Row[]>;

/** `read` sees one snapshot; `erase` leaves no copy in a log that the driver keeps; `migrate` excludes other instances. */
export type Access = 'read' | 'write' | 'erase' | 'migrate';

/** All that differs between SQLite and PostgreSQL. */
export interface Driver {
  /** The column definition of a self-numbering primary key. */
  serialKey: string;
  /** Selects long text in the form that is cheapest to send on. */
  forSending(expression: string): string;
  /** Resolves once the commit is durable, and rolls back if `work` throws. */
  transaction<Result>(access: Access, work: (query: Query) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
