import type { STARTER_CATEGORIES } from '@/ledger/starter-records';

export type CategoryName = (typeof STARTER_CATEGORIES)['expense' | 'income'][number];

export type Purchase = {
  category: CategoryName;
  /** The usual price, in lunches. */
  price: number;
  perMonth: number;
  /** How far the price orphans; 0 for a fare, which is always the same. */
  spread: number;
  /** How much the price follows the buyer's means, from 0 to 1. */
  give: number;
  rounding: 'till' | 'menu' | 'tag' | 'notes';
  /** The share of people who buy it at all. */
  takers: number;
  days?: 'work' | 'rest' | 'weekly';
  /** Single everyday words, of which a person uses one or none. */
  words: string;
};

// prettier-ignore
export const PURCHASES: readonly Purchase[] = [
  { category: 'Groceries', price: 4, perMonth: 4.3, spread: 0.25, give: 0.6, rounding: 'till', takers: 0.95, days: 'weekly', words: 'food supermarket market shop' },
  { category: 'Groceries', price: 0.8, perMonth: 5, spread: 0.55, give: 0.3, rounding: 'till', takers: 1, words: '' },
  { category: 'Groceries', price: 0.3, perMonth: 2, spread: 0.35, give: 0.1, rounding: 'menu', takers: 0.5, words: 'bread fruit milk eggs veg water bakery' },
  { category: 'Eating out', price: 0.85, perMonth: 4, spread: 0.22, give: 0.2, rounding: 'menu', takers: 0.8, days: 'work', words: 'lunch food work' },
  { category: 'Eating out', price: 0.27, perMonth: 4, spread: 0, give: 0.05, rounding: 'menu', takers: 0.5, days: 'work', words: 'coffee tea cafe' },
  { category: 'Eating out', price: 0.35, perMonth: 2, spread: 0.4, give: 0.1, rounding: 'menu', takers: 0.6, words: 'snack snacks breakfast' },
  { category: 'Eating out', price: 2.2, perMonth: 1.4, spread: 0.35, give: 0.6, rounding: 'menu', takers: 0.85, days: 'rest', words: 'dinner pizza delivery restaurant' },
  { category: 'Transport', price: 0.2, perMonth: 5, spread: 0, give: 0, rounding: 'menu', takers: 0.45, days: 'work', words: 'bus ticket fare' },
  { category: 'Transport', price: 2.8, perMonth: 2, spread: 0.2, give: 0.25, rounding: 'notes', takers: 0.45, words: 'fuel gas petrol car' },
  { category: 'Transport', price: 1, perMonth: 1, spread: 0.4, give: 0.3, rounding: 'menu', takers: 0.7, words: 'taxi cab ride' },
  { category: 'Health', price: 1, perMonth: 0.6, spread: 0.55, give: 0.4, rounding: 'till', takers: 0.9, words: 'pharmacy meds medicine vitamins' },
  { category: 'Health', price: 4.5, perMonth: 0.15, spread: 0.4, give: 0.6, rounding: 'notes', takers: 0.6, days: 'work', words: 'dentist doctor' },
  { category: 'Shopping', price: 1.1, perMonth: 1.4, spread: 0.6, give: 0.6, rounding: 'till', takers: 0.9, words: 'house home toiletries stuff' },
  { category: 'Shopping', price: 2.6, perMonth: 0.9, spread: 0.55, give: 1, rounding: 'tag', takers: 1, words: 'clothes online' },
  { category: 'Shopping', price: 9, perMonth: 0.25, spread: 0.45, give: 1, rounding: 'tag', takers: 0.7, words: '' },
  { category: 'Leisure', price: 1.5, perMonth: 1.3, spread: 0.5, give: 0.8, rounding: 'menu', takers: 0.85, days: 'rest', words: 'tickets cinema movie books' },
  { category: 'Gifts', price: 2.4, perMonth: 0.4, spread: 0.5, give: 0.9, rounding: 'notes', takers: 0.85, words: 'birthday bday present' },
];

/** Monthly bills, with the price in lunches. */
export const BILLS = [
  { price: 1.6, spread: 0, takers: 0.9, ownHome: false, words: 'phone mobile sim' },
  { price: 0.7, spread: 0, takers: 0.35, ownHome: false, words: 'subscription music tv' },
  { price: 3, spread: 0, takers: 0.6, ownHome: true, words: 'internet wifi' },
  { price: 5, spread: 0.14, takers: 0.8, ownHome: true, words: 'electricity electric power utilities' },
] as const;
