import { PlaceInput } from '@crewsched/core/contract';
import { cityAmbiguity } from '../../../platform/places/cities';
import { canonicalCode } from '../../../platform/places/company';
import { findZone } from '../../../platform/zones/offsets';
import { cellReader, readWith, requiredCellReader } from './cells';
import type { TableRow } from './grid';
import { Refusal } from './problems';
import type { Table, TableShape } from './table';
import { readUniqueRows } from './unique-rows';

const COLUMNS = {
  code: ['place code', 'airport code', 'コード', '場所コード', '地点コード', '空港コード'],
  zone: ['time zone', 'tz', 'タイムゾーン', '時間帯'],
  name: ['name en', 'english name', 'place name', '名称', '名前', '場所名', '英語名', '英語名称', '英名'],
  name_ja: ['name jp', 'japanese name', '日本語名', '日本語名称', '和名'],
  city: ['city name', 'city code', '都市', '都市名', '都市コード'],
};
type PlaceColumn = keyof typeof COLUMNS;
export const PLACE_TABLE: TableShape<PlaceColumn> = {
  columns: COLUMNS,
  required: ['code', 'zone', 'name'],
  freeText: ['name', 'name_ja', 'city'],
};

/** These are zones too, but seldom the one that is meant: EST has no summer time, and Etc/GMT+9 is west of UTC. */
const FIXED_OFFSET = /^([A-Z]ST|GMT|Etc\/GMT[+-]\d+)$/;

function readZone(text: string): string {
  const zone = findZone(text.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_'));
  if (!zone || FIXED_OFFSET.test(zone)) throw new Refusal("is not a place's time zone, such as Asia/Tokyo");
  return zone;
}

function readCity(text: string, zone: string) {
  const ambiguity = cityAmbiguity(text, zone);
  if (ambiguity) throw new Refusal(ambiguity);
  return readWith(PlaceInput.shape.city, text);
}

function readPlace(row: TableRow<PlaceColumn>): PlaceInput {
  const need = requiredCellReader(row);
  const read = cellReader(row);
  const { code, name, nameJa } = PlaceInput.shape;
  const zone = need('zone', readZone);
  return {
    code: need('code', (text) => readWith(code, text)),
    zone,
    name: need('name', (text) => readWith(name, text)),
    nameJa: read('name_ja', (text) => readWith(nameJa, text)),
    city: read('city', (text) => readCity(text, zone)),
  };
}

export const readPlaceList = (table: Table<PlaceColumn>) =>
  readUniqueRows(table, readPlace, ({ code }) => ({ name: canonicalCode(code) }));
