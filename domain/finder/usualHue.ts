import { isOneOf } from '../text';
import { HUES, type Hue, type Species, type Variety } from '../vocabulary';
import type { Criteria } from './types';

export type Looks = Pick<Criteria, 'species' | 'varieties' | 'colours' | 'shapes'>;

// prettier-ignore
const KNOWN_FOR: Partial<Record<Hue, (Species | Variety)[]>> = {
  blue: ['sapphire', 'aquamarine', 'topaz', 'zircon', 'apatite', 'kyanite', 'turquoise', 'lapis_lazuli', 'cobalt', 'paraiba', 'indicolite'],
  red: ['ruby', 'garnet', 'coral', 'rubellite'],
  pink: ['spinel', 'morganite', 'kunzite', 'rose'],
  green: ['emerald', 'tourmaline', 'peridot', 'jadeite', 'nephrite', 'diopside', 'teal', 'tsavorite', 'demantoid'],
  yellow: ['citrine', 'chrysoberyl', 'sphene', 'heliodor'],
  orange: ['sunstone', 'padparadscha', 'spessartine', 'hessonite', 'imperial', 'fire'],
  violet: ['tanzanite', 'iolite', 'lavender'],
  purple: ['amethyst', 'rhodolite'],
  multi: ['opal', 'parti', 'bi_colour', 'watermelon'],
  colour_change: ['alexandrite'],
};

const hueOf = (name?: Species | Variety) =>
  name && HUES.find((hue) => KNOWN_FOR[hue]?.includes(name));

/** The hue in which to draw a wanted stone: the one asked for, or the one that it is known for. */
export function usualHue({ species, varieties, colours }: Looks): Hue {
  const asked = colours.find((colour) => isOneOf(HUES, colour));
  return asked ?? hueOf(varieties[0]) ?? hueOf(species) ?? 'colourless';
}
