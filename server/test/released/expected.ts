// The released replies as they must read after the upgrade. Every difference is listed here, and none is worked out.
import { RELEASED, RELEASED_REPLIES, type ReleasedReply, type UpgradedServer } from '.';
import { ok } from '../support';

const withReasons = (...reasons: (string | null)[]) => ({
  reasons: reasons.map((reason) => ({ issuedAt: '2027-02-08T04:00:00Z', issuedBy: 'Sato', reason })),
});

/** By the id of the change, day or job. */
const CORRECTED: Record<string, object> = {
  'CHG-ACC7N6P3ZB': withReasons('Sickness cover'),
  'CHG-9CW29K7B2J': withReasons('Snow'),
  // It replaced the one above.
  'CHG-WS2RDYXBUF': withReasons('Snow', 'Aircraft rotation'),
  'CHG-VRE85GH8W2': withReasons(null),
  // The report is in Shanghai, after a deadhead from Haneda.
  'C1001-2027-02-20': { reportOffsetMin: 480 },
  // The return to the ramp gives up its id to the leg that goes on.
  'C1001-2027-02-22-1': { flightId: 'CS053-20270222-HND-2' },
  // The roster has CS013, and the record with the memo has CS13.
  'C1001-2027-02-26': { hasMemo: true },
  // Sent with the job code DH and no flag.
  'C1001-2027-02-26-2': { deadhead: true },
  // New York's clocks go forward between the deadhead's arrival and the report.
  'P2001-2027-03-14': { reportOffsetMin: -240 },
};

function upgraded(_key: string, value: unknown) {
  if (typeof value !== 'object' || value === null || !('id' in value)) return value;
  return {
    ...value,
    ...('baseAirport' in value && { formerBases: [], role: null }),
    ...('publishedRanges' in value && { hourLimits: [] }),
    ...('dutyCode' in value && { pickupUtc: null, pickupOffsetMin: null, stay: null, note: null }),
    ...('issuedAt' in value && { seenAt: null, recordedAt: null, lastRead: null }),
    ...('jobCode' in value && { place: null }),
    ...('senderName' in value && { revision: 0 }),
    ...('unreadCount' in value && { readSeq: 0 }),
    ...CORRECTED[String(value.id)],
  };
}

/** These gain the records that spell a flight's number another way, so they are tested apart. */
export const isFlightList = ({ path }: { path: string }) => path.startsWith('/flights?');

function expectedBody({ caller, path, body }: ReleasedReply) {
  const expected = JSON.parse(JSON.stringify(body), upgraded);
  if (caller !== 'office' || !path.startsWith('/changes')) return expected;
  return expected.map((change: object) => ({ ...change, lastOnlineAt: RELEASED.writtenAt }));
}

export const EXPECTED_REPLIES = RELEASED_REPLIES.filter((reply) => !isFlightList(reply)).map((reply) => ({
  caller: reply.caller,
  path: reply.path,
  body: expectedBody(reply),
}));

export async function readReplies(server: UpgradedServer) {
  // Both people come online before the office asks when they last were.
  await Promise.all([server.C1001.get('/me'), server.P2001.get('/me')]);
  return Promise.all(
    EXPECTED_REPLIES.map(async ({ caller, path }) => {
      const body = await ok(server[caller].get(path));
      return { caller, path, body: Buffer.isBuffer(body) ? body.toString('base64') : body };
    }),
  );
}
