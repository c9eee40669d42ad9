import { back, dismiss, first, tap, type } from './steps';

export const BOOKS_STOPS = {
  home: [],
  wallet: [first(/^Cash at home/)],
  'set-balance': [tap('Set balance')],
  'set-balance-error': [tap('Save')],
  'delete-wallet': [dismiss, tap('Delete')],
  'edit-wallet': [dismiss, tap('Edit')],
  'edit-wallet-error': [type('Name', ''), tap('Save')],
  discard: [tap('Close')],
  'edit-transaction': [tap('Discard'), first(/^Groceries/)],
  'delete-transaction': [tap('Delete transaction')],
  'crypto-wallet': [dismiss, tap('Close'), back, first(/^Cold storage/)],
  'edit-transfer': [first(/^From Everyday/)],
  'deleted-wallet': [tap('Close'), back, first(/^Deleted wallet/)],
  'new-wallet': [back, tap('Add wallet')],
  'currency-picker': [first(/^Currency/)],
  'new-transaction': [dismiss, tap('Close'), tap('Add transaction')],
  'wallet-picker': [first(/^Wallet,/)],
  'person-picker': [dismiss, first(/^Person,/)],
  'transaction-error': [dismiss, type('Amount', '1.2.3'), tap('Save')],
  'after-books': [tap('Close'), tap('Discard')],
};
