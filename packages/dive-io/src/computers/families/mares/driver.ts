import { ensure } from '../../computer-error.ts';
import type { Session, SessionContext } from '../../family.ts';
import type { Transport } from '../../transport/index.ts';
import { COMMAND, MaresLink } from './link.ts';
import { openMemory } from './memory-driver.ts';
import { MARES_MODELS } from './models.ts';
import { openObjects } from './object-driver.ts';

export const VERSION = { bytes: 140, product: 0x46, productBytes: 16 };
/** The Genius and the BlueLink adapter. */
const STREAM_NAMES = /^mares/i;

export async function connectMares(transport: Transport, { advertisedName }: SessionContext): Promise<Session> {
  const link = new MaresLink(transport, { isStream: STREAM_NAMES.test(advertisedName) });
  const version = await link.request({ command: COMMAND.version, size: VERSION.bytes });
  const product = version.text(VERSION.product, VERSION.productBytes);
  const model = MARES_MODELS.find((each) => each.product === product);
  ensure(model, 'unsupported', `it calls itself "${product}"`);
  return { ...(await (model.memory ? openMemory(link, model.memory) : openObjects(link))), model: model.name };
}
