import type { BlockStatus, Note } from "@/lib/database/schema"
import { type EditOrder, type Field, uniteLists } from "@/lib/edits/fields"

import {
  BLOCK_COLUMNS,
  type BlockKind,
  getBlock,
  hasTypedText,
  listTypedTexts,
  type NoteBlock,
  toNoteColumns,
} from "./blockColumns"

type MergeBlock = (stored: NoteBlock, incoming: NoteBlock, order: EditOrder) => Partial<NoteBlock>

/** A backup has no jobs, so only a finished recognition carries over. */
function mergeStatus(stored: NoteBlock, { status }: NoteBlock): BlockStatus {
  return status === "done" || status === "skipped" ? status : stored.status
}

function isTextReplaceable(stored: NoteBlock, incoming: NoteBlock, order: EditOrder): boolean {
  // The editor shows the draft, so Save would overwrite a text that the reader has never seen.
  if (stored.draft !== null && stored.draft !== incoming.text) return false
  if (hasTypedText(stored)) {
    const isStillOffered = incoming.conflictingTexts.includes(stored.text)
    return order === "newer" && hasTypedText(incoming) && !isStillOffered
  }
  return order !== "concurrent" || hasTypedText(incoming) || stored.text === ""
}

/** Keeps every typed text that no edit has replaced. */
const mergeText: MergeBlock = (stored, incoming, order) => {
  const typedTexts = uniteLists(
    order === "newer" ? [] : listTypedTexts(stored),
    listTypedTexts(incoming)
  )
  if (!isTextReplaceable(stored, incoming, order)) {
    return { conflictingTexts: typedTexts.filter(text => text !== stored.text) }
  }
  const { suggestion, suggestedRecognitions, isResultEmpty, ...textProperties } = incoming
  return {
    ...textProperties,
    status: mergeStatus(stored, incoming),
    draft: null,
    conflictingTexts: typedTexts.filter(text => text !== incoming.text),
  }
}

/** A draft that would hide other typed text is offered beside it. */
const mergeDraft: MergeBlock = (stored, { text, draft }) => {
  if (!draft || [stored.text, stored.draft, ...stored.conflictingTexts].includes(draft)) return {}
  const hasOtherText = stored.draft !== null || (hasTypedText(stored) && stored.text !== text)
  return hasOtherText ? { conflictingTexts: [...stored.conflictingTexts, draft] } : { draft }
}

const mergeRecognitionResult: MergeBlock = (stored, incoming, order) => {
  if (order === "concurrent") return {}
  return {
    status: mergeStatus(stored, incoming),
    suggestion: incoming.suggestion === stored.text ? null : incoming.suggestion,
    suggestedRecognitions: incoming.suggestedRecognitions,
    isResultEmpty: incoming.isResultEmpty,
  }
}

/** Carries over words that were checked or recognized again without a change of the text. */
const mergeWords: MergeBlock = (stored, { text, recognitions }, order) =>
  order !== "concurrent" && text === stored.text ? { recognitions } : {}

/** Returns the fields of a block. A new property of `NoteBlock` is restored with the text. */
export function defineBlockFields(kind: BlockKind): Field<Note>[] {
  const { text, draft, suggestion, suggestedRecognitions, isResultEmpty, recognitions } =
    BLOCK_COLUMNS
  const mergeWith =
    (mergeBlock: MergeBlock): Field<Note>["merge"] =>
    (stored, incoming, order) =>
      toNoteColumns(kind, mergeBlock(getBlock(stored, kind), getBlock(incoming, kind), order))

  return [
    {
      columns: Object.values(BLOCK_COLUMNS).map(columns => columns[kind]),
      getValue(note) {
        const texts = [note[text[kind]], ...note[BLOCK_COLUMNS.conflictingTexts[kind]]]
        return texts.every(text => text === "") ? null : texts
      },
      isReaderValue: note => listTypedTexts(getBlock(note, kind)).length > 0,
      merge: mergeWith(mergeText),
    },
    {
      columns: [draft[kind]],
      // Records the start and the end of a draft, and not each keystroke.
      getValue: note => (note[draft[kind]] === null ? null : true),
      isReaderValue: () => false,
      merge: mergeWith(mergeDraft),
    },
    {
      columns: [suggestion[kind], suggestedRecognitions[kind], isResultEmpty[kind]],
      getValue: note => note[isResultEmpty[kind]] || note[suggestion[kind]],
      isReaderValue: () => false,
      merge: mergeWith(mergeRecognitionResult),
    },
    {
      columns: [recognitions[kind]],
      getValue: note => (note[recognitions[kind]].length === 0 ? null : note[recognitions[kind]]),
      isReaderValue: () => false,
      merge: mergeWith(mergeWords),
    },
  ]
}
