import type { Cell } from '../sheets/sheet';
import type { Fields } from './fields';
import type { Meaning, Role } from './vocabulary';

/** A row's cells by heading. A column that is missing reads as empty. */
export type NamedCells = { cell: (heading: string) => Cell; text: (heading: string) => string };

export type RowContext = NamedCells & {
  /** What the row's word for in or out means. */
  meaning: Meaning | undefined;
  isAccount: (name: string) => boolean;
};

/** What one app's export looks like. Headings stand a space apart, with `|` between other names for one. */
export type Layout = {
  name: string;
  headings: string;
  /** All of its headings, for an app that translates them. */
  inOrder?: string;
  /** Where the guess would go wrong. An empty text means that no column has the role. */
  columns?: Partial<Record<Role, string>>;

  /** An amount without a minus sign is money in, even in a file that has nothing else. */
  signed?: boolean;
  /** One list of categories serves both ways, so money into a spending category is a refund. */
  sharedCategories?: boolean;
  /** How it marks transfers, openings and corrections. */
  read?: (fields: Fields, context: RowContext) => Partial<Fields>;
};
