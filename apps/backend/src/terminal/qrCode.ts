import { styleText } from "node:util"

import { renderUnicodeCompact } from "uqr"

/** Returns a QR code of `text` for a terminal. Its own colors keep a light theme from inverting it. */
export function formatQrCode(text: string): string {
  const rows = renderUnicodeCompact(text, { border: 2 }).split("\n")
  return rows.map(row => styleText(["whiteBright", "bgBlack"], row)).join("\n")
}
