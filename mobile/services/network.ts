import { addNetworkStateListener } from 'expo-network';

/**
 * Only a hint to try again: "offline" is decided by our own requests. The first event gives the state as it already
 * was, and Android repeats it at every change of signal.
 */
export function onNetworkEvent(listener: (hasChanged: boolean) => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    listener(last !== undefined && state !== last);
    last = state;
  });
  return () => subscription.remove();
}
