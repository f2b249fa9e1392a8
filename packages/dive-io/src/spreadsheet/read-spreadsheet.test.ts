import { AppError } from '@scuba-social/core/errors';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readSpreadsheet } from './index.ts';

const sheet = (...lines) => `${lines.join('\n')}\n`;
const divesOf = (text, choices) => readSpreadsheet(text, choices).dives;
const near = (value) => expect.closeTo(value, 1);
const cellAs = (header, cell) => divesOf(sheet(`Date;Max depth (m);${header}`, `2024-03-15;18;${cell}`))[0];

describe('layout', () => {
  const two = [
    { startAt: '2024-03-15T00:00:00', timeKnown: false, siteName: 'Wall, north', maxDepthM: 18.5, durationS: 2700 },
    { startAt: '2024-03-16T00:00:00', siteName: 'Bay', maxDepthM: 12, durationS: 3000 },
  ].map((dive) => ({ ...dive, problems: [] }));

  test.each(
    Object.entries({
      commas: 'Date,Site,Depth,Duration\n2024-03-15,"Wall, north",18.5,45\n2024-03-16,Bay,12,50',
      'decimal commas': 'Date;Site;Depth;Duration\r\n2024-03-15;Wall, north;18,5;45\n2024-03-16;Bay;12;50\r',
      tabs: 'Date\tSite\tDepth\tDuration\n2024-03-15\tWall, north\t18.5\t45\n2024-03-16\tBay\t12\t50\n',
      'spaces around quotes':
        'Date, Site, Depth, Duration\n2024-03-15, "Wall, north" , "18,5", 45\n2024-03-16, Bay, 12, 50',
      'an unquoted comma': 'Date,Site,Depth,Duration\n2024-03-15,Wall, north,18.5,45\n2024-03-16,Bay,12,50,',
      'titles, gaps and totals':
        'sep=;\nMy dives;;;\nDate;2025-01-01\n\nDate;Site;Depth;Duration\n2024-03-15;Wall, north;18.5;45\n;;;\nDate;Site;Depth;Duration\n2024-03-16;Bay;12;50\nTotal;;18.5;95',
      'a row of units': 'Date;Site;Depth;Duration\n;;m;s\n2024-03-15;Wall, north;18.5;2700\n2024-03-16;Bay;12;3000',
      'merged headers':
        'Date;Site;Depth;;Duration\n;;Avg;Max;\n2024-03-15;Wall, north;9;18.5;45\n2024-03-16;Bay;8;12;50',
      German: 'Datum;Tauchplatz;Max. Tiefe in m;Tauchzeit\n15.03.2024;Wall, north;18,5;45\n16.03.24;Bay;12;50',
      French: 'Date;Site de plongée;Prof. max;Durée\n15 mars 2024;Wall, north;18,5;0h45\n16 mars 2024;Bay;12;50 mn',
      Spanish: 'Fecha;Lugar;Profundidad máxima;Duración\n15/03/2024;Wall, north;18,5;45\n16/03/2024;Bay;12;50',
      Italian: "Data;Luogo;Profondità massima;Durata\n15 marzo 2024;Wall, north;18,5;45'\n16 mar 24;Bay;12;50'",
      Dutch: 'Datum;Duikstek;Maximale diepte;Duiktijd\n15-03-2024;Wall, north;18,5;0:45\n16-03-2024;Bay;12;0:50',
    }),
  )('reads the same two dives from a sheet with %s', (_, text) => {
    expect(divesOf(text)).toMatchObject(two);
  });

  test('a stray quote costs no other row', () => {
    const dives = divesOf(
      sheet('Date,Site,Depth', '2024-03-15,"Blue" Hole,18', '2024-03-16,"Bay,12', '2024-03-17,Reef,9'),
    );
    expect(dives.map((dive) => dive.siteName)).toEqual(['"Blue" Hole', '"Bay', 'Reef']);
  });

  test('lists the columns that it does not keep', () => {
    const { notKept } = readSpreadsheet(sheet('Date,Depth,Suit,Unused,Visibility', '2024-03-15,18,5 mm,,4'));
    expect(notKept).toEqual(['Suit', 'Visibility']);
  });

  test('refuses what is no table, a table of samples, and too many dives', () => {
    expect(() => readSpreadsheet('Dear diary,\nwe went diving.')).toThrow(/not a logbook format/);
    expect(() => divesOf(sheet('date,time,sample time (min),sample depth (m)', '2024-03-15,9:00,0:10,3'))).toThrow(
      /each sample/,
    );
    expect(() => divesOf(`Date,Depth\n${'2024-03-15,18\n'.repeat(30_000)}`)).toThrow(/20,000 dives/);
  });
});

