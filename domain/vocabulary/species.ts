/** Each species by its trade name, with its varieties. The most traded come first. */
const VARIETIES_BY_SPECIES = {
  sapphire: ['royal_blue', 'cornflower', 'padparadscha', 'teal', 'parti', 'star'],
  ruby: ['pigeon_blood', 'star'],
  emerald: ['muzo_green', 'trapiche'],
  diamond: [],
  spinel: ['cobalt', 'jedi', 'lavender'],
  tourmaline: ['paraiba', 'rubellite', 'indicolite', 'chrome', 'lagoon', 'bi_colour', 'watermelon'],
  garnet: [
    'tsavorite',
    'demantoid',
    'spessartine',
    'rhodolite',
    'malaya',
    'hessonite',
    'almandine',
    'pyrope',
  ],
  tanzanite: [],
  aquamarine: ['santa_maria'],
  morganite: [],
  beryl: ['heliodor', 'goshenite'],
  alexandrite: ['cats_eye'],
  chrysoberyl: ['cats_eye'],
  topaz: ['imperial', 'london_blue', 'swiss_blue', 'sky_blue'],
  amethyst: [],
  citrine: [],
  quartz: ['ametrine', 'smoky', 'rose', 'prasiolite'],
  opal: ['black', 'boulder', 'crystal', 'fire'],
  peridot: [],
  zircon: [],
  kunzite: [],
  moonstone: [],
  sunstone: [],
  labradorite: [],
  iolite: [],
  apatite: [],
  sphene: [],
  kyanite: [],
  diaspore: [],
  diopside: [],
  fluorite: [],
  chalcedony: [],
  jadeite: [],
  nephrite: [],
  turquoise: [],
  lapis_lazuli: [],
  pearl: [],
  coral: [],
  other: [],
} as const;

export type Species = keyof typeof VARIETIES_BY_SPECIES;
export type Variety = (typeof VARIETIES_BY_SPECIES)[Species][number];

export const SPECIES = Object.keys(VARIETIES_BY_SPECIES) as Species[];

export function varietiesOf(species: readonly Species[]): Variety[] {
  return [...new Set(species.flatMap((one): readonly Variety[] => VARIETIES_BY_SPECIES[one]))];
}

export const VARIETIES = varietiesOf(SPECIES);

export function speciesOf(variety: Variety): Species[] {
  return SPECIES.filter((species) => varietiesOf([species]).includes(variety));
}
