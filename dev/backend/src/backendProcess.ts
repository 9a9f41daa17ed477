import { spawn } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"
import { createInterface } from "node:readline"

const { resolve: resolveModule } = createRequire(import.meta.url)

export interface BackendProcessOptions {
  entry: "@margent/backend/main" | "@margent/dev-backend/main"
  entryArguments?: string[]
  environment: NodeJS.ProcessEnv
  workingDirectory?: string
}

export interface BackendProcess {
  url: string
  processId?: number
  /** Everything written to standard output and standard error so far. */
  logLines: string[]
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>
}

/** Runs a backend entry on an ephemeral loopback port, for a test or a benchmark. */
export async function startBackendProcess({
  entry,
  entryArguments = [],
  environment,
  workingDirectory,
}: BackendProcessOptions): Promise<BackendProcess> {
  const nodeArguments = ["--import", resolveModule("tsx"), resolveModule(entry), ...entryArguments]
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...environment, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info" },
  })
  const exitCode = once(child, "close").then(([code]) => code)
  const logLines: string[] = []

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", line => {
        logLines.push(line)
        const match = /listening at (http:[^"]+)/.exec(line)
        if (match) resolve(match[1])
      })
    }
    exitCode.then(code => reject(new Error(`exit code ${code}: ${logLines.join("\n")}`)), reject)
  })

  function stopProcess(): Promise<number | null> {
    child.kill("SIGTERM")
    return exitCode
  }

  return { url, processId: child.pid, logLines, stop: stopProcess }
}
