import { describe, expect, it } from "vitest"

import { findLanAddress } from "./lanAddress"

describe("findLanAddress", () => {
  const createAddresses = (address, internal = false) => [{ address, family: "IPv4", internal }]

  it("prefers Wi-Fi to a container bridge and an unconnected interface", () => {
    const interfaces = {
      docker0: createAddresses("172.17.0.1"),
      en5: createAddresses("169.254.3.4"),
      wlan0: createAddresses("192.168.1.20"),
    }

    expect(findLanAddress(interfaces)).toBe("192.168.1.20")
  })

  it("finds none without a network", () => {
    expect(findLanAddress({ lo: createAddresses("127.0.0.1", true) })).toBeUndefined()
  })
})
