import type { Locator, Page } from "@playwright/test"

import type { AppDriver } from "./appDriver"
import type { PhotoSource } from "./photos"

export function getMaskPhoto(page: Page): Locator {
  return page.getByRole("img", { name: "Photo of the page" })
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).tap()
}

/** Taps Capture on the Bookshelf or on Book Detail, and waits for the Mask screen. */
export async function capturePage(
  page: Page,
  app: AppDriver,
  photo: PhotoSource = "english-highlight"
): Promise<void> {
  await app.enqueuePhotos(photo)
  await tapButton(page, /^Capture/)
  await getMaskPhoto(page).waitFor()
}
