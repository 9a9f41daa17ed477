export type HapticKind = "selection" | "success" | "error"

export interface System {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[]
  openAppSettings(): Promise<void>
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>
  playHaptic(kind: HapticKind): void
  /** While `isEnabled`, the screen does not lock by itself, which would suspend the app. */
  setKeepAwake(isEnabled: boolean): void
  hideSplashScreen(): void
}
