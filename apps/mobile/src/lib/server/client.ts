import {
  bookSearchResponseSchema,
  type BookSearchResult,
  type DetectResponse,
  detectResponseSchema,
  type ExcerptResponse,
  excerptResponseSchema,
  healthResponseSchema,
  INSTALL_ID_HEADER,
  type PageResponse,
  pageResponseSchema,
  type ThoughtResponse,
  thoughtResponseSchema,
} from "@margent/shared"
import type { AxiosResponse } from "axios"

import type { Library } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"
import type { Network } from "@/services/network"

import { isForeignClientError, parseResponse, sendRequest } from "./request"
import { ServerError } from "./serverError"
import { getConsentedServerUrl, getServerUrl } from "./serverUrl"

/** Resolves if `serverUrl` responds as a Margent server. */
export async function checkHealth(
  network: Network,
  serverUrl: string,
  signal?: AbortSignal
): Promise<void> {
  // The parameter bypasses the system's HTTP cache, which can hold a response from another network.
  const params = { time: Date.now() }
  const response = await sendRequest(network, { url: `${serverUrl}/health`, params, signal })
  if (isForeignClientError(response)) throw new ServerError("notMargent")
  parseResponse(response, healthResponseSchema)
}

/** Sends only `title`, so it needs no consent. */
export async function searchBooks(
  library: Library,
  title: string,
  signal?: AbortSignal
): Promise<BookSearchResult[]> {
  const serverUrl = getServerUrl(library)
  if (serverUrl === null) throw new ServerError("noServer")

  const request = { url: `${serverUrl}/books/search`, params: { title }, signal }
  return parseResponse(await sendRequest(library.network, request), bookSearchResponseSchema)
}

async function createImageForm(network: Network, imageUri: string): Promise<FormData> {
  const form = new FormData()
  await network.appendFile(form, "image", { uri: imageUri, name: "page.jpg", type: "image/jpeg" })
  return form
}

/** The only function through which a photo leaves the device. */
async function uploadForm(
  library: Library,
  path: string,
  form: FormData,
  signal: AbortSignal
): Promise<AxiosResponse<unknown>> {
  const { database, network } = library
  const serverUrl = getConsentedServerUrl(library)
  if (serverUrl === null) throw new ServerError("noConsent")

  // On another network a private address is another device. The result is not cached, because a
  // suspended app misses network changes.
  if (serverUrl.startsWith("http:")) {
    await checkHealth(network, serverUrl, signal)
    if (getConsentedServerUrl(library) !== serverUrl) throw new ServerError("noConsent")
  }

  const headers = { [INSTALL_ID_HEADER]: getSettings(database).installId }
  return sendRequest(network, {
    method: "POST",
    url: serverUrl + path,
    data: form,
    headers,
    signal,
  })
}

export async function detectMarks(
  library: Library,
  imageUri: string,
  signal: AbortSignal
): Promise<DetectResponse> {
  const form = await createImageForm(library.network, imageUri)
  const response = await uploadForm(library, "/recognize/detect", form, signal)
  return parseResponse(response, detectResponseSchema)
}

export async function recognizePage(
  library: Library,
  imageUri: string,
  signal: AbortSignal
): Promise<PageResponse> {
  const form = await createImageForm(library.network, imageUri)
  const response = await uploadForm(library, "/recognize/page", form, signal)
  return parseResponse(response, pageResponseSchema)
}

export async function recognizeExcerpt(
  library: Library,
  imageUri: string,
  maskUri: string,
  signal: AbortSignal
): Promise<ExcerptResponse> {
  const { network } = library
  const form = await createImageForm(network, imageUri)
  await network.appendFile(form, "mask", { uri: maskUri, name: "mask.png", type: "image/png" })
  const response = await uploadForm(library, "/recognize/excerpt", form, signal)
  return parseResponse(response, excerptResponseSchema)
}

export async function recognizeThought(
  library: Library,
  imageUri: string,
  signal: AbortSignal
): Promise<ThoughtResponse> {
  const form = await createImageForm(library.network, imageUri)
  form.append("lang", getSettings(library.database).handwritingLang)
  const response = await uploadForm(library, "/recognize/thought", form, signal)
  return parseResponse(response, thoughtResponseSchema)
}
