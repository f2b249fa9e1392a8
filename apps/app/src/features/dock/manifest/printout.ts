import { type Manifest, readinessOf, rollCallLabel } from '@scuba-social/core/departures';
import escapeHtml from 'escape-html';
import { formatInstant } from '../../../ui/index.ts';
import {
  CHECK_HEADINGS,
  describeBoatAndCrew,
  describeCount,
  describeRecord,
  describeWhen,
  people,
} from '../wording.ts';
import { kindsOn } from './passenger-list.tsx';

const STYLE = `@page { size: landscape; margin: 12mm }
  body { font: 10pt sans-serif } h1 { margin: 0; font-size: 16pt } p { margin: 2mm 0 }
  table { width: 100%; margin: 4mm 0; border-collapse: collapse } tr { break-inside: avoid }
  th, td { padding: 2mm; border: 0.5pt solid; text-align: left }`;

/** Left blank, for counting on paper. */
const ROLL_CALL_COLUMNS = [0, 1, 2, 3].map(rollCallLabel);

const ATTENDANCE = { expected: '', checked_in: 'Yes', no_show: 'No-show' };

const element = (tag: string, text: string): string => `<${tag}>${escapeHtml(text)}</${tag}>`;
const row = (tag: 'th' | 'td', cells: string[]): string =>
  `<tr>${cells.map((text) => element(tag, text)).join('')}</tr>`;

/** The manifest as a page of HTML, to leave ashore or take aboard. */
export function printoutOf(manifest: Manifest, now: Date): string {
  const { departure, passengers, rollCalls } = manifest;
  const kinds = kindsOn(manifest);
  const headings = ['#', 'Name', ...kinds.map((kind) => CHECK_HEADINGS[kind]), 'Checked in', ...ROLL_CALL_COLUMNS];
  const rows = passengers.map((passenger, index) => {
    const checks = readinessOf(passenger);
    const labels = kinds.map((kind) => checks.find((check) => check.kind === kind)?.label ?? '');
    const attendance = ATTENDANCE[passenger.attendance];
    return row('td', [String(index + 1), passenger.name, ...labels, attendance, ...ROLL_CALL_COLUMNS.map(() => '')]);
  });
  const facts = [
    describeWhen(departure),
    describeBoatAndCrew(departure),
    departure.site?.name,
    people(passengers.length),
  ];
  const counts = rollCalls.map(
    (call) =>
      `${rollCallLabel(call.afterDive)}, ${describeRecord(departure, call.byName, call.at)}: ${describeCount(call)}`,
  );
  return [
    `<!doctype html><meta charset="utf-8">${element('title', `Manifest: ${departure.title}`)}<style>${STYLE}</style>`,
    element('h1', departure.title),
    element('p', facts.filter(Boolean).join(' · ')),
    `<table><thead>${row('th', headings)}</thead><tbody>${rows.join('')}</tbody></table>`,
    ...[...counts, `Printed ${formatInstant(now, 'dateTime', departure.timeZone)}`].map((line) => element('p', line)),
  ].join('\n');
}
