import type { FileStore, FileWriter } from "@/services/fileStore"
import type { Services } from "@/services/services"
import type { MimeType } from "@/services/sharing"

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

export async function shareBytes(
  { files, sharing }: Pick<Services, "files" | "sharing">,
  fileName: string,
  bytes: Uint8Array,
  mimeType: MimeType
): Promise<void> {
  const uri = await writeTemporaryFile(files, fileName, writer => writer.writeBytes(bytes))
  await sharing.shareFile(uri, mimeType).finally(() => files.deleteSharedFile(uri))
}

/** Never rejects: the system purges what remains in the cache. */
export async function deleteTemporaryFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.all(uris.map(uri => files.deleteTemporaryFile(uri)))
}
