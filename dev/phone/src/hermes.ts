import { execFileSync } from "node:child_process"
import { existsSync } from "node:fs"
import { resolve } from "node:path"

import { build, type BuildOptions } from "esbuild"

export function getHermesPath(): string {
  const path = process.env.HERMES_PATH
  if (path && existsSync(path)) return resolve(path)
  const problem = path ? `is ${path}, which does not exist` : "is not set"
  throw new Error(
    `HERMES_PATH ${problem}; expected the path of a "hermes" executable. ` +
      'See "Production bundles" in docs/development.md.'
  )
}

/** Bundles `entryPath` and its imports into one script. */
export async function buildScript(
  entryPath: string,
  outputPath: string,
  options: BuildOptions = {}
): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    format: "iife",
    target: "es2022",
    ...options,
  })
}

/** Returns the bytecode's path. Without block scoping, Hermes would treat `let` as `var`. */
export function compileScript(scriptPath: string): string {
  const bytecodePath = `${scriptPath}.hbc`
  const flags = ["-O", "-w", "-Xes6-block-scoping", "-emit-binary", "-out", bytecodePath]
  execFileSync(getHermesPath(), [...flags, scriptPath])
  return bytecodePath
}

/** The flag defines the global `hermescli`, which reads files and runs bytecode. */
export function getHermesCommand(bytecodePath: string): [string, string[]] {
  return [getHermesPath(), ["-Xhermes-internal-test-methods", bytecodePath]]
}
