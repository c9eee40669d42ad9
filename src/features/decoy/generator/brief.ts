import { z } from 'zod';

import { currencySchema, daySchema, personSchema } from '@/ledger/records';
import { nameKey } from '@/ledger/text-match';

export const INCOME_KINDS = ['Wages', 'Pension', 'Allowance', 'Benefits'] as const;

const name = personSchema.shape.name;

/** The different names in a typed list, whichever script's commas part them. */
export function namesIn(list: string): string[] {
  const names = list.split(/[,;\n،؛、，；]/).map((one) => one.trim());
  return names.filter((one, at) => nameKey(one) && names.map(nameKey).indexOf(nameKey(one)) === at);
}

const names = z
  .string()
  .max(600, 'Use at most 600 characters.')
  .refine(
    (list) => namesIn(list).every((one) => name.safeParse(one).success),
    'Put commas between the names, and keep each to 40 characters.',
  )
  .default('');
const walletName = z.string().trim().max(40, 'Use at most 40 characters.').default('');
/** Plain decimal text, or empty. */
const amount = z.string().default('');

/** What the owner tells the generator of their life. Only the currency is needed. */
export const briefSchema = z.object({
  currency: currencySchema,
  total: amount,
  income: z.enum(INCOME_KINDS).nullable().default('Wages'),
  pay: amount,
  paidEvery: z.enum(['month', 'fortnight', 'week']).nullable().default(null),
  lastPayDay: daySchema.nullable().default(null),
  rent: amount,
  lastRentDay: daySchema.nullable().default(null),
  travel: z.enum(['transit', 'car', 'none']).default('transit'),
  bankName: walletName,
  cashName: walletName,
  savingsName: walletName,
  grocers: names,
  cafes: names,
  eateries: names,
  shops: names,
  people: names,
  /** Off, a note holds nothing but the owner's own names. */
  english: z.boolean().default(true),
});

export type Brief = z.infer<typeof briefSchema>;
