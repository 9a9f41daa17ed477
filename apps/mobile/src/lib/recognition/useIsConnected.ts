import { useSyncExternalStore } from "react"

import { useLibrary } from "@/lib/library/LibraryContext"

import { getQueue } from "./queue"

export function useIsConnected(): boolean {
  const queue = getQueue(useLibrary())
  return useSyncExternalStore(queue.subscribe, queue.isConnected)
}
