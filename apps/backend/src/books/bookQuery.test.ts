import { describe, expect, it } from "vitest"

import { parseBookQuery } from "./bookQuery"

describe("parseBookQuery", () => {
  it.each([
    ["9780691096124", "9780691096124"],
    ["978-0-691-09612-4", "9780691096124"],
    [" 978 0 691 09612 4 ", "9780691096124"],
    ["９７８–０６９１０９６１２４", "9780691096124"],
    ["ISBN-13 \u200f : \u200e 978-0691096124", "9780691096124"],
    ["isbn 0691096120", "0691096120"],
    ["ISBN 1305078454", "1305078454"],
    ["0-8044-2957-x", "080442957X"],
  ])("reads %s as an ISBN", (text, value) => {
    expect(parseBookQuery(text)).toEqual({ field: "isbn", value })
  })

  it.each([
    ["1984", "1984"],
    ["Catch-22", "Catch-22"],
    [" Ｗａｌｄｅｎ\u3000 Two\n", "Walden Two"],
  ])("reads %j as a title", (text, value) => {
    expect(parseBookQuery(text)).toEqual({ field: "title", value })
  })
})
