import type { DetectedBox, DetectResponse } from "@margent/shared"

import type { MaskSelection, Stroke } from "@/lib/database/schema"
import type { ImageFile } from "@/services/imageProcessor"

import { EMPTY_SELECTION, groupPassages, selectAllPassages } from "./passages"
import { rotateBox, rotateSelections } from "./rotation"

/** A photo with its mask, whose coordinates are normalized to that photo. */
export interface MaskedPhoto {
  photo: ImageFile
  boxes: DetectedBox[]
  selection: MaskSelection
}

/** The unsaved state of the Mask screen. */
export interface MaskDraft extends MaskedPhoto {
  /** The selections that Undo returns to, oldest first. */
  history: MaskSelection[]
  /** Clockwise from the original photo, 0 to 3. */
  quarterTurnCount: number
  printedPage: number | null
}

export type MaskAction =
  | { type: "receiveDetection"; detection: DetectResponse }
  | { type: "addStroke"; stroke: Stroke }
  | { type: "togglePassage"; passageIndex: number }
  | { type: "useDetected" }
  | { type: "clear" }
  | { type: "undo" }
  | { type: "rotate"; rotatedPhoto: ImageFile }

export function createMaskDraft({ photo, boxes, selection }: MaskedPhoto): MaskDraft {
  return { photo, boxes, selection, history: [], quarterTurnCount: 0, printedPage: null }
}

export function getNextQuarterTurnCount(draft: MaskDraft): number {
  return (draft.quarterTurnCount + 1) % 4
}

export function canUndo({ history }: MaskDraft): boolean {
  return history.length > 0
}

export function canClear({ selection }: MaskDraft): boolean {
  return selection.strokes.length > 0 || selection.passageIndexes.length > 0
}

function isDetectedSelection({ boxes, selection }: MaskDraft): boolean {
  const areAllSelected = selection.passageIndexes.length === groupPassages(boxes).length
  return areAllSelected && selection.strokes.length === 0
}

function changeSelection(draft: MaskDraft, changes: Partial<MaskSelection>): MaskDraft {
  const selection = { ...draft.selection, ...changes }
  return { ...draft, selection, history: [...draft.history, draft.selection] }
}

function receiveDetection(draft: MaskDraft, { boxes, pageNumber }: DetectResponse): MaskDraft {
  const hasPainted = canUndo(draft) || draft.selection.strokes.length > 0
  const selection = hasPainted ? draft.selection : selectAllPassages(boxes)
  return { ...draft, boxes, selection, printedPage: pageNumber ?? draft.printedPage }
}

function togglePassage(draft: MaskDraft, passageIndex: number): MaskDraft {
  const selectedIndexes = draft.selection.passageIndexes
  const passageIndexes = selectedIndexes.includes(passageIndex)
    ? selectedIndexes.filter(index => index !== passageIndex)
    : [...selectedIndexes, passageIndex]
  return changeSelection(draft, { passageIndexes })
}

function undoChange(draft: MaskDraft): MaskDraft {
  const selection = draft.history.at(-1)
  return selection ? { ...draft, selection, history: draft.history.slice(0, -1) } : draft
}

function rotateDraft(draft: MaskDraft, rotatedPhoto: ImageFile): MaskDraft {
  const [selection, ...history] = rotateSelections([draft.selection, ...draft.history])
  return {
    ...draft,
    photo: rotatedPhoto,
    quarterTurnCount: getNextQuarterTurnCount(draft),
    boxes: draft.boxes.map(rotateBox),
    selection,
    history,
  }
}

export function reduceMaskDraft(draft: MaskDraft, action: MaskAction): MaskDraft {
  switch (action.type) {
    case "receiveDetection":
      return receiveDetection(draft, action.detection)
    case "addStroke":
      return changeSelection(draft, { strokes: [...draft.selection.strokes, action.stroke] })
    case "togglePassage":
      return togglePassage(draft, action.passageIndex)
    case "useDetected":
      if (isDetectedSelection(draft)) return draft
      return changeSelection(draft, selectAllPassages(draft.boxes))
    case "clear":
      return canClear(draft) ? changeSelection(draft, EMPTY_SELECTION) : draft
    case "undo":
      return undoChange(draft)
    case "rotate":
      return rotateDraft(draft, action.rotatedPhoto)
  }
}
