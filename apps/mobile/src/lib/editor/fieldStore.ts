import { createContext, use, useLayoutEffect, useState } from "react"
import { createStore, type StoreApi, useStore } from "zustand"

import type { Note } from "@/lib/database/schema"

import { applyNote, createFields, type Field, type FieldName, type Fields } from "./editorText"

/** The one owner of the editor's text. A draft in the database is a copy, read only on opening. */
export interface FieldStore extends StoreApi<Fields> {
  noteId: string
  setField: (name: FieldName, field: Omit<Field, "savedText">) => void
}

function createFieldStore(note: Note): FieldStore {
  const store = createStore(() => createFields(note))
  return {
    ...store,
    noteId: note.id,
    setField: (name, field) =>
      store.setState(fields => ({ [name]: { ...field, savedText: fields[name].savedText } })),
  }
}

/** Returns the value for `FieldStoreContext`, and keeps it current with `note`. */
export function useNoteFieldStore(note: Note): FieldStore {
  const [store, setStore] = useState(() => createFieldStore(note))
  if (store.noteId !== note.id) setStore(createFieldStore(note))
  useLayoutEffect(() => store.setState(fields => applyNote(fields, note)), [store, note])
  return store
}

export const FieldStoreContext = createContext<FieldStore | null>(null)

export function useFieldStore(): FieldStore {
  const store = use(FieldStoreContext)
  if (!store) throw new Error("useFieldStore was called outside FieldStoreContext")
  return store
}

export function useField(name: FieldName): Field {
  return useStore(useFieldStore(), fields => fields[name])
}
