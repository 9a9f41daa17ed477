import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"
import { expect, it, vi } from "vitest"

import { network } from "./network"

vi.mock("expo-network", () => ({ addNetworkStateListener: vi.fn(), getNetworkStateAsync: vi.fn() }))

it("counts a network without internet as connected", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false })

  expect(await network.isConnected()).toBe(true)
})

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

it("uploads a file as a URI part through XMLHttpRequest", async () => {
  const form = { append: vi.fn() }
  const file = { uri: "file:///photos/1.jpg", name: "page.jpg", type: "image/jpeg" }

  await network.appendFile(form, "image", file)

  expect(form.append).toHaveBeenCalledWith("image", file)
  expect(network.http.defaults.adapter).toBe("xhr")
})
