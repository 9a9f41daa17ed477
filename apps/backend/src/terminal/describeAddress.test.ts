import { describe, expect, it } from "vitest"

import { describeAddress } from "./describeAddress"
import { formatQrCode } from "./qrCode"

const COMPUTER = { lanAddress: "192.168.1.20", isContainer: false }
const CONTAINER = { lanAddress: "172.17.0.2", isContainer: true }

describe("describeAddress", () => {
  it.each([
    ["0.0.0.0", undefined, COMPUTER, "http://192.168.1.20:8787"],
    ["::", undefined, COMPUTER, "http://192.168.1.20:8787"],
    ["10.0.0.5", undefined, COMPUTER, "http://10.0.0.5:8787"],
    ["fd00::5", undefined, COMPUTER, "http://[fd00::5]:8787"],
    ["0.0.0.0", "http://nas.local:9000", CONTAINER, "http://nas.local:9000"],
    ["127.0.0.1", "https://example.com/margent", COMPUTER, "https://example.com/margent"],
  ])(
    "encodes the reachable address for %s and PUBLIC_URL %s",
    (address, publicUrl, machine, url) => {
      const description = describeAddress({ address, port: 8787 }, publicUrl, machine)

      expect(description).toContain(formatQrCode(`${url}/health`))
      expect(description).toContain(`enter ${url}`)
    }
  )

  it.each([
    ["on loopback", "127.0.0.1", COMPUTER, "HOST=0.0.0.0"],
    ["on IPv6 loopback", "::1", COMPUTER, "HOST=0.0.0.0"],
    ["in a container", "0.0.0.0", CONTAINER, "PUBLIC_URL"],
    ["without a network", "0.0.0.0", { ...COMPUTER, lanAddress: undefined }, "PUBLIC_URL"],
  ])("names a setting in place of a code %s", (_case, address, machine, setting) => {
    const description = describeAddress({ address, port: 8787 }, undefined, machine)

    expect(description).toContain(setting)
    expect(description).not.toContain("█")
  })
})
