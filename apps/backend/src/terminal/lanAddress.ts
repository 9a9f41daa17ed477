import type { NetworkInterfaceInfo } from "node:os"

/** Ethernet and Wi-Fi on Linux and macOS, as opposed to docker0, bridge100, utun3 and the like. */
const PHYSICAL_INTERFACE_PATTERN = /^(en|eth|wl)/

/** An interface gives itself such an address when it has no network. */
const LINK_LOCAL_PREFIX = "169.254."

/** Returns the IPv4 address under which a phone on the same network reaches this computer. */
export function findLanAddress(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>
): string | undefined {
  const candidates = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => addresses.map(address => ({ name, ...address })))
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .filter(({ address }) => !address.startsWith(LINK_LOCAL_PREFIX))
  const physicalCandidate = candidates.find(({ name }) => PHYSICAL_INTERFACE_PATTERN.test(name))
  return (physicalCandidate ?? candidates.at(0))?.address
}
