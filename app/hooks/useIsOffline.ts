import { useNetInfo } from '@react-native-community/netinfo';

/** False while the connection state is still unknown. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
