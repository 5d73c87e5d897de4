import type { Species } from './species';

// prettier-ignore
export const HUES = [
  'blue', 'red', 'pink', 'green', 'yellow', 'orange', 'violet', 'purple', 'brown', 'grey', 'black',
  'white', 'colourless', 'multi', 'colour_change',
] as const;

// prettier-ignore
export const DIAMOND_COLOURS = [
  'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k', 'l', 'm', 'n', 'o', 'p', 'q', 'r', 's', 't', 'u', 'v',
  'w', 'x', 'y', 'z',
] as const;

// prettier-ignore
export const GEM_CLARITIES = [
  'loupe_clean', 'eye_clean', 'slightly_included', 'included', 'vvs', 'vs', 'si', 'i',
  'translucent', 'opaque',
] as const;

// prettier-ignore
export const DIAMOND_CLARITIES = [
  'fl', 'if', 'vvs1', 'vvs2', 'vs1', 'vs2', 'si1', 'si2', 'si3', 'i1', 'i2', 'i3',
] as const;

export const COLOURS = [...HUES, ...DIAMOND_COLOURS] as const;
export const CLARITIES = [...GEM_CLARITIES, ...DIAMOND_CLARITIES, 'not_graded'] as const;

export type Hue = (typeof HUES)[number];
export type Colour = (typeof COLOURS)[number];
export type Clarity = (typeof CLARITIES)[number];

/** The colours to offer for these species. Letter grades belong to diamonds alone. */
export function coloursOf(species: readonly Species[]): readonly Colour[] {
  if (!species.includes('diamond')) return HUES;
  return species.length === 1 ? [...DIAMOND_COLOURS, ...HUES] : COLOURS;
}

/** The clarity scales to offer for these species; with none chosen, both. */
export function claritiesOf(species: readonly Species[]): readonly Clarity[] {
  if (species.length === 0) return CLARITIES;
  if (!species.includes('diamond')) return [...GEM_CLARITIES, 'not_graded'];
  return species.length === 1 ? [...DIAMOND_CLARITIES, 'not_graded'] : CLARITIES;
}
