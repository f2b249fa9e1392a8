import { FitBaseType, FitEncoder } from 'fit-file-parser';

const { Enum, Sint8, Uint8, Uint16, Sint32, Uint32, Uint32z } = FitBaseType;
const SIZES = { [Enum]: 1, [Sint8]: 1, [Uint8]: 1, [Uint16]: 2, [Sint32]: 4, [Uint32]: 4, [Uint32z]: 4 };
const START = FitEncoder.toFitTimestamp(new Date('2024-03-31T22:30:00Z'));

const timestamp = (seconds) => [253, Uint32, START + seconds];
const semicircles = (degrees) => Math.round((degrees / 180) * 2 ** 31);

/** A dive at 07:30 on 1 April, nine hours east of UTC, on nitrox 32 and then 50, with one transmitter. */
export function fitDive({ sport = 53 } = {}) {
  const encoder = new FitEncoder();
  const write = (message, ...fields) =>
    encoder.writeMessage(
      message,
      fields.map(([number, baseType, value]) => ({ number, baseType, size: SIZES[baseType], value })),
    );
  const gas = (index, o2Pct) => write(259, [254, Uint16, index], [0, Uint8, 0], [1, Uint8, o2Pct], [2, Enum, 1]);
  const record = (seconds, depthM, tempC) =>
    write(20, timestamp(seconds), [92, Uint32, depthM * 1000], [13, Sint8, tempC]);
  const pressure = (seconds, bar) => write(319, timestamp(seconds), [0, Uint32z, 77], [1, Uint16, bar * 100]);
  const summary = (refersTo, bottomS) =>
    write(
      268,
      [0, Uint16, refersTo],
      [1, Uint16, 0],
      [3, Uint32, 24_500],
      [10, Uint32, 41],
      [11, Uint32, bottomS * 1000],
    );

  write(0, [0, Enum, 4], [1, Uint16, 1], [2, Uint16, 2859], [3, Uint32z, 1234]);
  gas(0, 32);
  gas(1, 100);
  gas(2, 50);
  pressure(0, 200);
  record(0, 1, 29);
  record(600, 24, 26);
  write(21, timestamp(1500), [0, Enum, 57], [3, Uint32, 2]);
  pressure(1790, 80);
  record(1800, 5, 28);
  summary(19, 900);
  summary(18, 1850);
  write(
    18,
    [2, Uint32, START],
    [3, Sint32, semicircles(7.25)],
    [4, Sint32, semicircles(134.5)],
    [5, Enum, sport],
    [8, Uint32, 2_150_000],
  );
  write(34, timestamp(2150), [5, Uint32, START + 2150 + 9 * 3600]);
  return encoder.close();
}
