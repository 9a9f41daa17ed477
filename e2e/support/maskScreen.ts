import type { Locator, Page } from "@playwright/test"

import type { AppDriver } from "./appDriver"
import { tapButton } from "./buttons"
import type { PhotoSource } from "./photos"
import type { Point, TouchDriver } from "./touchDriver"

export function getMaskPhoto(page: Page): Locator {
  return page.getByRole("img", { name: "Photo of the page" })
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

/** `points` are normalized to the photo, at any zoom. */
export async function drawStroke(page: Page, touch: TouchDriver, points: Point[]): Promise<void> {
  await touch.stroke(getMaskPhoto(page), points)
}
