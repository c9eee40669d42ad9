import { type SQL, sql } from 'drizzle-orm';

import { toLimbs } from './columns';

/** One word of a search. An entry matches by its note, its amount, or any of the records whose names hold the word. */
export type SearchTerm = {
  /** Folded. */
  text?: string;
  /** A whole number also finds the amounts that go on with a fraction. */
  amount?: string;
  walletIds?: readonly string[];
  categoryIds?: readonly string[];
  personIds?: readonly string[];
};

/** As text, "42" and "42.8" sort before "42/", and "420" after it. */
function amountIs(amount: string): SQL {
  const [l0, l1, l2, l3] = toLimbs(amount);
  const fraction = amount.includes('.') ? sql`AND abs(l1) = ${l1} AND abs(l0) = ${l0}` : sql``;
  return sql`l2 IN (${l2}, ${-l2}) AND abs(l3) = ${l3} ${fraction} OR other_amount >= ${amount} AND other_amount < ${`${amount}/`}`;
}

export function termCondition(
  { text, amount, walletIds, categoryIds, personIds }: SearchTerm,
  refs: (ids: readonly string[]) => string,
): SQL {
  const named = { wallet: walletIds, other_wallet: walletIds, category: categoryIds, person: personIds };
  const ways = [
    sql`0`,
    ...Object.entries(named).flatMap(([column, ids]) =>
      ids?.length ? sql.raw(`${column} IN (${refs(ids)})`) : [],
    ),
    ...(text ? [sql`coalesce(note_key, note) LIKE ${`%${text.replace(/[%_!]/g, '!$&')}%`} ESCAPE '!'`] : []),
    ...(amount ? [amountIs(amount)] : []),
  ];
  return sql`(${sql.join(ways, sql` OR `)})`;
}
