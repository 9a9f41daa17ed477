/** Longer than a reloading page takes to release the lock. */
const NOTICE_DELAY_MS = 1000

/**
 * Waits until no other tab runs the preview, and holds the lock until this page unloads.
 * Each tab saves its whole database, so two would overwrite each other's changes.
 */
export function acquireStorageLock(): Promise<void> {
  const notice = document.createElement("p")
  notice.textContent = "The preview is open in another tab. Close that tab to continue here."
  notice.style.cssText = "position: fixed; inset: 0; padding: 24px; background: white; color: black"
  const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS)

  return new Promise(resolve => {
    void navigator.locks.request("margent-storage", () => {
      clearTimeout(timer)
      notice.remove()
      resolve()
      return new Promise(() => {})
    })
  })
}
