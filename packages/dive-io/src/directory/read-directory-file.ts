import { Log, unreadable } from '../formats/reading/log.ts';
import { decodeText } from '../formats/text.ts';
import { isZip, unzipFiles } from '../formats/zip.ts';
import { readGeoJson } from './geojson.ts';
import { readOverpass } from './osm.ts';
import { DirectoryReading, requireFewEnough, requireSmallEnough } from './reading.ts';
import { isSiteRecord, isSpeciesRecord, readSiteRecords, readSpeciesRecords, readSurveys } from './record-lists.ts';
import { readDirectoryTable } from './table.ts';

interface File {
  name: string;
  bytes: Uint8Array;
}

function parseJson(text: string): Record<string, unknown> | unknown[] {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unreadable(`The JSON is damaged or cut short: ${(error as Error).message}`);
  }
}

function readJson(reading: DirectoryReading, text: string, source: string): void {
  const json = parseJson(text);
  const records = Array.isArray(json) ? json : (json.elements ?? json.features ?? json.sites ?? [json]);
  if (!Array.isArray(records)) throw unreadable('This JSON holds no list of records.');
  requireFewEnough(records);
  if (Array.isArray(json)) {
    if (json.some(isSpeciesRecord)) readSpeciesRecords(reading, json);
    else if (json.some(isSiteRecord)) readSiteRecords(reading, json);
    else
      throw unreadable(
        'This list holds neither sites (id, name, lat, lng) nor species (canonicalName, scientificName, rank).',
      );
  } else if (json.elements) readOverpass(reading, records, json.remark);
  else if (json.features || json.type === 'Feature') readGeoJson(reading, records, source);
  else if (json.sites) readSurveys(reading, json);
  else throw unreadable('This JSON is neither an Overpass answer, GeoJSON, nor a list of species recorded at sites.');
}

/** GBIF hands out its list as a zip of one file. */
function unpack(file: File): File {
  if (!isZip(file.bytes)) return file;
  let total = 0;
  const claim = (count: number): void => {
    total += count;
    requireSmallEnough(total);
  };
  const [only, ...more] = [...unzipFiles(file.bytes, claim, new Log(0))].flatMap((step) => step.files);
  if (!only || more.length > 0)
    throw unreadable('A zip must hold one whole file. Unpack it and name the files to import.');
  return only;
}

/** Reads sites, species or survey records. The content decides the format, not the name. */
export function readDirectoryFile(file: File): DirectoryReading {
  requireSmallEnough(file.bytes.length);
  const text = decodeText(unpack(file).bytes);
  // Another edition of a file counts as another source, so that a site which it has moved a little is still found.
  const source = `${file.name} (${file.bytes.length} bytes)`;
  const reading = new DirectoryReading();
  if (/^\s*[[{]/.test(text)) readJson(reading, text, source);
  else readDirectoryTable(reading, text, source);
  if (reading.sites.length + reading.species.length + reading.surveys.length === 0) {
    throw unreadable(`Nothing in it can be imported. ${reading.problems.at(-1) ?? ''}`.trim());
  }
  return reading;
}
