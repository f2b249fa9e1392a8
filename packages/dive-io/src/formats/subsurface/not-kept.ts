import { notKeptByField } from '../reading/not-kept.ts';

export const NOT_KEPT_FIELDS = notKeptByField({
  airTemperature: 'air',
  altitude: 'surface salinity watersalinity airpressure',
  conditions: 'current wavesize surge chill',
  deco: 'ndl tts stopdepth cns otu',
  equipment: 'suit',
  events: 'event',
  guides: 'divemaster diveguide',
  heading: 'bearing',
  heartRate: 'heartbeat',
  photos: 'picture',
  rating: 'rating',
  rebreather: 'po2 sensor1 o2pressure dc_supplied_ppo2',
  siteDetails: 'geo',
  visibility: 'visibility',
});
