export const PAGE_SIZE = 50;

/** The path of one page of a list. Empty parameters are left out. */
export function pagePath(path: string, parameters: Record<string, string | number | undefined>): string {
  const given = Object.entries({ limit: PAGE_SIZE, ...parameters }).filter(([, value]) => value);
  return `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

/** What to send as `before` for the page after this one, or undefined if it was the last. */
export const nextCursor = (page: { id: string }[]) => (page.length < PAGE_SIZE ? undefined : page.at(-1)?.id);
