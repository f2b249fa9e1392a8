import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const ASIA: Area[] = [
  {
    country: 'MY',
    region: 'Sipadan and Mabul',
    sites: [
      [
        ['barracuda-point-sipadan', 'Barracuda Point (Sipadan)', 4.121, 118.632, 'approximate', 5, 35, 'moderate', 'boat', 'wall', 'drift'],
        'A wall that opens into a channel where barracuda wheel in their thousands.',
        'Do not follow the school off the reef: the current sinks there. A permit is needed.',
        ['Sphyraena qenie', 'Caranx sexfasciatus', 'Bolbometopon muricatum', 'Chelonia mydas'],
      ],
      [
        ['south-point-sipadan', 'South Point (Sipadan)', 4.104, 118.632, 'approximate', 15, 40, 'hard', 'boat', 'wall'],
        "A deep ledge facing open sea, Sipadan's best chance of hammerheads.",
        'Depth and current together. A permit is needed.',
        ['Carcharhinus amblyrhynchos', 'Sphyrna lewini', 'Triaenodon obesus'],
      ],
      [
        ['drop-off-sipadan', 'The Drop Off (Sipadan)', 4.118, 118.628, 'approximate', 3, 35, 'moderate', 'boat', 'wall'],
        'Steps from the beach the reef falls some 600 m, past the mouth of Turtle Cavern.',
        'The cavern needs cave training.',
        ['Chelonia mydas', 'Caranx sexfasciatus', 'Triaenodon obesus'],
      ],
      [
        ['seaventures-house-reef', 'Seaventures House Reef', 4.25, 118.633, 'approximate', 12, 18, 'easy', 'boat', 'muck'],
        'Scrap and pilings beneath a converted rig off Mabul.',
        'Current and sharp metal.',
        ['Cymbacephalus beauforti', 'Antennarius commerson', 'Gymnothorax javanicus'],
      ],
    ],
  },
  {
    country: 'MY',
    region: 'Perhentian Islands',
    sites: [
      [
        ['tokong-laut', 'Tokong Laut', 5.961, 102.655, 'checked', 5, 25, 'easy', 'boat', 'pinnacle'],
        'A cone of boulders with bamboo sharks tucked beneath them.',
        'Current at times. Closed in the north-east monsoon.',
        ['Chiloscyllium punctatum', 'Pomacanthus annularis', 'Gnathanodon speciosus'],
        ['Temple of the Sea'],
      ],
    ],
  },
  {
    country: 'TH',
    region: 'Similan and Surin Islands',
    sites: [
      [
        ['richelieu-rock', 'Richelieu Rock', 9.363, 98.022, 'checked', 5, 35, 'moderate', 'boat', 'pinnacle'],
        'A horseshoe of rock covered in purple soft coral and wrapped in glassfish.',
        'Crowded, with changing current. Use a buoy.',
        ['Rhincodon typus', 'Hippocampus comes', 'Hymenocera picta', 'Sepia pharaonis'],
      ],
      [
        ['koh-bon', 'Koh Bon', 8.828, 97.796, 'approximate', 8, 35, 'moderate', 'boat', 'wall'],
        'A limestone ridge stepping into deep water, with a manta cleaning station.',
        'Surge and current at the ridge.',
        ['Mobula birostris', 'Stegostoma tigrinum', 'Octopus cyanea'],
      ],
      [
        ['koh-tachai-pinnacle', 'Koh Tachai Pinnacle', 9.056, 97.812, 'checked', 12, 35, 'hard', 'boat', 'pinnacle'],
        'A dome of granite boulders where trevally and barracuda hunt.',
        'Strong current. Hold the mooring line.',
        ['Sphyraena qenie', 'Platax teira', 'Caranx melampygus'],
        ['The Dome'],
      ],
      [
        ['elephant-head-rock', 'Elephant Head Rock', 8.62, 97.641, 'checked', 5, 35, 'moderate', 'boat', 'pinnacle'],
        'House-sized boulders piled into arches and tunnels.',
        'Currents change direction between the rocks.',
        ['Triaenodon obesus', 'Caranx ignobilis', 'Nemateleotris magnifica'],
      ],
    ],
  },
  {
    country: 'TH',
    region: 'Phuket and Krabi',
    sites: [
      [
        ['hin-daeng', 'Hin Daeng', 7.152, 98.823, 'approximate', 3, 40, 'moderate', 'boat', 'wall', 'pinnacle'],
        'An open-sea rock with a wall of red soft coral.',
        'Deep and exposed, a long ride from shore.',
        ['Mobula birostris', 'Rhincodon typus', 'Gymnothorax javanicus'],
      ],
      [
        ['hin-muang', 'Hin Muang', 7.154, 98.82, 'approximate', 8, 40, 'hard', 'boat', 'wall', 'pinnacle'],
        'A submerged ridge carpeted in purple coral and anemones, above a very deep wall.',
        'Strong current and no shallow shelter.',
        ['Mobula birostris', 'Elagatis bipinnulata', 'Heteractis magnifica'],
      ],
      [
        ['king-cruiser', 'King Cruiser', 7.802, 98.643, 'checked', 16, 32, 'moderate', 'boat', 'wreck'],
        'A car ferry that sank in 1997, now swarming with snapper.',
        'The decks have collapsed. Do not enter, and watch for scorpionfish.',
        ['Scorpaenopsis oxycephala', 'Pterois miles', 'Sphyraena flavicauda'],
      ],
    ],
  },
  {
    country: 'TH',
    region: 'Gulf of Thailand',
    sites: [
      [
        ['sail-rock', 'Sail Rock', 9.946, 99.991, 'checked', 5, 35, 'moderate', 'boat', 'pinnacle'],
        'A lone rock with a vertical chimney, ringed by schooling fish.',
        'Many boats, and a murky layer at depth.',
        ['Rhincodon typus', 'Platax teira', 'Sphyraena qenie'],
      ],
      [
        ['chumphon-pinnacle', 'Chumphon Pinnacle', 10.172, 99.778, 'checked', 14, 35, 'moderate', 'boat', 'pinnacle'],
        'Granite spires off Koh Tao, topped with fields of anemones.',
        'It starts deep. Watch your gas and use the line.',
        ['Rhincodon typus', 'Amphiprion perideraion', 'Epinephelus malabaricus'],
      ],
    ],
  },
  {
    country: 'PH',
    region: 'Cebu',
    sites: [
      [
        ['monad-shoal', 'Monad Shoal', 11.313, 124.195, 'checked', 16, 30, 'moderate', 'boat', 'pinnacle'],
        'A sunken plateau off Malapascua, made famous by threshers and now visited by tiger sharks.',
        'Stay with the guide and near the reef.',
        ['Galeocerdo cuvier', 'Alopias pelagicus', 'Mobula mobular'],
      ],
      [
        ['kimud-shoal', 'Kimud Shoal', 11.23, 124.25, 'approximate', 12, 30, 'moderate', 'boat', 'pinnacle'],
        'A small seamount where thresher sharks come to be cleaned in the morning.',
        'Steep drops all round. No strobes or torches.',
        ['Alopias pelagicus', 'Sphyrna lewini'],
      ],
      [
        ['panagsama-sardine-run', 'Panagsama Sardine Run', 9.949, 123.365, 'approximate', 3, 25, 'easy', 'shore', 'wall'],
        "A vast shoal of sardines that stays all year along Moalboal's shore wall.",
        'Boats and freedivers overhead.',
        ['Chelonia mydas', 'Caranx melampygus'],
      ],
      [
        ['pescador-island', 'Pescador Island', 9.923, 123.344, 'approximate', 5, 35, 'moderate', 'boat', 'wall'],
        'An islet with walls on every side and an open-topped cavern.',
        'Current can be strong at the ends.',
        ['Antennarius commerson', 'Pseudanthias squamipinnis', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'PH',
    region: 'Bohol and Negros',
    sites: [
      [
        ['balicasag-black-forest', 'Balicasag Black Forest', 9.515, 123.689, 'approximate', 8, 35, 'moderate', 'boat', 'reef', 'drift'],
        'A slope of black coral below turtle pastures and a school of jacks.',
        'Changeable current and heavy boat traffic.',
        ['Chelonia mydas', 'Caranx sexfasciatus'],
        ['Black Forest'],
      ],
      [
        ['apo-island-coconut', 'Apo Island Coconut Point', 9.085, 123.27, 'checked', 8, 30, 'hard', 'boat', 'drift'],
        'A fast ride along the tip of a long-protected island.',
        'The current can turn down or out to sea.',
        ['Caranx sexfasciatus', 'Chelonia mydas', 'Laticauda colubrina'],
        ['Coconut Point'],
      ],
      [
        ['dauin-cars', 'Dauin Cars', 9.183, 123.266, 'checked', 5, 28, 'easy', 'shore', 'muck'],
        'Volcanic sand with a few sunken cars, noted for frogfish.',
        'Look before putting a finger down.',
        ['Antennarius pictus', 'Metasepia pfefferi', 'Solenostomus paradoxus'],
      ],
    ],
  },
  {
    country: 'PH',
    region: 'Palawan',
    sites: [
      [
        ['shark-airport-tubbataha', 'Shark Airport (Tubbataha)', 8.928, 120.01, 'approximate', 10, 30, 'moderate', 'boat', 'wall'],
        'A sandy shelf where whitetips park in rows, above a wall open to the Sulu Sea.',
        'Liveaboard only, many hours from help.',
        ['Triaenodon obesus', 'Carcharhinus amblyrhynchos', 'Rhincodon typus'],
      ],
      [
        ['irako', 'Irako', 11.968, 120.04, 'checked', 28, 43, 'hard', 'boat', 'wreck'],
        'A Japanese provisions ship sunk at Coron in 1944, upright and largely whole.',
        'Deep, dark and silty inside.',
        ['Pterois volitans', 'Platax teira', 'Caranx sexfasciatus'],
      ],
      [
        ['akitsushima', 'Akitsushima', 11.987, 119.973, 'checked', 22, 36, 'hard', 'boat', 'wreck'],
        'A seaplane tender on her side, her great crane lying on the sand.',
        'Tidal current. Enter only with wreck training.',
        ['Platax teira', 'Sphyraena flavicauda'],
      ],
      [
        ['barracuda-lake', 'Barracuda Lake', 11.957, 120.217, 'checked', 3, 35, 'moderate', 'boat', 'lake'],
        'A limestone lake whose layers of water change from warm to bath-hot.',
        'Water near 38 °C overheats a diver. Skip the wetsuit.',
        [],
      ],
    ],
  },
  {
    country: 'PH',
    region: 'Batangas and Mindoro',
    sites: [
      [
        ['secret-bay-anilao', 'Secret Bay (Anilao)', 13.687, 120.893, 'approximate', 3, 22, 'easy', 'boat', 'muck'],
        'A plain sand slope with warm vents and a long list of rare animals.',
        'Silts up easily.',
        ['Wunderpus photogenicus', 'Thaumoctopus mimicus', 'Eunice aphroditois'],
      ],
      [
        ['canyons-puerto-galera', 'Canyons (Puerto Galera)', 13.523, 120.995, 'approximate', 18, 30, 'hard', 'boat', 'drift'],
        'Three gullies in which to shelter from the current and watch the fish above.',
        'Ends in a blue-water ascent, sometimes in swirling water.',
        ['Plectorhinchus polytaenia', 'Caranx ignobilis', 'Xestospongia testudinaria'],
      ],
      [
        ['apo-reef', 'Apo Reef', 12.66, 120.42, 'approximate', 5, 40, 'moderate', 'boat', 'wall'],
        'A large offshore reef with clear water and shark-patrolled walls.',
        'Remote, with strong currents.',
        ['Carcharhinus amblyrhynchos', 'Triaenodon obesus', 'Cheilinus undulatus'],
      ],
    ],
  },
  {
    country: 'JP',
    region: 'Okinawa',
    sites: [
      [
        ['manta-scramble', 'Manta Scramble', 24.482, 124.113, 'approximate', 8, 18, 'easy', 'boat', 'reef'],
        'Coral mounds off Ishigaki that mantas circle in summer and autumn.',
        'Exposed to north winds. Stay off the tops of the mounds.',
        ['Mobula alfredi', 'Chelonia mydas'],
      ],
      [
        ['yonaguni-monument', 'Yonaguni Monument', 24.435, 123.011, 'approximate', 5, 25, 'hard', 'boat', 'reef'],
        'Sandstone terraces so regular that people argue over whether they were carved.',
        'Strong current and swell, with a drifting pick-up.',
        ['Chelonia mydas', 'Gymnosarda unicolor'],
      ],
      [
        ['blue-cave-cape', 'Blue Cave (Cape Maeda)', 26.442, 127.773, 'checked', 3, 20, 'easy', 'shore', 'cave'],
        'A short sea cave that glows blue from its entrance.',
        'The steps close in rough seas. Very crowded.',
        ['Platax teira', 'Amphiprion frenatus'],
      ],
    ],
  },
  {
    country: 'JP',
    region: 'Izu',
    sites: [
      [
        ['mikomoto', 'Mikomoto', 34.575, 138.942, 'approximate', 10, 30, 'hard', 'boat', 'drift'],
        'A lighthouse rock in the Kuroshio current, with schools of hammerheads in summer.',
        'Fast drifts near a shipping lane. Keep to the time limit and carry a buoy.',
        ['Sphyrna lewini', 'Seriola dumerili'],
      ],
    ],
  },
  {
    country: 'TW',
    region: 'Green Island',
    sites: [
      [
        ['shilang', 'Shilang', 22.655, 121.474, 'checked', 5, 30, 'easy', 'shore', 'reef'],
        'A walkway leads to clear water, soft coral and an underwater postbox.',
        'Current grows away from the shore.',
        ['Hippocampus bargibanti', 'Amphiprion clarkii', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'TL',
    region: 'Dili',
    sites: [
      [
        ['k41', 'K41', -8.478, 125.885, 'approximate', 5, 30, 'easy', 'shore', 'wall'],
        'A roadside entry to a small, densely grown wall.',
        'Current at the point. Ask locally about crocodiles.',
        ['Taenianotus triacanthus', 'Pseudanthias squamipinnis', 'Rhinomuraena quaesita'],
      ],
    ],
  },
];
