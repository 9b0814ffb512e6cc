import { useNetworkState } from 'expo-network';

/** The system's own word on the connection; nothing is sent to find out. Unknown counts as online. */
export function useIsOffline(): boolean {
  return useNetworkState().isConnected === false;
}
