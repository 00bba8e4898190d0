export const FEEL_TAGS = ['strong', 'solid', 'steady', 'grind', 'rough'] as const;
export type FeelTag = (typeof FEEL_TAGS)[number];

export const FEEL_LABELS: Record<FeelTag, string> = {
  strong: 'Strong',
  solid: 'Solid',
  steady: 'Steady',
  grind: 'Grind',
  rough: 'Rough',
};
