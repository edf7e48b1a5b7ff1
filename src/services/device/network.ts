import {createTopics} from '@storage/topics';
import {addNetworkStateListener, getNetworkStateAsync, type NetworkState} from 'expo-network';
import type {AppState, Network} from '../services';

/** Watches for as long as the app runs. Until the system has answered, it counts as online. */
export function watchNetwork(appState: AppState): Network {
  const topics = createTopics<'changed'>();
  let online = true;

  function note({isConnected = true}: NetworkState) {
    if (isConnected === online) return;
    online = isConnected;
    topics.publish('changed');
  }

  async function ask() {
    try {
      note(await getNetworkStateAsync());
    } catch {
      note({isConnected: true});
    }
  }

  addNetworkStateListener(note);
  // A suspended app is not told of changes.
  appState.subscribe(inForeground => void (inForeground && ask()));
  void ask();

  return {isOnline: () => online, subscribe: listener => topics.subscribe('changed', listener)};
}
