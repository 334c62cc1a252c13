import { Place } from '@crewsched/core/contract';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { flyingDay, leg, ok, rosterDesk, startTestServer } from './support';

const DATE = '2027-02-10';
const CENTRE = { code: 'XTC', zone: 'Asia/Tokyo', name: 'Training Centre' };

let server;
let crew;
let desk;
beforeEach(async () => {
  server = await startTestServer();
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
});
afterEach(() => server.close());

const putPlaces = (places) => server.office.put('/places', places);

const dayTo = (arrAirport: string, date = DATE) =>
  flyingDay(date, '10:00', { jobs: [leg(date, '10:00', { arrAirport })] });

/** What the phone is told of each code, once the company has these places and the person flies there. */
async function placesSeen(companyPlaces, codes: string[]): Promise<Record<string, Place>> {
  await ok(putPlaces(companyPlaces));
  await desk.send(codes.map((code, index) => dayTo(code, `2027-02-${10 + index}`)));
  const places = Place.array().parse(await ok(crew.get('/places')));
  return Object.fromEntries(places.map((place) => [place.code, place]));
}

describe("the company's list", () => {
  test('is replaced as a whole, and kept over a restart', async () => {
    expect(await ok(server.office.get('/places'))).toEqual([]);
    await ok(putPlaces([{ ...CENTRE, code: 'XOLD' }]));
    await ok(putPlaces([{ ...CENTRE, code: 'xtc', zone: 'asia/tokyo', city: 'Tokyo' }]));
    await server.restart();
    expect(await ok(server.office.get('/places'))).toEqual([{ ...CENTRE, city: 'Tokyo' }]);
    expect((await desk.trySend([dayTo('XOLD')])).body.message).toContain('XOLD is not a known airport or place');
    await desk.send([dayTo('XTC')]);
  });

  test.each([
    ['[1].zone', { code: 'XHQ1', zone: 'Asia/Tokio' }],
    ['[1].zone', { code: 'XHQ1', zone: '+09:00' }],
    ['[1].code', { code: 'hnd' }],
    ['[1].code', { code: 'RJTT' }],
    ['[1].code', { code: 'X' }],
    ['[1].name', { name: ' ' }],
    ['[1].city: Columbus names several cities', { zone: 'America/New_York', city: 'Columbus' }],
  ])('is refused at %s for %o, and nothing is stored', async (field, fields) => {
    const { status, body } = await putPlaces([
      { ...CENTRE, code: 'HND' },
      { ...CENTRE, ...fields },
    ]);
    expect([status, body.message]).toEqual([400, expect.stringContaining(field)]);
    expect(await ok(server.office.get('/places'))).toEqual([]);
  });

  test('holds up to 1,000 places, even if each names the next as its city', async () => {
    const chain = Array.from({ length: 1000 }, (_, at) => ({
      ...CENTRE,
      code: `X${1000 + at}`,
      city: `X${1001 + at}`,
    }));
    expect((await putPlaces([...chain, CENTRE])).status).toBe(400);
    const { X1000, X1999 } = await placesSeen(chain, ['X1000', 'X1999']);
    expect(X1000.cityId).toBe(X1999.cityId);
  });

  test("cannot drop somebody's base, but can drop an override of one", async () => {
    await ok(putPlaces([CENTRE, { ...CENTRE, code: 'HND' }]));
    await server.putCrew('TRAINER', { baseAirport: 'XTC' });
    const { status, body } = await putPlaces([]);
    expect([status, body.message]).toEqual([400, expect.stringContaining('XTC is the base of TRAINER')]);
    await ok(putPlaces([CENTRE]));
    await server.putCrew('TRAINER', { baseAirport: 'HND' });
    await ok(putPlaces([]));
  });
});

describe('an override', () => {
  test.each(['CTS', 'RJCC'])('of %s keeps what it does not give', async (code) => {
    const { CTS } = await placesSeen([{ code, zone: 'Asia/Sakhalin', name: 'Chitose' }], ['RJCC']);
    expect(CTS).toEqual({
      code: 'CTS',
      zone: 'Asia/Sakhalin',
      name: 'Chitose',
      nameJa: '新千歳',
      cityId: 'SPK',
      city: 'Sapporo',
      cityJa: '札幌',
    });
  });

  test('that names its own city stays in it, whatever its zone', async () => {
    const { CTS } = await placesSeen([{ code: 'CTS', zone: 'Asia/Sakhalin', name: 'Chitose', city: '札幌' }], ['CTS']);
    expect(CTS.cityId).toBe('SPK');
  });

  test('reaches a stored duty only when its roster is sent again', async () => {
    const arrivalOffset = async () => (await desk.lastSent())[0].jobs[0].endOffsetMin;
    await desk.send([dayTo('URC')]);
    await ok(putPlaces([{ code: 'URC', zone: 'Asia/Urumqi', name: 'Urumqi' }]));
    expect(await arrivalOffset()).toBe(480);
    await desk.send([dayTo('URC')]);
    expect(await arrivalOffset()).toBe(360);
  });
});

