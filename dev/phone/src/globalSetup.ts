import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import type { TestProject } from "vitest/node"

import { compileBundle, findBundle, type Platform, updateBundles } from "./bundles"
import { buildScript, compileScript, getHermesCommand, getHermesPath } from "./hermes"

declare module "vitest" {
  interface ProvidedContext {
    engineName: "hermes" | "vm"
    /** Starts an engine that runs engine/main.ts. */
    engineCommand: [string, string[]]
    platform: Platform
  }
}

export default async function prepareEngine(project: TestProject): Promise<() => void> {
  const isHermes = project.getProvidedContext().engineName === "hermes"
  const engine = isHermes ? `Hermes (${getHermesPath()})` : `Node ${process.version} vm, not Hermes`
  console.log(`Engine: ${engine}`)
  updateBundles()
  const bundlePaths = project.vitest.projects.map(({ name }) => findBundle(name as Platform))

  const directory = mkdtempSync(join(tmpdir(), "margent-engine-"))
  const mainPath = join(directory, "main.js")
  await buildScript(join(import.meta.dirname, "engine/main.ts"), mainPath)
  if (isHermes) {
    await Promise.all(bundlePaths.map(compileBundle))
    project.provide("engineCommand", getHermesCommand(compileScript(mainPath)))
  } else {
    const vmPath = join(directory, "vmEngine.cjs")
    await buildScript(join(import.meta.dirname, "vmEngine.ts"), vmPath, { platform: "node" })
    project.provide("engineCommand", [process.execPath, [vmPath, mainPath]])
  }
  return () => rmSync(directory, { recursive: true })
}
