import { shiftWallClock } from '@scuba-social/core/common';

const FIRST_START = '1996-01-06T09:00:00';
const HOURS_BETWEEN_DIVES = 12;
const SAMPLE_INTERVAL_S = 15;
const SITE_COUNT = 120;
const DIVES_PER_TRIP = 10;
const TAGS = ['boat', 'shore', 'night', 'wreck', 'drift', 'cave'];

export interface GeneratedLogOptions {
  diveCount: number;
  /** On average. The default makes 2,000 dives about 21 MB. */
  samplesPerDive?: number;
}

const clock = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} min`;

function siteXml(index: number): string {
  return `<site uuid='${index.toString(16)}' name='Reef ${index + 1}' gps='${(index / 4 - 14.9).toFixed(6)} ${(index + 30).toFixed(6)}'>\n</site>`;
}

/** Like a real log, it gives a temperature or a pressure only now and then. */
function sampleXml(index: number, count: number, maxDepthM: number): string {
  const share = index / count;
  const depthM = maxDepthM * Math.min(share * 10, 1, (1 - share) * 1.6) * (0.95 + 0.05 * Math.cos(index / 5));
  const temperature = index % 20 === 0 ? ` temp='${(28 - depthM / 10).toFixed(1)} C'` : '';
  const pressure = index % 12 === 0 ? ` pressure0='${(205 - share * 150).toFixed(1)} bar'` : '';
  return `  <sample time='${clock(index * SAMPLE_INTERVAL_S)}' depth='${depthM.toFixed(1)} m'${temperature}${pressure} />`;
}

function diveXml(index: number, samplesPerDive: number): string {
  const [date, time] = shiftWallClock(FIRST_START, index * HOURS_BETWEEN_DIVES * 3600).split('T');
  const sampleCount = Math.round(samplesPerDive * (0.8 + ((index * 7) % 11) / 25));
  const maxDepthM = 12 + ((index * 13) % 28);
  const duration = clock(Math.max(sampleCount * SAMPLE_INTERVAL_S, 20 * 60));
  return [
    `<dive number='${index + 1}' tags='${TAGS[index % TAGS.length]}' divesiteid='${(index % SITE_COUNT).toString(16)}' date='${date}' time='${time}' duration='${duration}'>`,
    `  <buddy>Buddy ${(index % 9) + 1}</buddy>`,
    `  <notes>Generated dive ${index + 1}. Down the line, along the wall &amp; back over the sand.</notes>`,
    `  <cylinder size='11.1 l' workpressure='207.0 bar' description='AL80' o2='${index % 3 === 0 ? 32 : 21}.0%' />`,
    "  <weightsystem weight='4.0 kg' description='belt' />",
    "  <divecomputer model='Generated' deviceid='1'>",
    `  <depth max='${maxDepthM}.0 m' mean='${(maxDepthM * 0.6).toFixed(1)} m' />`,
    ...Array.from({ length: sampleCount }, (_, sample) => sampleXml(sample, sampleCount, maxDepthM)),
    '  </divecomputer>',
    '</dive>',
  ].join('\n');
}

/** A made-up Subsurface log, the same every time. Up to 20,000 dives it is all in the past and breaks no rule. */
export function generateSubsurfaceLog({ diveCount, samplesPerDive = 213 }: GeneratedLogOptions): string {
  const lines = [
    "<divelog program='subsurface' version='3'>",
    "<settings>\n<divecomputerid model='Generated' deviceid='1' serial='GEN0001'/>\n</settings>",
    '<divesites>',
    ...Array.from({ length: Math.min(SITE_COUNT, diveCount) }, (_, index) => siteXml(index)),
    '</divesites>',
    '<dives>',
  ];
  for (let index = 0; index < diveCount; index++) {
    if (index % DIVES_PER_TRIP === 0) lines.push(`<trip location='Trip ${index / DIVES_PER_TRIP + 1}'>`);
    lines.push(diveXml(index, samplesPerDive));
    if ((index + 1) % DIVES_PER_TRIP === 0 || index === diveCount - 1) lines.push('</trip>');
  }
  return [...lines, '</dives>', '</divelog>', ''].join('\n');
}
