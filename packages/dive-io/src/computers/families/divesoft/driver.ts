import { type ByteView, join, littleEndianBytes, textBytes, toHex, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type FoundDive, type Model, type Session, type SessionContext, visitNewDives } from '../../family.ts';
import type { Transport } from '../../transport/index.ts';
import { HEADER_BYTES, RECORD_BYTES, readHeader } from './header.ts';
import { DivesoftLink } from './link.ts';

/** `code` is the byte by which the computer names itself. */
export const DIVESOFT_MODELS: readonly (Model & { code: number })[] = [
  { name: 'Divesoft Freedom', code: 19, prefixes: ['Freedom'] },
  { name: 'Divesoft Liberty', code: 10, prefixes: ['Liberty'] },
];

export const REQUEST = { connect: 2, version: 4, dive: 64, list: 66 };
export const REPLY = { connect: 3, version: 5, dive: 65, listV1: 67, listV2: 71 };

const CONNECT_PREFIX = [0x01, 0x00];
const VERSION = { model: 0, serial: 10, serialBytes: 16 };
const LIST = { firstHandle: 0xffffffff, newestFirst: 1, pageSize: 100 };
const ENTRY = { handle: 0, fingerprint: 4, header: 24 };

export async function connectDivesoft(transport: Transport, { clientName }: SessionContext): Promise<Session> {
  const link = new DivesoftLink(transport);
  await link.request(REQUEST.connect, join([CONNECT_PREFIX, textBytes(clientName)]), [REPLY.connect]);
  const { data: version } = await link.request(REQUEST.version, new Uint8Array(), [REPLY.version]);
  return {
    serial: version.text(VERSION.serial, VERSION.serialBytes),
    model: DIVESOFT_MODELS.find(({ code }) => code === version.u8(VERSION.model))?.name,
    walk: async (known, visit) => visitNewDives(await listDives(link, known), known, visit),
  };
}

/** Up to the page that has the known dive. */
async function listDives(link: DivesoftLink, known: string | null): Promise<FoundDive[]> {
  const dives: FoundDive[] = [];
  const handlesAsked = new Set<number>();
  for (let handle = LIST.firstHandle; !handlesAsked.has(handle); ) {
    handlesAsked.add(handle);
    const request = join([littleEndianBytes(handle, 4), [LIST.newestFirst, LIST.pageSize]]);
    const { type, data } = await link.request(REQUEST.list, request, [REPLY.listV1, REPLY.listV2]);
    const entries = data.rows(ENTRY.header + (type === REPLY.listV1 ? HEADER_BYTES.v1 : HEADER_BYTES.v2));
    const page = entries.map((entry) => ({
      fingerprint: toHex(entry.bytes.subarray(ENTRY.fingerprint, ENTRY.header)),
      fetch: () => fetchDive(link, entry),
    }));
    dives.push(...page);
    const lastOfFullPage = entries[LIST.pageSize - 1];
    if (!lastOfFullPage || page.some(({ fingerprint }) => fingerprint === known)) break;
    handle = lastOfFullPage.u32(ENTRY.handle);
  }
  return dives;
}

async function fetchDive(link: DivesoftLink, entry: ByteView): Promise<Uint8Array> {
  const listed = entry.slice(ENTRY.header);
  const header = readHeader(listed);
  const length = header.bytes + RECORD_BYTES * header.recordCount;
  const request = join([entry.slice(ENTRY.handle, 4).bytes, zeros(4), littleEndianBytes(length, 4)]);
  const { data } = await link.request(REQUEST.dive, request, [REPLY.dive]);
  const matches = data.length === length && data.startsWith(listed.slice(0, header.bytes).bytes);
  ensure(matches, 'protocol', 'the dive differs from its list entry');
  return data.bytes;
}