describe('dates', () => {
  const days = (cells, choices) =>
    divesOf(sheet('Date;Depth (m)', ...cells.map((cell) => `${cell};18`)), choices).map((dive) =>
      dive.startAt.slice(0, 10),
    );

  test('one date settles the order of the whole column', () => {
    expect(days(['3/4/16', '6/29/16'])).toEqual(['2016-03-04', '2016-06-29']);
    expect(days(['3/4/16', '29/6/16'])).toEqual(['2016-04-03', '2016-06-29']);
    expect(days(['07.06.26'])).toEqual(['2026-06-07']);
  });

  test.each([[['03/04/2024', '05/04/2024']], [['13/04/2024', '04/13/2024']], [['24-03-15']]])(
    'asks about %j',
    (cells) => {
      const reading = readSpreadsheet(sheet('Date;Depth (m)', ...cells.map((cell) => `${cell};18`)));
      expect(reading).toMatchObject({
        dives: [],
        questions: [{ option: 'dateOrder', message: expect.stringContaining(cells[0]) }],
      });
    },
  );

  test('takes the answer', () => {
    expect(days(['03/04/2024'], { dateOrder: 'mdy' })).toEqual(['2024-03-04']);
    expect(days(['24-03-15'], { dateOrder: 'ymd' })).toEqual(['2024-03-15']);
  });

  test.each([
    '2024/12/06',
    '20241206',
    '6-Dec-24',
    'Friday, December 6th, 2024',
    '6. Dezember 2024',
    '6 de diciembre de 2024',
    '45632',
    'Fr 06.12.2024',
  ])('reads %s', (cell) => {
    expect(days([cell])).toEqual(['2024-12-06']);
  });

  test('keeps the wall clock and the offset', () => {
    expect(divesOf(sheet('Date,Depth', '2024-04-01T07:30:00+09:00,18'))).toMatchObject([
      { startAt: '2024-04-01T07:30:00', utcOffsetMin: 540, timeKnown: true },
    ]);
  });

  test('names a row whose date is wrong, and marks one that takes the date above', () => {
    const { dives, warnings } = readSpreadsheet(sheet('Date,Depth (m)', '2024-03-15,18', ',12', '2024-02-31,9'));
    expect(dives.map((dive) => dive.problems)).toEqual([[], [expect.stringContaining('Row 3 has no date')]]);
    expect(warnings).toEqual(['Row 4 was left out: "2024-02-31" is not a date.']);
  });
});

describe('units', () => {
  test('reads an imperial sheet that names none', () => {
    const text = sheet(
      'Date,Depth,Bottom time,Temp,PSI in,PSI out,Tank,Weight',
      '6/29/16,100,45,77,"3,000",300,AL80,12',
    );
    expect(divesOf(text)).toMatchObject([
      {
        maxDepthM: 30.48,
        waterTempC: 25,
        weightsKg: near(5.44),
        tanks: [{ volumeL: 11.1, startBar: near(206.84), endBar: near(20.68) }],
      },
    ]);
  });

  test('asks where depths could be metres or feet', () => {
    const text = sheet('Date,Depth', '2024-03-15,60', '2024-03-16,45');
    expect(readSpreadsheet(text)).toMatchObject({ dives: [], questions: [{ option: 'units' }] });
    expect(divesOf(text, { units: 'imperial' })[0].maxDepthM).toBe(18.288);
    expect(divesOf(text, { columns: { 1: { unit: 'm' } } })[0].maxDepthM).toBe(60);
  });

  test("a cell's unit counts before its column's", () => {
    const dives = divesOf(
      sheet('Date,Depth (m)', '2024-03-15,100 ft', '2024-03-15,8.0 m / 26 ft', '2024-03-15,１８', '2024-03-15,18.125'),
    );
    expect(dives.map((dive) => dive.maxDepthM)).toEqual([30.48, 8, 18, 18.125]);
  });
});

