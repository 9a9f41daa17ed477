// Generates the native projects in a scratch directory and verifies what they request and link.
import assert from "node:assert/strict"
import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { XMLParser } from "fast-xml-parser"

import {
  generateNativeProjects,
  listAndroidManifestPaths,
  listSwiftModuleClasses,
} from "./nativeProject"

const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  // Schedules the background task again after a reboot.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
]

const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  // Never shown. The App Store requires it because the image picker links the Photos framework.
  "NSPhotoLibraryUsageDescription",
]

interface AndroidManifest {
  "uses-permission"?: Record<string, string>[]
  application: Record<string, string>
}

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  isArray: tagName => tagName === "uses-permission",
})

function readManifest(path: string): AndroidManifest {
  return manifestParser.parse(readFileSync(path)).manifest
}

function checkAndroidPermissions(projectDirectory: string): void {
  const entries = listAndroidManifestPaths(projectDirectory).flatMap(
    path => readManifest(path)["uses-permission"] ?? []
  )
  const permissions = new Set(entries.map(entry => entry["android:name"]))
  for (const entry of entries) {
    if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"])
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS)
}

function checkAndroidApplication(projectDirectory: string): void {
  const sourceDirectory = join(projectDirectory, "android/app/src/main")
  const { application } = readManifest(join(sourceDirectory, "AndroidManifest.xml"))
  assert.equal(application["android:usesCleartextTraffic"], "true")
  assert.equal(application["android:allowBackup"], "false")
  assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules")
  const rules = readFileSync(join(sourceDirectory, "res/xml/data_extraction_rules.xml"), "utf8")
  assert.match(rules, /<device-transfer><exclude domain="root"/)
}

function checkIosPermissions(projectDirectory: string): void {
  const targetDirectory = join(projectDirectory, "ios/Margent")
  for (const path of ["Info.plist", "Supporting/zh-Hans.lproj/InfoPlist.strings"]) {
    const keys = readFileSync(join(targetDirectory, path), "utf8").match(/NS\w+UsageDescription/g)
    assert.deepEqual({ [path]: keys?.sort() }, { [path]: EXPECTED_IOS_USAGE_KEYS })
  }
}

function checkIosLocalNetworking(projectDirectory: string): void {
  const infoPlist = readFileSync(join(projectDirectory, "ios/Margent/Info.plist"), "utf8")
  assert.match(infoPlist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/)
  // Tailscale's address range.
  assert.match(infoPlist, /100\.64\.0\.0\/10<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTP/)
}

function checkVaultModule(projectDirectory: string): void {
  const classNames = listSwiftModuleClasses(projectDirectory)
  assert(classNames.includes("VaultFileModule"), `VaultFileModule is not among ${classNames}`)
}

const scratchDirectory = mkdtempSync(join(tmpdir(), "margent-prebuild-"))
try {
  const projectDirectory = generateNativeProjects(scratchDirectory)
  checkAndroidPermissions(projectDirectory)
  checkAndroidApplication(projectDirectory)
  checkIosPermissions(projectDirectory)
  checkIosLocalNetworking(projectDirectory)
  checkVaultModule(projectDirectory)
  console.log("The native projects have the expected permissions and link the vault module.")
} finally {
  rmSync(scratchDirectory, { recursive: true })
}
