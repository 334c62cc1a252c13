import account from './account.json' with { type: 'json' };
import approval from './approval.json' with { type: 'json' };
import changes from './changes.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import calendarFile from './export.json' with { type: 'json' };
import flights from './flights.json' with { type: 'json' };
import messaging from './messaging.json' with { type: 'json' };
import schedule from './schedule.json' with { type: 'json' };

export const en = {
  ...account,
  ...approval,
  ...changes,
  ...common,
  ...calendarFile,
  ...flights,
  ...messaging,
  ...schedule,
};
