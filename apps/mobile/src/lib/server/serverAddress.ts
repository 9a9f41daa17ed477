import ipaddr from "ipaddr.js"

export type AddressProblem = "empty" | "malformed" | "credentials" | "insecure"

export type ParsedAddress =
  { isValid: true; url: string } | { isValid: false; problem: AddressProblem }

/** Ranges that the internet does not route. Mesh VPNs assign addresses from `carrierGradeNat`. */
const PRIVATE_IP_RANGES = ["private", "loopback", "linkLocal", "uniqueLocal", "carrierGradeNat"]
/** Suffixes that public DNS does not resolve. app.json permits plain http to them on iOS. */
const PRIVATE_SUFFIXES = [".local", ".lan", ".home", ".home.arpa", ".internal", ".localdomain"]

function isPrivateHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, "")
  if (ipaddr.isValid(host)) return PRIVATE_IP_RANGES.includes(ipaddr.process(host).range())
  return !host.includes(".") || PRIVATE_SUFFIXES.some(suffix => host.endsWith(suffix))
}

/** Quotes, brackets and sentence punctuation that were copied with an address. */
const SURROUNDING_TEXT_PATTERN = /^[\s"'`“‘<(]+|[\s"'`”’>).,;]+$/g

/**
 * Converts full-width characters and dashes. Removes the invisible characters of pasted text, and
 * the spaces that keyboards add at punctuation.
 */
function normalizeInput(input: string): string {
  return input
    .normalize("NFKC")
    .replaceAll("。", ".")
    .replace(/\p{Dash}/gu, "-")
    .replace(/\p{Format}/gu, "")
    .replace(SURROUNDING_TEXT_PATTERN, "")
    .split(/([.:/])/)
    .map(part => part.trim())
    .join("")
}

function parseHttpUrl(text: string): URL | null {
  if (/\s/.test(text) || !/^https?:\/\//i.test(text) || !URL.canParse(text)) return null
  const url = new URL(text)
  // URL reads "192.168.1" as 192.168.0.1 and "020" as octal, which would name another device.
  const isRewrittenIpv4 = ipaddr.IPv4.isValid(url.hostname) && !text.includes(url.hostname)
  const isMistypedScheme = /^https?$/.test(url.hostname)
  const hasInvalidCharacter = /[^\w.:[\]-]/.test(url.hostname)
  return isRewrittenIpv4 || isMistypedScheme || hasInvalidCharacter ? null : url
}

/**
 * Returns the base URL for a typed address, without a trailing slash. A missing scheme becomes
 * http for a private host and https for any other.
 */
export function parseServerAddress(input: string): ParsedAddress {
  const text = normalizeInput(input)
  if (text === "") return { isValid: false, problem: "empty" }

  const hasScheme = text.includes("://")
  const url = parseHttpUrl(hasScheme ? text : `http://${text}`)
  if (!url) return { isValid: false, problem: "malformed" }
  if (url.username || url.password) return { isValid: false, problem: "credentials" }

  if (url.protocol === "http:" && !isPrivateHost(url.hostname)) {
    return hasScheme
      ? { isValid: false, problem: "insecure" }
      : parseServerAddress(`https://${text}`)
  }
  // An address copied from a check in the browser ends in the health endpoint.
  const pathPrefix = url.pathname.replace(/(\/health)?\/*$/, "")
  return { isValid: true, url: url.origin + pathPrefix }
}

/** An origin, or the URL of a health endpoint, which is what the backend prints. */
const QR_CODE_PATTERN = /^https?:\/\/[^/?#]+(?:\/|(?:\/[^?#]*)?\/health)?$/i

/** Returns the base URL in a QR code, or null for other text, such as a link to a web page. */
export function parseServerQrCode(text: string): string | null {
  const address = parseServerAddress(text)
  return QR_CODE_PATTERN.test(text.trim()) && address.isValid ? address.url : null
}

/** Returns `serverUrl` without its scheme, for display. */
export function formatServerName(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, "")
}
