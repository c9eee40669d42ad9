import { readSheets } from '@/features/exchange/sheets/read-sheets';
import { dayAt } from '@/ledger/calendar';
import { toMoney } from '@/ledger/money';

import { aDateCell, aWorkbook, read, tablesIn } from './support/files';

const SPENT = { currency: 'EUR', unsigned: 'out' };
const withDates = (...dates) => `Date;Amount\n${dates.map((date) => `${date};5`).join('\n')}`;
const withAmounts = (...amounts) =>
  `Date;Amount\n${amounts.map((amount) => `2026-03-14;${amount}`).join('\n')}`;
const field =
  (at) =>
  ({ entries }) =>
    entries.map((entry) => entry.split(' ')[at]);
const [days, amounts, currencies] = [0, 1, 2].map(field);

describe('dates', () => {
  test.each([
    '2018-09-19',
    '19.09.2018.',
    '9/19/18',
    '20180919',
    '2018年9月19日(水)',
    '2018. 9. 19. 오후 3:05',
    '19 Sept 2018',
    'Wednesday, September 19th, 2018',
    '19-Sep-18',
    '19 de septiembre de 2018',
    '19 сентября 2018 г.',
    '19/9/2561',
    '١٩/٠٩/٢٠١٨',
    '43362',
    '19/09/2018 10.30.15',
    'Wed Sep 19 10:30:00 CEST 2018',
    '19.09.2018 10:30 Uhr',
    '9/19/2018 11:59 PM',
  ])('%s is read', async (date) => {
    expect(days(await read(withDates(date), { ...SPENT, dates: 'dmy' }))).toEqual(['2018-09-19']);
  });

  test('one day past the twelfth settles the whole column, and without one the owner is asked', async () => {
    expect(days(await read(withDates('02/03/2026', '02/13/2026'), SPENT))).toEqual([
      '2026-02-03',
      '2026-02-13',
    ]);
    expect((await read(withDates('02/03/2026', '02/04/2026'), SPENT)).open).toEqual(['dates']);
    expect((await read(withDates('13/03/2026', '03/14/2026'), SPENT)).open).toEqual(['dates']);
    expect((await read(withDates('03/03/2026'), SPENT)).open).toEqual([]);
  });

  test('a short year stands at the end that keeps the dates together', async () => {
    expect(days(await read(withDates('26-02-11', '26-02-25'), SPENT))).toEqual(['2026-02-11', '2026-02-25']);
    expect(days(await read(withDates('14-02-25', '26-02-25'), SPENT))).toEqual(['2025-02-14', '2025-02-26']);
    expect((await read(withDates('26-02-25'), SPENT)).open).toEqual(['dates']);
  });

  test('a month is named in the language of its whole column', async () => {
    expect(days(await read(withDates('5 rujna 2025', '5 listopada 2025'), SPENT))[1]).toBe('2025-10-05');
    expect(days(await read(withDates('5 września 2025', '5 listopada 2025'), SPENT))[1]).toBe('2025-11-05');
  });

  test('a time with a zone becomes the local day', async () => {
    const moments = ['2026-03-14T00:10:00+14:00', '2026-03-14T23:50:00-12:00'];
    expect(days(await read(withDates(...moments), SPENT))).toEqual(moments.map(Date.parse).map(dayAt));
  });

  test('a missing year is asked for', async () => {
    expect((await read(withDates('14 Mar', '15 Mar'), SPENT)).open).toEqual(['year']);
    expect(days(await read(withDates('14/3'), { ...SPENT, year: '2024' }))).toEqual(['2024-03-14']);
  });

  test('rows under one date take it only if the owner says so', async () => {
    const sheet = 'Date,Item,Cost\n2026-03-14,Tea,2\n,Bun,3\n,Total,5\n2026-03-15,Bus,4';
    expect((await read(sheet, SPENT)).leftOut).toEqual(['3: It has no date.', '4: It has no date.']);
    expect(amounts(await read(sheet, { ...SPENT, undated: 'above' }))).toEqual(['-2', '-3', '-4']);
  });
});

