// Favourites that follow no rule below: lines and shapes on the pad, and a few others that people pick.
const WELL_WORN = [
  '159753',
  '147258',
  '258369',
  '789456',
  '159357',
  '147852',
  '741852',
  '963852',
  '102030',
  '123654',
  '142536',
  '135790',
  '246810',
];

function isTrivial(code: string) {
  const digits = [...code].map(Number);
  const steps = new Set(digits.slice(1).map((digit, at) => (digit - (digits[at] as number) + 10) % 10));
  const patterned = /^(\d\d\d)\1$|^(\d)\2(\d)\3(\d)\4$/.test(code) || code === [...code].reverse().join('');
  return steps.size === 1 || new Set(digits).size <= 2 || patterned || WELL_WORN.includes(code);
}

/** Why a new code may be unwise, or null. `other` is the code of the other vault, if there is one. */
export function adviceOn(code: string, other: string | null): { title: string; message: string } | null {
  if (other && [...code].filter((digit, at) => digit !== other[at]).length === 1) {
    return {
      title: 'The two codes are too alike',
      message: 'They differ by one digit, so a slip of the finger could open the wrong vault.',
    };
  }
  if (!isTrivial(code)) return null;
  return {
    title: 'This code is easy to guess',
    message: 'Repeats, runs and patterns are what people try first.',
  };
}
