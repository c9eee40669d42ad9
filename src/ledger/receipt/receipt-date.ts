import { type Day, shiftDay } from '../calendar';
import { daySchema } from '../records';

// English, German, French, Spanish, Italian, Dutch, Portuguese and Malay, in full or abbreviated.
const MONTHS = [
  'jan(?:uary|uari|uar|vier|v|eiro)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:ruary|ruari|ruar|rero|braio)?|fev(?:rier|r|ereiro)?',
  'mar(?:ch|zo|co|z|s)?|mrz|maart|mrt|mac',
  'apr(?:ile|il)?|avr(?:il)?|abr(?:il)?',
  'mayo?|maio?|mag(?:gio)?|mei',
  'jun(?:io|ho|e|i)?|juin|giu(?:gno)?',
  'jul(?:io|ho|ai|y|i)?|juil(?:let)?|lug(?:lio)?',
  'aug(?:ustus|ust)?|aout|ago(?:sto)?|ogos',
  'sep(?:tember|tembre|tiembre|t)?|set(?:tembre|embro)?',
  'o[ck]t(?:ober|obre|ubre)?|ott(?:obre)?|out(?:ubro)?',
  'nov(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:iembre|embre)?|dis(?:ember)?',
];
const MONTH = `(${MONTHS.join('|')})`;
const GAP = "(?: de |[\\s.,/'’-]{0,3})";
// A recogniser may run the year into the time that follows it.
const YEAR = '((?:19|20)\\d\\d|\\d\\d)(?:(?![\\d:])|(?=\\d\\d?:\\d\\d))';
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er)?';
const START = '(?:^|[^\\d]|:\\d\\d)';

type Order = 'dmy' | 'mdy' | 'ymd';

const MONTH_FIRST = ['US', 'CA', 'PH', 'PR', 'GU'];
const YEAR_FIRST = ['CN', 'JP', 'KR', 'TW', 'HU', 'LT', 'SE'];

function ordersIn(region: string, dotted = false): Order[] {
  // Those who put the month first do not write dates with dots.
  if (MONTH_FIRST.includes(region) && !dotted) return ['mdy', 'dmy', 'ymd'];
  return YEAR_FIRST.includes(region) ? ['ymd', 'dmy', 'mdy'] : ['dmy', 'mdy', 'ymd'];
}

const FORMS: { pattern: RegExp; order?: Order; dotted?: boolean; points: number }[] = [
  {
    pattern: new RegExp(`${START}(20\\d\\d) ?[./年-] ?(\\d\\d?) ?[./月-] ?(\\d\\d?)`, 'g'),
    order: 'ymd',
    points: 3,
  },
  { pattern: new RegExp(`${START}(\\d\\d?) ?/ ?(\\d\\d?) ?/ ?${YEAR}`, 'g'), points: 3 },
  { pattern: new RegExp(`${START}(\\d\\d?)-(\\d\\d?)-${YEAR}(?!-)`, 'g'), points: 2 },
  {
    pattern: new RegExp(`${START}(\\d\\d?)\\. ?(\\d\\d?)\\. ?${YEAR}(?!\\.\\d)`, 'g'),
    dotted: true,
    points: 2,
  },
  {
    pattern: new RegExp(`${START}${DAY}${GAP}${MONTH}${GAP}${YEAR}(?![.,]\\d)`, 'g'),
    order: 'dmy',
    points: 3,
  },
  { pattern: new RegExp(`${MONTH}${GAP}${DAY}${GAP}${YEAR}`, 'g'), order: 'mdy', points: 3 },
  // Eight bare digits count only beside a label or a time.
  { pattern: /(?:^|\D)(20\d\d)(\d\d)(\d\d)(?!\d)/g, order: 'ymd', points: -1 },
];

const DATE_LABEL = /date|datum|fecha|data|tarikh/;
const TIME = /\d:\d\d/;
const OTHER_DAY = /exp|valid|until|thru|before|return|due ?date|since|ends|gultig|jusqu|hasta|birth/;

function dayFrom(parts: readonly string[], order: Order): Day | null {
  const [year = '', month = '', day = ''] = [...'ymd'].map((unit) => parts[order.indexOf(unit)]);
  const named = MONTHS.findIndex((names) => new RegExp(`^(?:${names})$`).test(month)) + 1;
  const digits = [year.padStart(4, '20'), `${named || month}`.padStart(2, '0'), day.padStart(2, '0')];
  return year.length > 1 ? (daySchema.safeParse(digits.join('-')).data ?? null) : null;
}

/** The day of the purchase. The region settles 03/04, unless that reading lies in the future. */
export function dateIn(rows: readonly string[], region: string, today: Day): Day | null {
  // The shop may be a time zone ahead, and its tomorrow is then the owner's today.
  const latest = shiftDay(today, 1);
  const points = new Map<Day, number>();

  for (const row of rows) {
    const context = (DATE_LABEL.test(row) ? 2 : 0) + (TIME.test(row) ? 2 : 0) - (OTHER_DAY.test(row) ? 4 : 0);
    for (const form of FORMS) {
      for (const [, ...parts] of row.matchAll(form.pattern)) {
        const day = (form.order ? [form.order] : ordersIn(region, form.dotted))
          .map((order) => dayFrom(parts, order))
          .find((reading) => reading && reading <= latest);
        if (day) points.set(day, Math.max(form.points + context, (points.get(day) ?? -Infinity) + 1));
      }
    }
  }
  // The sort is stable, so the first printed wins a tie.
  const [best] = [...points].sort((one, other) => other[1] - one[1]);
  if (!best || best[1] <= 0) return null;
  return best[0] > today ? today : best[0];
}
