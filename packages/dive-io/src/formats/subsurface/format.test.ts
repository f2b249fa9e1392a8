import { expect, test } from 'vitest';
import { SUBSURFACE } from '../testing/fixtures.ts';
import { generateSubsurfaceLog } from '../testing/generate-log.ts';
import { read, readDives, tank } from '../testing/read.ts';

test('reads a dive with its site, trip, tanks and the first computer’s profile', async () => {
  const { format, dives, notKept } = await read(SUBSURFACE);

  expect(format).toBe('subsurface');
  expect(dives[0]).toMatchObject({
    startAt: '2024-04-01T07:30:00',
    utcOffsetMin: null,
    durationS: 3750,
    maxDepthM: 28.4,
    avgDepthM: 15.2,
    waterTempC: 26.5,
    siteName: 'Café & Corner',
    position: { lat: 7.135, lng: 134.221 },
    weightsKg: 6.3,
    buddies: ['Ana', 'Ben'],
    notes: 'Sharks 🦈\nand a turtle',
    tags: ['boat', 'drift'],
    trip: 'Palau',
    number: 599,
    computerSerial: 'SN-7',
    problems: [],
    tanks: [
      tank({ name: 'AL80', volumeL: 11.1, o2Pct: 32, startBar: 201, endBar: 55 }),
      tank({ o2Pct: 18, hePct: 45, startBar: 180, endBar: 180 }),
    ],
    samples: [
      { tSec: 10, depthM: 1.5, tempC: 29, pressuresBar: [201] },
      { tSec: 1200, depthM: 28.1, tempC: 26.5, pressuresBar: [null, 180] },
      { tSec: 3840, depthM: 0, tempC: 26.5, pressuresBar: [58] },
    ],
  });
  expect(dives[1]).toMatchObject({ startAt: '2024-04-02T00:00:00', timeKnown: false, trip: null, tanks: [] });
  expect(notKept.join()).toMatch(/gas switches.*Decompression.*second computer.*Ratings.*not used/);
});

test('reads format 1, which has no computer level and may name other units', async () => {
  const [dive] = await readDives(`<dives><program name='subsurface' version='1'/>
    <dive date='2011-01-02' time='09:00:00' duration='30 min'><depth max='100 ft'/><temperature water='0.0 C'/>
    <location>Quarry</location><gps>47.5 -123.1</gps><cylinder/><cylinder o2='50%'/>
    <sample time='1:00 min' depth='5,5 m' pressure='190 bar' sensor='1'/></dive></dives>`);

  expect(dive).toMatchObject({
    durationS: 1800,
    maxDepthM: 30.48,
    waterTempC: 0,
    siteName: 'Quarry',
    position: { lat: 47.5, lng: -123.1 },
    samples: [{ tSec: 60, depthM: 5.5, pressuresBar: [null, 190] }],
  });
});

test('gives the same dives however the samples are quoted', async () => {
  const xml = generateSubsurfaceLog({ diveCount: 5, samplesPerDive: 2000 });

  expect(await read(xml.replaceAll("'", '"'))).toEqual(await read(xml));
});

test('takes no samples from a comment or a note', async () => {
  const samples = "<sample time='0:10 min' depth='1.5 m' />".repeat(3);

  const [dive] = await readDives(
    `<divelog><dive date='2024-04-01'><notes><![CDATA[${samples}]]></notes><!-- ${samples} --></dive></divelog>`,
  );

  expect(dive).toMatchObject({ samples: [], notes: samples, problems: [] });
});

test('leaves a sensor’s error code out of the profile and flags the dive', async () => {
  const [dive] = await readDives(SUBSURFACE.replace("depth='28.1 m'", "depth='6553.5 m'"));

  expect(dive.samples.map(({ depthM }) => depthM)).toEqual([1.5, 0]);
  expect(dive.problems).toEqual(['Samples with an impossible depth, such as 6553.5 m, were left out.']);
});
