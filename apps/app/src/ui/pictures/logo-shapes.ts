/** The mark on a grid of 100: a dive's profile hanging from the surface, under the sun. The app icon shares it. */
export const LOGO = {
  profile: 'M14 38C20 38 20 80 32 80C42 80 42 66 51 65C61 64 61 51 70 50C80 49 80 38 86 38Z',
  surface: 'M12 38H88',
  sun: { cx: 68, cy: 24, r: 8 },
};
