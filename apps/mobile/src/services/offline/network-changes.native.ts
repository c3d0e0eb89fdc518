import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetworkChanges(listener: () => void): () => void {
  // NetInfo's default reachability check contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}
