import "./frame.css"

import { type ReactNode, useEffect, useRef, useState } from "react"

import { deletePersistentData } from "../device/persistence"
import type { PreviewDevice } from "../device/previewDevice"
import { BackendSection } from "./BackendSection"
import { OutputSections } from "./OutputSections"
import { SwitchSection } from "./SwitchSection"

function getAppUrl(): string {
  const url = new URL(location.href)
  url.searchParams.set("app", "")
  return url.href
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function PhoneFrame(): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null)
  const [device, setDevice] = useState<PreviewDevice | null>(null)
  const serverUrl = device?.services.defaultServerUrl

  useEffect(() => {
    const receiveDevice = (event: CustomEvent<PreviewDevice>): void => setDevice(event.detail)
    window.addEventListener("margent-device", receiveDevice)
    return () => window.removeEventListener("margent-device", receiveDevice)
  }, [])

  async function addSampleBooks(): Promise<void> {
    const appWindow = iframeRef.current?.contentWindow
    await appWindow?.margent.loadSampleLibrary()
    appWindow?.location.reload()
  }

  async function resetData(): Promise<void> {
    if (!confirm("Delete the preview's books, notes, photos and vault files?")) return
    iframeRef.current?.remove()
    await deletePersistentData()
    location.reload()
  }

  return (
    <main className="preview">
      <div className="preview-phone">
        <iframe ref={iframeRef} title="Margent" src={getAppUrl()} />
      </div>
      <aside className="preview-panel">
        <header>
          <h1>
            <mark>Margent</mark> preview
          </h1>
          <p>The phone app on a simulated device. This browser stores its library.</p>
        </header>
        {device && (
          <button className="preview-samples" onClick={addSampleBooks}>
            Load sample library
          </button>
        )}
        {device && <SwitchSection store={device.switches} />}
        {serverUrl && <BackendSection serverUrl={serverUrl} switches={device.switches} />}
        {device && <OutputSections device={device} />}
        <button className="preview-reset" onClick={resetData}>
          Reset data
        </button>
      </aside>
    </main>
  )
}
