import { at } from './builders';

const oneEach = (values: object) =>
  Object.fromEntries(Object.entries(values).map(([field, value]) => [field, { [field]: value }]));

/** For each field, an edit that alters it in flight A on 10 February. */
export const JOB_EDITS = {
  ...oneEach({
    startUtc: at(10, '10:30'),
    endUtc: at(10, '10:30'),
    jobCode: 'OJT',
    flightId: 'office-7',
    aircraftType: 'A350',
    depAirport: 'NRT',
    arrAirport: 'FUK',
    place: 'Room 2',
    deadhead: true,
  }),
  flightNo: { flightNo: 'CS055', flightId: 'CS055-20270210-HND' },
  depTz: { depTz: 'Asia/Taipei', startOffsetMin: 480 },
  arrTz: { arrTz: 'Asia/Taipei', endOffsetMin: 480 },
};

/** The same for a day, by the field's class. */
export const DAY_EDITS = {
  content: oneEach({
    dutyCode: 'INT',
    tripId: 'T9',
    pickupUtc: at(10, '08:00'),
    reportUtc: at(10, '08:00'),
    releaseUtc: at(10, '18:00'),
    passportRequired: true,
    mealProvided: true,
  }),
  information: oneEach({ stay: { hotel: 'Harbour Hotel', phone: null, address: null }, note: 'Bring boots' }),
  derived: oneEach({
    id: 'other',
    userId: 'C2',
    pickupOffsetMin: 0,
    reportOffsetMin: 0,
    releaseOffsetMin: 0,
    hasMemo: true,
    version: 2,
  }),
};
