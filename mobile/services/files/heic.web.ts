import type { PickedFile } from '@/lib/files';

/** Most browsers cannot decode a HEIC, so it is sent as it is. */
export const convertHeic = async (file: PickedFile) => file;
