const PROGRESS_INTERVAL_BYTES = 10_000_000

export interface DownloadOptions {
  maxBytes: number
  /** The download fails when no byte arrives for this long. */
  idleTimeoutMs: number
  /** Called about every 10 MB. */
  onProgress(receivedByteCount: number): void
}

/** Downloads `url` into memory, so that an interrupted process leaves nothing on disk. */
export async function downloadFile(
  url: string,
  { maxBytes, idleTimeoutMs, onProgress }: DownloadOptions
): Promise<Buffer> {
  const controller = new AbortController()
  function abortIdleDownload(): void {
    controller.abort(new Error(`no data received for ${idleTimeoutMs} ms`))
  }
  let idleTimer = setTimeout(abortIdleDownload, idleTimeoutMs)

  try {
    const response = await fetch(url, { signal: controller.signal })
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`)

    const chunks: Uint8Array[] = []
    let receivedByteCount = 0
    let reportedByteCount = 0
    for await (const chunk of response.body) {
      clearTimeout(idleTimer)
      idleTimer = setTimeout(abortIdleDownload, idleTimeoutMs)
      chunks.push(chunk)
      receivedByteCount += chunk.length
      if (receivedByteCount > maxBytes) throw new Error(`response exceeds ${maxBytes} bytes`)
      if (receivedByteCount - reportedByteCount >= PROGRESS_INTERVAL_BYTES) {
        reportedByteCount = receivedByteCount
        onProgress(receivedByteCount)
      }
    }
    return Buffer.concat(chunks)
  } catch (error) {
    throw new Error(`Cannot download ${url}: ${getRootMessage(error)}`, { cause: error })
  } finally {
    clearTimeout(idleTimer)
  }
}

/** fetch reports every network error as "fetch failed" and names the reason in `cause`. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return ""
  return getRootMessage(error.cause) || error.message
}
