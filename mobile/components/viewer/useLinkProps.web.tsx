/** Most sites refuse to be framed, so on the web a link opens in a tab of its own. */
export const useLinkBrowser = (url: string) => () => void window.open(url, '_blank', 'noopener,noreferrer');