describe('amounts', () => {
  test.each([
    '-1234.5',
    '-1,234.50',
    '-1.234,50',
    '−1\u00a0234,5',
    "-1'234.50",
    '(1,234.50)',
    '1234.50-',
    '-1.2345E+03',
    '€-1234,50',
    '-1234.50 EUR',
    '1,234.50 DR',
    '－１２３４．５',
  ])('%s is read', async (amount) => {
    expect(amounts(await read(withAmounts(amount), { currency: 'EUR' }))).toEqual(['-1234.5']);
  });

  test.each([
    ['Rs.50', '-50'],
    ['12,-', '-12'],
    ['1,50,000', '-150000'],
    ['.5', '-0.5'],
  ])('%s is %s', async (amount, expected) => {
    expect(amounts(await read(withAmounts(amount), { ...SPENT, currency: 'INR' }))).toEqual([expected]);
  });

  test.each(['12k', 'about 12', '#DIV/0!', '1.2.3', '5+3', '10%'])('%s is left out', async (amount) => {
    expect((await read(withAmounts(1, 2, amount), SPENT)).leftOut).toEqual([
      '4: Its amount is not a number.',
    ]);
  });

  test('1.200 is read as the rest of its column is, or else by its currency, or asked about', async () => {
    expect(amounts(await read(withAmounts('1.200', '3,50'), SPENT))).toEqual(['-1200', '-3.5']);
    expect(amounts(await read(withAmounts('1.200', '3.50'), SPENT))).toEqual(['-1.2', '-3.5']);
    expect(amounts(await read(withAmounts('1.200', '350'), SPENT))).toEqual(['-1200', '-350']);
    expect(amounts(await read(withAmounts('1.200'), { ...SPENT, currency: 'KWD' }))).toEqual(['-1.2']);
    expect((await read(withAmounts('1,200'), { ...SPENT, currency: 'KWD' })).open).toEqual(['decimal']);
    expect(
      (await read(withAmounts('1.000', '2.000', '3.000', '4.000', '5.000', '1.5'), SPENT)).history.entries[0]
        .amount,
    ).toBe(toMoney('-1000'));
    expect(amounts(await read(withAmounts('2.50', '80,00'), SPENT))).toEqual(['-2.5', '-80']);
    expect((await read(withAmounts('1.234'), SPENT)).open).toEqual(['decimal']);
  });

  test('they are rounded half up, and counted', async () => {
    const result = await read(withAmounts('1.005', '2.0049', '3.10'), SPENT);
    expect([amounts(result), result.history.rounded]).toEqual([['-1.01', '-2', '-3.1'], 2]);
  });

  test('a sign gives the currency only if it can mean no other', async () => {
    expect(currencies(await read(withAmounts('-5 €', '-6 €', '-7 zł')))).toEqual(['EUR', 'EUR', 'PLN']);
    expect(currencies(await read('Datum;Betrag (CHF)\n14.03.2026;-5'))).toEqual(['CHF']);
    expect((await read(withAmounts('-$5'))).open).toEqual(['currency']);
    expect((await read(withAmounts('-5 €', '-6 €', '-$7'))).leftOut).toEqual([
      '4: Its currency is not clear.',
    ]);
  });

  test('a few minus signs do not make income of a list of spending', async () => {
    const sheet = withAmounts(5, 6, 7, 8, -2);
    expect((await read(sheet, { currency: 'EUR' })).open).toEqual(['unsigned']);
    expect((await read(sheet, SPENT)).entries.slice(-2)).toEqual([
      '2026-03-14 -8 EUR',
      '2026-03-14 2 EUR refund',
    ]);
  });
});

