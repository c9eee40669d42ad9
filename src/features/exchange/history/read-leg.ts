import type { Day } from '@/ledger/calendar';
import { magnitude, toDecimal } from '@/ledger/money';

import type { Fields } from '../mapping/fields';
import { isBlankAmount } from '../values/amounts';
import { UNREADABLE_AMOUNT } from './forms';
import { type Leg, RowError } from './history.types';
import type { Readers } from './readers';

/** The other end of a transfer that one row describes whole. */
function arrivalOf(sent: Leg, { toAccount, toAmount, toCurrency }: Fields, read: Readers): Leg {
  const currency = toCurrency ? read.currency(toCurrency) : sent.account.currency;
  const account = read.account(toAccount, currency);
  const given = toAmount ? magnitude(read.amount(toAmount, currency)) : 0n;
  if (account === sent.account) throw new RowError('It is a transfer from a wallet to itself.');
  if (!given && currency !== sent.account.currency) throw new RowError('It does not say how much arrived.');
  return { ...sent, account, amount: given || -sent.amount };
}

/** Throws a `RowError` for a row that is no entry. `latest` is the last day that it may have. */
export function readLeg(fields: Fields, read: Readers, latest: Day): Leg {
  const { date, second } = read.moment(fields.date);
  const written = read.split(fields.amount);
  if (!written) throw new RowError(isBlankAmount(fields.amount) ? 'It has no amount.' : UNREADABLE_AMOUNT);
  if (date > latest) throw new RowError('It is dated after today.');

  const currency = read.currency(fields.currency, written.unit);
  const { out, mark: kind = 'plain' } = read.direction({ fields, written });
  const size = read.rounded(read.size(written), currency);
  if (size === 0n && kind !== 'opening') throw new RowError('Its amount is zero.');

  const { own } = fields;
  const leg: Leg = {
    id: '',
    place: fields.row,
    date,
    second,
    account: read.account(fields.account, currency),
    amount: out ? -size : size,
    kind,
    // Other apps mark transfers and corrections in this column.
    category: own || kind === 'plain' || kind === 'refund' ? read.text(fields.category, 'category') : '',
    person: read.text(fields.person, 'person'),
    note: read.text(fields.note, 'note'),
    otherAccount: fields.otherAccount ?? fields.toAccount,
    link: fields.link,
    own,
    debtAmount: own?.debtAmount ? toDecimal(magnitude(read.amount(own.debtAmount))) : null,
    arrival: undefined,
  };
  if (kind === 'transfer' && out && fields.toAccount) leg.arrival = arrivalOf(leg, fields, read);
  return leg;
}
