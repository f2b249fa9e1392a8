import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const INDONESIA: Area[] = [
  {
    country: 'ID',
    region: 'Bali',
    sites: [
      [
        ['liberty', 'USAT Liberty', -8.274, 115.593, 'checked', 5, 30, 'easy', 'shore', 'wreck'],
        'A torpedoed army transport a few fin strokes off Tulamben beach, now more reef than ship.',
        'The cobble entry is awkward in waves, and parts of the wreck are collapsing.',
        ['Bolbometopon muricatum', 'Plectorhinchus polytaenia', 'Heteroconger hassi'],
      ],
      [
        ['manta-point-nusa', 'Manta Point (Nusa Penida)', -8.794, 115.527, 'checked', 5, 20, 'moderate', 'boat', 'reef'],
        'A shallow cleaning rock under high cliffs, circled by mantas all year.',
        'Heavy surge and cool water. Keep clear of the cliff.',
        ['Mobula alfredi', 'Neotrygon kuhlii', 'Chiloscyllium punctatum'],
      ],
      [
        ['crystal-bay', 'Crystal Bay', -8.715, 115.456, 'approximate', 5, 35, 'hard', 'boat', 'reef'],
        'A clear bay whose outer slope draws sunfish to be cleaned from July to October.',
        'Down currents at the corner have killed divers. Do not chase sunfish deep.',
        ['Mola alexandrini', 'Pomacanthus imperator', 'Heniochus acuminatus'],
      ],
      [
        ['seraya-secrets', 'Seraya Secrets', -8.296, 115.611, 'approximate', 3, 25, 'easy', 'shore', 'muck'],
        'A black sand slope hiding shrimps, frogfish and sea slugs.',
        'Venomous fish lie buried. Keep off the bottom.',
        ['Hymenocera picta', 'Lybia tessellata', 'Costasiella kuroshimae'],
      ],
      [
        ['jemeluk-wall', 'Jemeluk Wall', -8.337, 115.662, 'checked', 5, 35, 'easy', 'shore', 'wall'],
        "Amed's bay ends in a drop-off of sea fans and barrel sponges.",
        'Outriggers cross the bay, and current builds at the point.',
        ['Xestospongia testudinaria', 'Annella mollis', 'Eretmochelys imbricata'],
        ['Amed Wall'],
      ],
      [
        ['menjangan-island', 'Menjangan Island', -8.096, 114.528, 'checked', 5, 35, 'easy', 'boat', 'wall'],
        "Calm, clear walls of sea fans in Bali's national park.",
        'The walls fall well past 40 m. Watch your depth.',
        ['Annella mollis', 'Hippocampus bargibanti', 'Platax teira'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Gili Islands',
    sites: [
      [
        ['shark-point-gili', 'Shark Point (Gili Trawangan)', -8.343, 116.024, 'checked', 10, 30, 'moderate', 'boat', 'reef', 'drift'],
        'Terraces and gullies with turtles on top and reef sharks below.',
        'Current and fast boats. Always use a buoy.',
        ['Triaenodon obesus', 'Chelonia mydas', 'Sepia latimanus'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Komodo',
    sites: [
      [
        ['batu-bolong', 'Batu Bolong', -8.537, 119.614, 'checked', 5, 35, 'hard', 'boat', 'pinnacle'],
        'A bare rock in mid strait whose flanks vanish behind anthias.',
        'Stay in the lee. Both edges have violent down currents.',
        ['Pseudanthias squamipinnis', 'Cheilinus undulatus', 'Caranx ignobilis', 'Eretmochelys imbricata'],
      ],
      [
        ['castle-rock', 'Castle Rock', -8.429, 119.564, 'approximate', 5, 30, 'hard', 'boat', 'pinnacle'],
        'A seamount where sharks and trevally hunt fusiliers in the current.',
        'Negative entry into strong current. Carry a buoy.',
        ['Triaenodon obesus', 'Carcharhinus amblyrhynchos', 'Caranx ignobilis'],
      ],
      [
        ['crystal-rock', 'Crystal Rock', -8.442, 119.568, 'checked', 3, 30, 'hard', 'boat', 'pinnacle'],
        'Two peaks in very clear water, bright with soft coral.',
        'Best near slack. Currents split and turn quickly.',
        ['Triaenodon obesus', 'Cheilinus undulatus', 'Pterocaesio tile'],
      ],
      [
        ['karang-makassar', 'Karang Makassar', -8.534, 119.591, 'checked', 5, 15, 'moderate', 'boat', 'drift'],
        'A long, shallow drift over rubble between manta cleaning stations.',
        'Groups separate easily, and boats pass overhead.',
        ['Mobula alfredi', 'Aetobatus ocellatus', 'Eretmochelys imbricata'],
        ['Makassar Reef', 'Manta Point'],
      ],
      [
        ['cauldron', 'The Cauldron', -8.461, 119.563, 'checked', 5, 24, 'hard', 'boat', 'drift'],
        'A bowl between two islands that ends by firing divers over a shallow lip.',
        'Control your buoyancy in the upward rush.',
        ['Mobula alfredi', 'Caranx ignobilis', 'Macolor macularis'],
        ['Shotgun'],
      ],
      [
        ['manta-alley', 'Manta Alley', -8.735, 119.412, 'approximate', 8, 25, 'moderate', 'boat', 'reef'],
        "Rock channels in Komodo's cooler south where mantas hover in the flow.",
        'Swell, surge and cold upwellings.',
        ['Mobula alfredi', 'Caranx ignobilis'],
      ],
      [
        ['cannibal-rock', 'Cannibal Rock', -8.806, 119.66, 'approximate', 5, 30, 'moderate', 'boat', 'pinnacle'],
        'A mound in Horseshoe Bay with every surface taken by feather stars, sea apples and slugs.',
        'Cold, green water is normal.',
        ['Periclimenes colemani', 'Asthenosoma varium', 'Antennarius commerson'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Raja Ampat',
    sites: [
      [
        ['cape-kri', 'Cape Kri', -0.556, 130.691, 'checked', 5, 35, 'moderate', 'boat', 'reef', 'drift'],
        'A reef point famous for the sheer number of fish species counted on a single dive.',
        'Turn up into the shallows before the point, where the current pulls down.',
        ['Plectorhinchus polytaenia', 'Caranx sexfasciatus', 'Carcharhinus melanopterus'],
      ],
      [
        ['blue-magic', 'Blue Magic', -0.507, 130.737, 'checked', 8, 30, 'hard', 'boat', 'pinnacle'],
        'A small seamount in the Dampier Strait where oceanic mantas come to be cleaned.',
        'Strong current and an open-water ascent.',
        ['Mobula birostris', 'Eucrossorhinus dasypogon', 'Caranx sexfasciatus'],
      ],
      [
        ['manta-sandy', 'Manta Sandy', -0.58, 130.542, 'checked', 12, 20, 'easy', 'boat', 'reef'],
        'Divers kneel behind a line of stones while mantas, some all black, circle two coral heads.',
        'Stay behind the line. The current can be brisk.',
        ['Mobula alfredi', 'Eurypegasus draconis'],
      ],
      [
        ['melissas-garden', "Melissa's Garden", -0.59, 130.315, 'checked', 3, 25, 'easy', 'boat', 'reef'],
        'A wide plateau of unbroken hard coral between three islets.',
        'The coral is shallow and fragile. Current runs at the edges.',
        ['Eucrossorhinus dasypogon', 'Acropora hyacinthus', 'Tridacna gigas'],
      ],
      [
        ['sardine-reef', 'Sardine Reef', -0.533, 130.714, 'checked', 5, 30, 'moderate', 'boat', 'reef'],
        'No sardines, but fusiliers and surgeonfish dense enough to dim the light.',
        'There is no land for shelter. Carry a buoy.',
        ['Pterocaesio tile', 'Bolbometopon muricatum', 'Carcharhinus melanopterus'],
      ],
      [
        ['magic-mountain', 'Magic Mountain', -2.257, 130.65, 'checked', 7, 30, 'moderate', 'boat', 'pinnacle'],
        'A submerged ridge off Misool used by both reef and oceanic mantas.',
        'Exposed to current, and remote.',
        ['Mobula birostris', 'Mobula alfredi', 'Cheilinus undulatus'],
        ['Karang Bayangan', 'Shadow Reef'],
      ],
      [
        ['boo-windows', 'Boo Windows', -2.222, 130.611, 'checked', 3, 30, 'moderate', 'boat', 'reef'],
        'An islet pierced by two openings just below the surface, above a ridge of soft coral.',
        'Surge pushes through the windows.',
        ['Hippocampus denise', 'Annella mollis', 'Platax teira'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'North Sulawesi',
    sites: [
      [
        ['lekuan-walls', 'Lekuan Walls', 1.597, 124.767, 'checked', 3, 35, 'easy', 'boat', 'wall'],
        "Bunaken's vertical walls, with green turtles asleep on nearly every ledge.",
        'No bottom in sight, and occasional vertical currents.',
        ['Chelonia mydas', 'Hemitaurichthys polylepis', 'Odonus niger'],
        ['Likuan 1'],
      ],
      [
        ['hairball', 'Hairball', 1.503, 125.243, 'approximate', 3, 25, 'easy', 'boat', 'muck'],
        "Lembeh's classic slope of black sand and algae, home to its oddest animals.",
        'Fine silt and venomous fish. Keep fins and hands up.',
        ['Antennarius striatus', 'Amphioctopus marginatus', 'Metasepia pfefferi', 'Thaumoctopus mimicus'],
      ],
      [
        ['nudi-falls', 'Nudi Falls', 1.461, 125.227, 'approximate', 3, 27, 'easy', 'boat', 'wall', 'muck'],
        'A small wall above a rubble slope, searched slowly for sea slugs.',
        'Boats use the strait. Surface beside the wall.',
        ['Nembrotha kubaryana', 'Hippocampus bargibanti', 'Rhinopias frondosa'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Wakatobi',
    sites: [
      [
        ['roma', 'Roma', -5.735, 123.905, 'approximate', 3, 25, 'easy', 'boat', 'pinnacle'],
        'A broad pinnacle with a huge rose of scroll coral and many sea kraits.',
        'Remote. Dive conservatively.',
        ['Laticauda colubrina', 'Odonus niger', 'Hemitaurichthys polylepis'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Maluku',
    sites: [
      [
        ['laha', 'Laha', -3.71, 128.1, 'approximate', 3, 28, 'easy', 'boat', 'muck'],
        'A rubble slope under the fishing boats of Ambon Bay, rich in rare scorpionfish.',
        'Fishing line, rubbish and boats overhead.',
        ['Rhinopias eschmeyeri', 'Antennarius maculatus', 'Wunderpus photogenicus'],
      ],
    ],
  },
  {
    country: 'ID',
    region: 'Derawan Islands',
    sites: [
      [
        ['big-fish-country', 'Big Fish Country', 2.255, 118.648, 'approximate', 10, 35, 'hard', 'boat', 'drift'],
        "The mouth of Maratua's lagoon, where a tower of barracuda forms on the rising tide.",
        'Very strong current. Bring a reef hook and a buoy.',
        ['Sphyraena qenie', 'Carcharhinus amblyrhynchos', 'Aetobatus ocellatus'],
      ],
    ],
  },
];
