import { useIsFocused } from "@react-navigation/native"
import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { sql } from "drizzle-orm"

import { useDatabaseQuery } from "@/lib/database/queries"
import { listReferencedPaths } from "@/lib/files/orphanedFiles"
import type { Library } from "@/lib/library/library"
import { useLibrary } from "@/lib/library/LibraryContext"

import { getLibraryCounts, type LibraryCounts, measureImages } from "./librarySize"
import { sumByteCounts } from "./transfer"

async function measureLibrary({ database, files }: Library, signal: AbortSignal): Promise<number> {
  const [[databaseByteCount]] = database.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`
  )
  const images = await measureImages(files, listReferencedPaths(database), signal)
  return databaseByteCount + sumByteCounts(images)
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
