import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { runBackgroundRecognition } from "@/lib/recognition/backgroundTask"
import { registerBackgroundTask } from "@/services/device/backgroundTask"
import { createDeviceServices } from "@/services/device/deviceServices"

const services = createDeviceServices()

registerBackgroundTask("recognition", signal => runBackgroundRecognition(services, signal)).catch(
  console.warn
)
registerRootComponent(() => createElement(App, { services }))
