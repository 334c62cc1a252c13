// The oldest tz database that stored offsets may have come from.
import type { Queries } from '../../platform/database/database';
import { readSetting, writeSetting } from '../../platform/database/settings';
import { TZ_VERSION } from '../../platform/zones/offsets';

const SETTING = 'tz_version';

export const offsetsAreCurrent = async (db: Queries) => (await readSetting(db, SETTING)) === TZ_VERSION;

export const markOffsetsCurrent = (db: Queries) => writeSetting(db, SETTING, TZ_VERSION);

/** While servers are updated one by one, an old one still writes. The next new one to start must then go over it. */
export async function noteOffsetsWritten(db: Queries): Promise<void> {
  await db
    .updateTable('settings')
    .set({ value: TZ_VERSION })
    .where('name', '=', SETTING)
    .where('value', '>', TZ_VERSION)
    .execute();
}
