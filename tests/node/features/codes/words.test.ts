import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { adviceOn } from '@/features/codes/code-advice';
import { findSlip } from '@/features/codes/codes.service';
import { firstError, slotsOf, suggestionsFor, typeInto } from '@/features/codes/word-slots';
import { entropyOf, wordsOf } from '@/vault/keys/recovery-words';

import { installed } from '../../../support/devices';

const entropy = Uint8Array.from({ length: 32 }, (_, at) => (at * 89 + 17) % 256);
const words = wordsOf(entropy);
const typedKeyByKey = (text) =>
  [...text].reduce((slots, key) => typeInto(slots, slots.typed + key), slotsOf());

test.each([
  ['plain', words.join(' ')],
  ['in capitals, a line each', `${words.join('\r\n').toUpperCase()}\r\n`],
  ['numbered', words.map((word, at) => `${at + 1}. ${word}`).join(',  ')],
  ['cut to four letters', words.map((word) => word.slice(0, 4)).join('\u00a0')],
])('the words are read when pasted or typed: %s', (_how, text) => {
  expect(entropyOf(typeInto(slotsOf(), text).words)).toEqual(entropy);
  expect(typedKeyByKey(`${text} `).words).toEqual(words);
});

test('numbered columns are read by their numbers', () => {
  const rows = words.slice(0, 12).map((word, at) => `${at + 1}) ${word}\t${at + 13}) ${words[at + 12]}`);
  expect(typeInto(slotsOf(), rows.join('\n')).words).toEqual(words);
});

test('an unknown, missing or extra word is pointed out', () => {
  expect(firstError(words.with(6, 'abandom'))).toEqual({
    at: 6,
    message: 'Word 7, “abandom”, is not on the word list.',
  });
  expect(suggestionsFor('abandom')).toEqual(['abandon']);
  expect(firstError(slotsOf(words.slice(0, 23)).words).message).toContain('Word 24 is missing');
  expect(typeInto(slotsOf(), `${words.join(' ')} zoo`)).toBeNull();
  expect(firstError(words)).toBeNull();
});

test('the words decode as BIP-39 says, also where the entropy starts with zeros', () => {
  for (const bytes of [entropy, new Uint8Array(32), entropy.with(0, 0), new Uint8Array(32).fill(255)])
    expect(entropyOf(wordsOf(bytes))).toEqual(bytes);
  const endings = wordlist.slice(0, 512).map((last) => words.with(23, last));
  const valid = endings.filter((ending) => validateMnemonic(ending.join(' '), wordlist));
  expect(valid).toHaveLength(2);
  expect(endings.filter(entropyOf)).toEqual(valid);
  expect([words.slice(1), [...words, 'zoo'], words.with(0, 'zzz'), []].map(entropyOf)).toEqual(
    Array(4).fill(null),
  );
});

test('a swapped or misplaced word is found, and a wrong one is not guessed at', async () => {
  const { gate } = await installed({ entropy });
  expect(await findSlip(gate, words.with(2, words[17]).with(17, words[2]))).toEqual({
    slip: 'swapped',
    places: [2, 17],
  });
  expect(await findSlip(gate, [...words.toSpliced(4, 1), words[4]])).toEqual({
    slip: 'misplaced',
    places: [23],
  });
  expect(await findSlip(gate, words.with(9, 'zoo'))).toBeNull();
});

test('trivial codes and codes one digit apart draw a warning', () => {
  const trivial = ['000000', '123456', '654321', '890123', '121212', '112233', '123123', '123321', '147258'];
  expect(trivial.filter((code) => !adviceOn(code, null))).toEqual([]);
  expect(adviceOn('482913', '482915').title).toContain('too alike');
  expect(adviceOn('482913', '482955')).toBeNull();
});
