/** Accents, tone marks and Arabic or Hebrew vowel points, but not the vowel signs of Indic scripts or Thai. */
const ACCENTS = /(?=\p{Mn})\p{Diacritic}|[\u0640\u0653-\u0655\u0670]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Letters that people type for one another, and that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  þ: 'th',
  ς: 'σ',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Equal for two spellings of one name. Case and spacing make no difference; an accent makes another name. */
export const nameKey = (name: string): string =>
  name
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toLowerCase();

/** Text as a search compares it, whatever its case and accents. Fold both sides, and never show the result. */
export const foldText = (text: string): string =>
  nameKey(text)
    // By way of capitals, ß becomes ss and a dotless ı becomes i.
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC');
