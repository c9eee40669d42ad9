import type { Category, Draft } from './records';

export const STARTER_CATEGORIES = {
  expense: [
    'Groceries',
    'Eating out',
    'Transport',
    'Bills',
    'Rent',
    'Health',
    'Shopping',
    'Leisure',
    'Gifts',
  ],
  income: ['Wages', 'Gifts received', 'Other income'],
} as const satisfies Record<Category['kind'], readonly string[]>;

/** What every new vault starts with. */
export const starterRecords = (baseCurrency: string, newId: () => string): Draft[] => [
  { record: 'profile', id: newId(), baseCurrency },
  ...(['expense', 'income'] as const).flatMap((kind) =>
    STARTER_CATEGORIES[kind].map((name): Draft => ({ record: 'category', id: newId(), name, kind })),
  ),
];
