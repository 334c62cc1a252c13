// A phone's app is installed whole and knows its own language, so only the web build has work to do here.

export const keepShellOffline: () => void = () => undefined;

export const announceLanguage: (language: string) => void = () => undefined;
