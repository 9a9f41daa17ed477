import { addNetworkStateListener } from "expo-network"
import { expect, it, vi } from "vitest"

import { network } from "./network"

vi.mock("expo-network", () => ({ addNetworkStateListener: vi.fn() }))

it("reports a change between two networks", () => {
  const listener = vi.fn()
  network.subscribe(listener)
  const [emitState] = addNetworkStateListener.mock.lastCall

  emitState({ type: "WIFI", isConnected: true })
  emitState({ type: "CELLULAR", isConnected: true })
  emitState({ type: "NONE", isConnected: false })

  expect(listener.mock.calls).toEqual([[true], [true], [false]])
})

it("removes the native listener on unsubscribe", () => {
  const remove = vi.fn()
  addNetworkStateListener.mockReturnValue({ remove })
  const unsubscribe = network.subscribe(() => {})

  unsubscribe()

  expect(remove).toHaveBeenCalledOnce()
})
