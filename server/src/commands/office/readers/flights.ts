// What the flight column may hold: one flight's number, or the name of a train or bus that crew ride.
import { normalizeIdentifier } from '@crewsched/core';
import { JobInput } from '@crewsched/core/contract';
import { readWith } from './cells';
import { Refusal } from './problems';

/** "Nozomi 21" and "Ferry 1" can be read both ways, and the row's deadhead decides. */
export interface FlightOrTrain {
  number?: string;
  name?: string;
}

const NUMBER = /^[A-Z-]*\d[A-Z0-9-]*$/;
const TWO_NUMBERS = /\d\d\D+\d\d|\d\W*[A-Z]{2}\W*\d/i;
/** The word in "CS671 DH" or "DH CS671" would otherwise become part of the number, and lose its meaning. */
const STRAY_WORD = /\d [A-Z]{2}|^[A-Z]{2,} [A-Z]{2}/i;
const WORDS_THEN_NUMBER = /^\p{L}[\p{L} ・'-]*(\d{1,4} ?号?)?$/u;
/** More than a carrier's code, or "TBD". */
const WORD = /[a-z]{4}|[^ -~便]{2}/i;

export function readFlightOrTrain(tidied: string): FlightOrTrain {
  const checked = (text: string) => readWith(JobInput.shape.flightNo.unwrap().unwrap(), text);
  const compact = normalizeIdentifier(tidied).replace(/ |便$/g, '');
  return {
    number:
      NUMBER.test(compact) && !TWO_NUMBERS.test(tidied) && !STRAY_WORD.test(tidied) ? checked(compact) : undefined,
    name: WORDS_THEN_NUMBER.test(tidied) && WORD.test(tidied) ? checked(tidied) : undefined,
  };
}

/** Nobody operates one, so its row need not say that it is a deadhead. */
export const isTrain = ({ name }: FlightOrTrain) => /\d ?号$/.test(name ?? '');

export function flightNoOf({ number, name }: FlightOrTrain, deadhead: boolean): string {
  const flightNo = deadhead ? (name ?? number) : number;
  if (flightNo) return flightNo;
  const advice = name ? '. For a train or bus, set "deadhead" to yes' : ", or one train's name";
  throw new Refusal(`is not one flight number, such as CS053${advice}`);
}
