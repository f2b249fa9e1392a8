import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const CARIBBEAN: Area[] = [
  {
    country: 'MX',
    region: 'Cozumel and Cancún',
    sites: [
      [
        ['palancar-reef', 'Palancar Reef', 20.335, -87.027, 'approximate', 10, 30, 'easy', 'boat', 'reef', 'drift'],
        "Towers and canyons of coral along Cozumel's drop-off, taken at the current's pace.",
        'Boats follow the bubbles. Surface under a buoy.',
        ['Eretmochelys imbricata', 'Holacanthus ciliaris', 'Aetobatus narinari'],
      ],
      [
        ['santa-rosa-wall', 'Santa Rosa Wall', 20.377, -87.029, 'approximate', 15, 35, 'moderate', 'boat', 'wall', 'drift'],
        'A steep wall with big sponges and tunnels through its lip.',
        'Fast current that sometimes runs down.',
        ['Mycteroperca bonaci', 'Xestospongia muta', 'Eretmochelys imbricata'],
      ],
      [
        ['columbia-deep', 'Columbia Deep', 20.318, -87.026, 'approximate', 18, 35, 'moderate', 'boat', 'wall', 'drift'],
        'Huge coral pillars standing on the edge of the blue.',
        'Clear water hides the depth.',
        ['Aetobatus narinari', 'Ginglymostoma cirratum', 'Chelonia mydas'],
      ],
      [
        ['paradise-reef', 'Paradise Reef', 20.472, -86.982, 'approximate', 8, 14, 'easy', 'boat', 'reef', 'drift'],
        'Low ridges near town, a favourite night dive.',
        'Cruise ships dock close by.',
        ['Sanopus splendidus', 'Octopus briareus', 'Panulirus argus'],
        ['Paraiso Reef'],
      ],
      [
        ['musa-manchones', 'MUSA Manchones', 21.201, -86.725, 'checked', 8, 10, 'easy', 'boat', 'reef'],
        'Hundreds of life-size statues slowly turning into reef.',
        'Heavy boat traffic.',
        ['Pomacanthus arcuatus', 'Haemulon flavolineatum', 'Sphyraena barracuda'],
      ],
    ],
  },
  {
    country: 'MX',
    region: 'Yucatán cenotes',
    sites: [
      [
        ['dos-ojos', 'Dos Ojos', 20.325, -87.391, 'approximate', 3, 10, 'moderate', 'shore', 'cave'],
        'Two linked sinkholes with cavern lines among columns, in water as clear as air.',
        'Stay on the line with a cave guide, and never pass a warning sign.',
        [],
      ],
      [
        ['pit', 'The Pit', 20.323, -87.41, 'approximate', 10, 40, 'hard', 'shore', 'sinkhole'],
        'Sunbeams fall through a deep chamber onto a cloud of sulphide.',
        'Overhead, and far deeper than the dive. Go with a cave guide.',
        [],
      ],
      [
        ['angelita', 'Angelita', 20.137, -87.578, 'approximate', 10, 40, 'hard', 'shore', 'sinkhole'],
        'Dead trees rise from a cloud at 30 m that looks like a river.',
        'No visibility in the cloud, darkness below, and narcosis.',
        [],
      ],
    ],
  },
  {
    country: 'BZ',
    region: 'Belize atolls',
    sites: [
      [
        ['great-blue-hole', 'Great Blue Hole', 17.316, -87.535, 'checked', 5, 40, 'hard', 'boat', 'sinkhole'],
        'A round sinkhole some 300 m across, with giant stalactites under a ledge at 40 m.',
        'A short, deep dive with no floor. Narcosis is likely.',
        ['Carcharhinus perezii', 'Scarus coelestinus'],
      ],
      [
        ['half-moon-caye', 'Half Moon Caye Wall', 17.208, -87.536, 'checked', 9, 30, 'easy', 'boat', 'wall'],
        'A field of garden eels, then tunnels through the reef onto the wall.',
        'Watch your depth past the lip.',
        ['Heteroconger longissimus', 'Carcharhinus perezii', 'Hypanus americanus'],
        ['Half Moon Wall'],
      ],
      [
        ['elbow-turneffe', 'The Elbow (Turneffe)', 17.157, -87.905, 'approximate', 18, 30, 'moderate', 'boat', 'drift'],
        "Currents meet at the atoll's southern tip and gather big schools.",
        'Rough at the surface and mostly in mid water.',
        ['Caranx latus', 'Lutjanus cyanopterus', 'Trachinotus falcatus'],
      ],
      [
        ['hol-chan', 'Hol Chan', 17.863, -87.977, 'checked', 3, 9, 'easy', 'boat', 'reef'],
        'A protected cut in the barrier reef, full of unafraid fish.',
        'The tide runs hard through the cut.',
        ['Ginglymostoma cirratum', 'Gymnothorax funebris', 'Lutjanus apodus'],
      ],
    ],
  },
  {
    country: 'HN',
    region: 'Bay Islands',
    sites: [
      [
        ['marys-place', "Mary's Place", 16.338, -86.47, 'approximate', 8, 28, 'moderate', 'boat', 'wall'],
        "A narrow fissure in Roatán's reef, hung with black coral.",
        'Single file, with careful fins.',
        ['Hippocampus reidi', 'Maguimithrax spinosissimus', 'Clepticus parrae'],
      ],
      [
        ['el-aguila', 'El Aguila', 16.335, -86.575, 'approximate', 22, 33, 'moderate', 'boat', 'wreck'],
        'A freighter broken in three by a hurricane, beside a shallow wall.',
        'Deep. Finish on the wall.',
        ['Mycteroperca bonaci', 'Gymnothorax funebris', 'Heteroconger longissimus'],
      ],
      [
        ['black-hills-utila', 'Black Hills (Utila)', 16.085, -86.855, 'approximate', 10, 35, 'moderate', 'boat', 'pinnacle'],
        "An offshore mound that draws Utila's largest schools.",
        'Open water with current.',
        ['Caranx latus', 'Chaetodipterus faber', 'Eretmochelys imbricata'],
      ],
    ],
  },
  {
    country: 'KY',
    region: 'Cayman Islands',
    sites: [
      [
        ['bloody-bay-wall', 'Bloody Bay Wall', 19.68, -80.09, 'approximate', 6, 30, 'easy', 'boat', 'wall'],
        "Little Cayman's wall begins in the shallows and drops dead straight.",
        'There is no bottom. Watch your gauge.',
        ['Epinephelus striatus', 'Aplysina fistularis', 'Eretmochelys imbricata'],
        ['Great Wall West'],
      ],
      [
        ['kittiwake', 'USS Kittiwake', 19.362, -81.401, 'checked', 5, 22, 'easy', 'boat', 'wreck'],
        'A submarine rescue ship opened up for divers and since tipped over by a storm.',
        'The lower decks need wreck training.',
        ['Caranx latus', 'Heteroconger longissimus', 'Hypanus americanus'],
      ],
      [
        ['stingray-city', 'Stingray City', 19.385, -81.325, 'approximate', 3, 5, 'easy', 'boat', 'reef'],
        'Tame stingrays crowd round divers on shallow sand.',
        'Never lift a ray or kneel on one.',
        ['Hypanus americanus', 'Ocyurus chrysurus'],
      ],
      [
        ['captain-keith-tibbetts', 'MV Captain Keith Tibbetts', 19.695, -79.884, 'checked', 9, 30, 'easy', 'boat', 'wreck'],
        'A Soviet-built frigate off Cayman Brac, with her guns in place.',
        'The middle has collapsed into sharp debris.',
        ['Aplysina fistularis', 'Sphyraena barracuda'],
      ],
    ],
  },
  {
    country: 'BQ',
    region: 'Bonaire',
    sites: [
      [
        ['hilma-hooker', 'Hilma Hooker', 12.104, -68.289, 'checked', 18, 30, 'moderate', 'shore', 'wreck'],
        'A freighter seized with drugs aboard, lying on her side between two reefs.',
        'Deep for a shore dive, and not prepared for entry.',
        ['Megalops atlanticus', 'Ocyurus chrysurus'],
      ],
      [
        ['1000-steps', '1000 Steps', 12.211, -68.322, 'checked', 6, 30, 'easy', 'shore', 'reef'],
        'A limestone staircase leads to tiers of star coral.',
        'The climb back is hard work after a dive.',
        ['Chelonia mydas', 'Sparisoma viride', 'Azurina cyanea'],
      ],
      [
        ['salt-pier', 'Salt Pier', 12.083, -68.283, 'checked', 5, 18, 'easy', 'shore', 'pier'],
        'Sponge-covered pillars with fish schooling in their shade.',
        'Closed when a ship is in.',
        ['Chelonia mydas', 'Lutjanus apodus', 'Sepioteuthis sepioidea'],
      ],
      [
        ['karpata', 'Karpata', 12.219, -68.352, 'checked', 6, 30, 'moderate', 'shore', 'reef'],
        'Steep buttresses with old anchors grown into them.',
        'Waves make the entry tricky.',
        ['Eretmochelys imbricata', 'Pomacanthus paru', 'Gorgonia ventalina'],
      ],
    ],
  },
  {
    country: 'BQ',
    region: 'Saba',
    sites: [
      [
        ['third-encounter', 'Third Encounter', 17.64, -63.28, 'approximate', 27, 35, 'hard', 'boat', 'pinnacle'],
        'A deep seamount with a slender needle standing off in the blue.',
        'Short bottom time and open-water stops.',
        ['Carcharhinus perezii', 'Epinephelus striatus', 'Caranx lugubris'],
      ],
    ],
  },
  {
    country: 'CW',
    region: 'Curaçao',
    sites: [
      [
        ['mushroom-forest', 'Mushroom Forest', 12.302, -69.154, 'checked', 10, 20, 'easy', 'boat', 'reef'],
        'Star corals worn at the base into a field of giant mushrooms.',
        'Easy to lose your way. Take a compass.',
        ['Equetus punctatus', 'Gymnothorax moringa', 'Lactophrys triqueter'],
      ],
      [
        ['superior-producer', 'Superior Producer', 12.104, -68.947, 'checked', 24, 33, 'moderate', 'shore', 'wreck'],
        'An overloaded coaster, upright by the harbour and orange with cup coral.',
        'Closed when cruise ships dock. Rough entry.',
        ['Tubastraea coccinea', 'Megalops atlanticus', 'Sphyraena barracuda'],
      ],
    ],
  },
  {
    country: 'AW',
    region: 'Aruba',
    sites: [
      [
        ['antilla', 'Antilla', 12.602, -70.058, 'checked', 5, 18, 'easy', 'boat', 'wreck'],
        'A large German freighter scuttled in 1940 in shallow water.',
        'Unstable plates and many snorkel boats.',
        ['Pomacanthus paru', 'Aplysina fistularis', 'Gymnothorax funebris'],
      ],
    ],
  },
  {
    country: 'VG',
    region: 'British Virgin Islands',
    sites: [
      [
        ['rhone', 'RMS Rhone', 18.369, -64.535, 'checked', 6, 25, 'moderate', 'boat', 'wreck'],
        'A mail steamer wrecked by a hurricane in 1867, with an open bow and a huge propeller.',
        'Current can be strong.',
        ['Tubastraea coccinea', 'Myripristis jacobus', 'Gymnothorax funebris'],
      ],
      [
        ['indians', 'The Indians', 18.332, -64.629, 'approximate', 3, 15, 'easy', 'boat', 'pinnacle'],
        'Four rock spires with canyons and a short tunnel.',
        'Dinghies overhead.',
        ['Acanthurus coeruleus', 'Clepticus parrae', 'Abudefduf saxatilis'],
      ],
    ],
  },
  {
    country: 'VI',
    region: 'St Croix',
    sites: [
      [
        ['frederiksted-pier', 'Frederiksted Pier', 17.714, -64.887, 'approximate', 5, 15, 'easy', 'shore', 'pier'],
        'Long rows of sponge-coated piles, at their best by night.',
        'Closed when a ship is in.',
        ['Hippocampus reidi', 'Antennarius multiocellatus', 'Octopus briareus'],
      ],
    ],
  },
  {
    country: 'BS',
    region: 'Bahamas',
    sites: [
      [
        ['tiger-beach', 'Tiger Beach', 26.865, -79.04, 'approximate', 6, 12, 'moderate', 'boat', 'reef'],
        'A shallow sand flat where tiger sharks come to bait.',
        'Keep every tiger shark in view and follow the briefing.',
        ['Galeocerdo cuvier', 'Negaprion brevirostris', 'Carcharhinus perezii'],
      ],
      [
        ['bimini-hammerhead-site', 'Bimini Hammerhead Site', 25.7, -79.312, 'approximate', 6, 12, 'moderate', 'boat', 'reef'],
        'Great hammerheads cruise over white sand in winter.',
        'A baited dive, often in current.',
        ['Sphyrna mokarran', 'Ginglymostoma cirratum', 'Carcharhinus leucas'],
      ],
      [
        ['ray-of-hope', 'Ray of Hope', 24.995, -77.545, 'approximate', 12, 20, 'easy', 'boat', 'wreck'],
        'An upright freighter off Nassau, circled by reef sharks.',
        'Sharks are fed nearby. Keep your hands in.',
        ['Carcharhinus perezii', 'Epinephelus striatus'],
      ],
    ],
  },
  {
    country: 'TC',
    region: 'Turks and Caicos',
    sites: [
      [
        ['northwest-point', 'Northwest Point', 21.85, -72.345, 'approximate', 12, 35, 'moderate', 'boat', 'wall'],
        'Chimneys and undercuts along the Providenciales wall.',
        'Very deep water beyond the edge.',
        ['Carcharhinus perezii', 'Aetobatus narinari', 'Epinephelus striatus'],
      ],
    ],
  },
  {
    country: 'CU',
    region: 'Jardines de la Reina',
    sites: [
      [
        ['pipin', 'Pipín', 20.83, -78.98, 'approximate', 15, 28, 'moderate', 'boat', 'reef'],
        'Coral canyons in a remote reserve, with silky sharks under the boat.',
        'Sharks are close at the safety stop. Far from help.',
        ['Carcharhinus falciformis', 'Carcharhinus perezii', 'Megalops atlanticus'],
      ],
    ],
  },
  {
    country: 'DM',
    region: 'Dominica',
    sites: [
      [
        ['champagne-reef', 'Champagne Reef', 15.245, -61.374, 'approximate', 3, 22, 'easy', 'shore', 'reef'],
        'Volcanic gas streams up through the rocks in warm strings of bubbles.',
        'Some vents are hot.',
        ['Hippocampus reidi', 'Dactylopterus volitans', 'Sepioteuthis sepioidea'],
      ],
    ],
  },
  {
    country: 'LC',
    region: 'Saint Lucia',
    sites: [
      [
        ['supermans-flight', "Superman's Flight", 13.835, -61.07, 'approximate', 6, 25, 'moderate', 'boat', 'drift'],
        'A drift along the foot of Petit Piton, past sponges and sea whips.',
        'Current can be fast.',
        ['Xestospongia muta', 'Clepticus parrae'],
      ],
    ],
  },
  {
    country: 'GD',
    region: 'Grenada',
    sites: [
      [
        ['bianca-c', 'Bianca C', 12.015, -61.797, 'approximate', 30, 50, 'hard', 'boat', 'wreck'],
        'A liner that burned and sank in 1961, with her swimming pool near 38 m.',
        'Deep, with current and a free descent.',
        ['Aetobatus narinari', 'Sphyraena barracuda', 'Caranx latus'],
      ],
      [
        ['molinere-sculpture-park', 'Molinere Sculpture Park', 12.083, -61.763, 'approximate', 4, 10, 'easy', 'boat', 'reef'],
        'Rings of figures standing in sandy gullies.',
        'Snorkel boats overhead.',
        ['Abudefduf saxatilis', 'Opistognathus aurifrons'],
      ],
    ],
  },
  {
    country: 'BB',
    region: 'Barbados',
    sites: [
      [
        ['carlisle-bay', 'Carlisle Bay', 13.086, -59.612, 'checked', 4, 17, 'easy', 'boat', 'wreck'],
        'Half a dozen small wrecks within one easy swim.',
        'Catamarans and jet skis.',
        ['Chelonia mydas', 'Hippocampus reidi', 'Myripristis jacobus'],
      ],
    ],
  },
  {
    country: 'TT',
    region: 'Tobago',
    sites: [
      [
        ['kelleston-drain', 'Kelleston Drain', 11.288, -60.503, 'approximate', 9, 20, 'moderate', 'boat', 'drift'],
        'A drift off Speyside that ends at an enormous brain coral.',
        'Strong, shifting current.',
        ['Ginglymostoma cirratum', 'Holacanthus ciliaris', 'Xestospongia muta'],
      ],
    ],
  },
];
