import type { Random } from '../random.ts';
import { HEIGHT, place, repeat, WIDTH } from './canvas.ts';

function branch(random: Random, length: number, forks: number, spread: number): string {
  const stem = `<path d="M0 0Q${random.between(-6, 6)} ${-length / 2} 0 ${-length}" stroke-width="${1.5 + forks * 1.4}"/>`;
  if (forks === 0) return stem;
  const twigs = [-1, 1].map((side) =>
    place(branch(random, length * random.between(0.68, 0.88), forks - 1, spread), {
      x: 0,
      y: -length,
      degrees: side * spread * random.between(0.5, 1.3),
    }),
  );
  return stem + twigs.join('');
}

const GROWTHS: ((random: Random, colour: string) => string)[] = [
  function seaFan(random, colour) {
    return `<g stroke="${colour}" fill="none" stroke-linecap="round">${branch(random, 42, 6, 23)}</g>`;
  },
  function staghorn(random, colour) {
    const arms = repeat(3, (arm) =>
      place(branch(random, 20, 3, 28), { x: 0, y: 0, scale: 1.7, degrees: (arm - 1) * 38 }),
    );
    return `<g stroke="${colour}" fill="none" stroke-linecap="round">${arms}</g>`;
  },
  function tubeSponge(random, colour) {
    return repeat(4, (tube) => {
      const top = -random.between(55, 125);
      const shape = `<path d="M-6 0Q-16 ${top / 2} -12 ${top}Q0 ${top - 9} 12 ${top}Q16 ${top / 2} 6 0Z" fill="${colour}"/>
        <ellipse cy="${top + 2}" rx="8" ry="3" opacity=".35"/>`;
      return place(shape, { x: tube * 14 - 21, y: 0, degrees: tube * 11 - 16 });
    });
  },
  function seaWhips(random, colour) {
    const whip = (): string =>
      `<path d="M0 0Q${random.between(-45, 45)} -70 ${random.between(-40, 80)} ${-random.between(90, 190)}"/>`;
    return `<g stroke="${colour}" stroke-width="3.5" fill="none" stroke-linecap="round">${repeat(8, whip)}</g>`;
  },
];

export interface Ridge {
  /** The crest's height at the left and right edges. */
  leftY: number;
  rightY: number;
  rock: string;
  corals: readonly string[];
  scale: number;
}

export function drawRidge(random: Random, { leftY, rightY, rock, corals, scale }: Ridge): string {
  const phase = random.between(0, 2 * Math.PI);
  const crest = (x: number): number => leftY + ((rightY - leftY) * x) / WIDTH + 30 * Math.sin(x / 150 + phase);
  const growths = repeat(16, (index) => {
    const x = (index + random.between(0, 1)) * (WIDTH / 16);
    const growth = random.pick(GROWTHS)(random, random.pick(corals));
    return place(growth, { x, y: crest(x), scale: scale * random.between(0.6, 1.2), degrees: random.between(-12, 12) });
  });
  const boulders = repeat(41, (index) => {
    const x = index * (WIDTH / 40);
    return `<ellipse cx="${x}" cy="${crest(x) + 22}" rx="${random.between(28, 60)}" ry="${random.between(22, 42)}"/>`;
  });
  const outline = repeat(41, (index) => `L${index * (WIDTH / 40)} ${crest(index * (WIDTH / 40)) + 20}`);
  return `${growths}<g fill="${rock}">${boulders}<path d="M0 ${HEIGHT}${outline}V${HEIGHT}Z"/></g>`;
}
