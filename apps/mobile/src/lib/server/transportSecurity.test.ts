import ipaddr from "ipaddr.js"
import { expect, it } from "vitest"

import appConfig from "../../../app.json"
import { parseServerAddress } from "./serverAddress"

const { NSAllowsLocalNetworking, NSExceptionDomains } =
  appConfig.expo.ios.infoPlist.NSAppTransportSecurity

const TAILSCALE_HOSTS = ["100.64.0.1", "100.127.255.254", "[fd7a:115c:a1e0::1]"]
const OTHER_HOSTS = [
  ...["10.0.0.2", "172.31.0.2", "192.168.1.20", "169.254.0.2", "127.0.0.1", "[fe80::1]", "[::1]"],
  ...["nas", "nas.local", "nas.lan", "nas.home", "nas.home.arpa", "nas.internal"],
  ...["nas.localdomain", "nas.a.ts.net"],
]

function matchesException(host, key, { NSIncludesSubdomains }) {
  if (!ipaddr.isValidCIDR(key)) return NSIncludesSubdomains && host.endsWith(`.${key}`)
  const ranges = { exception: ipaddr.parseCIDR(key) }
  return ipaddr.isValid(host) && ipaddr.subnetMatch(ipaddr.parse(host), ranges) === "exception"
}

/** App Transport Security since iOS 17, where an IP address can need an exception. */
function isHttpAllowedOnIos(hostname) {
  const host = hostname.replace(/^\[|\]$/g, "")
  const isLocalName = !/[.:]/.test(host) || host.endsWith(".local")
  if (isLocalName) return NSAllowsLocalNetworking
  return Object.entries(NSExceptionDomains).some(
    ([key, exception]) =>
      exception.NSExceptionAllowsInsecureHTTPLoads && matchesException(host, key, exception)
  )
}

it.each(TAILSCALE_HOSTS)("allows http to the Tailscale address %s", host => {
  expect(isHttpAllowedOnIos(host)).toBe(true)
})

it("allows http to every host for which the app accepts it", () => {
  const acceptedHosts = OTHER_HOSTS.filter(host => parseServerAddress(`http://${host}`).isValid)

  expect(acceptedHosts.filter(isHttpAllowedOnIos)).toEqual(acceptedHosts)
})

it.each(["margent.example.com", "100.128.0.1"])("blocks http to the public host %s", host => {
  expect(isHttpAllowedOnIos(host)).toBe(false)
})
