import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { DIVE_TAGS_TOPIC } from '@scuba-social/core/shared-dives';

/** Who may see a dive changes with friendships, and who is on it with tags. */
export const diveMeta = { live: [PEOPLE_TOPIC, DIVE_TAGS_TOPIC] };
