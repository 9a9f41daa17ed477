import { openRasterImage, renderRasterImage, type RgbImage } from "./rasterImage"

/** The photo is sampled in this many rows and columns of short diagonal runs. */
const GRID_SIZE = 32
/** Longer than a letter's stroke is wide, so that most of a run is background. */
const RUN_LENGTH_PX = 32
const MIN_TEXT_CONTRAST = 60
const MAX_DARK_BACKGROUND_LEVEL = 110
/** A keyboard or a dark desk beside the book also has light details, but fewer than the text has. */
const MIN_VOTE_RATIO = 3

/** Returns the negative of a photo of light text on a dark page, such as an e-reader's dark mode. */
export async function negateDarkPage(photo: RgbImage): Promise<RgbImage> {
  return hasLightText(photo) ? renderRasterImage(openRasterImage(photo).negate(), 3) : photo
}

function hasLightText({ data, width, height }: RgbImage): boolean {
  if (Math.min(width, height) <= RUN_LENGTH_PX) return false
  const levels = new Uint8Array(RUN_LENGTH_PX)
  let [lightCount, darkCount] = [0, 0]
  for (let cellIndex = 0; cellIndex < GRID_SIZE ** 2; cellIndex++) {
    const x = Math.floor(((cellIndex % GRID_SIZE) / GRID_SIZE) * (width - RUN_LENGTH_PX))
    const y = Math.floor((cellIndex / GRID_SIZE ** 2) * (height - RUN_LENGTH_PX))
    for (let step = 0; step < RUN_LENGTH_PX; step++) {
      levels[step] = data[3 * ((y + step) * width + x + step) + 1]
    }
    levels.sort()
    const min = levels[0]
    const background = levels[RUN_LENGTH_PX / 2]
    const max = levels[RUN_LENGTH_PX - 1]
    if (max - min < MIN_TEXT_CONTRAST) continue
    if (background < Math.min((min + max) / 2, MAX_DARK_BACKGROUND_LEVEL)) lightCount++
    else darkCount++
  }
  return lightCount > MIN_VOTE_RATIO * (darkCount + 1)
}
