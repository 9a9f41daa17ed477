import { hash, randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"

import { downloadFile } from "./downloadFile"
import type { ModelFile } from "./standardModelFiles"

const DEFAULT_IDLE_TIMEOUT_MS = 30_000

export interface ModelSourceOptions {
  directory: string
  hubUrl: string
  isOffline: boolean
  idleTimeoutMs?: number
  logProgress(message: string): void
}

/**
 * Resolves once `directory` holds every file of `files` with its pinned SHA-256, and downloads
 * those that are missing or differ. A complete directory is only read.
 */
export async function ensureModelFiles(
  files: ModelFile[],
  options: ModelSourceOptions
): Promise<void> {
  for (const file of files) {
    const path = join(options.directory, file.repository, file.name)
    const isPresent = existsSync(path)
    if (isPresent && hash("sha256", await readFile(path)) === file.sha256) continue

    if (options.isOffline) {
      const problem = isPresent ? "does not match its pinned SHA-256" : "is missing"
      throw new Error(`${path} ${problem}, and HF_HUB_OFFLINE forbids the download`)
    }
    await writeFileAtomically(path, await downloadModelFile(file, options))
  }
}

async function downloadModelFile(
  { repository, revision, name, byteCount, sha256 }: ModelFile,
  { hubUrl, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, logProgress }: ModelSourceOptions
): Promise<Buffer> {
  const url = `${hubUrl}/PaddlePaddle/${repository}/resolve/${revision}/${name}`

  function onProgress(receivedByteCount: number): void {
    const percentage = Math.floor((100 * receivedByteCount) / byteCount)
    const megabytes = (byteCount / 1e6).toFixed(1)
    logProgress(`Downloading ${repository}/${name}: ${percentage}% of ${megabytes} MB`)
  }

  const content = await downloadFile(url, { maxBytes: byteCount, idleTimeoutMs, onProgress })
  const actualSha256 = hash("sha256", content)
  if (actualSha256 !== sha256) {
    throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`)
  }
  onProgress(byteCount)
  return content
}

/** The temporary name is unique because replicas may share one model directory. */
async function writeFileAtomically(path: string, content: Buffer): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`
  await mkdir(dirname(path), { recursive: true })
  try {
    await writeFile(temporaryPath, content)
    await rename(temporaryPath, path)
  } finally {
    await rm(temporaryPath, { force: true })
  }
}
