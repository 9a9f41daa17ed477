import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { BookFormParams } from "@/lib/books/bookForm"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import type { WordCheckScope } from "@/lib/wordCheck/useWordStepper"

export type TabParamList = {
  Bookshelf: undefined
  Search: undefined
  Settings: undefined
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  BookForm: BookFormParams
  IsbnScanner: undefined
  /** The list scrolls to `newNoteId`. */
  BookDetail: { bookId: string; newNoteId?: string }
  Scan: { bookId: string }
  /** `photos` holds at least one photo, all of one book. */
  Mask: { mode: "capture"; photos: UnsavedPhoto[] } | { mode: "edit"; noteId: string }
  NoteEditor: { noteId: string }
  NotePhotos: { noteId: string }
  WordCheck: WordCheckScope
  /** `scannedUrl` fills the address field, and is neither saved nor contacted. */
  Server: { scannedUrl?: string } | undefined
  ServerScanner: undefined
  Guide: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
