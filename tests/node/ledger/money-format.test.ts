import { toMoney } from '@/ledger/money';
import { formatChange, formatMoney } from '@/ledger/money-format';
import { numberStyleOf } from '@/ledger/number-style';

const style = numberStyleOf('en-US');

test.each([
  ['1.5', {}, '1.5 ETH'],
  ['0.12345678', {}, '0.12345678 ETH'],
  ['0.123456785', {}, '≈0.12345679 ETH'],
  ['-1.999999999999999999', {}, '≈−2 ETH'],
  ['0.000000000000000001', { signed: true }, '+<0.00000001 ETH'],
  ['-0.000000004', {}, '−<0.00000001 ETH'],
  ['0', {}, '0 ETH'],
  ['0.123456789012345678', { exact: true }, '0.123456789012345678 ETH'],
])('%s with %j reads %s', (value, options, text) => {
  expect(formatMoney(toMoney(value), 'ETH', style, options).replace('\u00a0', ' ')).toBe(text);
});

test('a converted amount is rounded to its currency without a mark', () => {
  expect(['1.005', '-0.001'].map((value) => formatMoney(toMoney(value), 'USD', style))).toEqual([
    '$1.01',
    '$0.00',
  ]);
});

test.each([
  ['112.5', '100', '+12.5%'],
  ['0', '100', '−100%'],
  ['1099', '100', '+999%'],
  ['1099.1', '100', '×11'],
  ['1420', '10', '×142'],
  ['-1420', '-10', '×142'],
  ['50', '-100', '+150%'],
  ['5000', '-10', 'Over +999%'],
  ['-5000', '10', 'Over −999%'],
])('%s after %s is %s', (now, before, text) => {
  expect(formatChange(toMoney(now), toMoney(before), style)).toBe(text);
});
