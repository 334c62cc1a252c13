/** expo-localization reads the same list, but also has the browser load its number formats, which holds up launch. */
export const systemLanguageCode = () => navigator.language.split('-')[0];
