import { OWN_LAYOUT } from '../own-format/layout';
import { keyword } from '../values/words';
import type { Layout } from './layout.types';

const PLANNED = { skip: 'It is planned, and was never paid.' };
const TRANSFER = { mark: 'transfer' } as const;
const ADJUSTMENT = { mark: 'adjustment' } as const;
const OPENING = { mark: 'opening' } as const;

const FIREFLY_WALLET = /^(asset|default|debt|loan|mortgage|liabilities)/i;

/** Its signs changed between versions, so go by which end of a row is one of the owner's accounts. */
const readFirefly: Layout['read'] = ({ account, toAccount, note }, { cell, text }) => {
  const [leaves, arrives] = ['source-type', 'destination-type'].map((end) => FIREFLY_WALLET.test(text(end)));
  if (!leaves && !arrives) return { skip: 'It names no account of yours.' };
  const toCurrency = text('foreign-currency-code');
  if (leaves && arrives)
    return { ...TRANSFER, flow: 'out', toCurrency, toAmount: toCurrency && cell('foreign-amount') };

  const [own, payee] = arrives ? [toAccount, account] : [account, toAccount];
  const side = { flow: arrives ? 'in' : 'out', account: own, toAccount: '' } as const;
  if (/^opening/i.test(text('type'))) return { ...side, ...OPENING };
  if (/^(reconc|liab)/i.test(text('type'))) return { ...side, ...ADJUSTMENT };
  return /^(cash account|\(.*\))?$/i.test(payee) ? side : { ...side, note: `${payee} · ${note}` };
};

