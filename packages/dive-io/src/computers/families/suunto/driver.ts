import { join, littleEndianBytes, textBytes, toHex, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type Session, visitNewDives } from '../../family.ts';
import type { Transport } from '../../transport/index.ts';
import { COMMAND, SuuntoLink } from './link.ts';

const DIVES_FOLDER = '0:/dives';
const DIVE_FILE_NAME = /^[0-9a-f]{1,8}\.log$/i;
const GREETING_REPLY = { serial: 16, serialBytes: 16 };
const LISTING = { count: 0, isLastPage: 4, entries: 8 };
const ENTRY = { kind: 0, nameLength: 4, name: 8 };
const FILE_KIND = 1;
const SIZE_IN_REPLY = 4;
const READ = { tag: 1234, maxBytes: 1024 };
const READ_REPLY = { tag: 0, count: 4, data: 8 };

export async function connectSuunto(transport: Transport): Promise<Session> {
  const link = new SuuntoLink(transport);
  const greeting = await link.greet();
  return {
    serial: greeting.text(GREETING_REPLY.serial, GREETING_REPLY.serialBytes),
    async walk(known, visit) {
      const dives = (await listFiles(link))
        .filter((name) => DIVE_FILE_NAME.test(name))
        .map((name) => ({ name, startS: Number.parseInt(name, 16) }))
        .sort((a, b) => b.startS - a.startS)
        .map(({ name, startS }) => {
          const start = Uint8Array.from(littleEndianBytes(startS, 4));
          return { fingerprint: toHex(start), fetch: async () => join([start, await readFile(link, name)]) };
        });
      await visitNewDives(dives, known, visit);
    },
  };
}

const pathArgument = (path: string): Uint8Array => join([zeros(4), textBytes(path), [0]]);

async function listFiles(link: SuuntoLink): Promise<string[]> {
  const names: string[] = [];
  await link.request(COMMAND.openFolder, pathArgument(DIVES_FOLDER));
  for (let isLastPage = false; !isLastPage; ) {
    const page = await link.request(COMMAND.listFolder);
    isLastPage = page.u32(LISTING.isLastPage) !== 0;
    let entry = page.slice(LISTING.entries);
    for (let left = page.u32(LISTING.count); left > 0; left--) {
      const nameLength = entry.u32(ENTRY.nameLength);
      if (entry.u32(ENTRY.kind) === FILE_KIND) names.push(entry.text(ENTRY.name, nameLength));
      entry = entry.slice(ENTRY.name + nameLength + 1);
    }
  }
  await link.request(COMMAND.closeFolder);
  return names;
}

async function readFile(link: SuuntoLink, name: string): Promise<Uint8Array> {
  await link.request(COMMAND.openFile, pathArgument(`${DIVES_FOLDER}/${name}`));
  const pieces: Uint8Array[] = [];
  for (let left = (await link.request(COMMAND.fileSize)).u32(SIZE_IN_REPLY); left > 0; ) {
    const wanted = Math.min(left, READ.maxBytes);
    const reply = await link.request(
      COMMAND.read,
      join([littleEndianBytes(READ.tag, 4), littleEndianBytes(wanted, 4)]),
    );
    const count = reply.u32(READ_REPLY.count);
    ensure(reply.u32(READ_REPLY.tag) === READ.tag && count <= wanted, 'protocol', 'a read is out of step');
    if (count === 0) break;
    pieces.push(reply.slice(READ_REPLY.data, count).bytes);
    left -= count;
  }
  await link.request(COMMAND.closeFile);
  return join(pieces);
}
