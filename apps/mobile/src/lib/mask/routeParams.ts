export type MaskRouteParams =
  { mode: "capture"; bookId: string; photoUris: string[] } | { mode: "edit"; noteId: string }
