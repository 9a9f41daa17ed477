import { Path2D } from "@napi-rs/canvas"

import type { Book } from "./book"
import {
  BLACK,
  diluteColor,
  formatColor,
  formatTransparentColor,
  PALETTES,
  pickAnyColor,
  pickLevels,
  scaleColor,
} from "./colors"
import { drawRandomShapes } from "./drawPictures"
import { TOKEN_FACTORIES } from "./randomText"
import {
  drawNoise,
  eraseLayers,
  fillArea,
  repeatCall,
  type Scene,
  SCENE_AREA,
  SCENE_SIZE_PX,
} from "./scene"

function drawKeyboard({ layers: { background }, random, typefaces }: Scene): void {
  const pitch = random.getFloat(30, 90)
  const [keyColor, labelColor] = random.getBoolean() ? ["#222", "#ddd"] : ["#e4e4e0", "#444"]
  const keyCount = Math.ceil(SCENE_SIZE_PX / pitch)
  background.save()
  background.rotate(random.getJitter(0.25))
  background.font = `${Math.round(pitch / 3)}px "${random.pickItem(typefaces.latinPrint)}"`
  repeatCall(keyCount ** 2, index => {
    const [x, y] = [pitch * (index % keyCount), pitch * Math.floor(index / keyCount)]
    background.fillStyle = keyColor
    background.beginPath()
    background.roundRect(x, y, 0.86 * pitch, 0.86 * pitch, pitch / 10)
    background.fill()
    background.fillStyle = labelColor
    background.fillText(TOKEN_FACTORIES.capitals(random)[0], x + pitch / 4, y + pitch / 2)
  })
  background.restore()
}

/** Draws a desk of wood, stone or cloth, with objects on it. */
export function drawDesk(scene: Scene, book: Book): void {
  const { random } = scene
  const { background } = scene.layers
  if (book.capture === "scan") {
    fillArea(background, SCENE_AREA, random.pickItem(["#fff", "#fff", "#111", "#555"]))
    return
  }
  const color = random.getBoolean() ? pickLevels(random, PALETTES.table) : pickAnyColor(random)
  fillArea(background, SCENE_AREA, formatColor(color))
  const grain = random.getLogFloat(3, 25)
  // prettier-ignore
  const [cellWidth, cellHeight] = random.pickItem([[grain, 200], [200, grain], [2 * grain, 2 * grain]])
  const grainColor = scaleColor(color, random.getLogFloat(0.3, 2.5))
  const maxOpacity = random.getFloat()
  drawNoise(background, random, { color: grainColor, maxOpacity, cellWidth, cellHeight })
  const objects = random.pickKey({ none: 4, shapes: 5, keyboard: 1.5 })
  if (objects === "keyboard") drawKeyboard(scene)
  if (objects === "shapes") {
    drawRandomShapes(background, random, SCENE_AREA, random.getLogFloat(8, 250))
  }
}

/** Draws the cover and the edges of the sheets that lie under the open pages. */
export function drawPageStack({ layers: { background }, random }: Scene, book: Book): void {
  const { em } = book.style
  const sheetCount = random.getInteger(1, 14)
  const [depthX, depthY] = [em * random.getLogFloat(0.3, 4), em * random.getLogFloat(0.05, 1)]
  const traceSheet = (depth: number): void => {
    background.beginPath()
    for (const { paper } of book.pages) {
      const side = paper.x < book.spineX ? -1 : 1
      const edgeX = book.spineX + side * (paper.width + depth * depthX)
      const [top, bottom] = [paper.y - depth * depthY, paper.y + paper.height + depth * depthY]
      background.moveTo(book.spineX, paper.y)
      background.lineTo(edgeX + random.getJitter(0.12 * em), top)
      background.lineTo(edgeX + random.getJitter(0.12 * em), bottom)
      background.lineTo(book.spineX, paper.y + paper.height)
    }
  }
  if (random.getBoolean(0.55)) {
    const isBright = random.getBoolean(0.45)
    const color = isBright ? pickLevels(random, PALETTES.highlighter) : pickAnyColor(random)
    background.fillStyle = formatColor(color)
    traceSheet(random.getFloat(1.2, 2))
    background.fill()
  }
  const gain = random.getFloat(0.7, 1.02)
  repeatCall(sheetCount, index => {
    background.fillStyle = formatColor(scaleColor(book.paperColor, gain + random.getJitter(0.03)))
    background.strokeStyle = formatTransparentColor([50, 35, 20], random.getLogFloat(0.08, 0.8))
    background.lineWidth = random.getLogFloat(0.6, 2.5)
    traceSheet(1 - (index + 0.95) / sheetCount)
    background.fill()
    background.stroke()
  })
}

/** Draws a finger or a pen that reaches into the scene from its border. */
export function drawOccluder(scene: Scene, { style: { em } }: Book): void {
  const { random } = scene
  const { background } = scene.layers
  const isFinger = random.getBoolean(0.75)
  const radius = em * (isFinger ? random.getFloat(1.3, 2.6) : random.getFloat(0.3, 1))
  const color = isFinger ? pickLevels(random, PALETTES.skin) : pickAnyColor(random)
  const tipDistance = SCENE_SIZE_PX * random.getFloat(0.05, 0.25)
  const outline = new Path2D()
  outline.roundRect(-radius, tipDistance, 2 * radius, SCENE_SIZE_PX, radius)

  background.save()
  background.translate(SCENE_SIZE_PX / 2, SCENE_SIZE_PX / 2)
  background.rotate(random.getFloat(0, 2 * Math.PI))
  const shading = background.createLinearGradient(-radius, 0, radius, 0)
  shading.addColorStop(0, formatColor(scaleColor(color, 0.6)))
  shading.addColorStop(0.45, formatColor(color))
  shading.addColorStop(1, formatColor(scaleColor(color, 0.75)))
  background.fillStyle = shading
  background.shadowColor = formatTransparentColor(BLACK, random.getFloat(0.1, 0.6))
  background.shadowBlur = radius / 2
  background.fill(outline)
  background.shadowBlur = 2
  background.fillStyle = formatColor(diluteColor(color, 0.75))
  background.beginPath()
  background.ellipse(0, tipDistance + radius, 0.6 * radius, 0.8 * radius, 0, 0, 2 * Math.PI)
  background.fill()
  eraseLayers(scene, outline.transform(background.getTransform()))
  background.restore()
}
