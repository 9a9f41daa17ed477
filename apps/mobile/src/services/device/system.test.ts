import { notificationAsync, selectionAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { preventAutoHideAsync } from "expo-splash-screen"
import { expect, it, vi } from "vitest"

import { createSystem } from "./system"

vi.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  notificationAsync: vi.fn(async () => {}),
  selectionAsync: vi.fn(async () => {}),
}))
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn(async () => {}),
  deactivateKeepAwake: vi.fn(async () => {}),
}))
vi.mock("expo-linking", () => ({ openSettings: vi.fn() }))
vi.mock("expo-localization", () => ({}))
vi.mock("expo-splash-screen", () => ({ hide: vi.fn(), preventAutoHideAsync: vi.fn() }))

it("keeps the splash screen visible", () => {
  createSystem()

  expect(preventAutoHideAsync).toHaveBeenCalled()
})

it.each(["success", "error"])("plays the %s haptic", kind => {
  createSystem().playHaptic(kind)

  expect(notificationAsync).toHaveBeenLastCalledWith(kind)
})

it("only logs a haptic that fails", async () => {
  const error = new Error("no vibrator")
  const recordError = vi.fn()
  selectionAsync.mockRejectedValueOnce(error)

  createSystem({ recordError }).playHaptic("selection")

  await vi.waitFor(() => expect(recordError).toHaveBeenCalledWith("system.playHaptic", error))
})

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])("sets keep-awake to %s", (isEnabled, expectedFunction) => {
  createSystem().setKeepAwake(isEnabled)

  expect(expectedFunction).toHaveBeenCalledOnce()
})
