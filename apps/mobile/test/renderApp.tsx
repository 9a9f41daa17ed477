import type { StandInOptions } from "@margent/stand-ins/standIns"
import { render, waitFor } from "@testing-library/react-native"

import { App } from "@/App"

import { createTestLibrary, type TestLibrary } from "./createTestLibrary"

/** Starts the app on an existing library. After `screen.unmount()` it simulates a restart. */
export async function launchApp({ services, controls }: TestLibrary): Promise<void> {
  controls.system.isSplashScreenVisible = true
  await render(<App services={services} />)
  await waitFor(() => expect(controls.system.isSplashScreenVisible).toBe(false))
}

/** Renders the whole app on stand-ins, after `seedLibrary` has prepared rows, files and controls. */
export async function renderApp(
  seedLibrary?: (library: TestLibrary) => unknown,
  options?: Partial<StandInOptions>
): Promise<TestLibrary> {
  const library = await createTestLibrary(options)
  await seedLibrary?.(library)
  await launchApp(library)
  return library
}
