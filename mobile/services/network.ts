import { addNetworkStateListener } from 'expo-network';

/** Only a hint to try again: "offline" is decided by our own requests. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
