import { existsSync } from "node:fs"
import { type AddressInfo, isIPv6 } from "node:net"
import { networkInterfaces } from "node:os"

import { findLanAddress } from "./lanAddress"
import { formatQrCode } from "./qrCode"

/** Docker and Podman create one of these in each container. */
const CONTAINER_MARKER_PATHS = ["/.dockerenv", "/run/.containerenv"]
const LOOPBACK_PATTERN = /^(127\.|::1$)/
const WILDCARD_ADDRESSES = ["0.0.0.0", "::"]

export interface MachineInfo {
  lanAddress: string | undefined
  /** A container's own address is not the one under which its port is published. */
  isContainer: boolean
}

export function readMachineInfo(): MachineInfo {
  return {
    lanAddress: findLanAddress(networkInterfaces()),
    isContainer:
      CONTAINER_MARKER_PATHS.some(path => existsSync(path)) ||
      process.env.KUBERNETES_SERVICE_HOST !== undefined,
  }
}

/** The code names the health endpoint, by which the app tells it from a link to a web page. */
function describeUrl(url: string): string {
  return `${formatQrCode(`${url}/health`)}\nIn the app, open Settings > Server and scan this code, or enter ${url}`
}

/** Returns a QR code of the address that a phone can reach, or else the setting that provides one. */
export function describeAddress(
  { address, port }: Pick<AddressInfo, "address" | "port">,
  publicUrl: string | undefined,
  { lanAddress, isContainer }: MachineInfo
): string {
  if (publicUrl !== undefined) return describeUrl(publicUrl)
  if (LOOPBACK_PATTERN.test(address)) {
    return `No phone can reach ${address}. Set HOST=0.0.0.0 to listen on your network and get a QR code.`
  }
  const wildcardHost = isContainer ? undefined : lanAddress
  const host = WILDCARD_ADDRESSES.includes(address) ? wildcardHost : address
  if (host === undefined) {
    return `This server's address on your network is unknown. Set PUBLIC_URL, as in http://192.168.1.20:${port}, to get a QR code.`
  }
  return describeUrl(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`)
}
