import { createRoot } from "react-dom/client"

import { PhoneFrame } from "./src/frame/PhoneFrame"
import { startApp } from "./src/startApp"

/** A narrower window has no room for the panel, so it shows the app alone. */
const MIN_FRAME_WINDOW_WIDTH_PX = 780

const isAppRequested = new URLSearchParams(location.search).has("app")

if (isAppRequested || window.innerWidth < MIN_FRAME_WINDOW_WIDTH_PX) {
  void startApp()
} else {
  createRoot(document.getElementById("root") as HTMLElement).render(<PhoneFrame />)
}
