import axios from "axios"
import { type ReactNode, useEffect, useState } from "react"
import { type StoreApi, useStore } from "zustand"

import type { Switches } from "../device/switches"

const BEHAVIORS = [
  { label: "Responds", behavior: { kind: "respond" } },
  { label: "Responds after 5 s", behavior: { kind: "delay", delayMs: 5_000 } },
  { label: "Times out", behavior: { kind: "delay", delayMs: 60_000 } },
  { label: "Refuses connections", behavior: { kind: "refuse" } },
  { label: "Fails with HTTP 400", behavior: { kind: "error", statusCode: 400 } },
  { label: "Fails with HTTP 500", behavior: { kind: "error", statusCode: 500 } },
]

interface BackendSectionProps {
  serverUrl: string
  switches: StoreApi<Switches>
}

/** Only the stand-in backend has a behavior to select. */
export function BackendSection({ serverUrl, switches }: BackendSectionProps): ReactNode {
  const { isOffline } = useStore(switches)
  const [behaviorJson, setBehaviorJson] = useState<string | null>(null)
  const behaviorUrl = `${serverUrl}/stand-in/behavior`

  useEffect(() => {
    if (!isOffline) void readBehaviorJson(axios.get(behaviorUrl)).then(setBehaviorJson)
  }, [behaviorUrl, isOffline])

  async function selectBehavior(json: string): Promise<void> {
    setBehaviorJson(await readBehaviorJson(axios.put(behaviorUrl, JSON.parse(json))))
  }

  return (
    <section>
      <h2>Server</h2>
      <p>{serverUrl}</p>
      {behaviorJson !== null && (
        <label>
          Stand-in backend
          <select value={behaviorJson} onChange={event => selectBehavior(event.target.value)}>
            {BEHAVIORS.map(({ label, behavior }) => (
              <option key={label} value={JSON.stringify(behavior)}>
                {label}
              </option>
            ))}
          </select>
        </label>
      )}
    </section>
  )
}

function readBehaviorJson(request: Promise<{ data: unknown }>): Promise<string | null> {
  return request.then(({ data }) => JSON.stringify(data)).catch(() => null)
}
