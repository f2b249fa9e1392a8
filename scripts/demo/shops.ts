import type { OfferingInput } from '@scuba-social/core/offerings';
import type { OperatorInput } from '@scuba-social/core/operators';
import type { CastName } from './cast.ts';
import type { Subject } from './pictures/index.ts';

export interface DemoOffering
  extends Pick<OfferingInput, 'kind' | 'title' | 'description' | 'priceMinor'>,
    Partial<Pick<OfferingInput, 'depositPct' | 'minCertLevel' | 'cancellationPolicy'>> {
  /** The key of a starter site. */
  site?: string;
  extras?: Record<string, number>;
  pictures: Subject[];
  /** A draft has none. */
  weekly?: { weekdays: number[]; from: string; to: string; days?: number; capacity: number };
}

export interface DemoShop {
  owner: CastName;
  staff: CastName[];
  profile: Omit<OperatorInput, 'photoIds'>;
  sites: string[];
  waterTempC: number;
  offerings: DemoOffering[];
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Neither shop is real. */
export const SHOPS: DemoShop[] = [
  {
    owner: 'wayan',
    staff: ['olivia'],
    profile: {
      name: 'Wrasse & Ray Divers',
      description: 'A made-up shop for the demo. Four divers to a guide, early starts, and lunch cooked on the beach.',
      location: 'Sanur, Bali',
      country: 'ID',
      currency: 'IDR',
      timeZone: 'Asia/Makassar',
      email: 'wrasse@demo.example',
      phone: '',
      website: '',
    },
    sites: ['manta-point-nusa', 'crystal-bay', 'liberty', 'seraya-secrets'],
    waterTempC: 27,
    offerings: [
      {
        kind: 'course',
        title: 'Macro photography weekend',
        description: 'Four dives on black sand, each followed by a review of your pictures. Bring your own camera.',
        priceMinor: 480_000_000,
        minCertLevel: 1,
        site: 'seraya-secrets',
        pictures: ['butterflyfish'],
        weekly: { weekdays: [6], from: '08:00', to: '16:00', days: 2, capacity: 4 },
      },
      {
        kind: 'trip',
        title: 'Liberty wreck at sunrise',
        description:
          'Two shore dives before the day trips arrive, with breakfast between them. Tanks and weights are included.',
        priceMinor: 135_000_000,
        minCertLevel: 1,
        site: 'liberty',
        pictures: ['school', 'diver'],
        weekly: { weekdays: [2, 4, 0], from: '05:30', to: '10:30', capacity: 6 },
      },
      {
        kind: 'trip',
        title: 'Mantas of Nusa Penida',
        description:
          'By speedboat to Manta Point, then a drift at Crystal Bay. Expect swell and cold water. Lunch is included.',
        priceMinor: 240_000_000,
        depositPct: 30,
        minCertLevel: 2,
        site: 'manta-point-nusa',
        extras: { 'Marine park fee': 10_000_000, 'Third dive': 45_000_000 },
        pictures: ['manta', 'turtle'],
        weekly: { weekdays: [1, 3, 5, 6], from: '07:30', to: '15:00', capacity: 10 },
      },
    ],
  },
  {
    owner: 'olivia',
    staff: ['sam'],
    profile: {
      name: 'Eight Arms Diving',
      description: 'A made-up shop for the demo. Two boats, hot showers, and ten minutes to the groupers of Garajau.',
      location: 'Caniço, Madeira',
      country: 'PT',
      currency: 'EUR',
      timeZone: 'Atlantic/Madeira',
      email: 'eight-arms@demo.example',
      phone: '',
      website: '',
    },
    sites: ['garajau'],
    waterTempC: 20,
    offerings: [
      {
        kind: 'trip',
        title: 'Desertas Islands day trip',
        description: 'Planned for the summer.',
        priceMinor: 18_000,
        pictures: [],
      },
      {
        kind: 'rental',
        title: 'Full kit for a day',
        description: 'Regulator, BCD, 7 mm suit, computer, mask and fins. Give your sizes when you book.',
        priceMinor: 3_500,
        depositPct: 0,
        pictures: [],
        weekly: { weekdays: [5, 6, 0], from: '08:00', to: '18:00', capacity: 12 },
      },
      {
        kind: 'course',
        title: 'Open Water in four days',
        description: 'Pool skills, then four dives in the reserve. All gear and the certification fee are included.',
        priceMinor: 48_000,
        cancellationPolicy: { freeUntilHours: 168, lateRefundPct: 50 },
        pictures: ['diver'],
        weekly: { weekdays: [1], from: '09:00', to: '16:00', days: 4, capacity: 4 },
      },
      {
        kind: 'trip',
        title: 'Night dive on the house reef',
        description: 'Octopus, cuttlefish and sleeping parrotfish, from our own steps. Torches are included.',
        priceMinor: 5_500,
        depositPct: 100,
        minCertLevel: 2,
        pictures: ['butterflyfish'],
        weekly: { weekdays: [3, 6], from: '20:00', to: '22:00', capacity: 6 },
      },
      {
        kind: 'trip',
        title: 'Two-tank boat to Garajau',
        description:
          'Two guided dives in the marine reserve, with tea on the boat between them. Meet at the slipway 30 minutes early.',
        priceMinor: 9_500,
        minCertLevel: 1,
        site: 'garajau',
        extras: { 'Nitrox 32': 1_200, 'Full kit': 2_500 },
        pictures: ['school', 'turtle', 'diver'],
        weekly: { weekdays: EVERY_DAY, from: '09:00', to: '13:00', capacity: 8 },
      },
    ],
  },
];
