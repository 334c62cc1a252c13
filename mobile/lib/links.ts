export const isSecureLink = (url: string) => URL.canParse(url) && new URL(url).protocol === 'https:';

export const hostOf = (url: string) => new URL(url).host;
