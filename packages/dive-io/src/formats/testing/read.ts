import { readLogbooks } from '../index.ts';

export const toBytes = (content) => (typeof content === 'string' ? new TextEncoder().encode(content) : content);

export async function read(content, { name = 'log', ...options } = {}) {
  const [result] = await readLogbooks([{ name, bytes: toBytes(content) }], options);
  return result;
}

export async function readDives(content, options) {
  const result = await read(content, options);
  if (result.status !== 'read') throw new Error(JSON.stringify(result));
  return result.dives;
}

export const tank = (values) => ({
  name: null,
  volumeL: null,
  startBar: null,
  endBar: null,
  o2Pct: 21,
  hePct: 0,
  ...values,
});
