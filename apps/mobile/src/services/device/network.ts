import axios from "axios"
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { Network } from "../network"

/** Ignores `isInternetReachable`: a server on the local network needs no internet. */
function hasNetwork(state: NetworkState): boolean {
  return state.isConnected !== false
}

export const network: Network = {
  // React Native's XMLHttpRequest streams a { uri, name, type } part from disk; Expo's fetch rejects it.
  http: axios.create({ adapter: "xhr" }),
  isConnected: async () => hasNetwork(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener(state => listener(hasNetwork(state)))
    return () => subscription.remove()
  },
  async appendFile(form, fieldName, { uri, name, type }) {
    // The DOM's type of FormData does not describe React Native's file parts.
    form.append(fieldName, { uri, name, type } as unknown as Blob)
  },
}
