const under = (list: string) => (id: string) => `${list}/${encodeURIComponent(id)}`;

export const routes = {
  schedule: '/',
  scheduleAt: (date: string) => `/?date=${date}`,
  changes: '/changes',
  change: under('/changes'),
  flight: under('/flights'),
  notices: '/notices',
  notice: under('/notices'),
  chat: '/chat',
  conversation: under('/chat'),
  contacts: '/contacts',
  settings: '/settings',
};
