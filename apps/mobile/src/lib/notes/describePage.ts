import type { TFunction } from "i18next"

import { formatNotePage, type NotePage } from "./pageLabel"

/** Returns the page as lists show it, such as "p. 92–93", or "p. 29?" for a guess. */
export function describePage(note: NotePage, t: TFunction): string {
  return note.page === null ? t("common.noPage") : t("common.page", { page: formatNotePage(note) })
}
