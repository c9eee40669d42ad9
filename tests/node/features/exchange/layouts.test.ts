import Papa from 'papaparse';

import { read } from './support/files';

const FOOD = '2026-03-14 Cash -12.5 EUR Food';
const MOVED = '2026-03-15 Bank -100 EUR > Cash 100 EUR';
const CHANGED = '2026-03-16 Bank -50 EUR > Dollars 55 USD';
const OPENED = '2026-03-13 Bank 1000 EUR opening';
const CORRECTED = '2026-03-17 Cash -3 EUR adjustment';

const EXPORTS = [
  [
    'Money Manager',
    `Period,Accounts,Category,Subcategory,Note,Amount,Income/Expense,Description,Amount,Currency,Accounts
    03/18/2026,Cash,Food,,,-2,Exp.,,-2,EUR,-2
    03/17/2026,Cash,Modified Bal.,,,3,Expense Balance,,3,EUR,3
    03/16/2026 10:00,Dollars,Bank,,,50,Transfer-In,,55,USD,55
    03/16/2026 10:00,Bank,Dollars,,,50,Transfer-Out,,50,EUR,50
    03/15/2026,Bank,Cash,,,100,Transfer-Out,,100,EUR,100
    03/14/2026,Cash,Food,Lunch,Soup,12.5,Exp.,,12.5,EUR,12.5`,
    [FOOD, MOVED, CHANGED, CORRECTED, '2026-03-18 Cash 2 EUR refund Food'],
  ],
  [
    'Monefy',
    `date,account,category,amount,currency,converted amount,currency,description
    13/03/2026,Bank,Initial balance 'Bank',"1,000",EUR,"1,000",EUR,
    14/03/2026,Cash,Food,-12.5,EUR,-12.5,EUR,Soup
    16/03/2026,Bank,To 'Dollars',-50,EUR,-50,EUR,
    16/03/2026,Dollars,From 'Bank',55,USD,50,EUR,
    17/03/2026,Cash,To 'Elsewhere',-3,EUR,-3,EUR,`,
    [OPENED, FOOD, CHANGED, '2026-03-17 Cash -3 EUR transfer'],
  ],
  [
    'Cashew',
    `account,amount,currency,title,note,date,income,type,category name
    Cash,-12.5,EUR,Soup,null,2026-03-14 12:00:00.000,false,null,Food
    Bank,-100.0,EUR,Out,"Transferred Balance\nBank → Cash",2026-03-15 23:59:59.000,false,null,Balance Correction
    Cash,100.0,EUR,In,"Transferred Balance\nBank → Cash",2026-03-16 00:00:00.000,true,null,Balance Correction
    Cash,-3.0,EUR,,,2026-03-17 09:00:00.000,false,null,Balance Correction
    Bank,,EUR,Rent,,2026-03-20 09:00:00.000,false,upcoming,Home`,
    [FOOD, MOVED, CORRECTED],
    ['8: It is planned, and was never paid.'],
  ],
  [
    'Ivy Wallet',
    `Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Due Date
    2026-03-14T12:00:00.12,Soup,Food,Cash,12.50,EUR,EXPENSE,,,,,,
    2026-03-16T12:00:00,,,Bank,0.00,EUR,TRANSFER,50.00,EUR,Dollars,55.00,USD,
    2026-03-17T12:00,Adjust balance,,Cash,3.00,EUR,EXPENSE,,,,,,
    ,Rent,Home,Bank,500.00,EUR,EXPENSE,,,,,,2026-04-01T12:00`,
    [FOOD, CHANGED, CORRECTED],
    ['5: It is planned, and was never paid.'],
  ],
  [
    'Actual Budget',
    `Account,Date,Payee,Notes,Category,Amount,Split_Amount,Cleared
    Bank,2026-03-13,Starting Balance,,Starting Balances,1000,0,Cleared
    Cash,2026-03-14,Market,(SPLIT INTO 1),,0,-12.5,Cleared
    Cash,2026-03-14,Market,(SPLIT 1 OF 1),Food,-12.5,0,Cleared
    Bank,2026-03-15,Cash,,,-100,0,Cleared
    Cash,2026-03-15,Bank,,,100,0,Cleared`,
    [OPENED, FOOD, MOVED],
    ['3: It is split into the rows beside it.'],
  ],
  [
    'YNAB',
    `Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared
    Bank,,13.03.2026,Starting Balance,Inflow: Ready to Assign,Inflow,Ready to Assign,,"0,00€","1.000,00€",Cleared
    Cash,,14.03.2026,Market,Daily: Food,Daily,Food,,"12,50€","0,00€",Cleared
    Cash,,15.03.2026,Transfer : Bank,,,,,"0,00€","100,00€",Cleared
    Bank,,15.03.2026,Transfer : Cash,,,,,"100,00€","0,00€",Cleared
    Cash,,17.03.2026,Reconciliation Balance Adjustment,,,,,"3,00€","0,00€",Cleared
    Cash,,18.03.2026,Market,Daily: Food,Daily,Food,,"0,00€","2,00€",Cleared`,
    [OPENED, FOOD, MOVED, CORRECTED, '2026-03-18 Cash 2 EUR refund Food'],
  ],
  [
    'Firefly III',
    `created_at,type,amount,foreign_amount,currency_code,foreign_currency_code,description,date,source_name,source_type,destination_name,destination_type,category
    2026-06-01,Opening balance,-1000,,EUR,,Start,2026-03-13,Start,Initial balance account,Bank,Asset account,
    2026-06-01,Withdrawal,12.500000000000,14,EUR,USD,Soup,2026-03-14,Cash,Asset account,Cash account,Cash account,Food
    2026-06-01,Withdrawal,-50,-55,EUR,USD,Instalment,2026-03-16,Bank,Asset account,Dollars,Debt,
    2026-06-01,Reconciliation,3,,EUR,,Check,2026-03-17,Cash,Asset account,Check,Reconciliation account,`,
    [OPENED, FOOD, CHANGED, CORRECTED],
  ],
  [
    'Wallet by BudgetBakers',
    `account,category,currency,amount,ref_currency_amount,type,payment_type,note,date,transfer,payee
    Cash,Food,EUR,12.50,12.50,Gasto,TRANSFER,Soup,2026-03-14 12:00:00,false,
    Bank,TRANSFER,EUR,50,50,Gasto,CASH,,2026-03-16 10:00:00,true,
    Dollars,TRANSFER,USD,55,50,Ingreso,CASH,,2026-03-16 10:00:00,true,`,
    [FOOD, CHANGED],
  ],
  [
    'Spendee',
    `Date,Wallet,Type,Category name,Amount,Currency,Note,Labels,Author
    2026-03-14T12:00:00,Cash,Expense,Food,-12.50000000,EUR,Soup,,Me
    2026-03-15T12:00:00,Cash,Incoming Transfer,Transfer,100.00000000,EUR,,,Me`,
    [FOOD, '2026-03-15 Cash 100 EUR transfer'],
  ],
  [
    'Bluecoins',
    `Tüüp,Kuupäev,Kellaaeg,Nimi,Kogus,Valuuta,Kurss,Rühm,Liik,Arve,Märkmed,Sildid,Olek
    Kulu,2026-03-14 12:00:00.000,12:00,Supp,-12.50,EUR,1.0,Kodu,Food,Cash,,,
    Ülekanne,2026-03-15 12:00:00.000,12:00,,-100.00,EUR,1.0,(Ülekanne),(Ülekanne),Bank,,,
    Ülekanne,2026-03-15 12:00:00.000,12:00,,100.00,EUR,1.0,(Ülekanne),(Ülekanne),Cash,,,`,
    [FOOD, MOVED],
  ],
  [
    '1Money',
    `DATE,TYPE,FROM ACCOUNT,TO ACCOUNT / TO CATEGORY,AMOUNT,CURRENCY,AMOUNT 2,CURRENCY 2,TAGS,NOTES
    3/16/26,Transfer,Bank,Dollars,50,EUR,55,USD,,
    3/14/26,Expense,Cash,Food,12.5,EUR,14,USD,,Soup
    ,
    NAME,BALANCE,CURRENCY
    Cash,27.57,EUR`,
    [FOOD, CHANGED],
    ['5: It has no date.', '6: It has no date.'],
  ],
  [
    'Money Manager Ex',
    `ID,Date,Status,Type,Account,Payee,Category,Amount,Currency,Number,Notes
    1,2026-03-14,R,Withdrawal,Cash,Market,Food,-12.50,EUR,,
    1,2026-03-14,R,Withdrawal,Cash,Market,Food,-12.50,EUR,,
    2,2026-03-16,,Transfer,Bank,Dollars,Transfer,-50.00,EUR,,
    3,2026-03-16,,Transfer,Dollars,Elsewhere,Transfer,7.00,USD,,
    2,2026-03-16,,Transfer,Dollars,Bank,Transfer,55.00,USD,,
    4,2026-03-17,V,Withdrawal,Cash,Market,Food,-9.00,EUR,,`,
    [FOOD, FOOD, CHANGED, '2026-03-16 Dollars 7 USD transfer'],
    ['7: It is marked as void.'],
  ],
  [
    'Money Lover',
    `ID,Note,Amount,Category,Account,Currency,Date
    1,Soup,-12.5,Food,Cash,EUR,14/03/2026
    2,,-100,Outgoing Transfer,Bank,EUR,15/03/2026
    3,,100,Incoming Transfer,Cash,EUR,15/03/2026
    4,Adjust Balance,-3,Others,Cash,EUR,17/03/2026`,
    [FOOD, MOVED, CORRECTED],
  ],
  [
    'Mint',
    `Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes
    3/14/2026,Market,MARKET 12,12.50,debit,Food,Cash,,
    3/17/2026,Card,PAYMENT,3.00,debit,Credit Card Payment,Cash,,
    3/25/2026,Work,PAYROLL,900.00,credit,Paycheck,Bank,,`,
    [FOOD, CORRECTED, '2026-03-25 Bank 900 EUR Paycheck'],
  ],
].map(([layout, text, entries, leftOut = []]) => ({
  layout,
  text: text.replace(/^ +/gm, ''),
  entries,
  leftOut,
}));

const rowsOf = (text) => Papa.parse(text, { delimiter: ',' }).data;

const RESAVED = {
  'semicolons and Windows line ends': (text) => Papa.unparse(rowsOf(text), { delimiter: ';' }),
  'tabs, quotes and old Mac line ends': (text) =>
    Papa.unparse(rowsOf(text), { delimiter: '\t', quotes: true, newline: '\r' }),
  'UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'a title and a total': (text) => `sep=,\nMy money, 2026\n\n${text}\nTotal,,,123.45\n`,
  'a header in capitals': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
};

describe.each(EXPORTS)('$layout', ({ text, ...expected }) => {
  test('is read with its transfers, openings and corrections', async () => {
    expect(await read(text, { currency: 'EUR' })).toMatchObject(expected);
  });

  test.each(Object.keys(RESAVED))('reads the same with %s', async (how) => {
    expect((await read(RESAVED[how](text), { currency: 'EUR' })).entries).toEqual(expected.entries);
  });
});

test.each(EXPORTS.slice(0, 2))(
  '$layout keeps each amount with its own currency when its columns are moved',
  async ({ text, entries }) => {
    expect((await read(Papa.unparse(rowsOf(text).map((cells) => cells.reverse())))).entries).toEqual(entries);
  },
);
