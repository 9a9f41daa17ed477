// The native side of XMLHttpRequest (RCTNetworking.mm and NetworkingModule.kt), over real HTTP.
import { readFileSync } from "node:fs"

import type { EngineProcess } from "../engineProcess"
import type { Phone } from "../phone"

const BOUNDARY = "margent-form-boundary"

interface FormPart {
  headers: HeadersInit
  string?: string
  uri?: string
}

interface NativeHttpRequest {
  method: string
  url: string
  /** An object on iOS, and a list of pairs on Android. */
  headers: HeadersInit
  data: { string?: string; formData?: FormPart[] }
  responseType: string
}

export async function sendHttpRequest(
  phone: Phone,
  url: string,
  options?: RequestInit
): Promise<Response> {
  const isReachable = phone.isConnected && phone.reachableOrigins.includes(new URL(url).origin)
  if (!isReachable) throw new Error(`${url} is not reachable`)
  return fetch(url, options)
}

function encodeForm(phone: Phone, parts: FormPart[]): Blob {
  const chunks = parts.flatMap(({ headers, string = "", uri }) => [
    `--${BOUNDARY}\r\n`,
    ...[...new Headers(headers)].map(([name, value]) => `${name}: ${value}\r\n`),
    "\r\n",
    uri ? new Uint8Array(readFileSync(phone.getPath(uri))) : string,
    "\r\n",
  ])
  return new Blob([...chunks, `--${BOUNDARY}--\r\n`])
}

export function createNetworking(phone: Phone, engine: EngineProcess): object {
  let lastRequestId = 0

  async function sendRequest(requestId: number, request: NativeHttpRequest): Promise<void> {
    const { method, url, data, responseType } = request
    if (responseType !== "text") throw new Error(`responseType is ${responseType}, expected text`)
    if (phone.isNetworkStalled) return
    try {
      const headers = new Headers(request.headers)
      if (data.formData) headers.set("content-type", `multipart/form-data; boundary=${BOUNDARY}`)
      const body = data.formData ? encodeForm(phone, data.formData) : data.string
      const response = await sendHttpRequest(phone, url, { method, headers, body })
      const responseHeaders = Object.fromEntries(response.headers)
      engine.emitDeviceEvent("didReceiveNetworkResponse", [
        requestId,
        response.status,
        responseHeaders,
        url,
      ])
      engine.emitDeviceEvent("didReceiveNetworkData", [requestId, await response.text()])
      engine.emitDeviceEvent("didCompleteNetworkResponse", [requestId, null, false])
    } catch (error) {
      engine.emitDeviceEvent("didCompleteNetworkResponse", [requestId, String(error), false])
    }
  }

  function sendIosRequest(
    request: NativeHttpRequest,
    onCreated: (id: number) => void
  ): Promise<void> {
    lastRequestId += 1
    onCreated(lastRequestId)
    return sendRequest(lastRequestId, request)
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headers: HeadersInit,
    data: NativeHttpRequest["data"],
    responseType: string
  ): Promise<void> {
    return sendRequest(requestId, { method, url, headers, data, responseType })
  }

  return {
    sendRequest: phone.platform === "ios" ? sendIosRequest : sendAndroidRequest,
    // The engine waits for each response, so no request is in flight when this is called.
    abortRequest() {},
  }
}
