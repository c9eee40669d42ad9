export const FILE_LIMIT_MB = 50;
export const UNPACKED_LIMIT_MB = 150;
export const MEGABYTE = 2 ** 20;
