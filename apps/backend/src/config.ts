import { availableParallelism } from "node:os"
import { resolve } from "node:path"
import { fileURLToPath } from "node:url"

import { REQUEST_TIMEOUT_MS } from "@margent/shared"
import { z } from "zod"

const DEFAULT_MODEL_DIRECTORY = fileURLToPath(new URL("../../../models", import.meta.url))

/** Each thread loads its own copy of the models, so memory grows with the thread count. */
const MAX_DEFAULT_THREAD_COUNT = 8

/** Leaves time to connect and to deliver the error response before the app's own timeout. */
const RESPONSE_MARGIN_MS = 5_000

const positiveIntegerSchema = z.coerce.number().int().positive()

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ""))

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "Expected an IP address or a CIDR range",
})

const addressListSchema = z
  .string()
  .transform(list => list.split(/\s*,\s*/))
  .pipe(z.array(addressSchema))

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  PUBLIC_URL: baseUrlSchema.optional(),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXIES: addressListSchema.default([]),

  MODEL_DIRECTORY: z.string().default(DEFAULT_MODEL_DIRECTORY),
  HF_ENDPOINT: baseUrlSchema.default("https://huggingface.co"),
  HF_HUB_OFFLINE: z.stringbool().default(false),
  THREAD_COUNT: positiveIntegerSchema.default(
    Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT)
  ),

  OPEN_LIBRARY_URL: baseUrlSchema.default("https://openlibrary.org"),
  OPEN_LIBRARY_CONTACT: z.email().optional(),

  // A JPEG from the app has at most 4 million pixels and about 3 MB.
  MAX_UPLOAD_BYTES: positiveIntegerSchema.default(10 * 1024 * 1024),
  MAX_IMAGE_PIXELS: positiveIntegerSchema.default(25_000_000),
  MAX_QUEUE_LENGTH: positiveIntegerSchema.default(100),
  MAX_REQUEST_TIME_MS: positiveIntegerSchema
    .max(REQUEST_TIMEOUT_MS)
    .default(REQUEST_TIMEOUT_MS - RESPONSE_MARGIN_MS),
  // The app runs three requests at a time; at 100 ms each it sends 1,800 a minute.
  MAX_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(2_400),
})

export interface Config {
  host: string
  port: number
  /** The address under which a phone reaches this server, if it differs from the one it listens on. */
  publicUrl?: string
  logLevel: string
  /** Addresses and CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies: string[]
  threadCount: number
  models: { directory: string; hubUrl: string; isOffline: boolean }
  openLibrary: { baseUrl: string; contactEmail?: string }
  limits: Limits
}

export interface Limits {
  maxUploadBytes: number
  maxImagePixels: number
  maxQueueLength: number
  maxRequestTimeMs: number
  maxRequestsPerMinute: number
}

/** Reads the settings from `environment`. Throws an error that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  // Compose passes a variable without a value as an empty string.
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const { data: settings, error } = environmentSchema.safeParse(Object.fromEntries(entries))
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`)

  // npm runs a workspace script in the workspace; INIT_CWD is where the command was typed.
  const modelDirectory = resolve(environment.INIT_CWD ?? ".", settings.MODEL_DIRECTORY)

  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    threadCount: settings.THREAD_COUNT,
    models: {
      directory: modelDirectory,
      hubUrl: settings.HF_ENDPOINT,
      isOffline: settings.HF_HUB_OFFLINE,
    },
    openLibrary: {
      baseUrl: settings.OPEN_LIBRARY_URL,
      contactEmail: settings.OPEN_LIBRARY_CONTACT,
    },
    limits: {
      maxUploadBytes: settings.MAX_UPLOAD_BYTES,
      maxImagePixels: settings.MAX_IMAGE_PIXELS,
      maxQueueLength: settings.MAX_QUEUE_LENGTH,
      maxRequestTimeMs: settings.MAX_REQUEST_TIME_MS,
      maxRequestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE,
    },
  }
}
