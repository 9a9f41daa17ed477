export const COVER_VIEW_BOX = { width: 100, height: 150 } as const

export const COVER_SHADOW = "0 2px 6px rgba(0, 0, 0, 0.18)"
export const SPINE_COLORS = { shade: "rgba(0, 0, 0, 0.14)", highlight: "rgba(255, 255, 255, 0.16)" }

/** For text over a blurred cover photo. Over a white photo the contrast is still above 4.5. */
export const PHOTO_COVER_COLORS = {
  backgroundColor: "#22252b",
  overlayColor: "rgba(0, 0, 0, 0.58)",
  titleColor: "#ffffff",
}

export interface PresetCover {
  /** Key of the cover's description in the text catalog. */
  name:
    | "sun"
    | "waves"
    | "pines"
    | "dots"
    | "rings"
    | "steps"
    | "moon"
    | "rain"
    | "arch"
    | "diamonds"
    | "hills"
    | "checks"
  backgroundColor: string
  titleColor: string
  patternColor: string
  /** SVG path data in `COVER_VIEW_BOX` units. */
  path: string
  /** If set, `path` is stroked and not filled. */
  strokeWidth?: number
}

/** Returns the SVG attributes that draw a cover's `path`. */
export function getPatternPaint({ patternColor, strokeWidth }: PresetCover): {
  fill: string
  stroke?: string
  strokeWidth?: number
} {
  return strokeWidth ? { fill: "none", stroke: patternColor, strokeWidth } : { fill: patternColor }
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

function repeatPath(count: number, createPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join("")
}

/** A book's `presetCoverId` is its index here plus 1. */
export const PRESET_COVERS: PresetCover[] = [
  {
    name: "sun",
    backgroundColor: "#b5412a",
    titleColor: "#fff1e6",
    patternColor: "#f5cfb6",
    path: createCirclePath(62, 118, 34),
  },
  {
    name: "waves",
    backgroundColor: "#1d3557",
    titleColor: "#f4ead2",
    patternColor: "#d3cdb9",
    strokeWidth: 2.4,
    path: repeatPath(6, row => `M-4 ${96 + row * 10}q9 -8 18 0${"t18 0".repeat(5)}`),
  },
  {
    name: "pines",
    backgroundColor: "#24523f",
    titleColor: "#eaf2dd",
    patternColor: "#ccd8bf",
    path: "M6 150L32 94L50 128L70 76L96 150Z",
  },
  {
    name: "dots",
    backgroundColor: "#efc04e",
    titleColor: "#33260a",
    patternColor: "#4d3b14",
    path: repeatPath(3, row =>
      repeatPath(4, column => createCirclePath(24 + column * 19, 94 + row * 19, 5))
    ),
  },
  {
    name: "rings",
    backgroundColor: "#59397f",
    titleColor: "#f5ecff",
    patternColor: "#d9c5ef",
    strokeWidth: 3.5,
    path: repeatPath(5, index => createCirclePath(96, 150, 18 + index * 12)),
  },
  {
    name: "steps",
    backgroundColor: "#eee6d3",
    titleColor: "#332d23",
    patternColor: "#524a3c",
    path: repeatPath(4, index => `M${20 + index * 19} 150v-${20 + index * 15}h12V150Z`),
  },
  {
    name: "moon",
    backgroundColor: "#0b0c0f",
    titleColor: "#efd48f",
    patternColor: "#d6bc79",
    path: "M64 85A26 26 0 1 0 87 119A21 21 0 0 1 64 85Z",
  },
  {
    name: "rain",
    backgroundColor: "#0f6f77",
    titleColor: "#e9fbf8",
    patternColor: "#b8e2df",
    strokeWidth: 2.4,
    path: repeatPath(9, index => `M${index * 13 - 22} 152l56 -62`),
  },
  {
    name: "arch",
    backgroundColor: "#e9b1ab",
    titleColor: "#4f2226",
    patternColor: "#643537",
    path: "M28 150V112a26 26 0 0 1 52 0V150Z",
  },
  {
    name: "diamonds",
    backgroundColor: "#6e2132",
    titleColor: "#fde9e2",
    patternColor: "#e8bdb4",
    path: repeatPath(3, index => `M${29 + index * 25} 94l12 19l-12 19l-12 -19Z`),
  },
  {
    name: "hills",
    backgroundColor: "#a9c4d8",
    titleColor: "#162b3d",
    patternColor: "#2a4157",
    path: `M0 150L38 102L60 130L74 116L100 150Z${createCirclePath(77, 92, 7)}`,
  },
  {
    name: "checks",
    backgroundColor: "#616c2c",
    titleColor: "#fbfbe6",
    patternColor: "#e0e2b9",
    path: repeatPath(3, row =>
      repeatPath(3, column => `M${column * 40 + (row % 2) * 20} ${90 + row * 20}h20v20h-20Z`)
    ),
  },
]
