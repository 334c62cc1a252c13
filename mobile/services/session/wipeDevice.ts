import { logError } from '@/lib/logError';
import { CACHE_FOLDER, removeRows } from '../disk';
import { deviceFiles } from '../files/deviceFiles';
import { clearMirrors } from '../mirrors/followMirrors';
import { pushGateway } from '../push/gateway';

/** Removes all that a session left on the phone. One step that fails does not stop the others. */
export const wipeDevice = () =>
  Promise.all(
    [removeRows(CACHE_FOLDER), deviceFiles.clear(), pushGateway.unregister(), clearMirrors()].map((step) =>
      step.catch(logError),
    ),
  );
