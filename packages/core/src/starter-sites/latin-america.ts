import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const LATIN_AMERICA: Area[] = [
  {
    country: 'MX',
    region: 'Revillagigedo Islands',
    sites: [
      [
        ['roca-partida', 'Roca Partida', 18.998, -112.066, 'approximate', 10, 40, 'hard', 'boat', 'pinnacle'],
        'A lone spike in the open Pacific, with whitetips heaped on its ledges.',
        'Swell, vertical currents and no bottom, a day from any help.',
        ['Triaenodon obesus', 'Carcharhinus galapagensis', 'Carcharhinus albimarginatus', 'Thunnus albacares'],
      ],
      [
        ['el-boiler', 'El Boiler', 19.33, -110.817, 'approximate', 6, 35, 'moderate', 'boat', 'pinnacle'],
        'A stepped rock off San Benedicto where giant mantas seek out divers.',
        'Heavy surge near the top.',
        ['Mobula birostris', 'Holacanthus clarionensis', 'Tursiops truncatus'],
      ],
      [
        ['cabo-pearce', 'Cabo Pearce', 18.777, -110.905, 'approximate', 10, 35, 'hard', 'boat', 'reef'],
        'A lava finger off Socorro, with dolphins, mantas and hammerheads at its tip.',
        'Strong current across the ridge.',
        ['Mobula birostris', 'Tursiops truncatus', 'Sphyrna lewini'],
      ],
    ],
  },
  {
    country: 'MX',
    region: 'Sea of Cortez',
    sites: [
      [
        ['los-islotes', 'Los Islotes', 24.599, -110.402, 'approximate', 3, 20, 'easy', 'boat', 'reef'],
        'A rookery whose young sea lions tug at fins.',
        'Keep away from the bulls. Closed in the breeding season.',
        ['Zalophus californianus', 'Holacanthus passer'],
      ],
      [
        ['cabo-pulmo', 'Cabo Pulmo', 23.445, -109.41, 'approximate', 10, 22, 'moderate', 'boat', 'reef'],
        'A recovered reef with a towering school of jacks.',
        'Drift diving with a park guide.',
        ['Caranx sexfasciatus', 'Carcharhinus leucas', 'Mycteroperca rosacea'],
      ],
    ],
  },
  {
    country: 'CR',
    region: 'Cocos Island',
    sites: [
      [
        ['bajo-alcyone', 'Bajo Alcyone', 5.51, -87.03, 'approximate', 25, 37, 'hard', 'boat', 'pinnacle'],
        'A seamount over which hammerheads pass in walls.',
        'Deep, with strong current, a day and a half from the mainland.',
        ['Sphyrna lewini', 'Taeniurops meyeni', 'Johnrandallia nigrirostris'],
      ],
      [
        ['dirty-rock', 'Dirty Rock', 5.55, -87.08, 'approximate', 10, 35, 'hard', 'boat', 'pinnacle'],
        'Boulders and spires with cleaning stations and a great school of jacks.',
        'Surge and current. Carry a locator.',
        ['Sphyrna lewini', 'Caranx sexfasciatus', 'Taeniurops meyeni'],
        ['Roca Sucia'],
      ],
      [
        ['manuelita', 'Manuelita', 5.56, -87.05, 'approximate', 8, 35, 'moderate', 'boat', 'reef'],
        'An islet with a calm coral garden inside and a shark slope outside.',
        'Tiger sharks patrol here. Stay together and leave the surface quickly.',
        ['Triaenodon obesus', 'Galeocerdo cuvier', 'Sphyrna lewini'],
      ],
    ],
  },
  {
    country: 'CR',
    region: 'Pacific Costa Rica',
    sites: [
      [
        ['bajo-del-diablo', 'Bajo del Diablo', 8.705, -83.915, 'approximate', 6, 25, 'moderate', 'boat', 'pinnacle'],
        'Volcanic peaks and canyons off Caño Island.',
        'Surge and sharp thermoclines.',
        ['Mobula birostris', 'Triaenodon obesus', 'Holacanthus passer'],
      ],
    ],
  },
  {
    country: 'CO',
    region: 'Malpelo',
    sites: [
      [
        ['la-nevera', 'La Nevera', 4, -81.61, 'approximate', 15, 35, 'hard', 'boat', 'wall'],
        'A rock slope named for its cold water, where hammerheads come in to be cleaned.',
        'Strong currents and extreme isolation. Carry a locator.',
        ['Sphyrna lewini', 'Carcharhinus galapagensis', 'Johnrandallia nigrirostris'],
      ],
    ],
  },
  {
    country: 'EC',
    region: 'Galápagos',
    sites: [
      [
        ['darwins-arch', "Darwin's Arch", 1.67, -91.99, 'approximate', 10, 30, 'hard', 'boat', 'reef'],
        'A ledge under the fallen arch, facing a stream of hammerheads and huge whale sharks.',
        'Powerful current and swell. Carry a locator.',
        ['Rhincodon typus', 'Sphyrna lewini', 'Carcharhinus falciformis'],
        ['Arco Darwin'],
      ],
      [
        ['shark-bay-wolf', 'Shark Bay (Wolf)', 1.383, -91.811, 'approximate', 10, 30, 'hard', 'boat', 'reef'],
        "A boulder slope where sharks and eagle rays pass at arm's length.",
        'Surge over barnacles. Wear gloves.',
        ['Sphyrna lewini', 'Carcharhinus galapagensis', 'Aetobatus ocellatus'],
      ],
      [
        ['gordon-rocks', 'Gordon Rocks', -0.567, -90.143, 'checked', 10, 32, 'hard', 'boat', 'pinnacle'],
        'An eroded crater that offers hammerheads on a day trip.',
        'Swirling and downward currents.',
        ['Sphyrna lewini', 'Zalophus wollebaeki', 'Chelonia mydas'],
      ],
      [
        ['kicker-rock', 'Kicker Rock', -0.778, -89.519, 'approximate', 10, 28, 'moderate', 'boat', 'wall'],
        'A split tower of tuff with sharks in the channel between.',
        'Cool water and current in the gap.',
        ['Carcharhinus galapagensis', 'Zalophus wollebaeki', 'Chelonia mydas'],
      ],
      [
        ['punta-vicente-roca', 'Punta Vicente Roca', -0.05, -91.56, 'approximate', 10, 30, 'moderate', 'boat', 'wall'],
        'A cold wall with a sunfish cleaning station.',
        'Water can fall to 14 °C.',
        ['Mola alexandrini', 'Ogcocephalus darwini', 'Hippocampus ingens'],
      ],
      [
        ['cabo-douglas', 'Cabo Douglas', -0.302, -91.652, 'approximate', 3, 18, 'moderate', 'boat', 'reef'],
        'Marine iguanas graze the shallow rocks around midday.',
        'Cold, with strong surge.',
        ['Amblyrhynchus cristatus', 'Ogcocephalus darwini', 'Zalophus wollebaeki'],
      ],
    ],
  },
  {
    country: 'BR',
    region: 'Fernando de Noronha',
    sites: [
      [
        ['corveta-ipiranga', 'Corveta Ipiranga', -3.8, -32.44, 'approximate', 52, 62, 'hard', 'boat', 'wreck'],
        'A navy corvette, upright and intact in very clear water.',
        'A trimix dive.',
        ['Mycteroperca bonaci', 'Caranx latus'],
      ],
      [
        ['pedras-secas', 'Pedras Secas', -3.85, -32.378, 'approximate', 10, 17, 'moderate', 'boat', 'reef'],
        'Sponge-lined arches and tunnels on the windward side.',
        'Strong surge.',
        ['Ginglymostoma cirratum', 'Eretmochelys imbricata', 'Hypanus americanus'],
      ],
    ],
  },
  {
    country: 'AR',
    region: 'Patagonia',
    sites: [
      [
        ['punta-loma', 'Punta Loma', -42.815, -64.89, 'approximate', 3, 8, 'easy', 'boat', 'reef'],
        'A shallow visit to a curious sea lion colony.',
        'Cold water. Let the animals come to you.',
        ['Otaria byronia'],
      ],
    ],
  },
];
