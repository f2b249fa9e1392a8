import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const RED_SEA_AND_ARABIA: Area[] = [
  {
    country: 'EG',
    region: 'Sinai, Red Sea',
    sites: [
      [
        ['thistlegorm', 'SS Thistlegorm', 27.814, 33.92, 'checked', 16, 32, 'moderate', 'boat', 'wreck'],
        'A British supply ship bombed in 1941, upright on sand with trucks, motorcycles and rifles still in her holds.',
        'Strong current and many boats. Use the mooring line, and enter the holds only with training.',
        ['Platax teira', 'Papilloculiceps longiceps', 'Gymnothorax javanicus'],
      ],
      [
        ['shark-and-yolanda', 'Shark and Yolanda Reef', 27.725, 34.258, 'checked', 10, 40, 'moderate', 'boat', 'wall', 'drift'],
        "Two pinnacles at the tip of Ras Mohammed: a sheer wall with summer schools, then a plateau strewn with a freighter's cargo of toilets.",
        'The wall has no floor within reach and the current can pull down. Send up a buoy before surfacing.',
        ['Lutjanus bohar', 'Sphyraena qenie', 'Platax orbicularis', 'Pseudanthias squamipinnis'],
        ['Shark Reef', 'Yolanda Reef'],
      ],
      [
        ['blue-hole-dahab', 'Blue Hole (Dahab)', 28.572, 34.537, 'checked', 5, 30, 'moderate', 'shore', 'sinkhole', 'wall'],
        'A shaft in the fringing reef over 100 m deep. The usual route drops down the Bells chimney and follows the wall to the saddle.',
        'The Arch starts near 55 m and has killed many divers. It is for trimix divers only.',
        ['Pseudanthias squamipinnis', 'Amphiprion bicinctus', 'Octopus cyanea'],
      ],
      [
        ['canyon-dahab', 'The Canyon (Dahab)', 28.555, 34.521, 'checked', 10, 30, 'moderate', 'shore', 'cave', 'reef'],
        'A sandy lagoon leads to a narrow crack in the reef, lit from above and full of glassfish.',
        'The crack continues below 50 m. Agree a depth and leave by the wide opening.',
        ['Parapriacanthus ransonneti', 'Pterois miles', 'Amphiprion bicinctus'],
      ],
      [
        ['jackson-reef', 'Jackson Reef', 28.006, 34.473, 'checked', 5, 40, 'moderate', 'boat', 'wall', 'drift'],
        'The northernmost reef in the Strait of Tiran, with coral gardens on its walls and hammerheads off the back in summer.',
        'Currents race round both ends, next to a shipping lane.',
        ['Sphyrna lewini', 'Eretmochelys imbricata', 'Pseudanthias squamipinnis'],
      ],
      [
        ['thomas-reef', 'Thomas Reef', 27.992, 34.461, 'checked', 5, 35, 'moderate', 'boat', 'wall', 'drift'],
        'A small Tiran reef that can be circled on one tank, with sea fans above the mouth of a deep canyon.',
        'There is no mooring, and the canyon lies beyond recreational depth.',
        ['Annella mollis', 'Gymnosarda unicolor', 'Eretmochelys imbricata'],
      ],
      [
        ['dunraven', 'Dunraven', 27.703, 34.122, 'approximate', 15, 30, 'moderate', 'boat', 'wreck'],
        'A Victorian steamer lying upside down at Beacon Rock, her hull a long gallery past the boilers.',
        'Bring a torch for the overhead section. The site is exposed to swell.',
        ['Parapriacanthus ransonneti', 'Gymnothorax javanicus', 'Cheilinus undulatus'],
      ],
    ],
  },
  {
    country: 'EG',
    region: 'Hurghada and Safaga, Red Sea',
    sites: [
      [
        ['giannis-d', 'Giannis D', 27.577, 33.923, 'checked', 6, 24, 'moderate', 'boat', 'wreck'],
        'A cargo ship that struck Abu Nuhas in 1983. The stern leans at a steep angle around an open engine room.',
        'The tilt is disorienting inside, and surge reaches the shallow parts.',
        ['Parapriacanthus ransonneti', 'Platax teira', 'Tursiops aduncus'],
      ],
      [
        ['carnatic', 'Carnatic', 27.58, 33.927, 'checked', 16, 27, 'moderate', 'boat', 'wreck'],
        'A steamer lost in 1869, now a skeleton of iron ribs hung with soft coral.',
        'Reached by inflatable on the windward side of the reef, in calm weather only.',
        ['Parapriacanthus ransonneti', 'Dendronephthya hemprichi', 'Pterois miles'],
      ],
      [
        ['salem-express', 'Salem Express', 26.639, 34.061, 'checked', 12, 32, 'moderate', 'boat', 'wreck'],
        'A ferry that sank in 1991 with great loss of life, lying whole on her starboard side.',
        'This is a grave. Stay outside and touch nothing.',
        ['Pterois miles', 'Heniochus intermedius'],
      ],
      [
        ['panorama-reef', 'Panorama Reef', 26.753, 34.08, 'checked', 5, 40, 'moderate', 'boat', 'wall'],
        'An offshore reef with a plateau at each end and a slope crowded with anemones.',
        'Open water with changing currents. Carry a buoy.',
        ['Amphiprion bicinctus', 'Heteractis magnifica', 'Cheilinus undulatus'],
      ],
    ],
  },
  {
    country: 'EG',
    region: 'Marsa Alam and the south, Red Sea',
    sites: [
      [
        ['elphinstone-reef', 'Elphinstone Reef', 25.307, 34.861, 'checked', 10, 40, 'hard', 'boat', 'wall', 'drift'],
        'A thin offshore ridge with soft coral walls, known for oceanic whitetips in autumn.',
        'Strong current and bold sharks. Stay with the group and keep surface time short.',
        ['Carcharhinus longimanus', 'Sphyrna lewini', 'Dendronephthya hemprichi'],
      ],
      [
        ['big-brother', 'Big Brother', 26.314, 34.844, 'checked', 10, 40, 'hard', 'boat', 'wall', 'wreck'],
        'A lighthouse island in mid sea, with the wrecks of the Numidia and the Aida clinging to its walls.',
        'Liveaboard only, far from help, with swell and strong current.',
        ['Carcharhinus longimanus', 'Alopias pelagicus', 'Carcharhinus amblyrhynchos'],
      ],
      [
        ['daedalus-reef', 'Daedalus Reef', 24.932, 35.87, 'checked', 10, 40, 'hard', 'boat', 'wall'],
        'A lone reef some 80 km offshore, where divers hang in the blue for schooling hammerheads.',
        'It is easy to drift deep or lose the reef in blue water. Carry a buoy.',
        ['Sphyrna lewini', 'Carcharhinus longimanus', 'Mobula birostris'],
      ],
      [
        ['abu-dabbab', 'Abu Dabbab', 25.338, 34.74, 'approximate', 3, 18, 'easy', 'shore', 'reef'],
        'A sheltered bay with seagrass in the middle, where big green turtles graze and a dugong sometimes visits.',
        'Watch for snorkellers and boats, and give the animals room.',
        ['Chelonia mydas', 'Dugong dugon', 'Taeniura lymma'],
      ],
      [
        ['shaab-claudia', "Sha'ab Claudia", 24.22, 35.611, 'checked', 5, 20, 'easy', 'boat', 'cave', 'reef'],
        'A Fury Shoals reef riddled with shallow, sunlit passages beside a hard coral garden.',
        'Swell pushes through the passages. Follow a guide.',
        ['Cheilinus undulatus', 'Chaetodon semilarvatus', 'Taeniura lymma'],
        ['Shaab Claudio'],
      ],
    ],
  },
  {
    country: 'SD',
    region: 'Port Sudan, Red Sea',
    sites: [
      [
        ['umbria', 'Umbria', 19.638, 37.327, 'approximate', 5, 36, 'moderate', 'boat', 'wreck'],
        'An Italian freighter scuttled in 1940 with her cargo of bombs, wine bottles and three cars.',
        'The munitions are live. Touch nothing.',
        ['Amphiprion bicinctus', 'Sargocentron spiniferum'],
      ],
      [
        ['shaab-rumi-south', "Sha'ab Rumi South", 19.929, 37.412, 'checked', 20, 36, 'hard', 'boat', 'wall'],
        'A plateau patrolled by reef sharks, on the reef where Cousteau built his underwater village.',
        'Deep, current-swept and very far from a chamber.',
        ['Carcharhinus amblyrhynchos', 'Sphyrna lewini', 'Bolbometopon muricatum'],
      ],
    ],
  },
  {
    country: 'JO',
    region: 'Aqaba, Red Sea',
    sites: [
      [
        ['cedar-pride', 'Cedar Pride', 29.43, 34.973, 'checked', 8, 27, 'easy', 'shore', 'wreck'],
        "A freighter sunk for divers in 1985, bridging two reefs, with a crow's nest wrapped in soft coral.",
        'The swim out crosses boat traffic.',
        ['Dendronephthya hemprichi', 'Pterois miles', 'Pseudanthias squamipinnis'],
      ],
    ],
  },
  {
    country: 'OM',
    region: 'Daymaniyat Islands',
    sites: [
      [
        ['aquarium-daymaniyat', 'The Aquarium (Daymaniyat)', 23.853, 58.15, 'approximate', 6, 25, 'easy', 'boat', 'reef'],
        'A submerged reef thick with fish and morays, visited by whale sharks in late summer.',
        'Plankton can cut visibility, and thermoclines are sharp.',
        ['Gymnothorax favagineus', 'Stegostoma tigrinum', 'Rhincodon typus'],
      ],
    ],
  },
  {
    country: 'AE',
    region: 'Fujairah',
    sites: [
      [
        ['dibba-rock', 'Dibba Rock', 25.603, 56.35, 'checked', 3, 16, 'easy', 'boat', 'reef'],
        'A rocky islet in a marine reserve, with shallow coral and resident turtles.',
        'The current can pick up on the seaward side.',
        ['Chelonia mydas', 'Carcharhinus melanopterus', 'Sepia pharaonis'],
      ],
    ],
  },
];
