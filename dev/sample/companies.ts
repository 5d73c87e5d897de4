import type { CompanyType } from '@/domain/member';
import type { Species } from '@/domain/vocabulary';

import type { SampleLogin } from './logins';

export interface SampleCompany {
  companyName: string;
  displayName: string;
  companyType: CompanyType;
  country: string;
  login?: SampleLogin;
  sells?: { species: Species[]; currency: string; stones: number };
}

const buying = (
  companyName: string,
  displayName: string,
  companyType: CompanyType,
  country: string,
  login?: SampleLogin,
): SampleCompany => ({ companyName, displayName, companyType, country, login });

const selling = (
  company: SampleCompany,
  currency: string,
  stones: number,
  ...species: Species[]
): SampleCompany => ({ ...company, sells: { species, currency, stones } });

/** Every company and person here is invented. */
// prettier-ignore
export const COMPANIES: SampleCompany[] = [
  selling(buying('Kalu Valley Gems', 'Nimal Perera', 'dealer', 'LK', 'seller'), 'USD', 120, 'sapphire', 'ruby', 'garnet', 'alexandrite'),
  selling(buying('Beruwala Blue House', 'Fathima Rizvi', 'manufacturer', 'LK'), 'USD', 110, 'sapphire', 'spinel'),
  selling(buying('Chanthaboon Facet Works', 'Somchai Wongsa', 'manufacturer', 'TH'), 'THB', 110, 'ruby', 'sapphire'),
  selling(buying('Silom Lantern Stones', 'Ploy Rattana', 'dealer', 'TH'), 'USD', 140, 'sapphire', 'ruby', 'spinel', 'tourmaline'),
  selling(buying('Johari Peacock Emeralds', 'Arjun Kothari', 'manufacturer', 'IN'), 'USD', 110, 'emerald', 'tanzanite', 'morganite'),
  selling(buying('Tapi Star Diamonds', 'Hetal Savani', 'manufacturer', 'IN'), 'INR', 90, 'diamond'),
  selling(buying('Scheldelicht Diamant', 'Lotte Maes', 'dealer', 'BE'), 'EUR', 100, 'diamond'),
  selling(buying('Nahetal Edelsteine', 'Jonas Brandt', 'manufacturer', 'DE'), 'EUR', 100, 'tourmaline', 'aquamarine', 'sapphire', 'peridot', 'amethyst'),
  selling(buying('Harbour Loupe Trading', 'Winnie Lau', 'trader', 'HK'), 'HKD', 80, 'ruby', 'spinel', 'sapphire', 'emerald'),
  selling(buying('Esmeraldas del Río Minero', 'Camila Rojas', 'dealer', 'CO'), 'USD', 80, 'emerald'),
  selling(buying('Pedras do Mucuri', 'Rafael Nogueira', 'dealer', 'BR'), 'USD', 90, 'tourmaline', 'aquamarine', 'topaz', 'morganite', 'amethyst'),
  selling(buying('Meru Ridge Minerals', 'Neema Mollel', 'dealer', 'TZ'), 'USD', 80, 'tanzanite', 'garnet', 'spinel'),
  selling(buying('Halvorsen & Pike', 'Dana Pike', 'dealer', 'US'), 'USD', 110, 'diamond', 'sapphire', 'emerald'),
  selling(buying('Creekside Carat', 'Omar Haddad', 'trader', 'AE'), 'USD', 80, 'ruby', 'emerald', 'sapphire', 'diamond'),
  selling(buying('Gemmes du Léman', 'Élise Favre', 'dealer', 'CH'), 'CHF', 50, 'sapphire', 'ruby', 'emerald', 'alexandrite'),
  selling(buying('Kofu Hikari Gem', 'Haruki Mori', 'trader', 'JP'), 'JPY', 50, 'sapphire', 'tourmaline', 'garnet'),
  buying('Maison Verlaine Joaillerie', 'Claire Verlaine', 'jewelry_house', 'FR', 'buyer'),
  buying('Atelier Sauvageon', 'Hugo Marchand', 'designer', 'FR'),
  buying('Orsay & Lune', 'Inès Caron', 'jewelry_house', 'FR'),
  buying('Wren & Alder Fine Jewelry', 'Maya Alder', 'designer', 'US'),
  buying('Larkspur Bridal', 'Tom Okafor', 'jewelry_house', 'US'),
  buying('Saffron Hill Goldsmiths', 'Priya Nair', 'manufacturer', 'GB'),
  buying('Tamsin Roe Studio', 'Tamsin Roe', 'designer', 'GB'),
  buying('Jade Gate Sourcing', 'Kelvin Ho', 'buyer', 'HK'),
  buying('Bauhinia Court Jewellers', 'Grace Yip', 'jewelry_house', 'HK'),
  buying('Brifka', 'Sam Whitlock', 'buyer', 'GB', 'reviewer'),
  buying('Oreficeria Bellandi', 'Giulia Bellandi', 'manufacturer', 'IT', 'pending'),
  buying('Southern Reef Design', 'Jack Mercer', 'designer', 'AU', 'unpaid'),
];
