import { memoized } from '@/ledger/memoized';

import { groupBy } from './tally';
import { wordsIn } from './words';

const LANGUAGES =
  'en es pt fr de it nl pl ru uk tr id ms vi sv da nb fi cs sk hu ro el hr sl sr bg he hi th fil ko ja zh';
const FILLERS = 'st nd rd th er of at';
const SHORTEST_ABBREVIATION = 3;

const STYLES: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { day: 'numeric', month: 'long', year: 'numeric' },
  { day: 'numeric', month: 'short' },
];
const WEEKDAY_STYLES: Intl.DateTimeFormatOptions[] = [{ weekday: 'long' }, { weekday: 'short' }];

/** The middles of a year's months fall on all seven weekdays. */
const wordsByMonth = (language: string, style: Intl.DateTimeFormatOptions) => {
  const format = new Intl.DateTimeFormat(language, style);
  return Array.from({ length: 12 }, (_, month) => wordsIn(format.format(new Date(2021, month, 15))));
};

/** The words of a language's dates: a month's number, or 0 for a weekday or a word such as "de". */
const dateWordsOf = memoized((language: string) => {
  const spellings = STYLES.flatMap((style) =>
    wordsByMonth(language, style).flatMap((words, at) =>
      words.flatMap((word) =>
        [...word].map((_, cut) => ({ word: word.slice(0, SHORTEST_ABBREVIATION + cut), month: at + 1 })),
      ),
    ),
  );
  const others = [
    ...wordsIn(FILLERS),
    ...WEEKDAY_STYLES.flatMap((style) => wordsByMonth(language, style).flat()),
  ];
  const known = new Map(others.map((word) => [word, 0]));
  for (const [word, [first, ...rest]] of groupBy(spellings, ({ word: spelt }) => spelt))
    known.set(word, rest.every(({ month }) => month === first.month) ? first.month : 0);
  return known;
});

/** Reads the words in a column of dates by the language that knows most of them: "listopad" is not one month everywhere. */
export function monthReader(words: readonly string[]): (word: string) => number | undefined {
  const tried = [];
  for (const language of words.length > 0 ? LANGUAGES.split(' ') : []) {
    const known = dateWordsOf(language);
    const unknown = words.filter((word) => !known.has(word)).length;
    tried.push({ known, unknown });
    if (unknown === 0) break;
  }
  const ranked = tried.sort((a, b) => a.unknown - b.unknown);
  return (word) => ranked.find(({ known }) => known.has(word))?.known.get(word);
}
