import Constants from 'expo-constants';

export const configuredOrigin = (): string | undefined => Constants.expoConfig?.extra?.serverUrl;