describe("a company place's city", () => {
  test.each(['Tokyo', 'TOKYO', 'Tōkyō', 'ｔｏｋｙｏ', '東京', '東京都', 'TYO', 'tyo', 'NRT', 'RJAA', 'Narita', '羽田'])(
    'is the same as that of HND when it is %s',
    async (city) => {
      const { XTC, HND } = await placesSeen([{ ...CENTRE, city }], ['XTC']);
      expect(XTC).toEqual({ ...CENTRE, nameJa: null, cityId: HND.cityId, city: 'Tokyo', cityJa: '東京' });
    },
  );

  test.each([
    ['London', 'Europe/London', 'LHR'],
    ['London', 'America/Toronto', 'YXU'],
    ['Kochi', 'Asia/Tokyo', 'KCZ'],
    ['Kochi', 'Asia/Calcutta', 'COK'],
    ['Washington', 'America/New_York', 'DCA'],
    ['GOA', 'Asia/Kolkata', 'GOI'],
    ['GOA', 'Europe/Rome', 'GOA'],
  ])('%s in %s is that of %s', async (city, zone, airport) => {
    const seen = await placesSeen([{ ...CENTRE, zone, city }], ['XTC', airport]);
    expect(seen.XTC.cityId).toBe(seen[airport].cityId);
  });

  test('is new where no airport serves it, and shared by the places that name it', async () => {
    const places = [
      { ...CENTRE, code: 'X01', city: 'X02' },
      { ...CENTRE, code: 'X02', city: 'Ina' },
      { ...CENTRE, code: 'X03', city: 'ina', zone: 'Japan' },
      { ...CENTRE, code: 'X04', city: 'Ina', zone: 'America/Chicago' },
    ];
    const { X01, X02, X03, X04, INA } = await placesSeen(places, ['X01', 'X02', 'X03', 'X04', 'INA']);
    expect([X01.city, X01.cityId, X03.cityId]).toEqual(['Ina', X02.cityId, X02.cityId]);
    expect(new Set([X02.cityId, X04.cityId, INA.cityId]).size).toBe(3);
  });

  test('is the place itself where none is given', async () => {
    const centre = { ...CENTRE, nameJa: '訓練センター' };
    const { XTC, XTC2 } = await placesSeen([centre, { ...centre, code: 'XTC2' }], ['XTC', 'XTC2']);
    expect([XTC.city, XTC.cityJa]).toEqual([centre.name, centre.nameJa]);
    expect(XTC.cityId).not.toBe(XTC2.cityId);
  });
});

describe('crew', () => {
  const codesSeenBy = async (person) => (await ok(person.get('/places'))).map(({ code }) => code).sort();

  test('get their base and the places on their own days and changes, less any that is gone', async () => {
    await ok(putPlaces([CENTRE]));
    await desk.send([dayTo('XTC')]);
    await desk.send([dayTo('FUK')]);
    expect(await codesSeenBy(crew)).toEqual(['FUK', 'HND', 'XTC']);
    expect(await codesSeenBy(await server.addCrew('OTHER'))).toEqual(['HND']);
    await ok(putPlaces([]));
    expect(await codesSeenBy(crew)).toEqual(['FUK', 'HND']);
    expect((await desk.schedule())[0].jobs[0]).toMatchObject({ arrAirport: 'XTC', endOffsetMin: 540 });
  });

  test('get 304 until one of their places alters', async () => {
    const headers = { 'if-none-match': (await crew.get('/places')).headers.get('etag') };
    await ok(putPlaces([CENTRE]));
    expect((await crew.get('/places', headers)).status).toBe(304);
    await ok(putPlaces([{ ...CENTRE, code: 'HND' }]));
    expect((await crew.get('/places', headers)).status).toBe(200);
  });
});
