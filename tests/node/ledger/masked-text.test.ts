import { edited, mask, MASK, NUMBER_IN_TEXT, unmask } from '@/ledger/masked-text';

const after = (text, edit) => {
  const view = mask(text, NUMBER_IN_TEXT);
  expect(view.shown).not.toMatch(/\p{N}/u);
  return unmask(edited(view, edit(view.shown)));
};

test.each([
  [
    'words are added',
    'Party food for 12 guests',
    (shown) => `${shown} - paid`,
    'Party food for 12 guests - paid',
  ],
  ['the first of two numbers is cut', '12 and 34', (shown) => shown.split(' and ')[1], '34'],
  ['two numbers change places', '12 and 3.5', (shown) => shown.split(' ').reverse().join(' '), '3.5 and 12'],
  ['the caret lies within a mask', '120', (shown) => `${shown.slice(0, 2)}.50${shown.slice(2)}`, '120.50'],
  ['a mask is cut into', 'Room 12', (shown) => shown.slice(0, -1), 'Room '],
  [
    'the owner has typed bullets',
    `• card ${MASK} 1234 ••`,
    (shown) => `${shown}!`,
    `• card ${MASK} 1234 ••!`,
  ],
  [
    'there are many numbers',
    'a1b2c3d4e5f6g7h8i9j10k11l12',
    (shown) => `${shown}m13`,
    'a1b2c3d4e5f6g7h8i9j10k11l12m13',
  ],
])('hidden numbers are kept when %s', (_, text, edit, result) => {
  expect(after(text, edit)).toBe(result);
});
