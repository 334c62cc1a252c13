import { HOUR_MS, toInstant, type FlightStatusInput } from '@crewsched/core';
import { invalidField } from '../../../platform/errors';
import { requirePlace, type FindPlace } from '../../../platform/places/directory';
import { toUtc, toUtcOrNull } from '../intake';
import type { StoredStatus } from './status-store';

/** Room for a feed whose clock is fast. Anything later would hide every true status until that time came. */
const AS_OF_LEEWAY_MS = HOUR_MS;

/** Checks a status as the office sends it, and puts it in the form that is stored. */
export function readStatus(input: FlightStatusInput, now: number, findPlace: FindPlace): StoredStatus {
  if (Date.parse(input.asOf) > now + AS_OF_LEEWAY_MS) {
    throw invalidField('asOf', `is over an hour ahead of the server's clock, which reads ${toInstant(now)}`);
  }
  const diversion = input.divertedTo ? requirePlace(findPlace, input.divertedTo, 'divertedTo') : undefined;
  const report = {
    asOf: toUtc(input.asOf),
    etdUtc: toUtcOrNull(input.etdUtc),
    etaUtc: toUtcOrNull(input.etaUtc),
    atdUtc: toUtcOrNull(input.atdUtc),
    ataUtc: toUtcOrNull(input.ataUtc),
    cancelled: input.cancelled ?? false,
    divertedTo: diversion?.code ?? null,
  };
  // An estimate that an actual time has overtaken is never shown, so it need not agree.
  const departureField = report.atdUtc ? 'atdUtc' : 'etdUtc';
  const arrivalField = report.ataUtc ? 'ataUtc' : 'etaUtc';
  const { [departureField]: departure, [arrivalField]: arrival } = report;
  if (departure && arrival && arrival < departure) throw invalidField(arrivalField, `is before ${departureField}`);
  return { report, diversionZone: diversion?.zone ?? null };
}
