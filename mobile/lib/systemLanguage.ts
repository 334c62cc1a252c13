import { getLocales } from 'expo-localization';

export const systemLanguageCode = () => getLocales()[0]?.languageCode;
