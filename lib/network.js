import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a host of Google's. Sync's own requests tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const networkOf = ({ type, isConnected, details }) => ({
  online: isConnected !== false,
  metered: type === 'cellular' || Boolean(details?.isConnectionExpensive),
});

/** `{ online, metered }` */
export const readNetwork = async () => networkOf(await NetInfo.fetch());

/** Calls `listener` with the network now and whenever it becomes another. Returns what stops that. */
export function watchNetwork(listener) {
  let last;
  return NetInfo.addEventListener((state) => {
    // Android also reports each change in signal strength.
    const network = networkOf(state);
    const identity = [
      state.type,
      state.isInternetReachable,
      network.online,
      network.metered,
    ].join();
    if (identity !== last) listener(network);
    last = identity;
  });
}
