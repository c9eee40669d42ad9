import { memoized } from '@/ledger/memoized';

import type { Fields } from '../mapping/fields';
import { type Interview, meaningQuestion } from '../mapping/interview';
import { hintedMeaning, type Meaning, meaningOf, MEANINGS, saysIncome } from '../mapping/vocabulary';
import type { WrittenAmount } from '../values/amounts';
import { countEach, shareOf } from '../values/tally';
import { RowError } from './history.types';

/** A row that has an amount. */
export type Priced = { fields: Fields; written: WrittenAmount };

/** With fewer minus signs than this, they may as well be the refunds in a list of spending. */
const SIGNED_SHARE = 0.25;
/** Rows with a rarer unknown word are left out until the owner explains it. A commoner one holds up the import. */
const RARE_SHARE = 0.1;

const MOST_WORDS = 12;
const EITHER_WAY = { out: MEANINGS.out, in: MEANINGS.in };

const isNegative = ({ written }: Priced) => written.sign === '-';

/** What the owner says that words for in and out mean, where no list has them. */
function askWords(words: readonly string[], rowCount: number, interview: Interview) {
  const commonFirst = [...countEach(words)].sort((a, b) => b[1] - a[1]).slice(0, MOST_WORDS);
  return new Map(
    commonFirst.map(([word, count]) => {
      const likely =
        hintedMeaning(word) ??
        (interview.answers.unsigned as Meaning) ??
        (count < rowCount * RARE_SHARE ? 'skip' : undefined);
      return [word, interview.ask(meaningQuestion(word), `What does “${word}” mean?`, MEANINGS, likely)];
    }),
  );
}

/** What an amount without a sign is, by its category, in the rows that have nothing else to go by. */
function askUnsigned(bare: readonly Priced[], rowCount: number, interview: Interview, signed: boolean) {
  const rare = bare.length < rowCount * RARE_SHARE;
  const plus = !bare.some(isNegative) && bare.some(({ written }) => written.sign === '+');
  const usual = interview.ask<Meaning>(
    'unsigned',
    bare.length < rowCount
      ? 'What are rows that say neither in nor out?'
      : 'What are amounts without a sign?',
    rare ? { ...EITHER_WAY, skip: MEANINGS.skip } : EITHER_WAY,
    rare ? 'skip' : signed ? 'in' : plus ? 'out' : undefined,
  );
  const categories = usual === 'out' ? new Set(bare.map(({ fields }) => fields.category.toLowerCase())) : [];
  const exceptions = new Map(
    [...categories]
      .filter(saysIncome)
      .map((name) => [
        name,
        interview.ask<Meaning>(meaningQuestion(name), `And those under “${name}”?`, EITHER_WAY, usual),
      ]),
  );
  return (category: string) => exceptions.get(category.toLowerCase()) ?? usual;
}

/** Decides for the whole file how it says which way money went: by sign, by a word, by column, or not at all. */
export function directionReader(rows: readonly Priced[], interview: Interview, knownSigned: boolean) {
  const listed = memoized(meaningOf);
  const said = ({ direction, side }: Fields) => side ?? listed(direction);
  const open = rows.filter(({ fields }) => !fields.flow && fields.mark !== 'opening');
  const spent = open.filter(({ fields }) => said(fields) === 'out');
  const signed =
    spent.length > 0 ? shareOf(spent, isNegative) > 0.5 : shareOf(open, isNegative) >= SIGNED_SHARE;
  const legsSigned = open.some((row) => row.fields.toAccount && isNegative(row));

  const unexplained = open.filter(({ fields }) => !said(fields));
  const words = signed ? [] : unexplained.flatMap(({ fields }) => fields.direction.toLowerCase() || []);
  const meanings = askWords(words, open.length, interview);
  const bare = unexplained.filter(({ fields }) => !fields.direction);
  const plain = bare.length === 0 || shareOf(bare, isNegative) >= 0.5 || (signed && spent.length > 0);
  const unsigned = plain ? () => 'in' : askUnsigned(bare, open.length, interview, signed || knownSigned);

  return (row: Priced): { out: boolean; mark: Fields['mark'] } => {
    const { fields, written } = row;
    const { direction, flow, side, toAccount } = fields;
    if (flow) return { out: flow === 'out', mark: fields.mark };
    const word = listed(direction) ?? meanings.get(direction.toLowerCase());
    const bySign = (direction && signed) || written.sign === '+' || fields.mark === 'opening';
    const meaning = side ?? word ?? (bySign ? 'in' : direction ? 'skip' : unsigned(fields.category));
    if (meaning === 'skip') throw new RowError('It does not say whether money came in or went out.');

    const moved = word === 'sent' || word === 'received' || (toAccount && !word);
    const mark = fields.mark ?? (moved ? 'transfer' : undefined);
    if (mark === 'transfer' && toAccount && !legsSigned && meaning !== 'received') return { out: true, mark };
    const flipped = (meaning === 'out' || meaning === 'sent') && !(signed && (side ?? word));
    const out = isNegative(row) !== flipped;
    return { out, mark: mark ?? (meaning === 'out' && !out ? 'refund' : undefined) };
  };
}
