// These ports differ from those of `npm run dev`, so both can run at once.
const PREVIEW_PORT = 8182
const BACKEND_PORT = 8887
const START_TIMEOUT_MS = 600_000

export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`
/** The backend with the real recognizer. */
export const BACKEND_URL = process.env.BACKEND_URL ?? `http://127.0.0.1:${BACKEND_PORT}`

const backendServer = {
  name: "backend",
  command: "npm start -w dev/backend -- --models fallback",
  env: { HOST: "127.0.0.1", PORT: String(BACKEND_PORT), LOG_LEVEL: "warn" },
  url: `${BACKEND_URL}/health`,
  timeout: START_TIMEOUT_MS,
}

const previewServer = {
  name: "preview",
  command: `npm run build -w dev/preview && npm run serve -w dev/preview -- --port ${PREVIEW_PORT}`,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  url: PREVIEW_URL,
  timeout: START_TIMEOUT_MS,
}

/** A server whose address the environment gives is already running. */
export const WEB_SERVERS = [
  ...(process.env.BACKEND_URL ? [] : [backendServer]),
  ...(process.env.PREVIEW_URL ? [] : [previewServer]),
]
