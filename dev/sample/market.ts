import type { Lab, Treatment } from '@/domain/vocabulary';

export interface GemMarket {
  /** The median weight on offer. */
  carat: number;
  /** US dollars a carat at that weight. */
  perCarat: number;
  density: number;
  /** In each list the commonest come first. An origin may name its locality after a space. */
  origins: string[];
  treatments: Treatment[];
  labs: Lab[];
}

const LABS: Lab[] = ['grs', 'gia', 'ssef', 'lotus', 'aigs', 'gubelin', 'agl', 'git'];

const gem = (
  carat: number,
  perCarat: number,
  density: number,
  origins: string,
  treatments: Treatment[],
  labs = LABS,
): GemMarket => ({ carat, perCarat, density, origins: origins.split(', '), treatments, labs });

/** Rough figures, by variety where it trades apart from its species. */
export const GEM_MARKETS: Record<string, GemMarket> = {
  sapphire: gem(2.4, 1100, 4, 'LK, LK Ratnapura, MG, MG Ilakaka, TZ', ['heat', 'none']),
  royal_blue: gem(2.6, 2400, 4, 'LK, LK Ratnapura, MG, MM Mogok, TH', ['heat', 'none']),
  cornflower: gem(2.4, 1800, 4, 'LK, LK Ratnapura, LK, MG, MG, MG Ilakaka, MM, IN Kashmir', [
    'heat',
    'none',
  ]),
  padparadscha: gem(1.7, 3200, 4, 'LK, MG', ['none', 'heat']),
  teal: gem(2, 700, 4, 'AU, MG, US Montana, NG', ['none', 'heat']),
  ruby: gem(1.7, 2600, 4, 'MZ, MZ Montepuez, MM, TH, MG', ['heat', 'none']),
  pigeon_blood: gem(1.8, 7000, 4, 'MZ Montepuez, MZ, MM Mogok', ['heat', 'none']),
  emerald: gem(2.3, 2100, 2.72, 'ZM, CO, CO Muzo, ZM Kagem, BR, AF Panjshir', [
    'oil',
    'oil',
    'oil',
    'other',
    'none',
  ]),
  spinel: gem(2.2, 850, 3.6, 'MM Mogok, TZ Mahenge, VN Luc Yen, LK', ['none']),
  cobalt: gem(1, 7500, 3.6, 'VN Luc Yen, TZ Mahenge', ['none']),
  tourmaline: gem(4, 260, 3.06, 'BR, AF, NA, MZ', ['none', 'heat', 'unknown']),
  paraiba: gem(1.6, 5200, 3.06, 'MZ, BR, NG', ['heat', 'heat', 'none']),
  tsavorite: gem(1.5, 1300, 3.6, 'KE Tsavo, TZ Merelani', ['none']),
  spessartine: gem(3, 330, 4.15, 'NG, TZ, NA', ['none']),
  rhodolite: gem(3.5, 95, 3.84, 'TZ Umba, MZ, LK', ['none']),
  tanzanite: gem(4.2, 380, 3.35, 'TZ Merelani', ['heat', 'heat', 'none']),
  aquamarine: gem(5.5, 210, 2.72, 'BR, MZ, NG, PK', ['heat', 'none', 'unknown']),
  morganite: gem(5.5, 85, 2.8, 'BR, MG, MZ', ['other', 'unknown', 'none']),
  alexandrite: gem(1.1, 7800, 3.73, 'BR, LK, IN, RU Ural', ['none']),
  topaz: gem(3.2, 650, 3.53, 'BR', ['none']),
  peridot: gem(4.5, 110, 3.34, 'PK, MM, CN', ['none']),
  amethyst: gem(8, 18, 2.65, 'BR, UY, ZM', ['none', 'unknown']),
  diamond: gem(1.1, 4600, 3.52, 'BW, CA, ZA, NA', ['none'], ['gia', 'igi', 'hrd']),
};

export const UNITS_PER_DOLLAR: Record<string, number> = {
  USD: 1,
  EUR: 0.9,
  CHF: 0.85,
  HKD: 7.8,
  THB: 34,
  INR: 86,
  JPY: 150,
};
