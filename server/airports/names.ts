// Short and Japanese names, from names.csv.
import type { Place } from '@crewsched/core/contract';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

export type Names = Omit<Place, 'zone'>;

interface Row {
  code: string;
  city: string;
  city_ja?: string;
  name?: string;
  name_ja?: string;
  city_code?: string;
}

export function readNames(): Names[] {
  const rows = parse<Row>(readFileSync(new URL('names.csv', import.meta.url)), {
    columns: true,
    comment: '#',
    relax_column_count_less: true,
    skip_empty_lines: true,
  });
  return rows.map((row) => ({
    code: row.code,
    name: row.name || row.city,
    nameJa: row.name_ja || row.city_ja || null,
    cityId: row.city_code || row.code,
    city: row.city,
    cityJa: row.city_ja || null,
  }));
}
