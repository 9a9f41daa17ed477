// The overlay, the preview, the status line and Confirm all read one ResolvedMask, so they agree.
import type { MaskEdit, MaskSelection } from "@/lib/database/schema"
import type { NormalizedRect, Point } from "@/lib/zoom/zoomTransform"

import { groupWordIndexes, type KnownText } from "./knownText"
import { getPassageCoverages } from "./maskBounds"
import type { MaskedPhoto } from "./maskDraft"
import { getLineOutlines } from "./passageOutline"
import { groupPassages, listEdits, selectBoxes } from "./passages"
import { isInBox } from "./snapStroke"
import { getBoxCenter } from "./wordLayout"
import { getWordOutlines } from "./wordOutline"
import { quoteWords, type SelectedExcerpt, selectWords } from "./wordSelection"

/** A smaller part of a passage is what the eraser missed, or the edge of a stroke beside it. */
const MIN_PASSAGE_COVERAGE = 0.25

/** A numbered passage. */
export interface SelectedPassage {
  /** Null while its words are not known. */
  text: string | null
  /** In image pixels, in reading order. */
  outlines: Point[][]
}

/** A detected passage or a sentence, which is selected and deselected as a whole. */
export interface ToggleTarget {
  kind: "passage" | "sentence"
  index: number
  text: string
  boxes: NormalizedRect[]
  wordIndexes: number[]
  isSelected: boolean
}

export interface ResolvedMask extends MaskedPhoto {
  knownText: KnownText | null
  wordIndexes: Set<number>
  passages: SelectedPassage[]
  targets: ToggleTarget[]
  /** The edits whose words are not known. They are drawn as they were painted. */
  unresolvedEdits: MaskEdit[]
  /** What Confirm saves. Null if the server has to read the painted area. */
  excerpt: SelectedExcerpt | null
}

/** Returns the edits that may add words from outside the detected passages. */
export function listAdditions({ boxes, selection }: MaskedPhoto): MaskEdit[] {
  const isDetected = (box: NormalizedRect): boolean =>
    boxes.some(detectedBox => isInBox(getBoxCenter(box), detectedBox))
  return selection.strokes.filter(
    edit => edit.tool === "paint" && !("boxes" in edit && edit.boxes.every(isDetected))
  )
}

function resolveArea({
  photo,
  boxes,
  selection,
}: MaskedPhoto): Omit<ResolvedMask, keyof MaskedPhoto> {
  const coverages = getPassageCoverages(boxes, selection, photo)
  const targets = groupPassages(boxes).map((passage): ToggleTarget => ({
    ...passage,
    kind: "passage",
    wordIndexes: [],
    isSelected: coverages[passage.index] >= MIN_PASSAGE_COVERAGE,
  }))
  return {
    knownText: null,
    wordIndexes: new Set(),
    passages: targets
      .filter(target => target.isSelected)
      .map(target => ({ text: null, outlines: getLineOutlines(target.boxes, photo) })),
    targets,
    unresolvedEdits: listEdits(boxes, selection),
    excerpt: null,
  }
}

function listTargets(
  { boxes }: MaskedPhoto,
  knownText: KnownText,
  selectedIndexes: Set<number>
): ToggleTarget[] {
  const { text, words, sentences, wordIndexesByPassage, wordIndexesBySentence } = knownText
  const isSelected = (wordIndex: number): boolean => selectedIndexes.has(wordIndex)
  const passageTargets = groupPassages(boxes).map((passage): ToggleTarget => {
    const wordIndexes = wordIndexesByPassage[passage.index] ?? []
    return { ...passage, kind: "passage", wordIndexes, isSelected: wordIndexes.some(isSelected) }
  })
  if (!knownText.isWholePage) return passageTargets

  const detectedIndexes = new Set(wordIndexesByPassage.flat())
  const sentenceTargets = wordIndexesBySentence
    .map((wordIndexes, index): ToggleTarget => ({
      kind: "sentence",
      index,
      text: text.slice(sentences[index].start, sentences[index].end),
      boxes: wordIndexes.map(wordIndex => words[wordIndex]),
      wordIndexes,
      isSelected: wordIndexes.every(isSelected),
    }))
    .filter(target => target.wordIndexes.some(wordIndex => !detectedIndexes.has(wordIndex)))
  return [...passageTargets, ...sentenceTargets]
}

function resolveWords(
  mask: MaskedPhoto,
  knownText: KnownText
): Omit<ResolvedMask, keyof MaskedPhoto> {
  const edits = mask.selection.strokes
  const additions = knownText.isWholePage ? [] : listAdditions(mask)
  // Any later edit can erase a part of an addition.
  const unresolvedEdits = additions.length === 0 ? [] : edits.slice(edits.indexOf(additions[0]))
  const strokes = edits.filter(edit => !additions.includes(edit))
  const wordIndexes = selectWords(knownText, { ...mask.selection, strokes })
  const excerpt = quoteWords(knownText, wordIndexes)
  const sortedIndexes = [...wordIndexes].sort((first, second) => first - second)
  const passages = groupWordIndexes(excerpt.words, excerpt.passages).map((positions, index) => ({
    text: excerpt.text.slice(excerpt.passages[index].start, excerpt.passages[index].end),
    outlines: getWordOutlines(
      knownText,
      positions.map(position => sortedIndexes[position])
    ),
  }))
  return {
    knownText,
    wordIndexes,
    passages,
    targets: listTargets(mask, knownText, wordIndexes),
    unresolvedEdits,
    excerpt: unresolvedEdits.length === 0 ? excerpt : null,
  }
}

/** Applies the edits of `mask` to the words of `knownText`, or without those to the photo's area. */
export function resolveMask(mask: MaskedPhoto, knownText: KnownText | null): ResolvedMask {
  const { photo, boxes, selection } = mask
  return {
    photo,
    boxes,
    selection,
    ...(knownText ? resolveWords(mask, knownText) : resolveArea(mask)),
  }
}

/** Returns a selection that covers the same words when it is reopened without the page's text. */
export function getSelectionToStore({ selection, excerpt }: ResolvedMask): MaskSelection {
  return excerpt && selection.strokes.length > 0 ? selectBoxes(excerpt.words) : selection
}
