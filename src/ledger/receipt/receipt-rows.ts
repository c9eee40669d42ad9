import type { TextBox } from '@/platform/camera/text-reader-shared';

// A hand-held picture is rarely level. These are the slopes tried, up to about seven degrees each way.
const SLOPES = Array.from({ length: 25 }, (_, step) => (step % 2 ? -1 : 1) * Math.ceil(step / 2) * 0.01);
// How far apart two boxes' middles may be on one row, in heights of the text.
const ROW_TOLERANCE = 0.55;

const middleOf = (box: TextBox, slope: number) => box.y + box.height / 2 - slope * (box.x + box.width / 2);

function sideBySide(one: TextBox, other: TextBox): boolean {
  const overlap = Math.min(one.x + one.width, other.x + other.width) - Math.max(one.x, other.x);
  return overlap < Math.min(one.width, other.width) / 2;
}

/** 1 for boxes that are exactly level, falling to 0 where they no longer share a row. */
function alignment(one: TextBox, other: TextBox, slope: number): number {
  const gap = Math.abs(middleOf(one, slope) - middleOf(other, slope));
  return Math.max(0, 1 - gap / (ROW_TOLERANCE * Math.max(1, (one.height + other.height) / 2)));
}

type Pair = [TextBox, TextBox];

function possibleNeighbours(boxes: readonly TextBox[]): Pair[] {
  return boxes.flatMap((one, index) =>
    boxes
      .slice(index + 1)
      .filter((other) => Math.abs(one.y - other.y) < 4 * one.height && sideBySide(one, other))
      .map((other): Pair => [one, other]),
  );
}

function likeliestSlope(pairs: readonly Pair[]): number {
  // A steep slope can line each price up with the next row's label, so it has to be clearly better.
  const fits = SLOPES.map(
    (slope) => (1 - 2 * Math.abs(slope)) * pairs.reduce((fit, pair) => fit + alignment(...pair, slope), 0),
  );
  return SLOPES[fits.indexOf(Math.max(...fits))] ?? 0;
}

const LOOKALIKES: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', '٫': '.', '٬': ',' };

const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    // Arabic, Persian and Devanagari digits.
    .replace(/[٠-٩۰-۹]/g, (digit) => `${digit.charCodeAt(0) % 16}`)
    .replace(/[०-९]/g, (digit) => `${digit.charCodeAt(0) - '०'.charCodeAt(0)}`)
    .replace(/[łøđı٫٬]/g, (letter) => LOOKALIKES[letter] ?? letter)
    .trim();

/** In lower case without accents, with a tab between two boxes. */
export type Row = { text: string; doubtful: boolean };

/** The printed rows from top to bottom. */
export function rowsOf(boxes: readonly TextBox[]): Row[] {
  const pairs = possibleNeighbours(boxes);
  const slope = likeliestSlope(pairs);
  const rowOf = new Map(boxes.map((box) => [box, [box]]));

  const closestFirst = pairs
    .map((pair) => ({ pair, fit: alignment(...pair, slope) }))
    .filter(({ fit }) => fit > 0)
    .sort((one, other) => other.fit - one.fit);
  for (const { pair } of closestFirst) {
    const [left = [], right = []] = pair.map((box) => rowOf.get(box));
    if (left === right || !left.every((one) => right.every((other) => sideBySide(one, other)))) continue;
    const joined = [...left, ...right];
    for (const box of joined) rowOf.set(box, joined);
  }

  const level = (row: TextBox[]) => row.reduce((sum, box) => sum + middleOf(box, slope), 0) / row.length;
  return [...new Set(rowOf.values())]
    .sort((one, other) => level(one) - level(other))
    .map((row) => ({
      text: row
        .sort((one, other) => one.x - other.x)
        .map((box) => plain(box.text))
        .join('\t'),
      doubtful: row.some((box) => box.doubtful),
    }));
}
