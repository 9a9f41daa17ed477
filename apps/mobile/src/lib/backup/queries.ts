import { useIsFocused } from "@react-navigation/native"
import { keepPreviousData, useQuery } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/queries"
import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import type { Library } from "@/lib/library/library"
import { useLibrary } from "@/lib/library/LibraryContext"

import { getLibraryCounts, type LibraryCounts, measureDatabase, measureImages } from "./librarySize"
import { sumByteCounts } from "./transfer"

async function measureLibrary({ database, files }: Library, signal: AbortSignal): Promise<number> {
  const images = await measureImages(files, listReferencedPaths(database), signal)
  return measureDatabase(database) + sumByteCounts(images)
}

/** `byteCount` is undefined until the files are measured, which is repeated when a count changes. */
export function useLibrarySize(): LibraryCounts & { byteCount: number | undefined } {
  const library = useLibrary()
  const counts = useDatabaseQuery(["libraryCounts"], getLibraryCounts, {
    isSubscribed: useIsFocused(),
  })
  const { data: byteCount } = useQuery({
    queryKey: ["libraryByteCount", counts],
    queryFn: ({ signal }) => measureLibrary(library, signal),
    placeholderData: keepPreviousData,
    networkMode: "always",
    gcTime: 0,
  })
  return { ...counts, byteCount }
}
