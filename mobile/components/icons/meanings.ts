// Unicons by Iconscout (Apache 2.0), imported one by one so that only these ship.
import angleDownGlyph from '@iconify-icons/uil/angle-down';
import angleLeftBGlyph from '@iconify-icons/uil/angle-left-b';
import angleRightBGlyph from '@iconify-icons/uil/angle-right-b';
import angleUpGlyph from '@iconify-icons/uil/angle-up';
import bedGlyph from '@iconify-icons/uil/bed';
import bellGlyph from '@iconify-icons/uil/bell';
import bellSlashGlyph from '@iconify-icons/uil/bell-slash';
import calendarAltGlyph from '@iconify-icons/uil/calendar-alt';
import calendarSlashGlyph from '@iconify-icons/uil/calendar-slash';
import checkGlyph from '@iconify-icons/uil/check';
import checkCircleGlyph from '@iconify-icons/uil/check-circle';
import clockGlyph from '@iconify-icons/uil/clock';
import cloudSlashGlyph from '@iconify-icons/uil/cloud-slash';
import commentAltDotsGlyph from '@iconify-icons/uil/comment-alt-dots';
import commentAltPlusGlyph from '@iconify-icons/uil/comment-alt-plus';
import exchangeGlyph from '@iconify-icons/uil/exchange';
import exclamationTriangleGlyph from '@iconify-icons/uil/exclamation-triangle';
import exportGlyph from '@iconify-icons/uil/export';
import externalLinkAltGlyph from '@iconify-icons/uil/external-link-alt';
import eyeGlyph from '@iconify-icons/uil/eye';
import eyeSlashGlyph from '@iconify-icons/uil/eye-slash';
import fileGlyph from '@iconify-icons/uil/file';
import fileAltGlyph from '@iconify-icons/uil/file-alt';
import globeGlyph from '@iconify-icons/uil/globe';
import imageGlyph from '@iconify-icons/uil/image';
import infoCircleGlyph from '@iconify-icons/uil/info-circle';
import lockGlyph from '@iconify-icons/uil/lock';
import mapMarkerGlyph from '@iconify-icons/uil/map-marker';
import megaphoneGlyph from '@iconify-icons/uil/megaphone';
import messageGlyph from '@iconify-icons/uil/message';
import moonGlyph from '@iconify-icons/uil/moon';
import paperclipGlyph from '@iconify-icons/uil/paperclip';
import phoneGlyph from '@iconify-icons/uil/phone';
import planeGlyph from '@iconify-icons/uil/plane';
import redoGlyph from '@iconify-icons/uil/redo';
import searchGlyph from '@iconify-icons/uil/search';
import timesGlyph from '@iconify-icons/uil/times';
import userGlyph from '@iconify-icons/uil/user';
import utensilsGlyph from '@iconify-icons/uil/utensils';

export const glyphs = {
  back: angleLeftBGlyph,
  forward: angleRightBGlyph,
  down: angleDownGlyph,
  up: angleUpGlyph,
  schedule: calendarAltGlyph,
  change: exchangeGlyph,
  notices: megaphoneGlyph,
  chat: commentAltDotsGlyph,
  account: userGlyph,
  passport: globeGlyph,
  meal: utensilsGlyph,
  memo: fileAltGlyph,
  time: clockGlyph,
  dayOff: calendarSlashGlyph,
  flight: planeGlyph,
  rest: bedGlyph,
  night: moonGlyph,
  refresh: redoGlyph,
  share: exportGlyph,
  reveal: eyeGlyph,
  conceal: eyeSlashGlyph,
  close: timesGlyph,
  done: checkCircleGlyph,
  warning: exclamationTriangleGlyph,
  info: infoCircleGlyph,
  offline: cloudSlashGlyph,
  link: externalLinkAltGlyph,
  place: mapMarkerGlyph,
  locked: lockGlyph,
  attach: paperclipGlyph,
  photo: imageGlyph,
  send: messageGlyph,
  search: searchGlyph,
  compose: commentAltPlusGlyph,
  tick: checkGlyph,
  alerts: bellGlyph,
  alertsOff: bellSlashGlyph,
  document: fileGlyph,
  call: phoneGlyph,
};

export type IconName = keyof typeof glyphs;
