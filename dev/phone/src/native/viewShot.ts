// react-native-view-shot (RNViewShot.mm and ViewShot.java). It draws only the rectangles and paths
// of react-native-svg, of which a mask consists. Of a passage's card it draws only the pattern.
import { rmSync } from "node:fs"

import sharp from "sharp"

import type { Phone } from "../phone"
import type { Size, View } from "../protocol"
import { listViews } from "../viewTree"
import { PIXEL_RATIO } from "./views"

const LINE_CAPS = ["butt", "round", "square"]
const LINE_JOINS = ["miter", "round", "bevel"]

/** A brush's payload is an ARGB integer, signed on Android. */
function formatBrush(brush: unknown): string {
  if (!brush) return "none"
  const rgb = (brush as { payload: number }).payload & 0xffffff
  return `#${rgb.toString(16).padStart(6, "0")}`
}

function formatShape({ name, props }: View): string {
  const fill = formatBrush(props.fill)
  if (name === "RNSVGRect") {
    const { x, y, width, height } = props
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`
  }
  if (name !== "RNSVGPath") return ""
  return `<path d="${props.d}" fill="${fill}" stroke="${formatBrush(props.stroke)}"
    stroke-width="${props.strokeWidth}" stroke-linecap="${LINE_CAPS[Number(props.strokeLinecap)]}"
    stroke-linejoin="${LINE_JOINS[Number(props.strokeLinejoin)]}"/>`
}

export function createViewShot(phone: Phone): object {
  // iOS takes points and returns a path. Android takes pixels and returns a URI.
  const isIos = phone.platform === "ios"
  const scale = isIos ? PIXEL_RATIO : 1

  return {
    async captureView(view: View, { width, height }: Size) {
      const views = listViews(view)
      const svgView = views.find(({ name }) => name.startsWith("RNSVGSvgView"))
      if (!svgView) throw new Error(`view ${view.tag} contains no SVG`)
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" preserveAspectRatio="none"
        viewBox="0 0 ${svgView.props.vbWidth} ${svgView.props.vbHeight}"
        width="${width * scale}" height="${height * scale}">${views.map(formatShape).join("")}</svg>`
      const png = await sharp(Buffer.from(svg)).png().toBuffer()
      const uri = phone.writeCacheFile("ReactNative", ".png", png)
      return isIos ? phone.getPath(uri) : uri
    },
    releaseCapture: (capture: string) =>
      rmSync(phone.getPath(isIos ? phone.getUri(capture) : capture)),
  }
}
