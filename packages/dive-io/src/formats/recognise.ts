import { isComputerRecord, readComputerRecord } from './computer-record.ts';
import { isDl7, readDl7 } from './dl7.ts';
import { macDiveFormat } from './macdive.ts';
import { quote } from './reading/entry.ts';
import { type Log, type Steps, unreadable } from './reading/log.ts';
import { type DateHints, shearwaterFormat } from './shearwater.ts';
import { subsurfaceFormat } from './subsurface/format.ts';
import { isOtherSport, isSuuntoLog, readSuuntoLog } from './suunto.ts';
import { uddfFormat } from './uddf/format.ts';
import { findRootName, readXml } from './xml/read-xml.ts';
import type { XmlFormat } from './xml/tree-builder.ts';

export const FORMAT_NAMES = {
  uddf: 'UDDF',
  subsurface: 'Subsurface',
  fit: 'FIT',
  suunto: 'Suunto JSON',
  dl7: 'DAN DL7',
  macdive: 'MacDive XML',
  shearwater: 'Shearwater XML',
  record: 'Dive computer record',
  spreadsheet: 'Spreadsheet',
  zip: 'Zip',
} as const;
export type LogbookFormat = keyof typeof FORMAT_NAMES;

const JSON_START = /^\s*(\{|\[\s*([{\]]|$))/;
/** Marks JSON with something before it, which deserves a better error than a spreadsheet's. */
const JSON_KEY = /[{,]\s*"(DeviceLog|startAt)"\s*:/;
const HEAD_LENGTH = 500;

interface Recognised {
  format: LogbookFormat;
  steps: Steps;
}

function recogniseXml(text: string, hints: DateHints, log: Log): Recognised {
  const reading = (format: LogbookFormat, xml: XmlFormat): Recognised => ({ format, steps: readXml(text, xml, log) });
  const rootName = findRootName(text);
  if (rootName === null) throw unreadable('The XML is damaged before its first element.');
  if (rootName === 'uddf') return reading('uddf', uddfFormat(log));
  if (rootName === 'divelog') return reading('subsurface', subsurfaceFormat(log));
  if (rootName === 'dive' && /[<:]diveLog[\s>]/.test(text)) return reading('shearwater', shearwaterFormat(log, hints));
  // Subsurface's first format has the same root as MacDive's.
  if (rootName === 'dives') {
    return /[<:](units|maxDepth)[\s>]/.test(text)
      ? reading('macdive', macDiveFormat(log))
      : reading('subsurface', subsurfaceFormat(log));
  }
  throw unreadable(
    `XML that starts with ${quote(rootName)} is not a logbook format that can be read. Try exporting as UDDF.`,
  );
}

function* readEach(items: unknown[], read: typeof readComputerRecord, log: Log): Steps {
  log.requireRoomFor(items.length);
  for (const [index, item] of items.entries()) {
    log.add((entry) => read(item, entry, log));
    yield (index + 1) / items.length;
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unreadable(`The JSON is cut short or damaged (${(error as SyntaxError).message}).`);
  }
}

function recogniseJson(text: string, log: Log): Recognised {
  const items = [parseJson(text)].flat();
  if (items.some(isSuuntoLog)) {
    const dives = items.filter((item) => !isOtherSport(item));
    return { format: 'suunto', steps: readEach(dives, readSuuntoLog, log) };
  }
  if (items.length === 0 || items.some(isComputerRecord))
    return { format: 'record', steps: readEach(items, readComputerRecord, log) };
  throw unreadable('The JSON is neither a Suunto export nor a dive record with "startAt" and "samples".');
}

/** Tells a text's format from its content. Null if it can only be a spreadsheet. */
export function recogniseText(text: string, hints: DateHints, log: Log): Recognised | null {
  if (/^\s*</.test(text)) return recogniseXml(text, hints, log);
  if (JSON_START.test(text) || JSON_KEY.test(text.slice(0, HEAD_LENGTH))) return recogniseJson(text, log);
  return isDl7(text) ? { format: 'dl7', steps: readDl7(text, log) } : null;
}
