/** The export's header. docs/import-export.md says what each type of row puts where. */
export const COLUMNS = [
  'Date',
  'Type',
  'Wallet',
  'Amount',
  'Currency',
  'Category',
  'Person',
  'Note',
  'To wallet',
  'To amount',
  'To currency',
  'Debt amount',
  'Due',
  'Forgiven',
  'Details',
  'Debt ID',
  'ID',
] as const;

export type ExportRow = Partial<Record<(typeof COLUMNS)[number], string | null>> & { Type: RowType };

export type RowType =
  | 'Base currency'
  | 'Rate'
  | 'Wallet'
  | 'Archived wallet'
  | 'Spending category'
  | 'Income category'
  | 'Person'
  | 'Owed to me'
  | 'I owe'
  | 'Expense'
  | 'Income'
  | 'Refund'
  | 'Transfer'
  | 'Adjustment'
  | 'Loan'
  | 'Repayment'
  | 'Without a wallet';

/** An apostrophe keeps a spreadsheet from running text as a formula. Text that looks guarded is guarded again. */
export const guardText = (text: string) => (/^'*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text);

export const unguardText = (text: string) =>
  text[0] === "'" && guardText(text.slice(1)) === text ? text.slice(1) : text;
