import type { Cell } from '../sheets/sheet';
import { looksLikeAmount, splitAmount } from './amounts';
import { currenciesFor } from './currencies';
import { looksLikeDate } from './dates';

/** For a cell with no heading to vouch for it, where "T628" is a reference and "3 eggs" a note. */
export function looksLikeMoney(cell: Cell): boolean {
  const unit = splitAmount(cell)?.unit;
  return looksLikeAmount(cell) && (!unit || currenciesFor(unit).length > 0);
}

export const looksLikeEntry = (cells: readonly Cell[]): boolean =>
  cells.some(looksLikeMoney) && cells.some((cell) => looksLikeDate(cell));
