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
