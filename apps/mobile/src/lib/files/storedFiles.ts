import type { Library } from "@/lib/library/library"
import type { FileStore, StoredFile } from "@/services/fileStore"

const EXTENSION_BY_DIRECTORY = { photos: "jpg", masks: "png", covers: "jpg" } as const

export type ImageDirectory = keyof typeof EXTENSION_BY_DIRECTORY
const IMAGE_DIRECTORIES = Object.keys(EXTENSION_BY_DIRECTORY) as ImageDirectory[]

/** Returns every stored photo, mask and cover. */
export async function listImageFiles(files: FileStore): Promise<StoredFile[]> {
  const listings = await Promise.all(IMAGE_DIRECTORIES.map(directory => files.listFiles(directory)))
  return listings.flat()
}

/** Copies `sourceUri` into app storage under a new name, and returns its path. */
export async function storeImage(
  { files, createId }: Library,
  directory: ImageDirectory,
  sourceUri: string
): Promise<string> {
  const path = `${directory}/${createId()}.${EXTENSION_BY_DIRECTORY[directory]}`
  await files.storeFile(sourceUri, path)
  return path
}

/** Deletes files that no row refers to. Never rejects: `deleteOrphanedFiles` removes what remains. */
export async function deleteStoredFiles(files: FileStore, paths: (string | null)[]): Promise<void> {
  await Promise.all(paths.filter(path => path !== null).map(path => files.deleteFile(path)))
}
