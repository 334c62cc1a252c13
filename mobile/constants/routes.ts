import type { Alert } from '@crewsched/core';
import type { Href } from 'expo-router';

/** One column of a change's comparison. A flight opened from it is shown as that column has it. */
export interface ChangeColumn {
  changeId: string;
  side: 'before' | 'after';
}

export const routes = {
  schedule: '/',
  scheduleAt: (date: string): Href => ({ pathname: '/', params: { date } }),
  hours: (month: string): Href => ({ pathname: '/hours', params: { month } }),
  changes: '/changes',
  change: (id: string): Href => ({ pathname: '/changes/[id]', params: { id } }),
  flight: (id: string, column?: ChangeColumn): Href => ({ pathname: '/flights/[id]', params: { id, ...column } }),
  notices: '/notices',
  notice: (id: string): Href => ({ pathname: '/notices/[id]', params: { id } }),
  chat: '/chat',
  conversation: (id: string): Href => ({ pathname: '/chat/[id]', params: { id } }),
  contacts: '/contacts',
  settings: '/settings',
} as const;

/** Each screen goes on to its list if the server has no such target. */
const ALERT_ROUTES = {
  // With no target, it announces newly published dates.
  schedule_change: { screen: routes.change, untargeted: routes.schedule },
  flight_memo: { screen: routes.flight, untargeted: routes.schedule },
  flight_status: { screen: routes.flight, untargeted: routes.schedule },
  chat: { screen: routes.conversation, untargeted: routes.chat },
  notice: { screen: routes.notice, untargeted: routes.notices },
};

export const routeOfAlert = ({ type, targetId }: Alert): Href =>
  targetId ? ALERT_ROUTES[type].screen(targetId) : ALERT_ROUTES[type].untargeted;
