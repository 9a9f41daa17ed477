import { useCSSVariable } from "uniwind"

/** The names of the `--color-*` variables in global.css. */
export type ColorToken =
  | "background"
  | "card"
  | "foreground"
  | "border"
  | `muted${"" | "-foreground"}`
  | `${"excerpt" | "thought"}${"" | "-shadow" | "-label" | "-surface" | "-foreground"}`
  | `destructive-${"surface" | "foreground"}`
  | `success${"" | "-label" | "-foreground"}`

/** Returns a token's value in the current theme, for props that take no class. */
export function useColor(token: ColorToken): string {
  return useCSSVariable(`--color-${token}`) as string
}
