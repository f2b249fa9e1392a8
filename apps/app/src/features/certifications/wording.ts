export const PHOTO_AUDIENCE =
  'Seen only by you, by a moderator while verifying it, and by a shop that you have booked with and given this card.';
