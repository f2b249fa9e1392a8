import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const ATLANTIC_AND_NORTHERN_EUROPE: Area[] = [
  {
    country: 'ES',
    region: 'Canary Islands',
    sites: [
      [
        ['museo-atlantico', 'Museo Atlántico', 28.853, -13.812, 'approximate', 12, 15, 'easy', 'boat', 'reef'],
        'Crowds of concrete figures on the sand off Lanzarote.',
        'Guided only. Current at times.',
        ['Squatina squatina', 'Sphyraena viridensis'],
      ],
      [
        ['el-cabron', 'El Cabrón', 27.871, -15.385, 'approximate', 6, 30, 'moderate', 'shore', 'reef'],
        'Volcanic arches and ledges with dense schools, on Gran Canaria.',
        'A rocky entry in surge.',
        ['Squatina squatina', 'Gymnura altavela', 'Sparisoma cretense'],
      ],
      [
        ['el-bajon', 'El Bajón', 27.635, -17.989, 'approximate', 9, 40, 'hard', 'boat', 'pinnacle'],
        'A twin-peaked volcano with sheer sides off El Hierro.',
        'Strong current. Descend on the line.',
        ['Epinephelus marginatus', 'Seriola rivoliana', 'Thalassoma pavo'],
      ],
    ],
  },
  {
    country: 'PT',
    region: 'Azores and Madeira',
    sites: [
      [
        ['princess-alice-bank', 'Princess Alice Bank', 38, -29.3, 'approximate', 5, 35, 'hard', 'boat', 'pinnacle'],
        'An ocean seamount where devil rays circle divers on the anchor line.',
        'Three hours offshore, in current. Never let go of the line.',
        ['Mobula tarapacana', 'Acanthocybium solandri', 'Seriola rivoliana'],
      ],
      [
        ['formigas', 'Formigas', 37.272, -24.781, 'approximate', 10, 40, 'hard', 'boat', 'reef'],
        'Bare rocks in mid Atlantic with very clear water.',
        'Exposed and remote, with strong current.',
        ['Epinephelus marginatus', 'Mobula tarapacana', 'Sphyraena viridensis'],
      ],
      [
        ['garajau', 'Garajau', 32.637, -16.853, 'approximate', 12, 30, 'easy', 'shore', 'reef'],
        "Boulders in Madeira's reserve, home to huge, tame groupers.",
        'Swell on the slipway.',
        ['Epinephelus marginatus', 'Balistes capriscus', 'Thalassoma pavo'],
      ],
    ],
  },
  {
    country: 'GB',
    region: 'Scotland',
    sites: [
      [
        ['kronprinz-wilhelm', 'SMS Kronprinz Wilhelm', 58.894, -3.164, 'approximate', 12, 38, 'hard', 'boat', 'wreck'],
        'A battleship scuttled in Scapa Flow in 1919, upside down with her main guns beneath.',
        'Cold and dark. It is easy to stray under the hull unawares.',
        ['Metridium senile', 'Labrus bergylta', 'Cancer pagurus'],
      ],
      [
        ['coln', 'SMS Cöln', 58.898, -3.146, 'approximate', 22, 36, 'hard', 'boat', 'wreck'],
        "The most complete of Scapa Flow's light cruisers.",
        'Cold, deep and decaying.',
        ['Alcyonium digitatum', 'Pollachius virens', 'Conger conger'],
      ],
      [
        ['cathedral-rock-st', 'Cathedral Rock (St Abbs)', 55.898, -2.125, 'approximate', 5, 15, 'easy', 'shore', 'reef'],
        'A double arch lined with soft coral, just outside the harbour.',
        'Tide runs through the arch. Keep out of the fairway.',
        ['Labrus bergylta', 'Alcyonium digitatum', 'Anarhichas lupus'],
      ],
    ],
  },
  {
    country: 'GB',
    region: 'England',
    sites: [
      [
        ['farne-islands', 'Farne Islands', 55.64, -1.615, 'approximate', 5, 22, 'moderate', 'boat', 'reef'],
        'Kelp gullies where young grey seals nibble fins.',
        'Strong tides between the islands.',
        ['Halichoerus grypus', 'Homarus gammarus', 'Alcyonium digitatum'],
      ],
      [
        ['james-eagan-layne', 'James Eagan Layne', 50.327, -4.245, 'approximate', 8, 24, 'moderate', 'boat', 'wreck'],
        'A Liberty ship torpedoed in 1945, open to the light in Whitsand Bay.',
        'Collapsing plates, and surge in a south-westerly.',
        ['Trisopterus luscus', 'Metridium senile', 'Zeus faber'],
      ],
      [
        ['swanage-pier', 'Swanage Pier', 50.609, -1.949, 'approximate', 2, 5, 'easy', 'shore', 'pier'],
        'A shallow, sheltered dive among old piles.',
        'Stay under the pier, away from boats and anglers.',
        ['Parablennius gattorugine', 'Symphodus melops', 'Anemonia viridis'],
      ],
      [
        ['lundy', 'Lundy', 51.185, -4.655, 'approximate', 5, 30, 'moderate', 'boat', 'reef'],
        'Granite reefs with seals and sea fans in a no-take zone.',
        'Very large tides. Dive at slack.',
        ['Halichoerus grypus', 'Eunicella verrucosa', 'Corynactis viridis'],
      ],
      [
        ['stoney-cove', 'Stoney Cove', 52.542, -1.274, 'checked', 6, 36, 'easy', 'shore', 'quarry'],
        'A flooded quarry with shelves, boats and aircraft for training.',
        'The deep pit is cold all year.',
        ['Esox lucius', 'Perca fluviatilis', 'Rutilus rutilus'],
      ],
    ],
  },
  {
    country: 'IE',
    region: 'Ireland',
    sites: [
      [
        ['skellig-michael', 'Skellig Michael', 51.77, -10.538, 'approximate', 10, 40, 'hard', 'boat', 'wall'],
        'Atlantic cliffs that carry on under water in sheets of jewel anemones.',
        'Settled weather only.',
        ['Corynactis viridis', 'Halichoerus grypus', 'Pollachius pollachius'],
      ],
    ],
  },
  {
    country: 'IS',
    region: 'Iceland',
    sites: [
      [
        ['silfra', 'Silfra', 64.255, -21.117, 'checked', 2, 18, 'moderate', 'shore', 'spring'],
        'A rift between continental plates, filled with glacial water of astonishing clarity.',
        'About 2 °C. Drysuit experience is required.',
        ['Salvelinus alpinus'],
      ],
      [
        ['strytan', 'Strýtan', 65.826, -18.113, 'approximate', 15, 35, 'hard', 'boat', 'pinnacle'],
        'A tall mineral chimney venting hot fresh water into a fjord.',
        'Cold, with no floor in reach. The chimney is fragile.',
        ['Gadus morhua', 'Anarhichas lupus'],
      ],
    ],
  },
  {
    country: 'NO',
    region: 'Norway',
    sites: [
      [
        ['saltstraumen', 'Saltstraumen', 67.231, 14.616, 'approximate', 5, 30, 'hard', 'boat', 'wall', 'drift'],
        'Kelp and anemones in one of the strongest tidal streams on Earth.',
        'Whirlpools and down currents. Only at slack, with a local guide.',
        ['Anarhichas lupus', 'Pollachius virens', 'Gadus morhua'],
      ],
      [
        ['frankenwald', 'Frankenwald', 60.985, 5.01, 'approximate', 10, 40, 'hard', 'boat', 'wreck'],
        'A German freighter upright near the mouth of the Sognefjord.',
        'Cold and deep.',
        ['Metridium senile', 'Pollachius pollachius', 'Molva molva'],
      ],
    ],
  },
  {
    country: 'NL',
    region: 'Zeeland',
    sites: [
      [
        ['zeelandbrug', 'Zeelandbrug', 51.628, 3.913, 'checked', 3, 25, 'moderate', 'shore', 'reef'],
        'Bridge piers in the Oosterschelde where cuttlefish mate in May.',
        'Slack water only, in poor visibility.',
        ['Sepia officinalis', 'Homarus gammarus', 'Necora puber'],
      ],
    ],
  },
  {
    country: 'DE',
    region: 'Germany',
    sites: [
      [
        ['kreidesee-hemmoor', 'Kreidesee Hemmoor', 53.699, 9.128, 'approximate', 5, 60, 'moderate', 'shore', 'quarry'],
        'A clear chalk pit with its old loading works, a lorry and an aircraft.',
        'Cold and deep, with a record of accidents.',
        ['Oncorhynchus mykiss', 'Perca fluviatilis'],
      ],
    ],
  },
  {
    country: 'AT',
    region: 'Austrian lakes',
    sites: [
      [
        ['schwarze-brucke-attersee', 'Schwarze Brücke (Attersee)', 47.854, 13.557, 'checked', 5, 40, 'hard', 'shore', 'lake', 'wall'],
        'A dark, steep rock wall in a deep Alpine lake.',
        '4 °C at depth and no floor. Use cold-water regulators.',
        ['Esox lucius', 'Lota lota', 'Perca fluviatilis'],
      ],
    ],
  },
  {
    country: 'CH',
    region: 'Ticino',
    sites: [
      [
        ['verzasca', 'Verzasca', 46.26, 8.836, 'checked', 2, 10, 'hard', 'shore', 'river'],
        'Emerald river pools in polished, striped rock beneath a stone bridge.',
        'The current can kill. Dive only at low flow and never after rain.',
        ['Salmo trutta'],
        ['Ponte dei Salti'],
      ],
    ],
  },
];
