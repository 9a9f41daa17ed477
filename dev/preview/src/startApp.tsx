import "./nativeControls.css"

import { registerRootComponent } from "expo"
import { TextInput } from "react-native"

import { App } from "@/App"

import { type Automation, createAutomation } from "./automation"
import { createPreviewDevice, type PreviewDevice } from "./device/previewDevice"
import { acquireStorageLock } from "./device/storageLock"

declare global {
  interface Window {
    margent: Automation
  }
  interface WindowEventMap {
    "margent-device": CustomEvent<PreviewDevice>
  }
}

/** On a phone, pressing a button does not take the focus from a text input. */
function keepInputFocus(event: MouseEvent): void {
  const isButton = event.target instanceof Element && event.target.closest("#root button") !== null
  if (isButton && document.activeElement?.matches("input, textarea")) event.preventDefault()
}

/**
 * react-native-web replaces an element whose role changes, as a note's row does in a long press. The
 * touch then ends outside the document, and the press would last until the end of the next tap.
 */
function forwardDetachedTouchEnd({ target }: TouchEvent): void {
  if (!(target instanceof Element)) return
  const forwardEvent = (event: Event): void => {
    if (target.isConnected || !(event instanceof TouchEvent)) return
    const touches = Array.from(event.touches)
    const changedTouches = Array.from(event.changedTouches)
    document.body.dispatchEvent(
      new TouchEvent("touchend", { bubbles: true, touches, changedTouches })
    )
  }
  target.addEventListener("touchend", forwardEvent, { once: true })
}

/**
 * Runs the app on stand-ins. `?server=URL` replaces the build's server address. With `#paused` the
 * first render waits for `window.margent.renderApp()`, so that a test can seed the library.
 */
export async function startApp(): Promise<void> {
  // react-native-web lacks this method of React Native, which the bottom sheet calls.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement })
  document.addEventListener("mousedown", keepInputFocus)
  document.addEventListener("touchstart", forwardDetachedTouchEnd, { capture: true })
  // A browser lets the mouse drag an image, which would cancel a brush stroke.
  document.addEventListener("dragstart", event => event.preventDefault())

  const serverUrl =
    new URLSearchParams(location.search).get("server") ?? process.env.EXPO_PUBLIC_SERVER_URL
  await acquireStorageLock()
  const device = await createPreviewDevice(serverUrl || null)

  function renderApp(): void {
    history.replaceState(null, "", location.pathname + location.search)
    registerRootComponent(() => <App services={device.services} />)
  }

  window.margent = createAutomation(device, renderApp)
  window.parent.dispatchEvent(new CustomEvent("margent-device", { detail: device }))
  if (location.hash !== "#paused") renderApp()
}
