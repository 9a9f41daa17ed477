import { setTimeout as sleep } from "node:timers/promises"

const POLL_INTERVAL_MS = 250

interface HttpResponse {
  statusCode: number
  body: string
}

/** Requests `url` until a server has sent a whole response. */
export async function waitForResponse(url: string, signal?: AbortSignal): Promise<HttpResponse> {
  for (;;) {
    try {
      const response = await fetch(url, { signal })
      return { statusCode: response.status, body: await response.text() }
    } catch {
      await sleep(POLL_INTERVAL_MS, undefined, { signal })
    }
  }
}

/**
 * Loads the scripts of the page at `pageUrl`, which makes Metro build them.
 * Returns whether the page and all its scripts were served without an error.
 */
export async function waitForBundle(pageUrl: string, signal?: AbortSignal): Promise<boolean> {
  const page = await waitForResponse(pageUrl, signal)
  const scriptUrls = Array.from(
    page.body.matchAll(/<script[^>]* src="([^"]+)"/g),
    ([, path]) => new URL(path, pageUrl).href
  )
  const scripts = await Promise.all(scriptUrls.map(url => waitForResponse(url, signal)))
  return [page, ...scripts].every(response => response.statusCode === 200)
}
