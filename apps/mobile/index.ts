// First, so that an error during any other import is recorded.
import "@/services/device/recordUncaughtErrors"

import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { runBackgroundRecognition } from "@/lib/recognition/backgroundTask"
import { registerBackgroundTask } from "@/services/device/backgroundTask"
import { createDeviceServices } from "@/services/device/deviceServices"

const services = createDeviceServices()

void registerBackgroundTask(services.errorLog, "recognition", signal =>
  runBackgroundRecognition(services, signal)
)
registerRootComponent(() => createElement(App, { services }))
