import { readFileSync } from "node:fs"

import { expect, it } from "vitest"

import lockFile from "../../package-lock.json"

const { version } = lockFile

it("gives every workspace the version of the root package", () => {
  const versions = Object.entries(lockFile.packages)
    .filter(([path]) => !path.includes("node_modules"))
    .map(([, workspace]) => workspace.version)

  expect(new Set(versions)).toEqual(new Set([version]))
})

it.each([
  ["apps/mobile/app.json", `"version": "${version}"`],
  ["apps/mobile/modules/vault-file/ios/VaultFile.podspec", `spec.version = '${version}'`],
  ["deploy/kubernetes.yaml", `margent-backend:${version}`],
  ["docs/self-hosting.md", `margent-backend:${version}`],
  ["docs/openapi.json", `"version": "${version}"`],
  ["CHANGELOG.md", `## ${version}`],
])("names the root package's version in %s", (path, expected) => {
  expect(readFileSync(new URL(`../../${path}`, import.meta.url), "utf8")).toContain(expected)
})
