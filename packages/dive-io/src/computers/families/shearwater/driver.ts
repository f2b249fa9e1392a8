import { bigEndian, toHex } from '../../binary/index.ts';
import { ComputerError, ensure } from '../../computer-error.ts';
import type { Session } from '../../family.ts';
import type { Transport } from '../../transport/index.ts';
import { ShearwaterLink } from './link.ts';
import { SHEARWATER_MODELS } from './models.ts';
import { ENTRY, ENTRY_MARKER, FINGERPRINT_IN_DIVE, IDENTIFIER, MANIFEST, NATIVE_LOG_BASE } from './protocol.ts';

const BASE_IN_LOG_FORMAT = 1;
const OLDER_LOG_BASE = 0xc0000000;
const OLDER_LOG_REPORTS = [OLDER_LOG_BASE, 0x90000000, 0xdd000000];

export async function connectShearwater(transport: Transport): Promise<Session> {
  const link = new ShearwaterLink(transport);
  await transport.settle();
  const serial = (await link.identify(IDENTIFIER.serial)).text();
  await link.identify(IDENTIFIER.firmware);
  const modelCode = (await link.identify(IDENTIFIER.model)).u8(0);
  const base = logBase((await link.identify(IDENTIFIER.logFormat)).u32(BASE_IN_LOG_FORMAT));

  return {
    serial,
    model: SHEARWATER_MODELS.find(({ code }) => code === modelCode)?.name,
    async walk(known, visit) {
      const addresses = await readManifest(link, known);
      let refused = 0;
      for (const [fingerprint, address] of addresses) {
        const fetch = async (): Promise<Uint8Array> => {
          const dive = await link.readCompressed(base + address);
          if (!dive) {
            ensure(++refused < addresses.size, 'protocol', 'it refuses to send any dive');
            throw new ComputerError('gone');
          }
          const ownFingerprint = toHex(bigEndian(dive).slice(FINGERPRINT_IN_DIVE, 4).bytes);
          ensure(ownFingerprint === fingerprint, 'damaged', 'the dive differs from its list entry');
          return dive;
        };
        await visit({ fingerprint, fetch }, addresses.size);
      }
    },
    leave: () => link.leave(),
  };
}

function logBase(reported: number): number {
  if (reported === NATIVE_LOG_BASE) return NATIVE_LOG_BASE;
  ensure(OLDER_LOG_REPORTS.includes(reported), 'unsupported', 'its log format is unknown');
  return OLDER_LOG_BASE;
}

/** The address of each new dive by its fingerprint, newest first. Opening the manifest again gives its next page. */
async function readManifest(link: ShearwaterLink, known: string | null): Promise<Map<string, number>> {
  const addresses = new Map<string, number>();
  const pagesSeen = new Set<string>();
  for (;;) {
    const page = await link.readPlain(MANIFEST.address, MANIFEST.pageBytes);
    ensure(page || pagesSeen.size > 0, 'protocol', 'it refuses to list its dives');
    if (!page || pagesSeen.has(toHex(page))) return addresses;
    pagesSeen.add(toHex(page));
    for (const entry of bigEndian(page).rows(MANIFEST.entryBytes)) {
      const marker = entry.u16(ENTRY.marker);
      if (marker === ENTRY_MARKER.deleted) continue;
      const fingerprint = toHex(entry.slice(ENTRY.fingerprint, 4).bytes);
      if (marker !== ENTRY_MARKER.dive || fingerprint === known) return addresses;
      addresses.set(fingerprint, entry.u32(ENTRY.address));
    }
  }
}
