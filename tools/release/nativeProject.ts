import { execFileSync } from "node:child_process"
import { cpSync, existsSync, symlinkSync } from "node:fs"
import { createRequire } from "node:module"
import { join } from "node:path"

import { APP_DIRECTORY } from "./appDirectory"

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "locales", "modules", "plugins"]

function runExpoProgram(
  program: "cli" | "autolinking",
  programArguments: string[],
  projectDirectory: string
): string {
  const programPath = createRequire(join(APP_DIRECTORY, "package.json")).resolve(
    `expo/bin/${program}`
  )
  return execFileSync(process.execPath, [programPath, ...programArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  })
}

/** Generates the iOS and Android projects in a copy of the app. Returns the copy's directory. */
export function generateNativeProjects(scratchDirectory: string): string {
  const projectDirectory = join(scratchDirectory, "apps/mobile")
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, input), join(projectDirectory, input), { recursive: true })
  }
  for (const modulesPath of ["node_modules", "../../node_modules"]) {
    const target = join(APP_DIRECTORY, modulesPath)
    if (existsSync(target)) symlinkSync(target, join(projectDirectory, modulesPath))
  }
  runExpoProgram("cli", ["prebuild", "--no-install"], projectDirectory)
  return projectDirectory
}

function runAutolinking<Result>(
  command: string,
  platform: string,
  projectDirectory: string
): Result {
  return JSON.parse(
    runExpoProgram("autolinking", [command, "--platform", platform, "--json"], projectDirectory)
  )
}

export function listSwiftModuleClasses(projectDirectory: string): string[] {
  type Resolution = { modules: { modules: { class: string }[] }[] }
  const { modules: packages } = runAutolinking<Resolution>("resolve", "apple", projectDirectory)
  return packages.flatMap(({ modules }) => modules.map(module => module.class))
}

/** Returns the manifests that Gradle merges: the app's and those of the linked npm packages. */
export function listAndroidManifestPaths(projectDirectory: string): string[] {
  type Project = { sourceDir: string }
  const { modules } = runAutolinking<{ modules: { projects?: Project[] }[] }>(
    "resolve",
    "android",
    projectDirectory
  )
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: Project } }>
  }>("react-native-config", "android", projectDirectory)

  const projects = [
    { sourceDir: join(projectDirectory, "android/app") },
    ...modules.flatMap(module => module.projects ?? []),
    ...Object.values(dependencies).map(dependency => dependency.platforms.android),
  ]
  return projects
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(path => existsSync(path))
}