describe('columns', () => {
  const BOTH = ['2026-03-14 -12 EUR Food', '2026-03-15 900 EUR Pay'];

  test.each([
    'Дата,Тип,Категория,Сумма,Остаток\n14.03.2026,Расход,Food,12,88\n15.03.2026,Доход,Pay,900,988',
    '日付,費目,入金,出金,残高\n2026/3/14,Food,,12,88\n2026/3/15,Pay,900,,988',
    'Ngày,Danh mục,Loại,Số tiền\n14/3/2026,Food,Chi,12\n15/3/2026,Pay,Thu,900',
    'No,Expense date,Expense category,Qty,Price,Total\n1,2026-03-14,Food,2,-6,-12\n2,2026-03-15,Pay,1,900,900',
    'Date,Category,Debit amount,Credit amount\n2026-03-14,Food,-12,-\n2026-03-15,Pay,-,900',
    '年,月,日,分類,金額\n2026,3,14,Food,-12\n2026,3,15,Pay,900',
    'Date,Type,Category,Amount\n2026-03-14,Fixed expense,Food,12\n2026-03-15,💰 Income,Pay,900',
    'When, Type, Amount\n2026-03-14, "Food", 12\n2026-03-15, "Pay", +900',
  ])('are guessed in %j', async (sheet) => {
    expect((await read(sheet, { currency: 'EUR' })).entries).toEqual(BOTH);
  });

  test.each(['', 'Rhif,Dyddiad,Beth,Faint\n'])(
    'are found by their values under the header %j',
    async (header) => {
      const result = await read(
        `${header}1,2026-03-14,3 eggs,2.5\n2,2026-03-15,Bus,40\n3,2026-03-16,Tea,7`,
        SPENT,
      );
      expect([amounts(result), result.leftOut]).toEqual([['-2.5', '-40', '-7'], []]);
      expect(result.history.entries[0].note).toBe('3 eggs');
    },
  );

  test('pay in a list of spending can be told apart', async () => {
    const sheet = 'Date,Category,Amount\n2026-03-14,Food,12\n2026-03-15,Salary,900';
    expect(amounts(await read(sheet, { ...SPENT, 'meaning:salary': 'in' }))).toEqual(['-12', '900']);
  });

  test('a column for each category is not guessed at, and can be mapped', async () => {
    const sheet = 'Date,Food,Rent\n2026-03-14,12,500\n2026-03-15,8,';
    expect((await read(sheet, SPENT)).history).toBeUndefined();
    expect((await read(sheet, { ...SPENT, 'column:1': 'outflow', 'column:2': 'outflow' })).entries).toEqual([
      '2026-03-14 -12 EUR Food',
      '2026-03-14 -500 EUR Rent',
      '2026-03-15 -8 EUR Food',
    ]);
  });

  test('yes and no under "is_expense" are asked about', async () => {
    const sheet = 'date,amount,is_expense\n2026-03-14,3,yes\n2026-03-15,400,no';
    expect((await read(sheet, { currency: 'EUR' })).open).toEqual(['meaning:yes', 'meaning:no']);
  });

  test('a way to pay is no direction', async () => {
    const sheet = 'Data,Tipo,Valor\n14/03/2026,Crédito,5\n15/03/2026,Débito,6\n16/03/2026,Pix,7';
    expect(amounts(await read(sheet, SPENT))).toEqual(['-5', '-6', '-7']);
  });

  test('the owner says what unknown words mean, and can map a payee to Person', async () => {
    const sheet = 'Date,Type,Category,Payee,Amount\n2026-03-14,Kulu,Food,Ana,12\n2026-03-15,Tulu,Pay,,900';
    expect((await read(sheet, { currency: 'EUR' })).open).toEqual(['meaning:kulu', 'meaning:tulu']);
    const answers = { currency: 'EUR', 'meaning:kulu': 'out', 'meaning:tulu': 'in' };
    expect((await read(sheet, answers)).history.entries[0]).toMatchObject({ note: 'Ana', person: '' });
    const mapped = await read(sheet, { ...answers, 'column:3': 'person' });
    expect(mapped).toMatchObject({ entries: BOTH, history: { entries: [{ note: '', person: 'Ana' }, {}] } });
  });
});

