import type { Book } from "./book"
import { BLACK, type Color, formatColor, formatTransparentColor } from "./colors"
import { strokeRandomCurve } from "./drawPictures"
import { drawNoise, fillArea, repeatCall, type Scene, SCENE_AREA, SCENE_SIZE_PX } from "./scene"

const STAIN_COLOR: Color = [170, 115, 40]

/** Shades a vertical band that is darkest at `x` and fades out `width` pixels to its right. */
function drawShade(scene: Scene, x: number, width: number, color: Color, opacity: number): void {
  const { background } = scene.layers
  const gradient = background.createLinearGradient(x, 0, x + width, 0)
  for (const stop of [0, 0.1, 0.25, 0.5, 1]) {
    gradient.addColorStop(stop, formatTransparentColor(color, opacity * (1 - stop) ** 3))
  }
  fillArea(background, { ...SCENE_AREA, x, width }, gradient)
}

function drawGutter(scene: Scene, { spineX, style: { em }, capture }: Book): void {
  const { random } = scene
  const { background, page } = scene.layers
  const color = random.pickItem([BLACK, [50, 30, 10], [90, 60, 10]])
  for (const side of [-1, 1]) {
    drawShade(scene, spineX, side * em * random.getLogFloat(1, 12), color, random.getFloat(0, 0.75))
  }
  const foldWidth = random.getLogFloat(1.5, 10)
  const fold = { ...SCENE_AREA, x: spineX - foldWidth / 2, width: foldWidth }
  fillArea(background, fold, formatTransparentColor(color, random.getFloat(0, 0.9)))
  if (capture !== "scan" || random.getBoolean()) return

  // A copier turns the gutter's shadow into a black band with speckled edges.
  const radius = em * random.getFloat(0.3, 1.3)
  fillArea(background, { ...SCENE_AREA, x: spineX - radius, width: 2 * radius }, "#222")
  page.clearRect(spineX - radius, 0, 2 * radius, SCENE_SIZE_PX)
  repeatCall(2500, () => {
    const [x, y] = [spineX + random.getJitter(0.8 * radius), random.getFloat(0, SCENE_SIZE_PX)]
    background.fillRect(x, y, random.getFloat(1, 3), random.getFloat(1, 5))
  })
}

function drawStain({ layers: { background }, random }: Scene): void {
  const [x, y] = [random.getFloat(0, SCENE_SIZE_PX), random.getFloat(0, SCENE_SIZE_PX)]
  const radius = random.getLogFloat(2, 70)
  const color = random.getBoolean(0.7) ? STAIN_COLOR : [70, 70, 70]
  const gradient = background.createRadialGradient(
    x,
    y,
    radius * random.getFloat(0, 0.7),
    x,
    y,
    radius
  )
  gradient.addColorStop(
    0,
    formatTransparentColor(color, random.getFloat(0.1, 1.2) / radius ** 0.35)
  )
  gradient.addColorStop(1, formatTransparentColor(color, 0))
  const area = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }
  fillArea(background, area, gradient)
}

/** Draws yellowing, stains, dust and creases. */
function drawWear(scene: Scene, book: Book): void {
  const { random } = scene
  const { background } = scene.layers
  if (random.getBoolean(0.35)) {
    const [maxOpacity, cellWidth] = [random.getFloat(0.03, 0.2), random.getLogFloat(30, 300)]
    drawNoise(background, random, { color: STAIN_COLOR, maxOpacity, cellWidth })
  }
  if (random.getBoolean(0.25)) {
    const [width, opacity] = [book.style.em * random.getFloat(1, 9), random.getFloat(0.1, 0.6)]
    for (const { paper } of book.pages) {
      drawShade(scene, paper.x, width, STAIN_COLOR, opacity)
      drawShade(scene, paper.x + paper.width, -width, STAIN_COLOR, opacity)
    }
  }
  if (random.getBoolean(0.25)) repeatCall(random.getLogFloat(1, 40), () => drawStain(scene))
  if (random.getBoolean(0.35)) {
    repeatCall(random.getLogFloat(3, 80), () => {
      background.strokeStyle = formatTransparentColor(BLACK, random.getFloat(0.1, 0.8))
      background.lineWidth = random.getFloat(0.6, 2.5)
      strokeRandomCurve(background, random, SCENE_AREA, random.getLogFloat(0.4, 2))
    })
  }
  if (random.getBoolean(0.15)) {
    background.rotate(random.pickItem([0, random.getJitter(0.4)]))
    const [x, width] = [random.getFloat(0, SCENE_SIZE_PX), random.getLogFloat(6, 80)]
    drawShade(scene, x, width * random.pickItem([-1, 1]), BLACK, random.getFloat(0.05, 0.3))
    background.resetTransform()
  }
}

/** Draws the blank pages of `book`. */
export function drawPaper(scene: Scene, book: Book): void {
  const { background, page } = scene.layers
  background.save()
  background.beginPath()
  for (const { paper } of book.pages) {
    background.rect(paper.x, paper.y, paper.width, paper.height)
    fillArea(page, paper, "black")
  }
  background.clip()
  fillArea(background, SCENE_AREA, formatColor(book.paperColor))
  drawWear(scene, book)
  if (book.pages.length > 1) drawGutter(scene, book)
  background.restore()
}
