export type ServerErrorReason =
  /** No server address is set. */
  | "noServer"
  /** The reader has not agreed to send photos to this server. */
  | "noConsent"
  /** The device has no network. */
  | "offline"
  /** The connection failed without an HTTP response. */
  | "unreachable"
  /** No HTTP response arrived within REQUEST_TIMEOUT_MS. */
  | "timeout"
  /** Another server responded, such as a router or a captive portal. */
  | "notMargent"
  /** HTTP 5xx. */
  | "serverError"
  /** HTTP 400, 413 or 415. */
  | "invalidInput"
  /** HTTP 429. */
  | "rateLimited"
  /** Any other HTTP 4xx. */
  | "refused"

export class ServerError extends Error {
  readonly reason: ServerErrorReason

  constructor(reason: ServerErrorReason, options?: ErrorOptions) {
    super(`server request failed with reason ${reason}`, options)
    this.name = "ServerError"
    this.reason = reason
  }
}