describe('cells', () => {
  test.each([
    ['Duration [min]', '0:42', { durationS: 42 }],
    ['Duration', '52:30', { durationS: 3150 }],
    ['Duration', '52:00:00', { durationS: 3120 }],
    ['Duration', '01:02:03', { durationS: 3723 }],
    ['Duration', '1h 5min', { durationS: 3900 }],
    ['Duration (hh:mm)', '4:10', { durationS: 15_000 }],
    ['Time', '51', { durationS: 3060, timeKnown: false }],
    ['Time', '2:05 PM', { durationS: null, startAt: '2024-03-15T14:05:00' }],
    ['Time in;Time out', '23:40;00:25', { durationS: 2700 }],
    ['Water temp', '0 ℃', { waterTempC: 0 }],
    ['Water temp', '(1,5)', { waterTempC: -1.5 }],
    ['Site', 'Reef\0', { siteName: 'Reef' }],
    ['Dive site / Location', 'Reef', { siteName: 'Reef' }],
    ['Beginning air;Ending air', '3000;700', { tanks: [{ startBar: near(206.84), endBar: near(48.26) }] }],
    ['Einstieg;T° eau', '10:30;18', { startAt: '2024-03-15T10:30:00', waterTempC: 18 }],
    ['Entry', 'Boat', { durationS: null, problems: [] }],
    ['Water temp', '24-26', { waterTempC: 24 }],
    ['Gas', 'Air.', { tanks: [{ o2Pct: 21 }] }],
    ['Gas', 'Nitrox (32)', { tanks: [{ o2Pct: 32 }] }],
    ['Gas', 'Trimix 18/45', { tanks: [{ o2Pct: 18, hePct: 45 }] }],
    ['Gas', 'Nitrox', { tanks: [], notes: 'Gas: Nitrox', problems: [] }],
    ['Pressure', '200 - 50', { tanks: [{ startBar: 200, endBar: 50 }] }],
    ['Pressure', '0 - 0', { tanks: [] }],
    ['Tank', '2x12 l steel', { tanks: [{ volumeL: 24 }] }],
    ['GPS', "8°16'12\"S 115°36'E", { position: { lat: near(-8.27), lng: near(115.6) } }],
    ['GPS', '-8.27, 115.6', { position: { lat: -8.27, lng: 115.6 } }],
    ['Buddy 1;Buddy 2', ', Ana & Ben;Cleo', { buddies: ['Ana', 'Ben', 'Cleo'] }],
    [
      'Marine life',
      '3 x manta, Turtle',
      {
        sightings: [
          { count: 3, commonName: 'manta' },
          { count: 1, commonName: 'Turtle' },
        ],
      },
    ],
    ['Duration', '#VALUE!', { durationS: null, problems: ['Row 2: "#VALUE!" in "Duration" could not be read.'] }],
  ])('%s of %s', (header, cell, expected) => {
    expect(cellAs(header, cell)).toMatchObject(expected);
  });
});

