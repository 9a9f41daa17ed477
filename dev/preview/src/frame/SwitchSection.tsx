import type { ReactNode } from "react"
import { type StoreApi, useStore } from "zustand"

import type { Switches } from "../device/switches"

const SWITCHES: { name: keyof Switches; label: string }[] = [
  { name: "isOffline", label: "Offline" },
  { name: "isCameraDenied", label: "Camera permission denied" },
  { name: "isVaultFileMoved", label: "Vault file or folder moved" },
]

export function SwitchSection({ store }: { store: StoreApi<Switches> }): ReactNode {
  const switches = useStore(store)
  return (
    <section>
      <h2>Device</h2>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={switches[name]}
            onChange={event => store.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </section>
  )
}
