import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const PACIFIC: Area[] = [
  {
    country: 'PW',
    region: 'Palau',
    sites: [
      [
        ['blue-corner', 'Blue Corner', 7.134, 134.221, 'checked', 10, 30, 'hard', 'boat', 'wall', 'drift'],
        'A plateau jutting into the ocean, where divers hook in and watch sharks ride the current.',
        'Currents are strong and can run up or down. Bring a reef hook and a buoy.',
        ['Carcharhinus amblyrhynchos', 'Cheilinus undulatus', 'Sphyraena qenie'],
      ],
      [
        ['blue-holes-palau', 'Blue Holes (Palau)', 7.137, 134.223, 'checked', 3, 35, 'moderate', 'boat', 'cave', 'wall'],
        'Four shafts in the reef top drop into one great chamber open to the wall.',
        'The side cave at the back is for cave divers only.',
        ['Ctenoides ales', 'Triaenodon obesus'],
      ],
      [
        ['german-channel', 'German Channel', 7.123, 134.276, 'approximate', 10, 25, 'easy', 'boat', 'reef'],
        'The mouth of a cut made for phosphate boats, where mantas clean and feed.',
        'Speedboats use the channel. Surface under a buoy.',
        ['Mobula alfredi', 'Carcharhinus amblyrhynchos', 'Caranx sexfasciatus'],
      ],
      [
        ['ulong-channel', 'Ulong Channel', 7.283, 134.245, 'checked', 8, 20, 'moderate', 'boat', 'drift'],
        'Sharks at the entrance, then a glide past a huge bank of lettuce coral.',
        'Fast on the flood. Nesting triggerfish bite.',
        ['Carcharhinus amblyrhynchos', 'Epinephelus polyphekadion', 'Balistoides viridescens'],
      ],
      [
        ['peleliu-express', 'Peleliu Express', 6.972, 134.22, 'approximate', 15, 35, 'hard', 'boat', 'wall', 'drift'],
        'A wall leading to the point where two ocean currents meet.',
        "Palau's strongest currents can carry a diver out to sea.",
        ['Carcharhinus amblyrhynchos', 'Lutjanus bohar', 'Caranx ignobilis'],
      ],
    ],
  },
  {
    country: 'FM',
    region: 'Chuuk Lagoon',
    sites: [
      [
        ['fujikawa-maru', 'Fujikawa Maru', 7.344, 151.885, 'checked', 9, 34, 'moderate', 'boat', 'wreck'],
        'An upright transport with fighter parts in her hold and coral on her bow gun.',
        'The structure is weakening, and munitions are live. A war grave.',
        ['Carcharhinus amblyrhynchos', 'Caranx melampygus', 'Heteractis magnifica'],
      ],
      [
        ['shinkoku-maru', 'Shinkoku Maru', 7.4, 151.779, 'checked', 12, 38, 'moderate', 'boat', 'wreck'],
        'A fleet tanker under a thick coat of soft coral and anemones.',
        'Deep and silty inside. A war grave.',
        ['Amphiprion perideraion', 'Platax teira', 'Carcharhinus amblyrhynchos'],
      ],
      [
        ['san-francisco-maru', 'San Francisco Maru', 7.365, 151.909, 'approximate', 42, 63, 'hard', 'boat', 'wreck'],
        'A freighter with three light tanks on deck and holds full of mines.',
        'A decompression dive for technical divers.',
        ['Gymnosarda unicolor', 'Carcharhinus amblyrhynchos'],
      ],
    ],
  },
  {
    country: 'FM',
    region: 'Yap',
    sites: [
      [
        ['miil-channel', "Mi'il Channel", 9.604, 138.127, 'checked', 9, 28, 'moderate', 'boat', 'drift'],
        'A lagoon pass where mantas court in winter.',
        'Visibility drops on the ebb.',
        ['Mobula alfredi', 'Carcharhinus amblyrhynchos'],
      ],
    ],
  },
  {
    country: 'GU',
    region: 'Guam',
    sites: [
      [
        ['blue-hole-guam', 'Blue Hole (Guam)', 13.436, 144.627, 'approximate', 18, 40, 'moderate', 'boat', 'sinkhole'],
        'A shaft in the reef with a window onto the wall near 38 m.',
        'Clear water hides the depth. The shaft goes on far below the exit.',
        ['Gymnosarda unicolor', 'Hemitaurichthys polylepis'],
      ],
    ],
  },
  {
    country: 'MP',
    region: 'Saipan',
    sites: [
      [
        ['grotto-saipan', 'The Grotto (Saipan)', 15.259, 145.823, 'approximate', 5, 30, 'moderate', 'shore', 'cave'],
        'A collapsed cavern with three blue exits to the sea.',
        'Over a hundred steps, and surge at the entry rock.',
        ['Triaenodon obesus', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'MH',
    region: 'Bikini Atoll',
    sites: [
      [
        ['saratoga', 'USS Saratoga', 11.582, 165.503, 'approximate', 18, 52, 'hard', 'boat', 'wreck'],
        'An aircraft carrier sunk by a nuclear test in 1946.',
        'Technical, collapsing and extremely remote.',
        ['Carcharhinus amblyrhynchos', 'Galeocerdo cuvier'],
      ],
    ],
  },
  {
    country: 'PG',
    region: 'Kimbe Bay',
    sites: [
      [
        ['inglis-shoal', 'Inglis Shoal', -5.3, 150.3, 'approximate', 11, 35, 'moderate', 'boat', 'pinnacle'],
        'A seamount crowned with anemones and circled by barracuda.',
        'Open water, far from a chamber.',
        ['Sphyraena qenie', 'Carcharhinus amblyrhynchos', 'Amphiprion percula'],
      ],
    ],
  },
  {
    country: 'SB',
    region: 'Guadalcanal',
    sites: [
      [
        ['bonegi-i', 'Bonegi I', -9.383, 159.873, 'approximate', 3, 40, 'moderate', 'shore', 'wreck'],
        'The transport Hirokawa Maru slopes from the beach into deep water, overgrown with coral.',
        'The stern lies below 50 m. Set a limit first.',
        ['Annella mollis', 'Heteroconger hassi', 'Macolor macularis'],
        ['Hirokawa Maru'],
      ],
    ],
  },
  {
    country: 'VU',
    region: 'Espiritu Santo',
    sites: [
      [
        ['president-coolidge', 'SS President Coolidge', -15.524, 167.235, 'checked', 20, 70, 'hard', 'shore', 'wreck'],
        'A liner turned troopship, mined in 1942 and reached by walking off the beach.',
        'Guided only. Most of the ship calls for decompression and wreck training.',
        ['Pterois volitans', 'Gymnothorax javanicus'],
      ],
      [
        ['million-dollar-point', 'Million Dollar Point', -15.526, 167.245, 'checked', 3, 35, 'easy', 'shore', 'wreck'],
        'A slope of bulldozers and trucks dumped at the end of the war.',
        'Sharp, unstable metal.',
        ['Pterois volitans', 'Cymbacephalus beauforti'],
      ],
    ],
  },
  {
    country: 'FJ',
    region: 'Taveuni',
    sites: [
      [
        ['great-white-wall', 'Great White Wall', -16.775, 179.925, 'approximate', 15, 35, 'moderate', 'boat', 'wall', 'drift'],
        'A tunnel opens onto a wall of white soft coral that blooms when the tide runs.',
        'Timed to the current. It is easy to sink too deep.',
        ['Pseudanthias pleurotaenia', 'Pseudanthias squamipinnis', 'Triaenodon obesus'],
      ],
      [
        ['rainbow-reef', 'Rainbow Reef', -16.76, 179.945, 'approximate', 5, 25, 'moderate', 'boat', 'reef', 'drift'],
        'Ridges of soft coral in every colour along the Somosomo Strait.',
        'Tidal currents build quickly.',
        ['Pseudanthias squamipinnis', 'Rhinomuraena quaesita', 'Pterocaesio tile'],
      ],
      [
        ['purple-wall-qamea', 'Purple Wall (Qamea)', -16.745, -179.735, 'approximate', 5, 30, 'moderate', 'boat', 'wall'],
        'A wall of purple soft coral and sea whips east of Taveuni.',
        'Dived in current. Carry a buoy.',
        ['Laticauda colubrina', 'Pseudanthias squamipinnis', 'Annella mollis'],
      ],
    ],
  },
  {
    country: 'FJ',
    region: 'Viti Levu and Lomaiviti',
    sites: [
      [
        ['shark-reef-beqa', 'Shark Reef (Beqa)', -18.301, 178.018, 'checked', 5, 30, 'moderate', 'boat', 'reef'],
        'A reserve where dozens of bull sharks attend a closely managed feed.',
        'Stay behind the wall, wear dark gloves and obey the guides.',
        ['Carcharhinus leucas', 'Nebrius ferrugineus', 'Negaprion acutidens'],
      ],
      [
        ['grand-central-station', 'Grand Central Station (Namena)', -17.075, 179.11, 'approximate', 15, 35, 'moderate', 'boat', 'wall', 'drift'],
        'A ledge at a reef pass with constant traffic of sharks and schooling fish.',
        'Best on the flood. Remote.',
        ['Carcharhinus amblyrhynchos', 'Caranx sexfasciatus', 'Gymnosarda unicolor'],
      ],
      [
        ['mellow-yellow', 'Mellow Yellow', -17.32, 178.53, 'approximate', 6, 28, 'moderate', 'boat', 'pinnacle'],
        'A Bligh Water pinnacle draped in golden soft coral.',
        'Strong current and a choppy crossing.',
        ['Pseudanthias squamipinnis', 'Oxycirrhites typus'],
      ],
    ],
  },
  {
    country: 'PF',
    region: 'Tuamotus',
    sites: [
      [
        ['tiputa-pass', 'Tiputa Pass', -14.97, -147.628, 'approximate', 10, 40, 'hard', 'boat', 'drift'],
        "Rangiroa's ocean gate, with resident dolphins and a carpet of grey sharks.",
        'Dive the incoming tide only. The outflow raises standing waves.',
        ['Tursiops truncatus', 'Carcharhinus amblyrhynchos', 'Sphyrna mokarran'],
      ],
      [
        ['fakarava-south-pass', 'Fakarava South Pass', -16.518, -145.462, 'approximate', 8, 30, 'moderate', 'boat', 'drift'],
        'Hundreds of grey sharks hang in a narrow pass where groupers spawn in midwinter.',
        'The current speeds up towards the lagoon.',
        ['Carcharhinus amblyrhynchos', 'Epinephelus polyphekadion', 'Cheilinus undulatus'],
      ],
      [
        ['garuae-pass', 'Garuae Pass', -16.08, -145.705, 'approximate', 15, 35, 'hard', 'boat', 'drift'],
        "Fakarava's wide northern pass, with a sheltered hollow packed with fish.",
        'Very strong current. Keep close to the guide.',
        ['Carcharhinus amblyrhynchos', 'Mobula alfredi', 'Priacanthus hamrur'],
      ],
    ],
  },
  {
    country: 'PF',
    region: 'Society Islands',
    sites: [
      [
        ['anau', 'Anau', -16.5, -151.705, 'approximate', 8, 25, 'easy', 'boat', 'reef'],
        "A cleaning station for mantas inside Bora Bora's lagoon.",
        'Hazy water and boat traffic.',
        ['Mobula alfredi', 'Aetobatus ocellatus'],
      ],
      [
        ['tiki-point', 'Tiki Point', -17.487, -149.912, 'approximate', 15, 25, 'easy', 'boat', 'reef'],
        "Moorea's outer slope, in clear water with several kinds of shark.",
        'Ocean swell at the ladder.',
        ['Negaprion acutidens', 'Carcharhinus melanopterus', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'US',
    region: 'Hawaii',
    sites: [
      [
        ['kona-manta-night', 'Kona Manta Night Dive', 19.737, -156.055, 'approximate', 8, 14, 'easy', 'boat', 'reef'],
        'Divers sit round a ring of lights while mantas loop through the plankton overhead.',
        'Stay on the bottom and never touch a ray. Surge is common.',
        ['Mobula alfredi', 'Gymnothorax undulatus'],
      ],
      [
        ['molokini-crater', 'Molokini Crater', 20.634, -156.497, 'checked', 5, 30, 'easy', 'boat', 'reef', 'wall'],
        'A drowned crescent of volcano, calm inside and sheer on the back wall.',
        'The back wall is an advanced drift. Many boats.',
        ['Triaenodon obesus', 'Zebrasoma flavescens', 'Rhinecanthus rectangulus'],
      ],
      [
        ['lanai-cathedrals', 'Lanai Cathedrals', 20.733, -156.922, 'approximate', 10, 20, 'moderate', 'boat', 'cave'],
        'Lava chambers lit through holes in the roof.',
        'Surge funnels through the exits.',
        ['Chaetodon miliaris', 'Gymnothorax meleagris', 'Stenella longirostris'],
      ],
      [
        ['sea-tiger', 'Sea Tiger', 21.282, -157.859, 'approximate', 24, 37, 'moderate', 'boat', 'wreck'],
        'A former smuggling ship sunk for divers off Honolulu.',
        'Deep with a square profile. Use the mooring line.',
        ['Chelonia mydas', 'Aetobatus ocellatus', 'Triaenodon obesus'],
      ],
    ],
  },
];
