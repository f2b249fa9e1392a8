import type { Hint } from '@scuba-social/core/live';

/** User ids, or every signed-in socket. */
export type Recipients = readonly string[] | 'everyone';

/** What one server tells all servers, itself included. */
export type Notice =
  { kind: 'hint'; to: Recipients; hint: Hint } | { kind: 'disconnect'; userId: string; sessionId?: string | undefined };

/** NOTIFY takes under 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7900;
const MAX_RECIPIENTS = 150;

function split(notice: Notice): Notice[] {
  if (notice.kind !== 'hint' || notice.to === 'everyone') return [notice];
  const parts: Notice[] = [];
  for (let start = 0; start < notice.to.length; start += MAX_RECIPIENTS) {
    parts.push({ ...notice, to: notice.to.slice(start, start + MAX_RECIPIENTS) });
  }
  return parts;
}

/** Packs notices into as few payloads as keep their order, each a JSON array. Repeats are dropped. */
export function packNotices(notices: Notice[]): string[] {
  const batches: string[][] = [];
  let room = 0;
  for (const json of new Set(notices.flatMap(split).map((notice) => JSON.stringify(notice)))) {
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      batches.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    batches.at(-1)?.push(json);
    room -= bytes;
  }
  return batches.map((batch) => `[${batch.join(',')}]`);
}
