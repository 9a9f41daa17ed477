import type { DetectedBox, DetectResponse, PageResponse, ThoughtResponse } from "@margent/shared"

import type { MaskEdit, MaskSelection } from "@/lib/database/schema"
import { getPrintedPage } from "@/lib/notes/pageLabel"
import type { ImageFile } from "@/services/imageProcessor"

import { isTap } from "./brush"
import { EMPTY_SELECTION, groupPassages, selectAllPassages } from "./passages"
import { rotateBox, rotateResponse, rotateSelections } from "./rotation"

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
  /** The server's responses for `photo`, as far as they have arrived. */
  detection: DetectResponse | null
  pageText: PageResponse | null
  thought: ThoughtResponse | null
}

export type MaskAction =
  | { type: "receiveDetection"; detection: DetectResponse }
  | { type: "receivePageText"; pageText: PageResponse }
  | { type: "receiveThought"; thought: ThoughtResponse; photoUri: string }
  | { type: "addEdit"; edit: MaskEdit }
  | { type: "useDetected" }
  | { type: "clear" }
  | { type: "undo" }
  | { type: "rotate"; rotatedPhoto: ImageFile }

const NO_RESPONSES = { detection: null, pageText: null, thought: null }

export function createMaskDraft({ photo, boxes, selection }: MaskedPhoto): MaskDraft {
  return {
    photo,
    boxes,
    selection,
    history: [],
    quarterTurnCount: 0,
    printedPage: null,
    ...NO_RESPONSES,
  }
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

export function isDetectedSelection({ boxes, selection }: MaskedPhoto): boolean {
  const areAllSelected = selection.passageIndexes.length === groupPassages(boxes).length
  return areAllSelected && selection.strokes.length === 0
}

function changeSelection(draft: MaskDraft, changes: Partial<MaskSelection>): MaskDraft {
  const selection = { ...draft.selection, ...changes }
  return { ...draft, selection, history: [...draft.history, draft.selection] }
}

/** Selects the passages, unless the reader has already painted or cleared an area of their own. */
function receiveDetection(draft: MaskDraft, detection: DetectResponse): MaskDraft {
  const { boxes } = detection
  const { strokes } = draft.selection
  const hasOnlyTapped = draft.history.length === strokes.length && strokes.every(isTap)
  const { passageIndexes } = hasOnlyTapped ? selectAllPassages(boxes) : EMPTY_SELECTION
  return {
    ...draft,
    boxes,
    detection,
    selection: { passageIndexes, strokes },
    history: draft.history.map(selection => ({ ...selection, passageIndexes })),
    printedPage: getPrintedPage(detection) ?? draft.printedPage,
  }
}

function undoChange(draft: MaskDraft): MaskDraft {
  const selection = draft.history.at(-1)
  return selection ? { ...draft, selection, history: draft.history.slice(0, -1) } : draft
}

function rotateDraft(draft: MaskDraft, rotatedPhoto: ImageFile): MaskDraft {
  const [selection, ...history] = rotateSelections([draft.selection, ...draft.history])
  // Without a passage the server may have misjudged the orientation, so the photo is read anew.
  const responses =
    draft.boxes.length === 0
      ? NO_RESPONSES
      : {
          detection: draft.detection && rotateResponse(draft.detection),
          pageText: draft.pageText && rotateResponse(draft.pageText),
          thought: draft.thought && rotateResponse(draft.thought),
        }
  return {
    ...draft,
    photo: rotatedPhoto,
    quarterTurnCount: getNextQuarterTurnCount(draft),
    boxes: draft.boxes.map(rotateBox),
    ...responses,
    selection,
    history,
  }
}

export function reduceMaskDraft(draft: MaskDraft, action: MaskAction): MaskDraft {
  switch (action.type) {
    case "receiveDetection":
      return receiveDetection(draft, action.detection)
    case "receivePageText":
      return { ...draft, pageText: action.pageText }
    case "receiveThought":
      return action.photoUri === draft.photo.uri ? { ...draft, thought: action.thought } : draft
    case "addEdit":
      return changeSelection(draft, { strokes: [...draft.selection.strokes, action.edit] })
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
