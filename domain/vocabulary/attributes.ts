// prettier-ignore
export const SHAPES = [
  'oval', 'cushion', 'emerald', 'pear', 'round', 'asscher', 'princess', 'radiant', 'marquise',
  'heart', 'trillion', 'baguette', 'square', 'cabochon', 'sugarloaf', 'briolette', 'rough', 'other',
] as const;
export type Shape = (typeof SHAPES)[number];

export const TREATMENTS = ['none', 'heat', 'oil', 'other', 'unknown'] as const;
export type Treatment = (typeof TREATMENTS)[number];

// prettier-ignore
export const LABS = [
  'gia', 'igi', 'grs', 'ssef', 'gubelin', 'agl', 'lotus', 'aigs', 'git', 'hrd', 'guild', 'gic',
  'ngja', 'ica_gemlab', 'bellerophon', 'c_dunaigre', 'dsef', 'other',
] as const;
export type Lab = (typeof LABS)[number];

export const LOTS = ['single', 'pair', 'parcel'] as const;
export type Lot = (typeof LOTS)[number];
