import type { FileStore, FileWriter } from "@/services/fileStore"

/** Returns the URI of a temporary file that `write` has filled. A failure leaves no file. */
export async function writeTemporaryFile(
  files: FileStore,
  fileName: string,
  write: (writer: FileWriter) => Promise<void>
): Promise<string> {
  const writer = await files.createTemporaryFile(fileName)
  try {
    await write(writer)
  } catch (error) {
    await files.deleteTemporaryFile(await writer.close())
    throw error
  }
  return writer.close()
}

/** Never rejects: the system purges what remains in the cache. */
export async function deleteTemporaryFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.all(uris.map(uri => files.deleteTemporaryFile(uri)))
}
