import type { Log, Steps } from '../reading/log.ts';
import { notKeptByField } from '../reading/not-kept.ts';
import type { XmlFormat } from '../xml/tree-builder.ts';
import { Definitions } from './definitions.ts';
import { isStub, readUddfDive, type UddfDive } from './read-dive.ts';
import { takeWaypoints } from './waypoints.ts';

const NOT_KEPT_FIELDS = notKeptByField({
  airTemperature: 'airtemperature',
  altitude: 'altitude surfacepressure density',
  conditions: 'current weather surfaceconditions thermalcomfort workload platform purpose problems',
  deco: 'decomodel decostop nodecotime cns otu gradientfactor desaturationtime',
  diver: 'education diveinsurances divepermissions examinationresult anysymptoms',
  equipment:
    'boots buoyancycontroldevice camera compass fins gloves knife light mask rebreather regulator scooter suit variouspieces',
  events: 'alarm setmarker',
  guides: 'guide operator vessel diveoperator boatname',
  heading: 'heading',
  heartRate: 'pulserate heartrate',
  photos: 'mediadata',
  rating: 'rating',
  rebreather: 'setpo2 measuredpo2 calculatedpo2 ppo2',
  siteDetails: 'sitedata ecology',
});

/** UDDF 2 and 3. Dives are resolved at the end, since trips and other definitions may follow them. */
export function uddfFormat(log: Log): XmlFormat {
  const waiting: UddfDive[] = [];
  return {
    notKept: NOT_KEPT_FIELDS,
    readDive(element, entry): void {
      const dive = { element, entry, waypoints: takeWaypoints(element, entry) };
      if (!isStub(dive)) log.requireRoomFor(waiting.push(dive));
    },
    *finish(root): Steps {
      const definitions = new Definitions(root);
      // Taken off the list one by one, so that a dive's waypoints are freed once it has its samples.
      waiting.reverse();
      while (waiting.length > 0) {
        const dive = waiting.pop();
        if (dive) log.add(() => readUddfDive(dive, definitions, log), dive.entry);
        yield 1;
      }
    },
  };
}
