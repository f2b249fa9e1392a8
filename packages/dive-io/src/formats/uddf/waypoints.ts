import type { Entry } from '../reading/entry.ts';
import type { XmlElement } from '../xml/element.ts';

/** A sample whose references have yet to be resolved. */
export interface Waypoint {
  timeS: number | null;
  depthM: number | null;
  tempC: number | null;
  mixRef: string | null;
  pressures: { ref: string; bar: number | null }[] | null;
}

const ABSOLUTE_ZERO_C = -273.15;

export function readTemperature(subject: string, text: string | null, entry: Entry): number | null {
  const tempC = entry.measure(subject, text, 'K');
  return tempC === ABSOLUTE_ZERO_C ? null : tempC;
}

function readWaypoint(element: XmlElement, entry: Entry): Waypoint {
  const pressures = element.all('tankpressure').map((pressure) => ({
    ref: pressure.attribute('ref') ?? pressure.attribute('tankref') ?? '',
    bar: entry.measure('sample pressure', pressure.text, 'Pa'),
  }));
  return {
    timeS: entry.measure('sample time', element.value('divetime')),
    depthM: entry.measure('sample depth', element.value('depth'), 'm'),
    tempC: readTemperature('sample temperature', element.value('temperature'), entry),
    mixRef: element.child('switchmix')?.attribute('ref') ?? element.value('switchmix'),
    pressures: pressures.length > 0 ? pressures : null,
  };
}

/** Takes the samples out of a dive, whose other elements wait in memory for the end of the file. */
export function takeWaypoints(dive: XmlElement, entry: Entry): Waypoint[] {
  const waypoints = dive.all('samples', 'waypoint').map((element) => readWaypoint(element, entry));
  dive.children = dive.children.filter(({ name }) => name !== 'samples');
  return waypoints;
}
