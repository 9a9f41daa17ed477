import { getJitter, type Scene, type SpanRenderer, strokeCurve } from "./scene"

/** Pen paths within a box from -1 to 1. */
// prettier-ignore
const SYMBOL_PATHS = {
  star: [[-0.6, 0.8], [0, -0.9], [0.6, 0.8], [-0.9, -0.3], [0.9, -0.3], [-0.6, 0.8]],
  tick: [[-0.7, 0], [-0.25, 0.6], [0.9, -0.8]],
  bracket: [[0.4, -1.4], [-0.1, -1.3], [-0.1, 0], [-0.1, 1.3], [0.4, 1.4]],
  brace: [[0.4, -1.5], [0, -1.1], [0, -0.2], [-0.4, 0], [0, 0.2], [0, 1.1], [0.4, 1.5]],
  arrow: [[-1, 0], [1, 0], [0.5, -0.4], [1, 0], [0.5, 0.4]],
}

/** Returns a renderer of something that is not text: a drawn sign, a texture or blank paper. */
export function createClutterRenderer(scene: Scene): SpanRenderer {
  if (scene.random.getBoolean(0.15)) return width => width
  return scene.random.getBoolean(0.6) ? createSymbolRenderer(scene) : createTextureRenderer(scene)
}

/** Draws a pale illustration behind text that is `width` wide. */
export function drawBackground(scene: Scene, width: number): void {
  scene.context.save()
  createTextureRenderer(scene, scene.random.getFloat(0.12, 0.35))(width)
  scene.context.restore()
}

/** Draws the solid or dotted rule on which an answer is written. */
export function drawAnswerRule({ context, random }: Scene, left: number, right: number): void {
  const y = random.getFloat(10, 22)
  context.save()
  context.globalAlpha = random.getFloat(0.4, 1)
  context.lineWidth = random.getFloat(0.8, 2)
  if (random.getBoolean(0.2)) context.setLineDash([1, random.getFloat(3, 6)])
  strokeCurve(context, [
    [left - random.getFloat(0, 8), y],
    [right + random.getFloat(0, 16), y],
  ])
  context.restore()
}

/** Returns a renderer of one sign that a reader draws but that is not text. */
function createSymbolRenderer({ context, random }: Scene): SpanRenderer {
  return () => {
    const path = random.pickItem([SYMBOL_PATHS.star, ...Object.values(SYMBOL_PATHS)])
    const radius = random.getFloat(14, 42)
    context.translate(radius, getJitter(random, 4))
    context.rotate(getJitter(random, random.getBoolean(0.3) ? 1.2 : 0.2))
    context.lineWidth = random.getFloat(1, 3)
    context.beginPath()
    for (const [x, y] of path) {
      context.lineTo((x + getJitter(random, 0.13)) * radius, (y + getJitter(random, 0.13)) * radius)
    }
    context.stroke()
    return 2 * radius
  }
}

/** Returns a renderer of blotches or stripes, as in illustrations, cloth and page edges. */
function createTextureRenderer({ context, random }: Scene, maxOpacity = 0.9): SpanRenderer {
  return width => {
    const isStriped = random.getBoolean(0.35)
    const stripeAngle = random.pickItem([0, Math.PI / 2, random.getFloat(0, Math.PI)])
    const maxRadius = random.getFloat(4, 24)
    const shapeCount = random.getFloat(0.3, 4) * (width / maxRadius)
    for (let index = 0; index < shapeCount; index++) {
      const center = [random.getFloat(0, width), getJitter(random, 16)] as const
      const radii = isStriped
        ? ([2 * maxRadius, random.getFloat(0.4, 2)] as const)
        : ([random.getFloat(1, maxRadius), random.getFloat(1, maxRadius)] as const)
      const angle = isStriped ? stripeAngle : random.getFloat(0, Math.PI)
      context.globalAlpha = random.getFloat(0.05, maxOpacity)
      context.lineWidth = random.getFloat(1, 8)
      context.beginPath()
      context.ellipse(...center, ...radii, angle, 0, random.getFloat(2, 8))
      if (isStriped || random.getBoolean(0.7)) context.fill()
      else context.stroke()
    }
    return width
  }
}

function drawUnderline({ context, random }: Scene, left: number, right: number): void {
  const y = random.getFloat(10, 23) * (random.getBoolean(0.8) ? 1 : -1.2)
  const waveAmplitude = random.getBoolean(0.25) ? random.getFloat(2, 5) : 0
  const spacing = waveAmplitude > 0 ? random.getFloat(5, 14) : 50
  const drift = random.getBoolean(0.4) ? 0 : random.getFloat(0.5, 3)
  const points = Array.from({ length: Math.ceil((right - left) / spacing) + 1 }, (_, index) => [
    left + index * spacing,
    y + (-1) ** index * waveAmplitude + getJitter(random, drift),
  ])
  strokeCurve(context, points)
}

function drawCircle({ context, random }: Scene, left: number): void {
  const radii = [random.getFloat(18, 70), random.getFloat(17, 28)] as const
  context.beginPath()
  context.ellipse(left + radii[0], 0, ...radii, getJitter(random, 0.1), 0, 2 * Math.PI)
  context.stroke()
}

function drawCrossingStroke({ context, random }: Scene, left: number): void {
  const run = getJitter(random, 50)
  const points = [-1, 0, 1].map(side => [left + side * run + getJitter(random, 6), side * 32])
  strokeCurve(context, points)
}

function drawBoxes({ context, random }: Scene, left: number, right: number): void {
  const height = random.getFloat(38, 54)
  const width = random.getBoolean() ? height : right - left
  for (let x = left; x < right; x += width) context.strokeRect(x, -height / 2, width, height)
}

function drawHighlight({ context, random }: Scene, left: number, right: number): void {
  context.globalAlpha = random.getFloat(0.08, 0.5)
  context.fillRect(left, random.getFloat(-26, -8), right - left, random.getFloat(24, 48))
}

/** Draws a mark over text that is `width` wide. A mark does not change the class of the text. */
export function drawMark(scene: Scene, width: number): void {
  const { context, random } = scene
  const draw = random.getBoolean(0.45)
    ? drawUnderline
    : random.pickItem([
        drawCircle,
        drawCrossingStroke,
        drawCrossingStroke,
        drawBoxes,
        drawHighlight,
      ])
  const left = random.getFloat(-0.3, 0.7) * width
  context.save()
  context.globalAlpha = random.getFloat(0.25, 1)
  context.lineWidth = random.getFloat(0.8, 3)
  draw(scene, left, left + random.getFloat(0.3, 1.5) * width)
  context.restore()
}
