import * as fc from 'fast-check';

import { CLEARED, codeIn, pressKey } from '@/features/disguise/calculator/calculation';
import { displayOf } from '@/features/disguise/calculator/display';
import { numberStyleOf } from '@/ledger/number-style';

const US = numberStyleOf('en-US');
const after = (keys) => [...keys].map((key) => (key === 'C' ? 'AC' : key)).reduce(pressKey, CLEARED);
const shown = (keys, style = US) => displayOf(after(keys), style).number;

test.each([
  ['', '0'],
  ['0.1+0.2=', '0.3'],
  ['1÷3×3=', '1'],
  ['1÷3=×3=−1=', '0'],
  ['2÷3=', '0.666666666667'],
  ['2+3×4−6÷2=', '11'],
  ['10−2−3=', '5'],
  ['100÷5÷2=', '10'],
  ['200+10%=', '220'],
  ['80−25%=', '60'],
  ['80×25%=', '20'],
  ['5×−3=', '−15'],
  ['−5+2=', '−3'],
  ['5±×2=±', '10'],
  ['5+×2=', '10'],
  ['5+=', '5'],
  ['2+2=7', '7'],
  ['007.50', '7.50'],
  ['.5..5', '0.55'],
  ['123⌫⌫', '1'],
  ['12+⌫×2=', '24'],
  ['9+9C4=', '4'],
  ['12345678901234', '123,456,789,012'],
  ['999999999999+.5=', '1e12'],
  ['123456789×987654321=', '1.21932631113e17'],
  ['1÷80000000000=', '1.25e−11'],
  ['8÷0+1=', 'Error'],
  ['0÷0=4+1=', '5'],
])('%s shows %s', (keys, number) => expect(shown(keys)).toBe(number));

test('the working shows above the number, both in the region’s marks', () => {
  expect(displayOf(after('1200.5×2='), numberStyleOf('de-DE'))).toEqual({
    working: '1.200,5 × 2 =',
    number: '2.401',
  });
  expect(shown('12345678.9', numberStyleOf('en-IN'))).toBe('1,23,45,678.9');
});

test('a quotient agrees with floating point in all but the last digit', () => {
  const whole = fc.integer({ min: 1, max: 999_999_999 });
  fc.assert(
    fc.property(whole, whole, (a, b) => {
      const result = Number(shown(`${a}÷${b}=`).replaceAll(',', '').replace('−', '-'));
      expect(result / (a / b)).toBeCloseTo(1, 10);
    }),
  );
});

test('any keys leave a number on the display', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0019.+−×÷=%±⌫C'), { size: 'medium' }), (keys) => {
      expect(shown(keys)).toMatch(/^(−?\d[\d,]*(\.\d*)?(e−?\d+)?|Error)$/);
    }),
  );
});

test.each([
  ['482913', '482913'],
  ['004213', '004213'],
  ['48290⌫13', '482913'],
  ['1+1=482913', '482913'],
  ['1+C482913', '482913'],
  ...['48291', '4829130', '0482913', '1+482913', '482913.', '4829.1', '48291±', '482913=', '482913+⌫'].map(
    (keys) => [keys, null],
  ),
])('after %s, "=" tries %s', (keys, code) => expect(codeIn(after(keys))).toBe(code));
