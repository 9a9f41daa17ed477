// Starts the backend, Expo for a phone and the browser preview. Arguments go to the backend.
// HOST=127.0.0.1 keeps all three off the LAN; REACT_NATIVE_PACKAGER_HOSTNAME sets the LAN address.
import { networkInterfaces } from "node:os"
import { fileURLToPath } from "node:url"

import { exitWithError } from "@margent/backend/server"
import { findLanAddress } from "@margent/backend/terminal/lanAddress"
import { formatQrCode } from "@margent/backend/terminal/qrCode"

import { EXPO_CLI_PATH, findExpoUsername, getExpoEnvironment } from "./launcher/expoAccount"
import { assertPortIsFree } from "./launcher/ports"
import { type NodeCommand, runProcessGroup } from "./launcher/processGroup"
import { waitForBundle, waitForResponse } from "./launcher/readiness"

const BACKEND_PORT = 8787
const PHONE_PORT = 8081
const PREVIEW_PORT = 8082

const LOOPBACK_ADDRESS = "127.0.0.1"
const BACKEND_URL = `http://${LOOPBACK_ADDRESS}:${BACKEND_PORT}`

const isLoopbackOnly = process.env.HOST === LOOPBACK_ADDRESS
const listenAddress = isLoopbackOnly ? LOOPBACK_ADDRESS : "0.0.0.0"

function getLanAddress(): string {
  if (isLoopbackOnly) return LOOPBACK_ADDRESS
  const configuredAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME
  return configuredAddress ?? findLanAddress(networkInterfaces()) ?? LOOPBACK_ADDRESS
}

function resolveDirectory(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url))
}

function createCommands(lanAddress: string, expoUsername: string | null): NodeCommand[] {
  const phoneHostFlag = isLoopbackOnly ? "--localhost" : "--lan"
  return [
    {
      name: "backend",
      directory: resolveDirectory("backend"),
      nodeArguments: ["--import=tsx", "src/main.ts", ...process.argv.slice(2)],
      environment: {
        LOG_LEVEL: "warn",
        ...process.env,
        HOST: listenAddress,
        PORT: String(BACKEND_PORT),
      },
    },
    {
      name: "phone",
      directory: resolveDirectory("../apps/mobile"),
      nodeArguments: [EXPO_CLI_PATH, "start", "--go", phoneHostFlag, `--port=${PHONE_PORT}`],
      environment: {
        ...getExpoEnvironment(process.env, expoUsername),
        EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${BACKEND_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: "preview",
      directory: resolveDirectory("preview"),
      nodeArguments: [EXPO_CLI_PATH, "start", "--web", "--localhost", `--port=${PREVIEW_PORT}`],
      environment: {
        ...getExpoEnvironment(process.env, null),
        EXPO_PUBLIC_SERVER_URL: BACKEND_URL,
        BROWSER: "none",
      },
    },
  ]
}

function printProcessOutput(line: string): void {
  // Expo announces its address before the bundle is built; the functions below wait for it.
  if (!line.includes("Waiting on ")) console.log(line)
}

async function printBackendAddress(signal: AbortSignal): Promise<void> {
  await waitForResponse(`${BACKEND_URL}/health`, signal)
  console.log(`\nBackend ready: ${BACKEND_URL}\n`)
}

async function printPhoneAddress(
  lanAddress: string,
  expoUsername: string | null,
  signal: AbortSignal
): Promise<void> {
  await waitForResponse(`http://${LOOPBACK_ADDRESS}:${PHONE_PORT}/status`, signal)
  const url = `exp://${lanAddress}:${PHONE_PORT}`
  console.log(`\n${formatQrCode(url)}`)
  console.log(`Phone ready: ${url} (scan the code to open it in Expo Go)`)
  console.log(
    expoUsername === null
      ? "An iPhone needs internet and an Expo account: run `npx expo login` and start again.\n"
      : `On an iPhone, sign in to Expo Go as ${expoUsername}.\n`
  )
}

async function printPreviewAddress(signal: AbortSignal): Promise<void> {
  const isBuilt = await waitForBundle(`http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}`, signal)
  const status = isBuilt ? "Preview ready" : "Preview failed to build; fix the error above and open"
  console.log(`\n${status}: http://localhost:${PREVIEW_PORT}\n`)
}

async function main(): Promise<void> {
  for (const port of [BACKEND_PORT, PHONE_PORT, PREVIEW_PORT]) {
    await assertPortIsFree(port, [LOOPBACK_ADDRESS, listenAddress])
  }
  const lanAddress = getLanAddress()
  const expoUsername = await findExpoUsername(process.env)

  const controller = new AbortController()
  const { signal } = controller
  for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signalName, () => controller.abort())
  }

  console.log("Starting Margent. The preview's first build takes about a minute. Ctrl-C stops all.")
  await Promise.all([
    runProcessGroup(createCommands(lanAddress, expoUsername), signal, printProcessOutput),
    // These reject only when `signal` aborts before a server is ready.
    Promise.allSettled([
      printBackendAddress(signal),
      printPhoneAddress(lanAddress, expoUsername, signal),
      printPreviewAddress(signal),
    ]),
  ])
}

main().catch(exitWithError)
