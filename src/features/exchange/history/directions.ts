import type { Fields } from '../mapping/fields';
import { type Interview, meaningQuestion } from '../mapping/interview';
import { type Meaning, meaningOf, MEANINGS } from '../mapping/vocabulary';
import type { WrittenAmount } from '../values/amounts';
import { countEach, shareOf } from '../values/tally';
import { memoized } from '../values/words';
import { RowError } from './history.types';

/** A row that has an amount. */
export type Priced = { fields: Fields; written: WrittenAmount };

/** With fewer minus signs than this, they may as well be the refunds in a list of spending. */
const SIGNED_SHARE = 0.25;
/** Rows with a rarer unknown word are left out until the owner explains it. A commoner one holds up the import. */
const RARE_SHARE = 0.1;

const isNegative = ({ written }: Priced) => written.sign === '-';

/** Decides for the whole file how it says which way money went: by sign, by a word, by column, or not at all. */
export function directionReader(rows: readonly Priced[], interview: Interview, knownSigned: boolean) {
  const listed = memoized(meaningOf);
  const said = ({ direction, side }: Fields) => side ?? listed(direction);
  const open = rows.filter(({ fields }) => !fields.flow);
  const spent = open.filter(({ fields }) => said(fields) === 'out');
  const signed =
    spent.length > 0 ? shareOf(spent, isNegative) > 0.5 : shareOf(open, isNegative) >= SIGNED_SHARE;
  const legsSigned = open.some((row) => row.fields.toAccount && isNegative(row));

  const meanings = new Map<string, Meaning | undefined>();
  const words = open.flatMap(({ fields }) =>
    fields.direction && !said(fields) ? [fields.direction.toLowerCase()] : [],
  );
  for (const [word, count] of signed ? [] : countEach(words)) {
    const likely =
      (interview.answers.unsigned as Meaning) ?? (count < open.length * RARE_SHARE ? 'skip' : undefined);
    meanings.set(word, interview.ask(meaningQuestion(word), `What does “${word}” mean?`, MEANINGS, likely));
  }

  const bare = open.filter(({ fields }) => !fields.direction && !fields.side && fields.mark !== 'opening');
  const minus = shareOf(bare, isNegative);
  let unsigned: Meaning | undefined = 'in';
  if (bare.length > 0 && minus < 0.5 && !(signed && spent.length > 0)) {
    const rare = bare.length < open.length * RARE_SHARE;
    const plus = minus === 0 && bare.some(({ written }) => written.sign === '+');
    unsigned = interview.ask<Meaning>(
      'unsigned',
      bare.length < open.length
        ? 'What are rows that say neither in nor out?'
        : 'What are amounts without a sign?',
      { out: MEANINGS.out, in: MEANINGS.in, ...(rare && { skip: MEANINGS.skip }) },
      rare ? 'skip' : signed || knownSigned ? 'in' : plus ? 'out' : undefined,
    );
  }

  return (row: Priced): { out: boolean; mark: Fields['mark'] } => {
    const { fields, written } = row;
    const { direction, flow, side, toAccount } = fields;
    if (flow) return { out: flow === 'out', mark: fields.mark };
    const word = listed(direction) ?? meanings.get(direction.toLowerCase());
    const bySign = direction || written.sign === '+' || fields.mark === 'opening';
    const meaning = side ?? word ?? (bySign ? 'in' : unsigned);
    if (meaning === 'skip') throw new RowError('It does not say whether money came in or went out.');

    const moved = word === 'sent' || word === 'received' || (toAccount && !word);
    const mark = fields.mark ?? (moved ? 'transfer' : undefined);
    if (mark === 'transfer' && toAccount && !legsSigned && meaning !== 'received') return { out: true, mark };
    const flipped = (meaning === 'out' || meaning === 'sent') && !(signed && (side ?? word));
    const out = isNegative(row) !== flipped;
    return { out, mark: mark ?? (meaning === 'out' && !out ? 'refund' : undefined) };
  };
}
