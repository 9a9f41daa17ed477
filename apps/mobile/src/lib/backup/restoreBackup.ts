import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import { deleteStoredFiles, type ImageDirectory, storeImage } from "@/lib/files/storedFiles"
import { deleteTemporaryFiles, writeTemporaryFile } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import type { FileReader, FileStore } from "@/services/fileStore"

import { assertDiskSpace } from "./limits"
import { listManifestFiles } from "./manifest"
import { applyChanges, type RestoreSummary, selectChanges, type StoredPaths } from "./mergeManifest"
import { openBackup } from "./openBackup"
import { findRepairableIds } from "./repairableRecords"
import {
  createProgressReporter,
  type ReportBytes,
  sumByteCounts,
  type TransferOptions,
  withFileReader,
} from "./transfer"
import type { ZipEntry } from "./zip/listEntries"
import { readEntry } from "./zip/readEntry"

/** For the progress bar, the native copy of one image counts like extracting this many bytes. */
const COPY_COST_BYTES = 50_000

function extractEntry(
  files: FileStore,
  reader: FileReader,
  entry: ZipEntry,
  reportBytes: ReportBytes
): Promise<string> {
  return writeTemporaryFile(files, "image", writer =>
    readEntry(reader, entry, async chunk => {
      await writer.writeBytes(chunk)
      await reportBytes(chunk.length)
    })
  )
}

/** Moves the extracted images to new paths, writes the rows, and deletes the files left unused. */
async function commitChanges(
  library: Library,
  uriByName: Map<string, string>,
  reportBytes: ReportBytes,
  writeRows: (paths: StoredPaths) => RestoreSummary
): Promise<RestoreSummary> {
  const { database, files } = library
  const previousPaths = listReferencedPaths(database)
  const storedPaths: StoredPaths = new Map()
  try {
    for (const [name, uri] of uriByName) {
      // The manifest's schema admits no other directory.
      const directory = name.split("/")[0] as ImageDirectory
      storedPaths.set(name, await storeImage(library, directory, uri))
      await files.deleteTemporaryFile(uri)
      await reportBytes(COPY_COST_BYTES)
    }
    return writeRows(storedPaths)
  } finally {
    const referencedPaths = new Set(listReferencedPaths(database))
    const paths = [...previousPaths, ...storedPaths.values()]
    await deleteStoredFiles(
      files,
      paths.filter(path => !referencedPaths.has(path))
    )
  }
}

/** Adds what the library lacks or has in an older version. A rejection leaves the library unchanged. */
export function restoreBackup(
  library: Library,
  uri: string,
  options: TransferOptions = {}
): Promise<RestoreSummary> {
  const { database, files } = library
  return withFileReader(files, uri, async reader => {
    const { manifest, imageEntries } = await openBackup(reader, options.signal)
    const repairableIds = await findRepairableIds(library, manifest)
    const changes = selectChanges(database, manifest, repairableIds)
    const requiredNames = new Set(listManifestFiles(changes))
    const requiredEntries = imageEntries.filter(entry => requiredNames.has(entry.name))
    await assertDiskSpace(files, sumByteCounts(requiredEntries))

    const totalByteCount = sumByteCounts(imageEntries) + requiredNames.size * COPY_COST_BYTES
    const reportBytes = createProgressReporter(totalByteCount, options)
    const uriByName = new Map<string, string>()
    try {
      for (const entry of imageEntries) {
        if (requiredNames.has(entry.name)) {
          uriByName.set(entry.name, await extractEntry(files, reader, entry, reportBytes))
        } else {
          // Still verified, so that a restore on the same phone detects a corrupt backup.
          await readEntry(reader, entry, chunk => reportBytes(chunk.length))
        }
      }
      // Selects again, because recognition can update a note during the extraction.
      return await commitChanges(library, uriByName, reportBytes, paths =>
        applyChanges(library, selectChanges(database, changes, repairableIds), paths)
      )
    } catch (error) {
      await deleteTemporaryFiles(files, [...uriByName.values()])
      throw error
    }
  })
}
