import { AxiosError, type AxiosInstance } from "axios"

import type { Network } from "@/services/network"

import type { FileStoreControls } from "./fileStore"

export interface NetworkControls {
  /** Notifies the subscribers even if the value is unchanged, as a change of network does. */
  setConnected(isConnected: boolean): void
}

/** While disconnected, every request of `http` fails before it is sent. */
export function createNetworkStandIn(
  http: AxiosInstance,
  files: FileStoreControls
): { service: Network; controls: NetworkControls } {
  const listeners = new Set<(isConnected: boolean) => void>()
  let isConnected = true

  http.interceptors.request.use(config => {
    if (!isConnected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config)
    return config
  })

  const service: Network = {
    http,
    isConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async appendFile(form, fieldName, { uri, name, type }) {
      form.append(fieldName, new Blob([files.readFile(uri).bytes], { type }), name)
    },
  }

  function setConnected(value: boolean): void {
    isConnected = value
    for (const listener of listeners) listener(value)
  }

  return { service, controls: { setConnected } }
}
