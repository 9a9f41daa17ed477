// Draws the app's icons: a page with one highlighted line and one pen stroke beside it.
import { join } from "node:path"

import sharp from "sharp"

import { APP_DIRECTORY } from "./appDirectory"

const ICON_SIZE_PX = 1024
/** Fits the page into the circle, 66/108 of the icon's width, that no Android launcher crops. */
const ADAPTIVE_SCALE = 0.58

const BACKGROUND_COLOR = "#1e1e24"

interface Palette {
  page: string
  fold: string
  print: string
  highlight: string
  markedPrint: string
  pen: string
}

const COLOR_PALETTE: Palette = {
  page: "#ffffff",
  fold: "#d4d4da",
  print: "#d4d4da",
  highlight: "#ffcb3d",
  markedPrint: "#231a00",
  pen: "#1f6fd0",
}

/** For an SVG mask, in which black is transparent. */
const MASK_PALETTE: Palette = {
  page: "white",
  fold: "gray",
  print: "black",
  highlight: "black",
  markedPrint: "white",
  pen: "black",
}

function drawPage(palette: Palette, scale = 1): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" stroke-linecap="round" stroke-linejoin="round">
      <path d="M268 140H672L812 280V828Q812 884 756 884H268Q212 884 212 828V196Q212 140 268 140Z" fill="${palette.page}"/>
      <path d="M672 140L812 280H712Q672 280 672 240Z" fill="${palette.fold}"/>
      <path d="M306 292H570M306 394H604M306 646H604M306 748H490" stroke="${palette.print}" stroke-width="34"/>
      <path d="M276 476L646 466L636 564L266 574Z" fill="${palette.highlight}" stroke="${palette.highlight}" stroke-width="20"/>
      <path d="M306 520H604" stroke="${palette.markedPrint}" stroke-width="34"/>
      <path d="M702 380C772 388 684 506 764 520C684 536 772 652 702 662" fill="none" stroke="${palette.pen}" stroke-width="32"/>
    </g>`
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`
}

function renderDrawing(drawing: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${drawing}</svg>`
  return sharp(Buffer.from(svg))
}

const imageByFileName = {
  // The App Store rejects an icon with an alpha channel.
  "icon.png": renderDrawing(drawBackground(0) + drawPage(COLOR_PALETTE)).removeAlpha(),
  "splash-icon.png": renderDrawing(drawBackground(230) + drawPage(COLOR_PALETTE)),
  "adaptive-icon.png": renderDrawing(drawPage(COLOR_PALETTE, ADAPTIVE_SCALE)),
  "monochrome-icon.png": renderDrawing(`
    <mask id="page">${drawPage(MASK_PALETTE, ADAPTIVE_SCALE)}</mask>
    <rect width="100%" height="100%" mask="url(#page)"/>`),
}

for (const [fileName, image] of Object.entries(imageByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(join(APP_DIRECTORY, "assets", fileName))
}
