import { jstDate } from '@crewsched/core';
import { Holiday } from '@crewsched/core/contract';
import japan from '@holiday-jp/holiday_jp';
import { z } from 'zod';
import { sendVersioned } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';
import { contentVersion } from '../../platform/secrets';

const YEARS_BACK = 15;
const YEARS_AHEAD = 5;

const HOLIDAYS: Holiday[] = Object.values(japan.holidays).map(({ date, name, name_en }) => ({
  date,
  en: name_en,
  ja: name,
}));

const yearOf = (date: string) => Number(date.slice(0, 4));

function listAround(year: number) {
  const near = HOLIDAYS.filter(({ date }) => yearOf(date) >= year - YEARS_BACK && yearOf(date) <= year + YEARS_AHEAD);
  const json = JSON.stringify(near);
  return { year, json, version: contentVersion(json) };
}

let latest: ReturnType<typeof listAround> | undefined;

/** Made once a year, since every cursor holds its version. */
export function holidaysAround(today: string) {
  const year = yearOf(today);
  if (latest?.year !== year) latest = listAround(year);
  return latest;
}

export const holidays: Resource = {
  crew(api, { now }) {
    api.get(
      '/holidays',
      {
        schema: {
          summary: "Japan's public holidays, from 15 years back to 5 ahead",
          response: { 200: z.array(Holiday) },
        },
      },
      (_request, reply) => {
        const { version, json } = holidaysAround(jstDate(now()));
        return sendVersioned(reply, version, () => json);
      },
    );
  },
};
