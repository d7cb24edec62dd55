import NetInfo from '@react-native-community/netinfo';

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // The default reachability probe calls a third party, and a server on a local network works
  // without the internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