/** The first whose headings are all there is taken, so the more particular come first. */
export const LAYOUTS: Layout[] = [
  OWN_LAYOUT,
  {
    name: 'Money Manager',
    headings: 'period|date account|accounts category note income/expense amount',
    inOrder:
      'date account category subcategory note converted income/expense description amount currency number',
    columns: { direction: 'income/expense', note: 'subcategory note description note1' },

    read({ direction, category }, { meaning }) {
      if (meaning === 'sent') return { ...TRANSFER, flow: 'out', toAccount: category };
      if (meaning === 'received') return { ...TRANSFER, flow: 'in', otherAccount: category };
      return /^modified bal/i.test(category) || /balance$/i.test(direction) ? ADJUSTMENT : {};
    },
  },
  {
    name: 'Monefy',
    headings: 'date account category amount currency converted-amount',
    signed: true,
    read({ category, account }, { isAccount }) {
      const [, words = '', named] = /^(.+)\s['‘](.+)['’]$/.exec(category) ?? [];
      if (named === undefined) return {};
      if (/^initial/i.test(words) || keyword(named) === keyword(account)) return OPENING;
      return /^(to|from)$/i.test(words) || isAccount(named) ? { ...TRANSFER, otherAccount: named } : {};
    },
  },
  {
    name: 'Cashew',
    headings: 'account amount currency date category-name income',
    columns: {
      amount: 'amount',
      direction: '',
      category: 'category-name',
      note: 'title note subcategory-name',
    },
    signed: true,
    read({ amount, category }, { text }) {
      if (amount === '') return PLANNED;
      if (!/^balance\scorrection/i.test(category)) return {};
      return /^transferred\sbalance|→/i.test(text('note')) ? { ...TRANSFER, note: '' } : ADJUSTMENT;
    },
  },
  {
    name: 'Ivy Wallet',
    headings: 'date title category account amount currency type transfer-amount|to-account',
    columns: { date: 'date', amount: 'amount', direction: 'type', note: 'title description' },
    read({ date, amount, currency, direction }, { cell, text }) {
      if (date === '' && direction) return PLANNED;
      if (!/^transfer/i.test(direction)) return /^adjust\sbalance$/i.test(text('title')) ? ADJUSTMENT : {};
      return {
        amount: cell('transfer-amount') || amount,
        currency: text('transfer-currency') || currency,
        toAmount: cell('receive-amount'),
        toCurrency: text('receive-currency'),
      };
    },
  },
  {
    name: 'YNAB',
    headings: 'account date payee outflow inflow',
    columns: { outflow: 'outflow', inflow: 'inflow', category: 'sub-category|category', note: 'payee memo' },
    sharedCategories: true,
    read({ category }, { text }) {
      const [, otherAccount] = /(?:^|\/\s)transfer\s?:\s?(.+)/i.exec(text('payee')) ?? [];
      if (otherAccount) return { ...TRANSFER, otherAccount, note: text('memo') };
      if (/^starting\sbalance$/i.test(text('payee'))) return OPENING;
      if (/balance\sadjustment$/i.test(text('payee'))) return ADJUSTMENT;
      return /ready to assign|to be budgeted|^available (this|next) month/i.test(category)
        ? { category: '' }
        : {};
    },
  },
  {
    name: 'Firefly III',
    headings: 'type amount currency-code date source-name source-type destination-name destination-type',
    columns: {
      date: 'date',
      amount: 'amount',
      direction: '',
      account: 'source-name',
      toAccount: 'destination-name',
      currency: 'currency-code',
      category: 'category',
      note: 'description notes',
    },
    signed: true,
    sharedCategories: true,
    read: readFirefly,
  },
  {
    name: 'Wallet by BudgetBakers',
    headings: 'account category currency amount type date transfer',
    columns: { amount: 'amount', direction: 'type', note: 'payee note' },
    read: (_, { text }) => (/^(true|1|wahr|vrai|ver\w+)$/i.test(text('transfer')) ? TRANSFER : {}),
  },
  {
    name: 'Spendee',
    headings: 'date wallet type category-name amount currency',
    columns: { direction: 'type', note: 'note' },
  },
  {
    name: 'Bluecoins',
    headings: 'type date name|title amount currency exchange-rate category account',
    inOrder:
      'type date set-time title amount currency exchange-rate category-group category account notes labels status',
    columns: { direction: 'type', category: 'category', note: 'name title notes' },
    // In every language its own entries have their type, in brackets, for a category.
    read({ category, direction }) {
      if (/^new account$/i.test(direction)) return { ...OPENING, direction: '' };
      return category.startsWith('(') && keyword(category) === keyword(direction) ? TRANSFER : {};
    },
  },
  {
    name: '1Money',
    headings: 'date type from-account to-account/to-category amount currency',
    inOrder: 'date type from-account to-account/to-category amount currency amount-2 currency-2 tags notes',
    columns: {
      direction: 'type',
      account: 'from-account',
      category: 'to-account/to-category',
      note: 'notes',
    },
    read: ({ category }, { cell, text, meaning }) =>
      meaning === 'sent'
        ? { toAccount: category, toAmount: cell('amount-2'), toCurrency: text('currency-2') }
        : {},
  },
  {
    name: 'Money Manager Ex',
    headings: 'id date type account payee category amount currency',
    inOrder: 'id date status type account payee category amount currency number notes',
    columns: { direction: 'type', note: 'payee notes' },
    sharedCategories: true,
    read(_, { text, meaning }) {
      if (/^v(oid)?$/i.test(text('status'))) return { skip: 'It is marked as void.' };
      return meaning === 'sent' ? { link: text('id'), note: text('notes') } : {};
    },
  },
  {
    name: 'Mint',
    headings: 'date description amount transaction-type category account-name',
    columns: { direction: 'transaction-type', note: 'description notes' },
    sharedCategories: true,
    // Nothing says which two rows belong together, but neither is income or spending.
    read: ({ category }) => (/^(transfer|credit card payment)$/i.test(category) ? ADJUSTMENT : {}),
  },
  {
    name: 'Actual Budget',
    headings: 'account date payee notes category amount',
    signed: true,
    sharedCategories: true,
    read({ category }, { text, isAccount }) {
      if (/[1-9]/.test(text('split-amount'))) return { skip: 'It is split into the rows beside it.' };
      if (/^starting\sbalance$/i.test(text('payee'))) return OPENING;
      if (/^reconciliation balance adjustment$/i.test(text('notes'))) return ADJUSTMENT;
      if (isAccount(text('payee'))) return { ...TRANSFER, otherAccount: text('payee'), note: text('notes') };
      return /^transfer$/i.test(category) ? ADJUSTMENT : {};
    },
  },
  {
    name: 'Money Lover',
    headings: 'id|no note amount category account|wallet currency date',
    read: ({ note }) => (/^adjust\sbalance$/i.test(note) ? ADJUSTMENT : {}),
  },
];
