import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { parseServerAddress, parseServerQrCode } from "./serverAddress"

describe("parseServerAddress", () => {
  it.each([
    ["https://margent.example.com", "https://margent.example.com"],
    ["margent.example.com", "https://margent.example.com"],
    ["margent.example.com:80", "https://margent.example.com:80"],
    ["  HTTPS://Margent.Example.COM/ \n", "https://margent.example.com"],
    ["margent. example. com", "https://margent.example.com"],
    ["example.com/Margent/api//", "https://example.com/Margent/api"],
    ["https://example.com:443/health?a=1#b", "https://example.com"],
    ["192.168.1.20:8787", "http://192.168.1.20:8787"],
    ["http:// 192.168.1.20 : 8787", "http://192.168.1.20:8787"],
    ["ｈｔｔｐ：／／１９２。１６８。１。２０：８７８７", "http://192.168.1.20:8787"],
    ["https://192.168.1.20", "https://192.168.1.20"],
    ["10.0.0.5", "http://10.0.0.5"],
    ["172.31.0.1", "http://172.31.0.1"],
    ["100.100.1.1:8787", "http://100.100.1.1:8787"],
    ["localhost:8787", "http://localhost:8787"],
    ["Study-PC.local:8787", "http://study-pc.local:8787"],
    ["nas.lan:8787", "http://nas.lan:8787"],
    ["nas.home.arpa:8787", "http://nas.home.arpa:8787"],
    ["http://margent.internal", "http://margent.internal"],
    ["nas.lan.example.com", "https://nas.lan.example.com"],
    ["\u202a192.168.1.20:8787\u202c\u200e", "http://192.168.1.20:8787"],
    ["<https://my\u2011margent.example.com>.", "https://my-margent.example.com"],
    ["[FD00::1]:8787", "http://[fd00::1]:8787"],
    ["203.0.113.7", "https://203.0.113.7"],
  ])("reads %j as %s", (input, url) => {
    expect(parseServerAddress(input)).toEqual({ isValid: true, url })
  })

  it.each([
    ["", "empty"],
    ["\u3000 ", "empty"],
    ["my server", "malformed"],
    ["10.0.0.1 80", "malformed"],
    ["ftp://example.com", "malformed"],
    ["http//example.com", "malformed"],
    ["https:/example.com", "malformed"],
    ["https://", "malformed"],
    ["example.com:99999", "malformed"],
    ["8787", "malformed"],
    ["192.168.1", "malformed"],
    ["192.168.001.020", "malformed"],
    ["192.168.1.300", "malformed"],
    ["192,168,1,20", "malformed"],
    ["https://reader:secret@example.com", "credentials"],
    ["http://example.com", "insecure"],
    ["http://172.32.0.1", "insecure"],
    ["http://192.168.1.20.example.com", "insecure"],
    ["http://[2001:db8::1]", "insecure"],
    ["http://[::ffff:203.0.113.7]", "insecure"],
  ])("refuses %j as %s", (input, problem) => {
    expect(parseServerAddress(input)).toEqual({ isValid: false, problem })
  })

  it("returns a URL that parses to itself", () => {
    const input = fc.oneof(fc.webUrl(), fc.domain(), fc.ipV4(), fc.string({ unit: "grapheme" }))
    fc.assert(
      fc.property(input, text => {
        const address = parseServerAddress(text)
        fc.pre(address.isValid)
        expect(parseServerAddress(address.url)).toEqual(address)
      })
    )
  })
})

describe("parseServerQrCode", () => {
  it.each([
    ["http://192.168.1.20:8787/health", "http://192.168.1.20:8787"],
    ["HTTP://NAS.LOCAL:8787/\n", "http://nas.local:8787"],
    ["https://example.com/margent/health", "https://example.com/margent"],
  ])("reads %j", (text, expected) => {
    expect(parseServerQrCode(text)).toBe(expected)
  })

  it.each([
    "menu",
    "9780691096124",
    "WIFI:S:Home;T:WPA;P:secret;;",
    "exp://192.168.1.20:8081",
    "https://example.com/menu",
    "https://example.com/?table=4",
    "https://user:password@example.com",
    "http://example.com/health",
  ])("rejects %j", text => {
    expect(parseServerQrCode(text)).toBeNull()
  })
})
