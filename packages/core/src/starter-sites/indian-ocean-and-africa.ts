import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const INDIAN_OCEAN_AND_AFRICA: Area[] = [
  {
    country: 'MV',
    region: 'Ari Atoll',
    sites: [
      [
        ['maaya-thila', 'Maaya Thila', 4.091, 72.862, 'checked', 6, 30, 'moderate', 'boat', 'pinnacle'],
        'A small pinnacle best known after dark, when whitetips, rays and morays hunt across its top.',
        'Crowded at night. Keep track of your own group.',
        ['Triaenodon obesus', 'Taeniurops meyeni', 'Gymnothorax javanicus'],
      ],
      [
        ['fish-head', 'Fish Head', 3.936, 72.913, 'checked', 10, 35, 'moderate', 'boat', 'pinnacle'],
        'A protected thila with ledges of black coral and grey reef sharks on the side facing the current.',
        'Descend promptly or the current will carry you off.',
        ['Carcharhinus amblyrhynchos', 'Cheilinus undulatus', 'Lutjanus kasmira'],
        ['Mushimasmingili Thila'],
      ],
      [
        ['kudarah-thila', 'Kudarah Thila', 3.558, 72.922, 'checked', 14, 30, 'moderate', 'boat', 'pinnacle'],
        'Coral blocks, arches and sea fans half hidden by yellow snapper.',
        'The top is deep, so the safety stop drifts in open water.',
        ['Lutjanus kasmira', 'Plectorhinchus vittatus', 'Carcharhinus amblyrhynchos'],
      ],
      [
        ['maamigili-outer-reef', 'Maamigili Outer Reef', 3.462, 72.819, 'checked', 5, 25, 'easy', 'boat', 'reef', 'drift'],
        'A long, plain outer slope that young whale sharks cruise all year.',
        'Boats converge fast on a sighting. Surface only under a buoy.',
        ['Rhincodon typus', 'Eretmochelys imbricata'],
        ['Maamigili Beyru'],
      ],
      [
        ['moofushi-manta-point', 'Moofushi Manta Point', 3.88, 72.705, 'approximate', 12, 25, 'moderate', 'boat', 'reef'],
        'A cleaning station at a channel mouth, busy with mantas in the north-east monsoon.',
        'Stay low and off the station. The current can be strong.',
        ['Mobula alfredi', 'Triaenodon obesus', 'Lutjanus kasmira'],
      ],
    ],
  },
  {
    country: 'MV',
    region: 'Malé Atolls',
    sites: [
      [
        ['banana-reef', 'Banana Reef', 4.239, 73.531, 'approximate', 5, 30, 'moderate', 'boat', 'reef'],
        'One of the first sites dived in the Maldives, a curved reef with overhangs and clouds of bannerfish.',
        'Eddies form at the ends when the current runs hard.',
        ['Heniochus diphreutes', 'Plectorhinchus vittatus', 'Amphiprion nigripes'],
      ],
      [
        ['lankan-manta-point', 'Lankan Manta Point', 4.28, 73.557, 'approximate', 10, 25, 'easy', 'boat', 'reef'],
        'Coral blocks on an outer slope where mantas queue to be cleaned in the south-west monsoon.',
        'Expect surge, and never swim over the cleaning blocks.',
        ['Mobula alfredi', 'Cheilinus undulatus', 'Eretmochelys imbricata'],
      ],
      [
        ['kandooma-thila', 'Kandooma Thila', 3.906, 73.478, 'approximate', 13, 30, 'hard', 'boat', 'pinnacle', 'drift'],
        'A teardrop of reef in a channel, with sharks and eagle rays holding at its front edge.',
        'Needs a negative entry. Down currents occur.',
        ['Carcharhinus amblyrhynchos', 'Aetobatus ocellatus', 'Chelonia mydas'],
        ['Cocoa Thila'],
      ],
    ],
  },
  {
    country: 'MV',
    region: 'Vaavu Atoll',
    sites: [
      [
        ['fotteyo-kandu', 'Fotteyo Kandu', 3.488, 73.698, 'checked', 15, 40, 'hard', 'boat', 'wall', 'drift'],
        'A channel whose caves and overhangs are lined with yellow soft coral.',
        'Dive it on an incoming current. The outgoing one sweeps out to sea.',
        ['Carcharhinus amblyrhynchos', 'Gymnosarda unicolor', 'Sphyrna lewini'],
      ],
      [
        ['alimatha-jetty', 'Alimatha Jetty', 3.591, 73.498, 'checked', 5, 15, 'easy', 'boat', 'reef'],
        'A dusk dive among dozens of nurse sharks and stingrays.',
        'The animals come close enough to bump. Keep your hands in.',
        ['Nebrius ferrugineus', 'Pateobatis fai', 'Caranx ignobilis'],
      ],
    ],
  },
  {
    country: 'MV',
    region: 'Fuvahmulah',
    sites: [
      [
        ['tiger-harbour', 'Tiger Harbour', -0.307, 73.441, 'checked', 6, 12, 'moderate', 'boat', 'reef'],
        'A ledge at the harbour mouth where large tiger sharks gather daily.',
        'A baited dive beside boat traffic. Follow the guides exactly.',
        ['Galeocerdo cuvier', 'Caranx ignobilis'],
      ],
    ],
  },
  {
    country: 'LK',
    region: 'Batticaloa',
    sites: [
      [
        ['hermes', 'HMS Hermes', 7.77, 81.8, 'approximate', 42, 53, 'hard', 'boat', 'wreck'],
        'An early aircraft carrier, sunk by air attack in 1942 and now overgrown with black coral.',
        'A war grave at technical depth.',
        ['Epinephelus tukula', 'Gymnosarda unicolor', 'Caranx sexfasciatus'],
      ],
    ],
  },
  {
    country: 'IN',
    region: 'Andaman Islands',
    sites: [
      [
        ['dixons-pinnacle', "Dixon's Pinnacle", 12.06, 93.1, 'approximate', 18, 35, 'moderate', 'boat', 'pinnacle'],
        'Three coral towers east of Havelock, covered in barrel sponges and glassfish.',
        'Deep and often current-swept. Use the line.',
        ['Xestospongia testudinaria', 'Caranx sexfasciatus', 'Sphyraena qenie'],
      ],
    ],
  },
  {
    country: 'SC',
    region: 'Mahé',
    sites: [
      [
        ['shark-bank', 'Shark Bank', -4.555, 55.385, 'approximate', 18, 32, 'moderate', 'boat', 'pinnacle'],
        'A granite plateau between Mahé and Silhouette, with more stingrays than sharks.',
        'A square, deep profile in open water.',
        ['Taeniurops meyeni', 'Lutjanus kasmira', 'Aetobatus ocellatus'],
      ],
    ],
  },
  {
    country: 'MU',
    region: 'Flic en Flac',
    sites: [
      [
        ['cathedral-mauritius', 'Cathedral (Mauritius)', -20.268, 57.352, 'approximate', 18, 30, 'moderate', 'boat', 'cave'],
        'A drop-off with a high chamber lit through a crack in its roof.',
        'Overhead and deep. Watch your no-stop time.',
        ['Pterois miles', 'Panulirus versicolor', 'Myripristis murdjan'],
      ],
    ],
  },
  {
    country: 'TZ',
    region: 'Zanzibar',
    sites: [
      [
        ['mnemba-atoll', 'Mnemba Atoll', -5.825, 39.392, 'approximate', 5, 30, 'easy', 'boat', 'reef'],
        "Clear water, sandy coral gardens and an outer wall off Zanzibar's north-east coast.",
        'Tidal currents and many snorkel boats.',
        ['Chelonia mydas', 'Tursiops aduncus', 'Lutjanus kasmira'],
      ],
    ],
  },
  {
    country: 'MZ',
    region: 'Tofo',
    sites: [
      [
        ['manta-reef-tofo', 'Manta Reef (Tofo)', -23.99, 35.53, 'approximate', 18, 28, 'moderate', 'boat', 'reef'],
        'A rocky reef with cleaning stations that both kinds of manta visit.',
        'Surf launch, negative entry and heavy surge.',
        ['Mobula alfredi', 'Mobula birostris', 'Epinephelus tukula'],
      ],
    ],
  },
  {
    country: 'ZA',
    region: 'KwaZulu-Natal',
    sites: [
      [
        ['aliwal-shoal', 'Aliwal Shoal', -30.262, 30.825, 'approximate', 8, 27, 'moderate', 'boat', 'reef'],
        'A fossil dune of caves and gullies where ragged-tooth sharks rest in winter.',
        'A rough surf launch, then current and surge.',
        ['Carcharias taurus', 'Carcharhinus limbatus', 'Epinephelus tukula'],
      ],
      [
        ['protea-banks', 'Protea Banks', -30.835, 30.483, 'approximate', 27, 40, 'hard', 'boat', 'reef', 'drift'],
        'A deep offshore bank drifted for big sharks.',
        'Fast current and a blue-water ascent. For experienced divers.',
        ['Carcharhinus leucas', 'Sphyrna lewini', 'Carcharias taurus'],
      ],
      [
        ['two-mile-reef', 'Two Mile Reef (Sodwana)', -27.52, 32.687, 'approximate', 9, 20, 'easy', 'boat', 'reef'],
        'A broad patchwork of gullies and coral, among the southernmost in Africa.',
        "Surf launch and surge. Stay near the guide's buoy.",
        ['Epinephelus tukula', 'Caretta caretta', 'Gymnothorax favagineus'],
      ],
    ],
  },
  {
    country: 'ZA',
    region: 'Cape Town',
    sites: [
      [
        ['partridge-point', 'Partridge Point', -34.256, 18.48, 'checked', 5, 25, 'moderate', 'boat', 'reef'],
        'Granite boulders and swim-throughs beside a rock where fur seals haul out.',
        'Cold, with surge. Keep away from any seal that acts aggressively: rabies occurs here.',
        ['Arctocephalus pusillus', 'Poroderma africanum', 'Chrysoblephus laticeps'],
      ],
      [
        ['pyramid-rock', 'Pyramid Rock', -34.237, 18.478, 'checked', 5, 12, 'easy', 'shore', 'reef'],
        'A kelp forest in False Bay, long known for sevengill sharks.',
        'Slippery rocks at the entry, and cold water.',
        ['Notorynchus cepedianus', 'Haploblepharus edwardsii', 'Poroderma africanum'],
      ],
    ],
  },
];
