import type { Locator, Page } from "@playwright/test"

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true })
}

export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).tap()
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).tap()
}

/** Returns a function that reads the number of touches on the page since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 }
    addEventListener("touchstart", () => (state.tapCount += 1), { capture: true })
    return state
  })
  return () => counter.evaluate(state => state.tapCount)
}