describe('other apps', () => {
  test('MySSI', () => {
    const text = sheet(
      '"dive #","Dive Site","Country","Date / Time","Dive Activity","Dive type","Duration","Depth","Dive Buddy / Instructor / Center"',
      '"7","Quarry","Austria","09. Aug 2023 14:20","Scuba","Fun Dive","38 min","50 ft  \t\t(15 m)","Ana\t\t\t   Lake Divers"',
    );
    expect(divesOf(text)).toMatchObject([
      {
        number: 7,
        startAt: '2023-08-09T14:20:00',
        siteName: 'Quarry',
        durationS: 2280,
        maxDepthM: 15.24,
        buddies: ['Ana', 'Lake Divers'],
      },
    ]);
  });

  test('Garmin Connect, without the runs', () => {
    const { dives, warnings } = readSpreadsheet(
      sheet(
        'Activity Type,Date,Favorite,Title,Calories,Time,Max Depth,Dive Time,Min Temp,Max Temp',
        'Single-Gas Dive,2024-05-02 09:14:07,true,"Reef","1,020","00:52:10","21.4","00:47:31","19.0","24.0"',
        'Running,2024-05-03 07:00:00,false,"Park","300","00:30:00","--","--","--","--"',
      ),
    );
    expect(dives).toMatchObject([
      { startAt: '2024-05-02T09:14:07', durationS: 2851, maxDepthM: 21.4, waterTempC: 19, favourite: true },
    ]);
    expect(warnings).toContain('Activities other than dives were left out: 1.');
  });

  test('Diving Log', () => {
    const text = sheet(
      'Number;Divedate;Entrytime;Country;Place;Divetime;Depth;Watertemp;PresS;PresE',
      '3;2024-03-15;10:05;Malta;Reef;44,5;21,3;17;210;60',
    );
    expect(divesOf(text)).toMatchObject([
      {
        number: 3,
        startAt: '2024-03-15T10:05:00',
        siteName: 'Reef',
        durationS: 2670,
        tanks: [{ startBar: 210, endBar: 60 }],
      },
    ]);
  });

  test("Diviac's profile", () => {
    expect(cellAs('Dive profile data', '[[0, 0, 28, [], 200], [4.02, 2.5, 27.5, [], null]]').samples).toEqual([
      { tSec: 0, depthM: 0, tempC: 28, pressuresBar: [200] },
      { tSec: 4, depthM: 2.5, tempC: 27.5 },
    ]);
  });
});

describe('corrections', () => {
  test('asks for the columns of a sheet whose names it does not know', () => {
    const text = sheet('Päivä,Syvyys,Kesto', '2024-03-15,18,45');
    expect(readSpreadsheet(text).questions).toMatchObject([{ option: 'columns' }]);
    expect(
      divesOf(text, { columns: { 1: { field: 'maxDepth' } }, columnsByName: { kesto: 'duration' } }),
    ).toMatchObject([{ startAt: '2024-03-15T00:00:00', maxDepthM: 18, durationS: 2700 }]);
  });

  test('a chosen column displaces the one that was understood', () => {
    const text = sheet('Date,Site,Reef,Depth', '2024-03-15,Egypt,Elphinstone,18');
    expect(divesOf(text, { columns: { 2: { field: 'site' } } })[0].siteName).toBe('Elphinstone');
  });
});

describe('damage', () => {
  const whole = sheet(
    'Date,Site,Depth (m),Duration,GPS,Notes',
    '15/03/2024,"Wall, north",18.5,45:10,1.5 2.5,fine',
    '16/03/2024,Bay,12,50,,"a, b"',
  );

  test('says where a file was cut', () => {
    expect(divesOf(whole.slice(0, whole.indexOf('12,50') + 1))[1].problems).toEqual([
      'The file ends in the middle of row 3.',
    ]);
  });

  test('gives dives or a clear error for any mutation', () => {
    const edits = fc.array(fc.tuple(fc.nat(whole.length), fc.nat(5), fc.string({ maxLength: 6 })), { maxLength: 5 });
    fc.assert(
      fc.property(edits, (changes) => {
        const text = changes.reduce((so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut), whole);
        try {
          for (const dive of divesOf(text)) expect(dive.startAt).toMatch(/^\d{4}-\d\d-\d\dT[\d:]{8}$/);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
        }
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
