import { addNetworkStateListener } from 'expo-network';

/** Only a hint to try again: "offline" is decided by our own requests. The listener gets a name for the state. */
export function onNetworkChange(listener: (state: string) => void): () => void {
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) =>
    listener([type, isConnected, isInternetReachable].join()),
  );
  return () => subscription.remove();
}
