import type { Area } from './area.ts';

// biome-ignore format: keeps the facts of a site on one line
export const NORTH_AMERICA: Area[] = [
  {
    country: 'US',
    region: 'Florida',
    sites: [
      [
        ['spiegel-grove', 'USS Spiegel Grove', 25.067, -80.301, 'approximate', 18, 41, 'hard', 'boat', 'wreck'],
        'A 155 m landing ship off Key Largo, set upright by a hurricane.',
        'Strong current. Divers have died lost inside.',
        ['Epinephelus itajara', 'Sphyraena barracuda', 'Caranx latus'],
      ],
      [
        ['vandenberg', 'USNS Vandenberg', 24.45, -81.733, 'checked', 15, 43, 'hard', 'boat', 'wreck'],
        'A missile-tracking ship off Key West, with great dish antennas.',
        'Deep, with current. Keep to the mooring lines.',
        ['Epinephelus itajara', 'Sphyraena barracuda'],
        ['General Hoyt S. Vandenberg'],
      ],
      [
        ['molasses-reef', 'Molasses Reef', 25.01, -80.38, 'approximate', 3, 18, 'easy', 'boat', 'reef'],
        'Coral spurs and sand channels with plentiful protected fish.',
        'Heavy boat traffic.',
        ['Ginglymostoma cirratum', 'Haemulon sciurus', 'Lachnolaimus maximus'],
      ],
      [
        ['christ-of-the', 'Christ of the Abyss', 25.123, -80.297, 'approximate', 3, 8, 'easy', 'boat', 'reef'],
        'A bronze statue with raised arms among shallow coral.',
        'Fire coral grows on the statue.',
        ['Sphyraena barracuda', 'Diploria labyrinthiformis', 'Abudefduf saxatilis'],
      ],
      [
        ['blue-heron-bridge', 'Blue Heron Bridge', 26.783, -80.042, 'checked', 2, 7, 'easy', 'shore', 'muck'],
        'Sand and pilings in a lagoon, with a remarkable list of small oddities.',
        'Slack high tide only. Tow a flag and keep out of the channel.',
        ['Hippocampus erectus', 'Antennarius striatus', 'Dactylopterus volitans'],
        ['Phil Foster Park'],
      ],
      [
        ['oriskany', 'USS Oriskany', 30.043, -87.007, 'approximate', 26, 65, 'hard', 'boat', 'wreck'],
        'An aircraft carrier sunk as a reef off Pensacola.',
        'Only the tower is within recreational depth.',
        ['Seriola dumerili', 'Sphyraena barracuda'],
      ],
      [
        ['ginnie-springs', 'Ginnie Springs', 29.836, -82.7, 'checked', 3, 16, 'easy', 'shore', 'spring', 'cave'],
        'A clear spring with a roomy cavern, its cave closed by a grate.',
        "The neighbouring Devil's system is for cave divers only.",
        ['Micropterus salmoides', 'Lepomis macrochirus'],
      ],
    ],
  },
  {
    country: 'US',
    region: 'Atlantic and Gulf coasts',
    sites: [
      [
        ['u-352', 'U-352', 34.228, -76.565, 'checked', 27, 35, 'moderate', 'boat', 'wreck'],
        'A German submarine sunk off North Carolina in 1942.',
        'A war grave, far offshore and subject to current.',
        ['Seriola dumerili', 'Carcharias taurus'],
      ],
      [
        ['caribsea', 'Caribsea', 34.607, -76.314, 'approximate', 21, 27, 'moderate', 'boat', 'wreck'],
        'A torpedoed freighter where sand tigers hang in numbers.',
        'Visibility and current change by the hour.',
        ['Carcharias taurus', 'Chaetodipterus faber'],
      ],
      [
        ['flower-garden-banks', 'Flower Garden Banks', 27.91, -93.6, 'approximate', 18, 30, 'moderate', 'boat', 'reef'],
        'Dense boulder coral on salt domes far off Texas.',
        'Strong current, and many hours from shore.',
        ['Mobula birostris', 'Caretta caretta', 'Diploria labyrinthiformis'],
      ],
    ],
  },
  {
    country: 'US',
    region: 'California',
    sites: [
      [
        ['casino-point', 'Casino Point', 33.349, -118.325, 'checked', 5, 28, 'easy', 'shore', 'reef'],
        "Steps lead straight into a kelp forest in Catalina's dive park.",
        'Stay inside the buoys and carry a cutter.',
        ['Hypsypops rubicundus', 'Stereolepis gigas', 'Macrocystis pyrifera'],
        ['Avalon Dive Park'],
      ],
      [
        ['point-lobos', 'Point Lobos', 36.521, -121.94, 'approximate', 6, 30, 'moderate', 'shore', 'reef'],
        'Granite pinnacles and tall kelp outside Whalers Cove.',
        'Cold, with surge. Book ahead.',
        ['Phoca vitulina', 'Ophiodon elongatus', 'Enhydra lutris'],
      ],
      [
        ['monterey-breakwater', 'Monterey Breakwater', 36.61, -121.894, 'approximate', 3, 18, 'easy', 'shore', 'reef'],
        'A rock wall and sand flat with sea lions at the far end.',
        'Cold water, fishing line and boats.',
        ['Zalophus californianus', 'Scorpaenichthys marmoratus', 'Metridium farcimen'],
      ],
      [
        ['la-jolla-cove', 'La Jolla Cove', 32.851, -117.272, 'approximate', 3, 15, 'easy', 'shore', 'reef'],
        'Rock reefs and kelp beside a sea lion colony.',
        'Surf closes the cove. Watch for swimmers.',
        ['Zalophus californianus', 'Hypsypops rubicundus', 'Notorynchus cepedianus'],
      ],
      [
        ['anacapa-island', 'Anacapa Island', 34.012, -119.37, 'approximate', 5, 20, 'easy', 'boat', 'reef'],
        'Protected kelp beds and arches in the Channel Islands.',
        'Kelp can snag, and the current shifts.',
        ['Semicossyphus pulcher', 'Myliobatis californica', 'Flabellinopsis iodinea'],
      ],
    ],
  },
  {
    country: 'US',
    region: 'Puget Sound',
    sites: [
      [
        ['edmonds-underwater-park', 'Edmonds Underwater Park', 47.814, -122.385, 'checked', 5, 13, 'easy', 'shore', 'reef'],
        'Roped trails link sunken boats guarded by very large lingcod.',
        'Keep well clear of the ferry dock.',
        ['Ophiodon elongatus', 'Scorpaenichthys marmoratus', 'Metridium farcimen'],
      ],
    ],
  },
  {
    country: 'CA',
    region: 'British Columbia',
    sites: [
      [
        ['browning-wall', 'Browning Wall', 50.853, -127.645, 'approximate', 5, 35, 'hard', 'boat', 'wall'],
        'A cold wall with no bare rock, all anemones, sponges and pink soft coral.',
        'Slack water only, in a drysuit.',
        ['Enteroctopus dofleini', 'Metridium farcimen', 'Rhamphocottus richardsonii'],
      ],
      [
        ['whytecliff-park', 'Whytecliff Park', 49.371, -123.292, 'checked', 5, 30, 'easy', 'shore', 'wall'],
        "Vancouver's training bay, with walls on either side.",
        'Cold and dark, with current off the points.',
        ['Ophiodon elongatus', 'Phoca vitulina', 'Sebastes caurinus'],
      ],
      [
        ['race-rocks', 'Race Rocks', 48.299, -123.533, 'approximate', 6, 25, 'hard', 'boat', 'reef'],
        'Tide-swept islets where sea lions mob divers in autumn.',
        'Fierce current outside a brief slack.',
        ['Eumetopias jubatus', 'Hexagrammos decagrammus', 'Anarrhichthys ocellatus'],
      ],
    ],
  },
  {
    country: 'CA',
    region: 'Great Lakes and Atlantic Canada',
    sites: [
      [
        ['arabia-tobermory', 'Arabia (Tobermory)', 45.312, -81.674, 'checked', 30, 36, 'hard', 'boat', 'wreck', 'lake'],
        'A wooden barque from 1884, preserved down to her anchors and bowsprit.',
        'Near freezing at depth. Regulators can free-flow.',
        ['Lota lota'],
      ],
      [
        ['bell-island-wrecks', 'Bell Island Wrecks', 47.588, -52.968, 'checked', 18, 45, 'hard', 'boat', 'wreck'],
        'Four ore carriers torpedoed in 1942, upright and covered in anemones.',
        'Icy water and live ammunition.',
        ['Metridium senile', 'Cyclopterus lumpus', 'Gadus morhua'],
      ],
    ],
  },
  {
    country: 'BM',
    region: 'Bermuda',
    sites: [
      [
        ['mary-celestia', 'Mary Celestia', 32.24, -64.835, 'approximate', 12, 18, 'easy', 'boat', 'wreck'],
        'A blockade runner from 1864, with a paddle wheel still standing.',
        'Surge in a south swell. Remove nothing.',
        ['Scarus vetula', 'Kyphosus sectatrix'],
      ],
    ],
  },
];
