import type { PendingAppend, VaultFailureReason } from "@/lib/database/schema"
import { askChoice } from "@/lib/feedback/dialog"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import type { Database } from "@/services/services"

import type { BookResult } from "./appendBooks"
import { askAppendState } from "./appendPrompts"
import { chooseDirectory } from "./directoryActions"
import { clearDirectoryFileNames, getDirectory } from "./directoryRepository"
import { chooseFile, describeFailure } from "./fileActions"
import { commitPendingAppend, deletePendingAppend } from "./journal"
import { getAppendTarget } from "./repository"

export type BookFailure = Exclude<BookResult, { status: "appended" }>

export function hasFailureReason(failure: BookFailure, reason: VaultFailureReason): boolean {
  return failure.status === "failed" && failure.reason === reason
}

const ACTION_LABEL_KEYS = {
  retry: "common.tryAgain",
  chooseFile: "vault.chooseFile",
  chooseDirectory: "vault.directory.choose",
  createFile: "vault.directory.createFile",
} as const
type FailureAction = keyof typeof ACTION_LABEL_KEYS

/** The first action is the primary one. */
const ACTIONS_BY_REASON: Record<VaultFailureReason, FailureAction[]> = {
  accessLost: ["chooseFile"],
  notUtf8: ["chooseFile"],
  tooLarge: ["chooseFile"],
  writeFailed: ["retry"],
  notDownloaded: ["retry"],
  fileMissing: ["chooseFile", "createFile"],
  createFailed: ["retry", "chooseDirectory"],
  directoryLost: ["chooseDirectory"],
}

function askFailureAction(
  database: Database,
  reason: VaultFailureReason,
  fileName: string | null
): Promise<FailureAction | null> {
  const directoryName = getDirectory(database)?.displayName ?? ""
  return askChoice({
    title: i18n.t(`vault.failures.${reason}.title`),
    message: describeFailure(reason, fileName ?? directoryName, directoryName),
    choices: ACTIONS_BY_REASON[reason].map((value, index) => ({
      value,
      label: i18n.t(ACTION_LABEL_KEYS[value]),
      variant: index === 0 ? "primary" : undefined,
    })),
  })
}

async function runFailureAction(
  library: Library,
  action: FailureAction,
  bookId: string
): Promise<boolean> {
  const { database } = library
  if (action === "chooseFile") return chooseFile(library, getAppendTarget(database, bookId))
  if (action === "chooseDirectory") return chooseDirectory(library)
  if (action === "createFile") clearDirectoryFileNames(database, [bookId])
  return true
}

async function resolveUnconfirmedAppend(
  database: Database,
  append: PendingAppend
): Promise<boolean> {
  const state = await askAppendState(append)
  if (state === "complete") await commitPendingAppend(database, append)
  if (state === "absent") deletePendingAppend(database, append)
  return state !== null
}

/** Asks what `failure` needs, and returns whether to repeat its request. False if canceled. */
export async function resolveFailure(library: Library, failure: BookFailure): Promise<boolean> {
  const { database } = library
  if (failure.status === "unconfirmed") return resolveUnconfirmedAppend(database, failure.append)
  const action =
    failure.status === "noTarget"
      ? "chooseFile"
      : await askFailureAction(database, failure.reason, failure.fileName)
  return action !== null && runFailureAction(library, action, failure.request.book.id)
}
