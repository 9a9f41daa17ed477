import { readFileSync } from "node:fs"

import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated"
import { Uniwind } from "uniwind"

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
)

// Stores are module state, so a toast, dialog or selection would otherwise reach the next test.
const mockStores = []
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand")
  function createTrackedStore(createState) {
    const store = zustand.create(createState)
    mockStores.push(store)
    return store
  }
  return {
    ...zustand,
    create: createState => (createState ? createTrackedStore(createState) : createTrackedStore),
  }
})
beforeEach(() => {
  for (const store of mockStores) store.setState(store.getInitialState(), true)
})

setUpTests()
configureReanimatedLogger({ level: ReanimatedLogLevel.error })

// The test renderer has no native views, so the bottom sheet would log this each time it opens.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!"
const logWarning = console.warn
console.warn = (...values) => {
  if (values[0] !== SHEET_WARNING) logWarning(...values)
}

// Only Metro compiles global.css, so the color tokens are registered here.
const stylesheet = readFileSync(`${__dirname}/../src/global.css`, "utf8")
for (const [, theme, declarations] of stylesheet.matchAll(/@variant (\w+) \{([^}]*)\}/g)) {
  for (const [, name, value] of declarations.matchAll(/(--[\w-]+): (.+);/g)) {
    Uniwind.updateCSSVariables(theme, { [name]: value })
  }
}
