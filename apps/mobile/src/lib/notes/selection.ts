import { create } from "zustand"

/** The ids of the selected notes, or null outside selection mode. */
const useSelectionStore = create<{ noteIds: ReadonlySet<string> | null }>(() => ({ noteIds: null }))

export function useSelectedNoteIds(): ReadonlySet<string> | null {
  return useSelectionStore(state => state.noteIds)
}

/** Enters selection mode with exactly `noteIds` selected. */
export function selectNotes(noteIds: string[]): void {
  useSelectionStore.setState({ noteIds: new Set(noteIds) })
}

/** Enters selection mode if it is not active. */
export function toggleNoteSelection(noteId: string): void {
  const noteIds = new Set(useSelectionStore.getState().noteIds)
  if (noteIds.has(noteId)) noteIds.delete(noteId)
  else noteIds.add(noteId)
  useSelectionStore.setState({ noteIds })
}

export function exitSelectionMode(): void {
  useSelectionStore.setState({ noteIds: null })
}
