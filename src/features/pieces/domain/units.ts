export const TENTHS_PER_SECOND = 10;
export const TENTHS_PER_MINUTE = 600;
export const TENTHS_PER_HOUR = 36_000;
export const SPLIT_DISTANCE_M = 500;
