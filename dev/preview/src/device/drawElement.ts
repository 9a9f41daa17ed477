// Stands in for react-native-view-shot. It draws what a mask and a passage's card consist of:
// background colors, SVG drawings, images and text, in document order.
import { UnreadableImageError } from "@/services/imageProcessor"

export type CanvasContext = OffscreenCanvasRenderingContext2D

/** Draws one node in the coordinates of the window. */
type DrawStep = (context: CanvasContext) => void | Promise<void>

/** The browser applies the EXIF orientation. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image()
  image.src = uri
  await image.decode().catch((cause: unknown) => {
    throw new UnreadableImageError("image cannot be decoded", { cause })
  })
  return image
}

function createSvgStep(svg: SVGSVGElement): DrawStep {
  const bounds = svg.getBoundingClientRect()
  // Outside the page, a size from a percentage or a style sheet is unknown.
  const standaloneSvg = svg.cloneNode(true) as SVGSVGElement
  const { width, height } = getComputedStyle(svg)
  standaloneSvg.setAttribute("width", width)
  standaloneSvg.setAttribute("height", height)
  const markup = new XMLSerializer().serializeToString(standaloneSvg)
  return async context => {
    const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(markup)}`)
    context.drawImage(image, bounds.x, bounds.y, bounds.width, bounds.height)
  }
}

function createImageStep(image: HTMLImageElement): DrawStep {
  const { x, y, width, height } = image.getBoundingClientRect()
  const { filter } = getComputedStyle(image)
  return context => {
    context.filter = filter
    context.drawImage(image, x, y, width, height)
  }
}

function createBackgroundStep(element: Element): DrawStep {
  const { x, y, width, height } = element.getBoundingClientRect()
  const { backgroundColor, opacity } = getComputedStyle(element)
  return context => {
    context.globalAlpha = Number(opacity)
    context.fillStyle = backgroundColor
    context.fillRect(x, y, width, height)
  }
}

/** Draws each character where the browser has laid it out. `scale` is that of CSS transforms. */
function createTextStep(text: Text, parent: Element, scale: number): DrawStep {
  const { color, fontWeight, fontSize, fontFamily } = getComputedStyle(parent)
  const characters = Array.from(text.data.matchAll(/\S/gu), ({ 0: character, index }) => {
    const range = new Range()
    range.setStart(text, index)
    range.setEnd(text, index + character.length)
    return { character, bounds: range.getBoundingClientRect() }
  })
  return context => {
    context.scale(scale, scale)
    context.fillStyle = color
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`
    const ascent = context.measureText("x").fontBoundingBoxAscent
    for (const { character, bounds } of characters) {
      context.fillText(character, bounds.x / scale, bounds.y / scale + ascent)
    }
  }
}

function listSteps(element: Element, scale: number): DrawStep[] {
  if (element instanceof SVGSVGElement) return [createSvgStep(element)]
  if (element instanceof HTMLImageElement) return [createImageStep(element)]
  const childSteps = [...element.childNodes].flatMap(child =>
    child instanceof Text
      ? [createTextStep(child, element, scale)]
      : listSteps(child as Element, scale)
  )
  return [createBackgroundStep(element), ...childSteps]
}

/** Fills the canvas of `context` with `element`. It measures all nodes before its first await. */
export async function drawElement(context: CanvasContext, element: HTMLElement): Promise<void> {
  const { x, y, width, height } = element.getBoundingClientRect()
  context.scale(context.canvas.width / width, context.canvas.height / height)
  context.translate(-x, -y)
  for (const drawStep of listSteps(element, width / element.offsetWidth)) {
    context.save()
    await drawStep(context)
    context.restore()
  }
}
