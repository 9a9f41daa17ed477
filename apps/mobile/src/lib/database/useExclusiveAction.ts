import { useRef } from "react"

import { useLibraryMutation } from "@/lib/database/queries"
import type { Library } from "@/lib/library/library"

export interface ExclusiveAction<Variables = void> {
  /** Does nothing while an earlier call is running. */
  start: (variables: Variables) => void
  isRunning: boolean
}

/** Runs `action` once for a double tap, whose second tap can arrive before the next render. */
export function useExclusiveAction<Variables = void>(
  action: (library: Library, variables: Variables) => unknown
): ExclusiveAction<Variables> {
  const isLockedRef = useRef(false)
  const { mutate, isPending } = useLibraryMutation(action)

  function releaseLock(): void {
    isLockedRef.current = false
  }

  function startAction(variables: Variables): void {
    if (isLockedRef.current) return
    isLockedRef.current = true
    mutate(variables, { onSettled: releaseLock })
  }

  return { start: startAction, isRunning: isPending }
}
