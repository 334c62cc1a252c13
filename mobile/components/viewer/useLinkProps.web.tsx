/** Most sites refuse to be framed, so on the web a link opens in a tab of its own. */
export const useLinkProps = (href: string) =>
  ({ role: 'link', href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }) as const;
