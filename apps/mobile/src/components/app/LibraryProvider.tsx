import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { type ReactNode, useEffect, useState } from "react"

import { RecognitionProvider } from "@/components/recognition/RecognitionProvider"
import { deleteOrphanedFiles } from "@/lib/files/orphanedFiles"
import type { Library } from "@/lib/library/library"
import { LibraryContext } from "@/lib/library/LibraryContext"
import { rebuildSearchText } from "@/lib/search/rebuildSearchText"

interface LibraryProviderProps {
  library: Library
  children: ReactNode
}

function createQueryClient({ errorLog }: Library): QueryClient {
  return new QueryClient({
    defaultOptions: { mutations: { gcTime: 0 } },
    queryCache: new QueryCache({ onError: error => errorLog.recordError("query.fetch", error) }),
  })
}

export function LibraryProvider({ library, children }: LibraryProviderProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(library))

  useEffect(() => {
    void deleteOrphanedFiles(library)
    rebuildSearchText(library.database).catch(error =>
      library.errorLog.recordError("search.rebuild", error)
    )
  }, [library])

  return (
    <LibraryContext value={library}>
      <QueryClientProvider client={queryClient}>
        <RecognitionProvider>{children}</RecognitionProvider>
      </QueryClientProvider>
    </LibraryContext>
  )
}
