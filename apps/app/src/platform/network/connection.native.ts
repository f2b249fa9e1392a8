import NetInfo from '@react-native-community/netinfo';

// A shop's server may be on a boat's own Wi-Fi, so the probe of the public internet would mislead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
