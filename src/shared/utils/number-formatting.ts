/** 1042310 → "1,042,310", regardless of the device locale. */
export function groupThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** (1, "piece") → "1 piece"; (1200, "piece") → "1,200 pieces". */
export function formatCount(count: number, singularNoun: string): string {
  return `${groupThousands(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
