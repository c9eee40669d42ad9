import { nameFinder, namesOf } from '@/features/decoy/copy/name-finder';

const records = [
  ...['Escape fund', 'Cash at home', 'へそくり', 'C++ (old)', '--'].map((name) => ({
    record: 'wallet',
    name,
  })),
  ...['José García', 'The landlord', 'O’Neil', 'Zoe'].map((name) => ({ record: 'person', name })),
];
const find = nameFinder(records.flatMap(namesOf));

test.each([
  ['for the ESCAPE-fund', 'Escape fund'],
  ['#escapefund', 'Escape fund'],
  ['lunch with jose', 'José'],
  ['Mr Garcia’s fee', 'García'],
  ["o'neil", 'O’Neil'],
  ['Zoë', 'Zoe'],
  ['今月のヘソクリへ', 'へそくり'],
  ['c++ (old)', 'C++ (old)'],
  ['the bus home, cash', null],
  ['Joseph -- tea', null],
  [null, null],
])('the note %p names %p', (note, name) => expect(find(note)).toBe(name));

test('with nothing left out, no note is held back', () => expect(nameFinder([])('tea')).toBeNull());
