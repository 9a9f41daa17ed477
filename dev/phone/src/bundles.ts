import { execFile, execFileSync } from "node:child_process"
import { existsSync, readdirSync, readFileSync, renameSync, statSync } from "node:fs"
import { createRequire, SourceMap } from "node:module"
import { basename, dirname, join } from "node:path"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"

export const PLATFORMS = ["ios", "android"] as const
export type Platform = (typeof PLATFORMS)[number]

const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url))
const EXPORT_DIRECTORY = join(ROOT_DIRECTORY, "apps/mobile/dist")
const SOURCE_PATHS = [
  "apps/mobile/app.json",
  "apps/mobile/babel.config.js",
  "apps/mobile/index.ts",
  "apps/mobile/metro.config.js",
  "apps/mobile/src",
  "package-lock.json",
  "packages/shared/src",
]
const TEST_FILE_PATTERN = /\.test\.tsx?$/
const COMPILER_BY_SYSTEM: Record<string, string> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
}

function getLatestChangeMs(path: string): number {
  if (TEST_FILE_PATTERN.test(path)) return 0
  const stats = statSync(path)
  const childNames = stats.isDirectory() ? readdirSync(path) : []
  return Math.max(stats.mtimeMs, ...childNames.map(name => getLatestChangeMs(join(path, name))))
}

/** Runs `npm run bundle`, unless its output is newer than the app's sources. */
export function updateBundles(): void {
  const builtMs =
    statSync(join(EXPORT_DIRECTORY, "metadata.json"), { throwIfNoEntry: false })?.mtimeMs ?? 0
  if (SOURCE_PATHS.every(path => getLatestChangeMs(join(ROOT_DIRECTORY, path)) < builtMs)) return
  // Vitest sets NODE_ENV to "test", which would change how Babel transforms the app.
  const env = { ...process.env, NODE_ENV: "production" as const }
  execFileSync("npm", ["run", "bundle"], { cwd: ROOT_DIRECTORY, env, stdio: "inherit" })
}

/** Returns the path of the JavaScript that `npm run bundle` wrote. Its source map is beside it. */
export function findBundle(platform: Platform): string {
  const directory = join(EXPORT_DIRECTORY, "_expo/static/js", platform)
  const fileNames = existsSync(directory) ? readdirSync(directory) : []
  const fileName = fileNames.find(name => name.endsWith(".js"))
  if (!fileName) throw new Error(`${directory} has no bundle; run "npm run bundle" first`)
  return join(directory, fileName)
}

/** Compiles `bundlePath` once, with a release build's compiler. Returns the bytecode's path. */
export async function compileBundle(bundlePath: string): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`
  if (existsSync(bytecodePath)) return bytecodePath

  const packagePath = createRequire(import.meta.url).resolve("hermes-compiler/package.json")
  const compilerPath = join(dirname(packagePath), "hermesc", COMPILER_BY_SYSTEM[process.platform])
  const partialPath = `${bytecodePath}.partial`
  await promisify(execFile)(compilerPath, [
    "-O",
    "-w",
    "-emit-binary",
    "-out",
    partialPath,
    bundlePath,
  ])
  renameSync(partialPath, bytecodePath)
  return bytecodePath
}

/** Replaces each position in `bundlePath` that `text` mentions with its position in the source. */
export function symbolicateStacks(text: string, bundlePath: string): string {
  // The app's error log writes a frame as name@line:column.
  const positionPattern = new RegExp(
    `(?:[^\\s(]*${basename(bundlePath)}:|(?<=@))(\\d+):(\\d+)`,
    "g"
  )
  let sourceMap: SourceMap | undefined
  return text.replace(positionPattern, (position, line, column) => {
    sourceMap ??= new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")))
    const entry = sourceMap.findEntry(line - 1, column - 1)
    if (!("originalSource" in entry)) return position
    return `${entry.originalSource.replace(/^\//, "")}:${entry.originalLine + 1}`
  })
}
