import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { invalidField } from '../errors';

/** IANA zone names by IATA code. */
export type AirportZones = ReadonlyMap<string, string>;

// The data set unpacks to about 90 MB, of which one column is needed. A thread gives that memory back when it ends.
// One of its zone names holds a stray space.
const READ_ZONES = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData).findAirports({}).then((airports) => parentPort.postMessage(
    new Map(airports.filter(({ iata }) => iata).map(({ iata, time }) => [iata, time.replaceAll(' ', '')])),
  ));`;

let loaded: Promise<AirportZones> | undefined;

export function loadAirportZones(): Promise<AirportZones> {
  loaded ??= once(
    new Worker(READ_ZONES, {
      eval: true,
      execArgv: [],
      workerData: createRequire(import.meta.url).resolve('airport-data-js'),
    }),
    'message',
  ).then(([zones]) => zones as AirportZones);
  return loaded;
}

/** Refuses the request, naming `field`, if there is no such airport. */
export function zoneOfAirport(airports: AirportZones, code: string, field: string): string {
  const zone = airports.get(code);
  if (!zone) throw invalidField(field, `${code} is not a known airport`);
  return zone;
}
