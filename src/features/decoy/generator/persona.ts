import type { WalletType } from '@/ledger/records';

import type { Rng } from './rng';

/** Income arrives in `main`; `pocket` and `phone` are refilled from it; `savings` and `home` mostly rest. */
export type Role = 'main' | 'pocket' | 'phone' | 'savings' | 'home';

/** The wallet that plays each part. */
export type Cast = { main: string } & Partial<Record<Role, string>>;

export type Persona = {
  /** Paid into an account, with bills to match; otherwise the books are of cash alone. */
  salaried: boolean;
  /** A month's income, in lunches. */
  income: number;
  /** How this person writes a name or a note. */
  written: (word: string) => string;
};

/** The least that passes for a month's wages, in lunches. */
const LOWEST_WAGE = 75;

/** Someone who might hold `wealth` lunches. `thrift` below 1 makes their life smaller. */
export function drawPersona(rng: Rng, wealth: number, thrift = 1): Persona {
  const wage = Math.min(150 * (wealth / 300) ** 0.25, 380) * rng.factor(0.18) * thrift;
  const salaried = wealth > 45 && wage > LOWEST_WAGE && rng.happens(wealth > 2000 ? 0.9 : 0.65);
  const allowance = Math.min(6 * wealth ** 0.45, 90) * rng.factor(0.22) * thrift;
  const lowerCase = rng.happens(0.25);
  return {
    salaried,
    income: salaried ? wage : allowance,
    written: (word) => (lowerCase ? word.toLowerCase() : word.charAt(0).toUpperCase() + word.slice(1)),
  };
}

const CASH_NAMES = ['Cash', 'Cash', 'Cash', 'Wallet', 'Wallet', 'Pocket', 'My wallet', 'Spending'];
const BANK_NAMES = [
  'Bank',
  'Bank',
  'Card',
  'Debit',
  'Debit card',
  'Account',
  'Main',
  'Bank account',
  'Everyday',
];
const SAVINGS_NAMES = [
  'Savings',
  'Savings',
  'Savings',
  'Saving',
  'Saved',
  'Savings account',
  'Emergency',
  'Deposit',
];
const HOME_NAMES = ['Home', 'At home', 'House', 'Envelope', 'Drawer', 'Box', 'Spare', 'Extra', 'Home cash'];
const PHONE_NAMES = ['Phone', 'Mobile', 'App', 'E-wallet', 'Online', 'Prepaid'];

export type Part = { role: Role; type: WalletType; names: readonly string[] };

/** The wallets that such a person keeps, the most needed first. */
export function drawParts(rng: Rng, { salaried, income }: Persona, wealth: number): Part[] {
  const months = wealth / income;
  const saves = months > (salaried ? 3 : 8) || (months > 1.5 && rng.happens(salaried ? 0.75 : 0.25));
  const keepsCash = salaried ? months > 1.5 && rng.happens(0.35) : !saves || rng.happens(0.6);
  const parts: (Part | false)[] = [
    salaried
      ? { role: 'main', type: 'bank', names: BANK_NAMES }
      : { role: 'main', type: 'cash', names: CASH_NAMES },
    saves && { role: 'savings', type: 'savings', names: SAVINGS_NAMES },
    salaried && { role: 'pocket', type: 'cash', names: CASH_NAMES },
    keepsCash && { role: 'home', type: 'cash', names: HOME_NAMES },
    wealth > 25 && rng.happens(0.3) && { role: 'phone', type: 'ewallet', names: PHONE_NAMES },
  ];
  return parts.filter((part) => part !== false);
}
