export type HapticKind = "selection" | "success" | "error"

export interface System {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[]
  openAppSettings(): Promise<void>
  playHaptic(kind: HapticKind): void
  hideSplashScreen(): void
}
