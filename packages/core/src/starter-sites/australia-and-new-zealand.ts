import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const AUSTRALIA_AND_NEW_ZEALAND: Area[] = [
  {
    country: 'AU',
    region: 'Great Barrier Reef and Coral Sea',
    sites: [
      [
        ['yongala', 'SS Yongala', -19.305, 147.622, 'approximate', 14, 30, 'hard', 'boat', 'wreck'],
        'A steamer lost in a 1911 cyclone, the only shelter for miles and crowded with outsized fish.',
        'Strong current and swell. Entering the wreck is forbidden.',
        ['Epinephelus lanceolatus', 'Taeniurops meyeni', 'Aipysurus laevis', 'Caranx ignobilis'],
      ],
      [
        ['cod-hole', 'Cod Hole', -14.664, 145.663, 'checked', 8, 25, 'easy', 'boat', 'reef'],
        'A sandy gully on the Ribbon Reefs with very tame potato cod.',
        'Tidal current from the nearby pass.',
        ['Epinephelus tukula', 'Cheilinus undulatus', 'Triaenodon obesus'],
      ],
      [
        ['steves-bommie', "Steve's Bommie", -15.501, 145.788, 'checked', 5, 30, 'moderate', 'boat', 'pinnacle'],
        'A single tower, spiralled from the bottom up through clouds of fish.',
        'Stonefish are common. Touch nothing.',
        ['Synanceia verrucosa', 'Lutjanus kasmira', 'Taenianotus triacanthus'],
      ],
      [
        ['north-horn-osprey', 'North Horn (Osprey Reef)', -13.801, 146.546, 'checked', 12, 40, 'moderate', 'boat', 'wall'],
        'A natural amphitheatre at the tip of a Coral Sea atoll, full of sharks.',
        'A bottomless wall, very far offshore.',
        ['Carcharhinus amblyrhynchos', 'Carcharhinus albimarginatus', 'Epinephelus tukula'],
      ],
      [
        ['norman-reef', 'Norman Reef', -16.428, 145.995, 'approximate', 3, 25, 'easy', 'boat', 'reef'],
        'Coral gardens and swim-throughs on the outer reef off Cairns.',
        'Busy with boats. Wear a stinger suit in summer.',
        ['Cheilinus undulatus', 'Tridacna gigas', 'Amphiprion akindynos'],
      ],
      [
        ['heron-bommie', 'Heron Bommie', -23.44, 151.9, 'approximate', 5, 18, 'easy', 'boat', 'reef'],
        'A cluster of coral heads that serve as cleaning stations.',
        'The tide runs along the slope.',
        ['Mobula alfredi', 'Chelonia mydas', 'Caretta caretta'],
      ],
      [
        ['lighthouse-bommies-lady', 'Lighthouse Bommies (Lady Elliot)', -24.114, 152.708, 'approximate', 8, 16, 'easy', 'boat', 'reef'],
        'Coral heads on white sand, with mantas most numerous in winter.',
        'Current along the island.',
        ['Mobula alfredi', 'Stegostoma tigrinum', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'AU',
    region: 'New South Wales',
    sites: [
      [
        ['julian-rocks', 'Julian Rocks', -28.611, 153.629, 'approximate', 5, 24, 'easy', 'boat', 'reef'],
        'Warm and cool currents meet off Byron Bay, bringing zebra sharks in summer and grey nurses in winter.',
        'Surf launch, surge and current.',
        ['Carcharias taurus', 'Stegostoma tigrinum', 'Orectolobus maculatus'],
      ],
      [
        ['fish-rock-cave', 'Fish Rock Cave', -30.94, 153.101, 'approximate', 10, 26, 'hard', 'boat', 'cave'],
        'A tunnel of about 125 m right through an islet, with sharks at its shallow mouth.',
        'Dark and overhead. Take a guide and two torches.',
        ['Carcharias taurus', 'Orectolobus maculatus', 'Caretta caretta'],
      ],
      [
        ['magic-point', 'Magic Point', -33.958, 151.265, 'approximate', 12, 22, 'moderate', 'boat', 'reef'],
        "An overhang below Sydney's cliffs that shelters grey nurse sharks.",
        'Keep out of the overhang. Surge in a swell.',
        ['Carcharias taurus', 'Phyllopteryx taeniolatus', 'Heterodontus portusjacksoni'],
      ],
      [
        ['fly-point', 'Fly Point', -32.714, 152.152, 'checked', 3, 22, 'easy', 'shore', 'reef'],
        'Sponge gardens in Nelson Bay, known for sea slugs.',
        'Dive only at slack high water.',
        ['Hippocampus whitei', 'Cleidopus gloriamaris', 'Achoerodus viridis'],
      ],
    ],
  },
  {
    country: 'AU',
    region: 'Southern Australia',
    sites: [
      [
        ['flinders-pier', 'Flinders Pier', -38.476, 145.026, 'approximate', 2, 6, 'easy', 'shore', 'pier'],
        'Seagrass under a timber pier, a reliable place for seadragons.',
        'Anglers and boats. Stay under the pier.',
        ['Phyllopteryx taeniolatus', 'Bathytoshia brevicaudata'],
      ],
      [
        ['rapid-bay-jetty', 'Rapid Bay Jetty', -35.52, 138.18, 'approximate', 5, 11, 'easy', 'shore', 'pier'],
        'The piles of an old ore jetty shelter schooling fish and leafy seadragons.',
        'A long swim, and debris falls from the old jetty.',
        ['Phycodurus eques', 'Enoplosus armatus'],
      ],
      [
        ['stony-point-whyalla', 'Stony Point (Whyalla)', -32.996, 137.752, 'approximate', 2, 7, 'easy', 'shore', 'reef'],
        'Giant cuttlefish gather here in their thousands to breed from May to August.',
        'Cold water and slippery ledges.',
        ['Sepia apama'],
      ],
    ],
  },
  {
    country: 'AU',
    region: 'Western Australia',
    sites: [
      [
        ['navy-pier-exmouth', 'Navy Pier (Exmouth)', -21.817, 114.191, 'approximate', 5, 15, 'moderate', 'shore', 'pier'],
        'A working naval pier, closed to fishing and packed with life.',
        'Slack water only, with the licensed operator.',
        ['Epinephelus lanceolatus', 'Eucrossorhinus dasypogon', 'Carcharias taurus'],
      ],
      [
        ['busselton-jetty', 'Busselton Jetty', -33.63, 115.339, 'approximate', 4, 9, 'easy', 'boat', 'pier'],
        'The far end of a very long jetty, its piles grown thick with sponges and soft coral.',
        'Fishing line. Keep clear of the observatory.',
        ['Enoplosus armatus', 'Sepia apama'],
      ],
    ],
  },
  {
    country: 'NZ',
    region: 'Northland',
    sites: [
      [
        ['poor-knights-islands', 'Poor Knights Islands', -35.46, 174.73, 'approximate', 5, 35, 'moderate', 'boat', 'wall', 'cave'],
        'Volcanic arches and walls in a reserve touched by subtropical water.',
        'Steep drops and surge. Landing is forbidden.',
        ['Scorpis violacea', 'Bathytoshia brevicaudata', 'Chrysophrys auratus'],
      ],
      [
        ['rainbow-warrior', 'Rainbow Warrior', -34.975, 173.935, 'approximate', 18, 27, 'moderate', 'boat', 'wreck'],
        'The bombed Greenpeace ship, laid to rest in the Cavalli Islands.',
        'The hull is breaking up. Stay outside.',
        ['Chrysophrys auratus', 'Zeus faber'],
      ],
    ],
  },
  {
    country: 'NZ',
    region: 'Fiordland',
    sites: [
      [
        ['milford-sound', 'Milford Sound', -44.63, 167.88, 'approximate', 5, 30, 'moderate', 'boat', 'wall'],
        'Dark fresh water on the surface lets black coral grow shallow on the fjord walls.',
        'Cold, with a change of buoyancy between the layers.',
        ['Jasus edwardsii', 'Parapercis colias', 'Arctocephalus forsteri'],
      ],
    ],
  },
];
