import { deleteUnreferencedFiles, listReferencedPaths } from "@/lib/files/orphanedFiles"
import { listImageFiles } from "@/lib/files/storedFiles"
import { deleteTemporaryFiles, writeTemporaryFile } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"
import type { FileReader, FileStore } from "@/services/fileStore"

import { BackupError } from "./backupError"
import { commitRestore, type RestoreSummary } from "./commitRestore"
import { assertDiskSpace } from "./limits"
import type { MergeContext } from "./mergeRows"
import { type NoteBatch, openBackup, type OpenedBackup } from "./openBackup"
import { type NoteOutcome, stageNotes } from "./stageNotes"
import {
  createStagingTables,
  dropStagingTables,
  listStagedPaths,
  unstageChangedNotes,
} from "./stagingTables"
import {
  createProgressReporter,
  type ReportBytes,
  sumByteCounts,
  type TransferOptions,
  withFileReader,
} from "./transfer"
import type { ZipEntry } from "./zip/listEntries"
import { readEntry } from "./zip/readEntry"

/** A note's rows are in a staging table, in the write-ahead log and in their own table. */
const ROW_COPY_COUNT = 3

interface Restore {
  library: Library
  reader: FileReader
  backup: OpenedBackup
  context: MergeContext
  /** The image files that the phone has. */
  existingPaths: Set<string>
  reportBytes: ReportBytes
}

type StagedNotes = Map<string, NoteOutcome & { batch: NoteBatch }>

async function stageAllNotes({
  library,
  backup,
  context,
  reportBytes,
}: Restore): Promise<StagedNotes> {
  const stagedNotes: StagedNotes = new Map()
  for (const batch of backup.noteBatches) {
    for (const outcome of stageNotes(library, await batch.readRecords(), context)) {
      const { noteId } = outcome
      if (stagedNotes.has(noteId)) throw new BackupError("corrupt", `duplicate note id ${noteId}`)
      stagedNotes.set(noteId, { ...outcome, batch })
    }
    await reportBytes(batch.byteCount)
  }
  return stagedNotes
}

async function restageNotes(
  { library, context }: Restore,
  stagedNotes: StagedNotes,
  noteIds: Set<string>
): Promise<void> {
  for (const batch of new Set(
    [...noteIds].flatMap(noteId => stagedNotes.get(noteId)?.batch ?? [])
  )) {
    const records = (await batch.readRecords()).filter(record => noteIds.has(record.note.id))
    for (const outcome of stageNotes(library, records, context)) {
      stagedNotes.set(outcome.noteId, { ...outcome, batch })
    }
  }
}

/** Stores the file under its own path once it has passed its checksum. */
async function extractImage(
  files: FileStore,
  reader: FileReader,
  entry: ZipEntry,
  reportBytes: ReportBytes
): Promise<void> {
  const uri = await writeTemporaryFile(files, "image", writer =>
    readEntry(reader, entry, async chunk => {
      await writer.writeBytes(chunk)
      await reportBytes(chunk.length)
    })
  )
  try {
    await files.storeFile(uri, entry.name)
  } finally {
    await deleteTemporaryFiles(files, [uri])
  }
}

/** Returns the images that the restored rows can refer to, and that the phone lacks. */
function listRequiredEntries(
  { library, backup, existingPaths }: Restore,
  storedPaths: string[]
): ZipEntry[] {
  const coverPaths = backup.books.map(book => book.customCoverUri)
  const paths = new Set([...storedPaths, ...coverPaths, ...listStagedPaths(library.database)])
  return backup.imageEntries.filter(({ name }) => paths.has(name) && !existingPaths.has(name))
}

/** Verifies the other images too, so that a restore on the same phone detects a corrupt backup. */
async function extractImages(
  { library, reader, backup, reportBytes }: Restore,
  entries: Set<ZipEntry>
): Promise<void> {
  for (const entry of backup.imageEntries) {
    if (entries.has(entry)) await extractImage(library.files, reader, entry, reportBytes)
    else await readEntry(reader, entry, chunk => reportBytes(chunk.length))
  }
}

async function runRestore(restore: Restore): Promise<RestoreSummary> {
  const { library, backup, context } = restore
  const { database, files } = library
  const noteByteCount = sumByteCounts(backup.noteBatches)
  const storedPaths = listReferencedPaths(database)
  let requiredEntries: ZipEntry[] = []
  try {
    await assertDiskSpace(files, noteByteCount * ROW_COPY_COUNT)
    createStagingTables(database)
    const stagedNotes = await stageAllNotes(restore)
    requiredEntries = listRequiredEntries(restore, storedPaths)
    await assertDiskSpace(
      files,
      noteByteCount * (ROW_COPY_COUNT - 1) + sumByteCounts(requiredEntries)
    )
    await extractImages(restore, new Set(requiredEntries))

    let changedNoteIds = unstageChangedNotes(database)
    while (changedNoteIds.size > 0) {
      await restageNotes(restore, stagedNotes, changedNoteIds)
      changedNoteIds = unstageChangedNotes(database)
    }
    return commitRestore(database, backup.books, [...stagedNotes.values()], context)
  } finally {
    await deleteUnreferencedFiles(library, [
      ...storedPaths,
      ...requiredEntries.map(entry => entry.name),
    ])
    dropStagingTables(database)
  }
}

/** Merges the backup into the library. A rejection leaves every book and note unchanged. */
export function restoreBackup(
  library: Library,
  uri: string,
  options: TransferOptions = {}
): Promise<RestoreSummary> {
  return withFileReader(library.files, uri, async reader => {
    const existingPaths = new Set((await listImageFiles(library.files)).map(file => file.path))
    const backup = await openBackup(reader, options.signal)
    const backupPaths = new Set(backup.imageEntries.map(entry => entry.name))
    const context: MergeContext = {
      isMissing: path => path !== null && !existingPaths.has(path) && !backupPaths.has(path),
      databaseCreatedAt: getSettings(library.database).databaseCreatedAt,
    }
    const byteCount = sumByteCounts([...backup.noteBatches, ...backup.imageEntries])
    const reportBytes = createProgressReporter(byteCount, options)
    await reportBytes(0)
    return runRestore({ library, reader, backup, context, existingPaths, reportBytes })
  })
}
