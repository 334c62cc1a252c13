// The generator and the model. Neither runs any of the product's code.
import fc from 'fast-check';
import { irregularChanges } from './changes';
import { irregularRosters } from './rosters';

export { irregularChanges, originOf, type IrregularChange } from './changes';
export { EDIT_NAMES } from './edits';
export { endMinute, marksOf, modelOf, newStarts, readyMinute, startMinute, timedDuties } from './model';
export { irregularRosters, type IrregularRoster } from './rosters';
export { CODES, PLACES, instantAt, minuteOf, msAt } from './world';

export const sampleRosters = (count: number, seed = 1) => fc.sample(irregularRosters, { numRuns: count, seed });
export const sampleChanges = (count: number, seed = 1) => fc.sample(irregularChanges, { numRuns: count, seed });
