import type { Place } from './sheets/sheet';

export const counted = (count: number, one: string, many: string) => `${count} ${count === 1 ? one : many}`;

export const placeText = ({ line, sheet }: Place) => (sheet ? `${sheet}, line ${line}` : `Line ${line}`);
