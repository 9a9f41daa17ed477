import { execFile } from "node:child_process"
import { createRequire } from "node:module"
import { stripVTControlCharacters } from "node:util"

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli")

const WHOAMI_TIMEOUT_MS = 15_000

/**
 * Returns the account that Expo's CLI is signed in to. Returns null if there is none, if Expo's API
 * does not respond, or if `environment` sets EXPO_OFFLINE.
 */
export function findExpoUsername(environment: NodeJS.ProcessEnv): Promise<string | null> {
  const env = { EXPO_NO_TELEMETRY: "1", ...environment }
  // The CLI can answer SIGTERM with exit code 0.
  const options = { env, timeout: WHOAMI_TIMEOUT_MS, killSignal: "SIGKILL" } as const
  return new Promise(resolve => {
    execFile(process.execPath, [EXPO_CLI_PATH, "whoami"], options, (error, stdout) =>
      resolve(error ? null : stripVTControlCharacters(stdout).trim())
    )
  })
}

/**
 * Expo Go on an iPhone opens only a project whose manifest names its own account, which the CLI
 * omits in offline mode. Without `username`, offline mode lets Expo start without internet.
 */
export function getExpoEnvironment(
  environment: NodeJS.ProcessEnv,
  username: string | null
): NodeJS.ProcessEnv {
  return {
    EXPO_OFFLINE: username === null ? "1" : "0",
    EXPO_NO_TELEMETRY: "1",
    // Starts without a desktop.
    EXPO_UNSTABLE_HEADLESS: "1",
    ...environment,
  }
}
