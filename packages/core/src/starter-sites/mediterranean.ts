import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const MEDITERRANEAN: Area[] = [
  {
    country: 'MT',
    region: 'Malta and Gozo',
    sites: [
      [
        ['blue-hole-gozo', 'Blue Hole (Gozo)', 36.053, 14.188, 'checked', 5, 30, 'moderate', 'shore', 'sinkhole', 'wall'],
        'A rock pool that opens through an arch onto the remains of the Azure Window.',
        'A rough walk in, and no way out in a swell.',
        ['Epinephelus marginatus', 'Sparisoma cretense', 'Sarpa salpa'],
      ],
      [
        ['inland-sea', 'Inland Sea', 36.054, 14.191, 'approximate', 3, 26, 'moderate', 'shore', 'cave'],
        'A tall tunnel runs from a lagoon through the cliff into deep blue.',
        'Boats use the tunnel. Stay deep and to the side.',
        ['Apogon imberbis', 'Sphyraena viridensis'],
      ],
      [
        ['um-el-faroud', 'Um El Faroud', 35.819, 14.449, 'approximate', 18, 36, 'moderate', 'shore', 'wreck'],
        'A large tanker scuttled off Wied iż-Żurrieq.',
        'A long swim each way. Keep gas for the return.',
        ['Sphyraena viridensis', 'Seriola dumerili', 'Diplodus vulgaris'],
      ],
      [
        ['p29-patrol-boat', 'P29 Patrol Boat', 35.988, 14.326, 'approximate', 18, 37, 'moderate', 'shore', 'wreck'],
        'An upright patrol boat off the reef at Ċirkewwa.',
        'Deep, with current and ferries nearby.',
        ['Dentex dentex', 'Scorpaena scrofa'],
      ],
    ],
  },
  {
    country: 'CY',
    region: 'Cyprus',
    sites: [
      [
        ['zenobia', 'Zenobia', 34.897, 33.657, 'checked', 16, 42, 'moderate', 'boat', 'wreck'],
        'A ferry that capsized in 1980, with about a hundred lorries still aboard.',
        'Divers have died inside. Enter only with training.',
        ['Epinephelus marginatus', 'Seriola dumerili', 'Chelonia mydas'],
      ],
    ],
  },
  {
    country: 'ES',
    region: 'Mediterranean Spain',
    sites: [
      [
        ['medes-islands', 'Medes Islands', 42.047, 3.226, 'checked', 5, 35, 'easy', 'boat', 'reef', 'cave'],
        'Limestone islets with tunnels, red gorgonians and bold groupers.',
        'Bring a torch, and mind the summer boats.',
        ['Epinephelus marginatus', 'Paramuricea clavata', 'Myliobatis aquila'],
      ],
      [
        ['bajo-de-fuera', 'Bajo de Fuera', 37.664, -0.63, 'approximate', 5, 40, 'hard', 'boat', 'pinnacle', 'wreck'],
        'A reef off Cabo de Palos that has sunk several ships and teems with predators.',
        'Strong current. A permit and experience are required.',
        ['Epinephelus marginatus', 'Sphyraena viridensis', 'Dentex dentex'],
      ],
      [
        ['el-toro', 'El Toro', 39.462, 2.472, 'approximate', 5, 35, 'easy', 'boat', 'wall'],
        'A reserve islet off Mallorca with circling barracuda.',
        'Current at the point.',
        ['Sphyraena viridensis', 'Epinephelus marginatus', 'Muraena helena'],
      ],
    ],
  },
  {
    country: 'FR',
    region: 'Provence and Corsica',
    sites: [
      [
        ['la-gabiniere', 'La Gabinière', 42.988, 6.396, 'checked', 8, 40, 'moderate', 'boat', 'wall'],
        'An islet in the Port-Cros park, known for its many groupers.',
        'Often swept by current.',
        ['Epinephelus marginatus', 'Sciaena umbra', 'Paramuricea clavata'],
      ],
      [
        ['le-donator', 'Le Donator', 42.994, 6.278, 'approximate', 35, 51, 'hard', 'boat', 'wreck'],
        'A wine carrier mined in 1945, hidden under red and yellow gorgonians.',
        'A decompression dive in current.',
        ['Paramuricea clavata', 'Anthias anthias', 'Dentex dentex'],
        ['Prosper Schiaffino'],
      ],
      [
        ['merouville', 'Mérouville', 41.34, 9.275, 'approximate', 17, 35, 'moderate', 'boat', 'reef'],
        'Granite humps off the Lavezzi Islands with resident groupers.',
        'Wind and current funnel through the strait.',
        ['Epinephelus marginatus', 'Paramuricea clavata'],
      ],
    ],
  },
  {
    country: 'IT',
    region: 'Italy',
    sites: [
      [
        ['cristo-degli-abissi', 'Cristo degli Abissi', 44.314, 9.175, 'checked', 12, 18, 'easy', 'boat', 'reef'],
        'The original bronze Christ, placed off San Fruttuoso in 1954.',
        'Ferries enter the bay. Use the line.',
        ['Sarpa salpa', 'Epinephelus marginatus', 'Chromis chromis'],
      ],
      [
        ['haven', 'Haven', 44.372, 8.7, 'approximate', 33, 80, 'hard', 'boat', 'wreck'],
        'A supertanker that exploded off Genoa in 1991.',
        'Even the top is deep. The rest is for trimix divers.',
        ['Anthias anthias', 'Conger conger'],
      ],
      [
        ['secca-della-colombara', 'Secca della Colombara', 38.73, 13.18, 'approximate', 4, 40, 'moderate', 'boat', 'pinnacle'],
        'A volcanic shoal off Ustica with clear water and big fish.',
        'Exposed to current.',
        ['Sphyraena viridensis', 'Seriola dumerili', 'Epinephelus marginatus'],
      ],
      [
        ['grotta-di-nereo', 'Grotta di Nereo', 40.561, 8.16, 'approximate', 15, 33, 'hard', 'boat', 'cave'],
        'A vast system of sea tunnels under Capo Caccia, roofed with red coral.',
        'Long overhead stretches. Take a guide and torches.',
        ['Corallium rubrum', 'Palinurus elephas', 'Scyllarides latus'],
      ],
      [
        ['baia-sunken-city', 'Baia Sunken City', 40.82, 14.088, 'approximate', 3, 8, 'easy', 'boat', 'reef'],
        'Mosaics and streets of a Roman resort that sank with the land.',
        'Guided only. Keep fins off the floors.',
        ['Octopus vulgaris', 'Serranus scriba'],
      ],
    ],
  },
  {
    country: 'HR',
    region: 'Croatia',
    sites: [
      [
        ['baron-gautsch', 'Baron Gautsch', 44.94, 13.578, 'checked', 28, 40, 'hard', 'boat', 'wreck'],
        'An Austrian passenger steamer mined in 1914, upright with open decks.',
        'Deep, dim and netted. Licensed centres only.',
        ['Conger conger', 'Scorpaena scrofa', 'Homarus gammarus'],
      ],
      [
        ['premuda-cathedral', 'Premuda Cathedral', 44.314, 14.637, 'approximate', 8, 30, 'moderate', 'boat', 'cave'],
        'Linked chambers whose porous roof lets in shafts of light.',
        'Overhead. Bring a torch.',
        ['Peltodoris atromaculata', 'Corallium rubrum', 'Octopus vulgaris'],
        ['Katedrala'],
      ],
    ],
  },
  {
    country: 'GR',
    region: 'Greece',
    sites: [
      [
        ['peristera-shipwreck', 'Peristera Shipwreck', 39.185, 23.97, 'approximate', 22, 28, 'moderate', 'boat', 'wreck'],
        'A mound of thousands of wine jars from the fifth century BC.',
        'Guided only. Touch nothing.',
        ['Muraena helena', 'Serranus scriba'],
      ],
      [
        ['elephant-cave', 'Elephant Cave', 35.468, 24.245, 'approximate', 3, 12, 'moderate', 'boat', 'cave'],
        'A half-flooded Cretan cave with stalactites and fossil elephant bones.',
        'Overhead at the entrance. Bring a torch.',
        ['Apogon imberbis'],
      ],
    ],
  },
  {
    country: 'TR',
    region: 'Kaş',
    sites: [
      [
        ['kas-canyon', 'Kaş Canyon', 36.155, 29.625, 'approximate', 3, 40, 'moderate', 'boat', 'wall', 'wreck'],
        'A cleft between two walls that opens above a broken cotton freighter.',
        'The wreck lies at the limit of recreational depth.',
        ['Epinephelus marginatus', 'Caretta caretta', 'Pterois miles'],
      ],
    ],
  },
];
