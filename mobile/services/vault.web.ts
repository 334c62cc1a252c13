// Browsers have no keychain.
const KEY = 'crewsched.secrets';

export const readVault = async () => localStorage.getItem(KEY);

export const writeVault = async (secrets: string) => localStorage.setItem(KEY, secrets);

export const abandonVault = async () => localStorage.removeItem(KEY);
