export { mergeClassNames } from './class-names';
export * from './dates';
export { formatCount, groupThousands } from './number-formatting';
