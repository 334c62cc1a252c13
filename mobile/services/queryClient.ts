import { QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from './session';

/**
 * For what is read on demand and not kept offline. Hooks take it as their second argument, which keeps the library out
 * of the first screen's code. A failure shows at once with a retry, and "offline" is for our own requests to decide.
 */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

onSessionEnd(() => queryClient.clear());
