import { DAY_MS } from '@crewsched/core';
import type { Trx } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';

const MEGABYTE = 1024 * 1024;
/** For one person in any 24 hours: 25 of the largest files, or over a hundred photographs. */
export const UPLOAD_ALLOWANCE_MB = 500;

/** A smaller file counts as one, which limits the number of files too. */
const countedMb = (sizeBytes: number) => Math.max(sizeBytes / MEGABYTE, 1);

/** Throws unless one more file of this size fits. The person's other uploads wait until the transaction ends. */
export async function checkAllowance(trx: Trx, uploaderId: string, sizeBytes: number): Promise<void> {
  await trx.lock(`uploads ${uploaderId}`, 'exclusive');
  const uploads = await trx
    .selectFrom('attachments')
    .select(['size_bytes', 'uploaded_ms'])
    .where('uploader_id', '=', uploaderId)
    .where('uploaded_ms', '>', trx.now - DAY_MS)
    .orderBy('uploaded_ms', 'desc')
    .execute();
  let usedMb = countedMb(sizeBytes);
  for (const upload of uploads) {
    usedMb += countedMb(upload.size_bytes);
    if (usedMb <= UPLOAD_ALLOWANCE_MB) continue;
    throw new ApiError('ALLOWANCE_USED', `Too many files (max ${UPLOAD_ALLOWANCE_MB} MB in 24 hours)`, {
      retryAfterSec: Math.ceil((upload.uploaded_ms + DAY_MS - trx.now) / 1000),
    });
  }
}
