import { createDeviceServices } from "./deviceServices"

// The environment of Expo Go, which has neither the vault module nor the in-place picker.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => true }))
jest.mock("@react-native-documents/picker", () => {
  throw new Error("TurboModuleRegistry.getEnforcing(...): 'RNDocumentPicker' could not be found")
})
jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").randomFillSync,
}))
jest.mock("expo-sqlite", () => ({ openDatabaseSync: () => ({ execSync() {} }) }))
jest.mock("react-native-view-shot", () => ({}))

it("starts in Expo Go without vault access", () => {
  expect(createDeviceServices().vault.isAvailable()).toBe(false)
})

it("shares one database between the app and the background task", () => {
  const { openDatabase } = createDeviceServices()

  expect(openDatabase()).toBe(openDatabase())
})

it("creates ids that are valid file names", () => {
  expect(createDeviceServices().createId()).toMatch(/^[\w-]{21}$/)
})
