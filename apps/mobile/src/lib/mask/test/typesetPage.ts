import { findSentences, findWords, type PageResponse } from "@margent/shared"

import type { Point, Size } from "@/lib/zoom/zoomTransform"

import { getBounds } from "../passages"

export const PHOTO = { uri: "page.jpg", width: 1500, height: 2000 }

export interface TypesetOptions {
  /** Clockwise. At 90, Chinese runs down in columns from right to left. */
  rotationDegrees?: number
  /** In pixels, as is `linePitch`. */
  characterSize?: Size
  linePitch?: number
}

export interface TypesetPage extends PageResponse {
  /** Maps a position in characters and lines to the photo. A whole `line` is on its centerline. */
  getPoint: (column: number, line: number) => Point
}

/** Returns the response for monospaced `lines`, which are joined as they are, around the photo's center. */
export function typesetPage(
  lines: string[],
  {
    rotationDegrees = 0,
    characterSize = { width: 16, height: 34 },
    linePitch = 48,
  }: TypesetOptions = {}
): TypesetPage {
  const angle = (rotationDegrees * Math.PI) / 180
  const columnCount = Math.max(...lines.map(line => line.length))
  const halfHeight = characterSize.height / linePitch / 2

  function getPoint(column: number, line: number): Point {
    const x = (column - columnCount / 2) * characterSize.width
    const y = (line - lines.length / 2) * linePitch
    return {
      x: 0.5 + (x * Math.cos(angle) - y * Math.sin(angle)) / PHOTO.width,
      y: 0.5 + (x * Math.sin(angle) + y * Math.cos(angle)) / PHOTO.height,
    }
  }

  const words = lines.flatMap((line, lineIndex) => {
    const offset = lines.slice(0, lineIndex).join("").length
    return findWords(line).map(({ start, end }) => {
      const corners = [start, end].flatMap(column =>
        [-halfHeight, halfHeight].map(shift => ({
          ...getPoint(column, lineIndex + shift),
          w: 0,
          h: 0,
        }))
      )
      return {
        ...getBounds(corners),
        start: offset + start,
        end: offset + end,
        isLowConfidence: false,
        alternatives: [],
      }
    })
  })
  const text = lines.join("")
  return { text, words, sentences: findSentences(text), hasUnreadableText: false, getPoint }
}
