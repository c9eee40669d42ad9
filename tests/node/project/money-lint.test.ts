import { spawnSync } from 'node:child_process';

const LEAKS = [
  "import { formatMoney } from '@/ledger/money-format';",
  "import { formatCompact } from '../../../ledger/money-format';",
  "import { toDecimal } from '@/ledger/money';",
  "export const later = import('@/ledger/money-format');",
  'export const fixed = (value: number) => value.toFixed(2);',
  'export const local = (value: bigint) => value.toLocaleString();',
  "export const intl = new Intl.NumberFormat('en');",
  'export const Raw = ({ row }: Props) => <Text>{row.amount}</Text>;',
  'export const Spoken = ({ balance }: Props) => <Text aria-label={`Balance ${balance}`} />;',
  'export const text = (debt: Debt) => String(debt.principal);',
];
const PROPER = 'export const Shown = ({ row }: Props) => <Amount value={row.amount} currency="EUR" />;';

test('the linter stops a screen from turning money into text by itself', () => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--format=json',
      '--rule=import/no-cycle: off',
      '--stdin',
      '--stdin-filename=src/features/home/leak.tsx',
    ],
    { input: [...LEAKS, PROPER].join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout) as [{ messages: { line: number; message: string }[] }];
  const stopped = messages.filter(({ message }) => message.includes('useFigures()')).map(({ line }) => line);
  expect(stopped).toEqual(LEAKS.map((_, index) => index + 1));
});
