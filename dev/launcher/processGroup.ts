import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

/** A process that has not ended this long after SIGTERM gets SIGKILL. */
const STOP_TIMEOUT_MS = 5_000

export interface NodeCommand {
  name: string
  directory: string
  nodeArguments: string[]
  environment: NodeJS.ProcessEnv
}

/**
 * Runs `commands` until `signal` aborts, and passes their output to `printLine` under their names.
 * If one ends by itself, the others are stopped and the promise rejects.
 */
export async function runProcessGroup(
  commands: NodeCommand[],
  signal: AbortSignal,
  printLine: (line: string) => void
): Promise<void> {
  const processes = commands.map(({ name, directory, nodeArguments, environment }) => {
    const child = spawn(process.execPath, nodeArguments, { cwd: directory, env: environment })
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", line => {
        if (line.trim()) printLine(`[${name}] ${line}`)
      })
    }
    const exitMessage = once(child, "exit").then(
      ([exitCode, signalName]) => `${name} ended with ${signalName ?? `exit code ${exitCode}`}`
    )
    return { child, exitMessage }
  })
  const exitMessages = processes.map(({ exitMessage }) => exitMessage)
  const firstExitMessage = Promise.race(exitMessages)

  await Promise.race([firstExitMessage, once(signal, "abort")])

  for (const { child } of processes) child.kill("SIGTERM")
  const killTimer = setTimeout(() => {
    for (const { child } of processes) child.kill("SIGKILL")
  }, STOP_TIMEOUT_MS)
  await Promise.all(exitMessages)
  clearTimeout(killTimer)

  if (!signal.aborted) throw new Error(await firstExitMessage)
}