describe('rows', () => {
  test('each that is left out has its line and reason', async () => {
    const result = await read(
      `My spending

      Date,Amount,Note
      2026-03-14,5,"two\nlines"
      2026-03-14,7,bread, milk
      2026-03-14,12,Total
      2026-03-15,40,Total
      2026-02-29,5,
      2026-07-01,5,
      2026-03-14,,
      2026-03-14,0,
      2026-03-14,1,200,rent
      2026-03-14,1000000000000000,`,
      SPENT,
    );
    expect(result.history.entries.map(({ note }) => note)).toEqual(['two lines', 'bread, milk', 'Total']);
    expect(result.leftOut).toEqual([
      '1: It stands above the table.',
      '7: It is the total of the rows above it.',
      '9: Its date is not a real day with a year.',
      '10: It is dated after today.',
      '11: It has no amount.',
      '12: Its amount is zero.',
      expect.stringMatching(/^13: It has more cells/),
      '14: Its amount is too large.',
    ]);
  });

  test('a stray quote costs no row, however long the file', async () => {
    const notes = ['"He said "hi""', '"5" nails"', '"Jo\'s" bar', '"a, b\nc"', 'tea'];
    const rows = Array.from({ length: 6000 }, (_, at) => `"2026-03-14","1",${notes[at % 500] ?? notes[3]}`);
    const { history } = await read(`Date,Amount,Note\n${rows.join('\n')}`, SPENT);
    expect([history.entries.length, history.leftOut]).toEqual([6000, []]);
    expect(history.entries.slice(0, 4).map(({ note }) => note)).toEqual([
      'He said "hi"',
      '5" nails',
      '"Jo\'s" bar',
      'a, b c',
    ]);
  });

  test('long text is cut between whole characters, and counted', async () => {
    const { history } = await read(`Date,Amount,Note\n2026-03-14,5,a${'😀'.repeat(150)}`, SPENT);
    expect([history.entries[0].note, history.cut]).toEqual([`a${'😀'.repeat(99)}`, 1]);
  });
});

describe('a workbook', () => {
  const HEADER = ['Date', 'Amount', 'Note'];

  test('gives its dates, numbers and text as a spreadsheet shows them', async () => {
    const strings =
      '<sst><si><r><t>Tea &amp; </t></r><r><t>&#128512;</t></r><rPh><t>ティー</t></rPh></si></sst>';
    const rows = [
      HEADER,
      [aDateCell(44633.75), 1.0049999999999999, { xml: ' t="s"><v>0</v>' }],
      [aDateCell(44634), 1.2],
    ];
    const book = aWorkbook(
      { About: [['Notes']], Data: rows.map((cells) => ['', ...cells]) },
      { properties: 'date1904="1"', parts: { 'xl/strings.xml': strings } },
    );
    const { entries, history } = await read(book, SPENT);
    expect([entries, history.entries[0].note]).toEqual([
      ['2026-03-14 -1.01 EUR', '2026-03-15 -1.2 EUR'],
      'Tea & 😀',
    ]);
  });

  test('joins its months, and keeps other sheets and tables side by side apart', async () => {
    const rows = [HEADER, [aDateCell(46095), 5, 'Tea']];
    const sideBySide = [['Out', '', '', 'In'], ...rows.map((cells) => [...cells, ...cells])];
    const tables = await tablesIn(aWorkbook({ March: rows, April: rows, Income: rows, Plan: sideBySide }));
    expect(tables.map(({ name, rows: own }) => `${name}: ${own.length}`)).toEqual([
      'March – April: 2',
      'Income: 1',
      'Plan: Out: 1',
      'Plan: In: 1',
    ]);
  });

  test('is refused, unread, if it states too large a size', async () => {
    const book = Buffer.from(aWorkbook({ Data: [HEADER] }));
    const entry = book.indexOf('PK\x01\x02');
    book.writeUInt16LE(0, entry + 10);
    book.writeUInt32LE(151 * 2 ** 20, entry + 24);
    await expect(tablesIn(book)).rejects.toThrow('unpacks to more than 150 MB');
  });
});

describe('a file is refused with the cause', () => {
  test.each([
    ['', 'This file is empty.'],
    ['Date,Amount\n', 'both a date and an amount'],
    ['Dear diary', 'both a date and an amount'],
    [Buffer.from('Date,Amount,Note\n2026-03-14,5,Café', 'latin1'), 'save it as CSV UTF-8'],
    [aWorkbook({ Data: [] }).subarray(0, 200), 'not a workbook that can be read'],
    [
      aWorkbook({ Data: [] }, { parts: { 'xl/s0.xml': '<worksheet><row></worksheet>' } }),
      'not a workbook that can be read',
    ],
  ])('case %#', (content, message) => expect(tablesIn(content)).rejects.toThrow(message));

  test('when it has more rows than there is room for', () =>
    expect(tablesIn(withAmounts(1, 2, 3), 2)).rejects.toThrow('more rows than the vault has room for'));

  test('before it is read, when it is too large', async () => {
    const file = { name: 'big.csv', size: 50 * 2 ** 20 + 1, read: jest.fn() };
    await expect(readSheets(file, { room: 1, report() {} })).rejects.toThrow('larger than 50 MB');
    expect(file.read).not.toHaveBeenCalled();
  });
});
