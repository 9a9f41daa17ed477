import which from "which"

const EXECUTABLES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
]

/** Returns the path of the installed browser. Playwright downloads none. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLES
  for (const candidate of candidates) {
    const path = which.sync(candidate, { nothrow: true })
    if (path) return path
  }
  throw new Error(
    `Chromium was not found (tried ${candidates.join(", ")}). Install it, or set CHROMIUM_PATH to its executable.`
  )
}
