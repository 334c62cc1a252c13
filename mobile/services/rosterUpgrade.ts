// Rows that format 1 left on the phone are brought up to date as they are read, so an upgrade works offline.
import { upgradeChange, upgradeDay, type DutyDay, type Place } from '@crewsched/core';
import type { Documents, Tagged } from '@/stores/roster';

const airportsOf = (cityId: string, city: string, cityJa: string, codes: string[]) =>
  codes.map((code): Place => ({ code, zone: 'Asia/Tokyo', name: code, nameJa: null, cityId, city, cityJa }));

/** Format 1 kept no places, and had these two cities built in. */
const FORMAT_1_PLACES = [
  ...airportsOf('TYO', 'Tokyo', '東京', ['HND', 'NRT']),
  ...airportsOf('OSA', 'Osaka', '大阪', ['ITM', 'KIX', 'UKB']),
];

export const upgradeMonth = (row: Tagged<DutyDay[]>) => ({ ...row, data: row.data.map(upgradeDay) });

export const upgradeDocuments = ({ me, changes, places, ...rest }: Documents): Documents => ({
  ...rest,
  me: me && { ...me, data: { ...me.data, formerBases: me.data.formerBases ?? [] } },
  changes: changes && { ...changes, data: changes.data.map(upgradeChange) },
  places: places ?? { etag: null, data: FORMAT_1_PLACES },
});
