import { createTestLibrary } from "@test/createTestLibrary"
import { insertBook } from "@test/factories"
import { vi } from "vitest"

import { notes } from "@/lib/database/schema"
import { deleteOrphanedFiles } from "@/lib/files/orphanedFiles"

import { listLeadingJobIds } from "../jobTransitions"
import { RecognitionQueue } from "../queue"
import { ExpectedState } from "./expectedState"

export const HOME_SERVER_URL = "http://192.168.1.20:8787"
export const BOOK_IDS = ["first-book", "second-book"]
const UPLOAD_PATHS = ["/recognize/detect", "/recognize/excerpt", "/recognize/thought"]

/** The real queue and database, with a server that holds each upload until a step responds. */
export class SimulatedDevice {
  expected = new ExpectedState(HOME_SERVER_URL)
  /** "home", "foreign" (the home server's address is another device) or "offline". */
  networkName = "home"
  forbiddenRequests = []
  uploads = []

  static async create() {
    const device = new SimulatedDevice()
    device.library = await createTestLibrary({ defaultServerUrl: HOME_SERVER_URL })
    for (const id of BOOK_IDS) insertBook(device.library.database, { id })
    const { server } = device.library.controls
    server.setHandler("/health", request => device.handleHealthCheck(request))
    for (const path of UPLOAD_PATHS) server.setHandler(path, request => device.holdUpload(request))
    await device.launchApp()
    return device
  }

  async launchApp() {
    const { network } = this.library
    const subscribe = listener => (this.unsubscribeFromNetwork = network.subscribe(listener))
    this.queue = new RecognitionQueue({ ...this.library, network: { ...network, subscribe } })
    this.queue.subscribe(() => queueMicrotask(() => this.refreshQueries()))
    await Promise.all([this.queue.start(), deleteOrphanedFiles(this.library)])
  }

  /** No code of the app runs again: its timers, listeners and requests end without a callback. */
  killApp() {
    const nowMs = Date.now()
    // This also resets the fake clock.
    vi.clearAllTimers()
    vi.setSystemTime(nowMs)
    this.unsubscribeFromNetwork()
    this.uploads = []
  }

  /** Dispatches jobs under the same condition as RecognitionProvider. */
  refreshQueries() {
    const leadingJobIds = listLeadingJobIds(this.library.database).join()
    if (leadingJobIds !== this.leadingJobIds) void this.queue.dispatchDueJobs()
    this.leadingJobIds = leadingJobIds
  }

  listNotes() {
    return this.library.database.select().from(notes).all()
  }

  listOpenUploads() {
    return this.uploads.filter(upload => !upload.request.signal.aborted)
  }

  /** Removes an open upload from the server and returns it, or undefined if there is none. */
  takeUpload(index) {
    const openUploads = this.listOpenUploads()
    const upload = openUploads[index % openUploads.length]
    this.uploads = openUploads.filter(other => other !== upload)
    return upload
  }

  isForeignHost({ url }) {
    return url.origin === HOME_SERVER_URL && this.networkName === "foreign"
  }

  checkConsent({ url }) {
    const isAllowed = this.expected.hasConsent && url.origin === this.expected.serverUrl
    if (!isAllowed) this.forbiddenRequests.push(`${url} without consent`)
  }

  handleHealthCheck(request) {
    this.checkConsent(request)
    return this.isForeignHost(request) ? { status: 404 } : { data: { service: "margent" } }
  }

  holdUpload(request) {
    this.checkConsent(request)
    if (this.isForeignHost(request)) this.forbiddenRequests.push(`${request.url} on a foreign host`)
    return new Promise((respond, refuse) => this.uploads.push({ request, respond, refuse }))
  }
}
