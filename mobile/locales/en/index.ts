import account from './account.json';
import approval from './approval.json';
import changes from './changes.json';
import common from './common.json';
import calendarFile from './export.json';
import flights from './flights.json';
import hours from './hours.json';
import messaging from './messaging.json';
import schedule from './schedule.json';

export const en = {
  ...account,
  ...approval,
  ...changes,
  ...common,
  ...calendarFile,
  ...flights,
  ...hours,
  ...messaging,
  ...schedule,
};
