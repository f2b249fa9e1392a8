/** Each shape is about 200 units across, centred on the origin, and heads right or up. */
export const FISH = '<path d="M100 0C70-44-10-52-62-8L-104-38Q-88 0-104 38L-62 8C-10 48 70 42 100 0Z"/>';

export const BUTTERFLYFISH = `
  <path d="M-58 0L-100-26Q-92 0-100 26Z" fill="#ffe08a"/>
  <path d="M100 6L74-10C50-62-20-82-58-48Q-74-30-64 0Q-74 32-52 52C-10 78 50 54 74 18Z" fill="#ffc928"/>
  <path d="M100 6L74-10Q58-40 30-54Q10 0 30 52Q58 40 74 18Z" fill="#fffaf0"/>
  <path d="M58-33Q50 0 58 34L44 45Q34 0 44-46Z" fill="#15222e"/>
  <path d="M4-54Q-14 0 4 54M-20-54Q-38 0-20 54" fill="none" stroke="#f29e1f" stroke-width="5"/>
  <circle cx="-44" cy="-28" r="9" fill="#15222e"/>`;

const mirror = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

const MANTA = mirror(`<path d="M-1-42L11-43Q11-58 17-62Q23-54 21-40C50-42 92-20 124 22C90 6 58 12 36 32Q24 42 14 48
  L11 62L3 58Q2 100 0 140L-1 140Z"/>`);

const TURTLE = mirror(`<path d="M-1-80Q14-80 14-60L12-46Q24-44 30-36C56-62 92-40 108 2C84-18 60-22 41-14
  C48 12 40 38 28 52Q44 62 42 84Q22 80 16 62L4 68L-1 78Z"/>`);

const SHARK = `<path d="M124 2C108-14 70-24 30-24Q14-48-4-56Q2-38-4-23Q-36-19-58-13L-70-22L-69-10L-88-6Q-106-36-132-48
  Q-116-22-110 0Q-114 16-122 28Q-100 20-88 5L-64 9L-66 20L-52 11L-28 15L-32 28L-12 18L34 21Q26 42 10 56Q42 44 58 21
  C86 19 112 12 124 2Z"/>`;

const DIVER = `
  <circle cx="66" cy="-15" r="11"/><rect x="70" y="-20" width="11" height="10" rx="3"/>
  <rect x="-4" y="-30" width="52" height="16" rx="8"/>
  <g fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">
    <path d="M44-4L0 0" stroke-width="23"/><path d="M46 0L52 22L78 20" stroke-width="8"/>
    <path d="M0 0L-36 8L-66-14M0 2L-34 16L-72 14" stroke-width="12"/>
    <path d="M48-23Q62-40 72-24" stroke-width="2"/>
  </g>
  <path d="M-62-18L-98-42L-108-26L-68-9ZM-70 9L-114 6L-113 24L-70 19Z"/>
  <g fill="#fff" opacity=".45"><circle cx="72" cy="-44" r="3"/><circle cx="66" cy="-58" r="5"/>
    <circle cx="76" cy="-74" r="4"/><circle cx="68" cy="-96" r="7"/><circle cx="79" cy="-122" r="5"/></g>`;

/** With how far each is turned from its drawn heading, in degrees. */
export const SILHOUETTES = {
  manta: { shape: MANTA, degrees: [25, 70] },
  turtle: { shape: TURTLE, degrees: [30, 75] },
  shark: { shape: SHARK, degrees: [-16, 6] },
  diver: { shape: DIVER, degrees: [-10, 12] },
} as const;
