export type SqlValue = string | number;

/** Runs one statement, written with `?` for its values, in SQL that both databases accept. */
export type Query = <Row = never>(sql: string, values?: SqlValue[]) => Promise<Row[]>;

/** `read` sees one snapshot; `migrate` excludes the migrations of other instances. */
export type Access = 'read' | 'write' | 'migrate';

/** All that differs between SQLite and PostgreSQL. */
export interface Driver {
  /** The column definition of a self-numbering primary key. */
  serialKey: string;
  /** Resolves once the commit is durable, and rolls back if `work` throws. */
  transaction<Result>(access: Access, work: (query: Query) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
