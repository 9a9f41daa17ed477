// On a phone, Hermes gets these from the system (lib/Platform/Intl). Its command line has no Intl.
import { SharedObject } from "../bridge"

class Collator extends SharedObject {
  private readonly collator: Intl.Collator

  constructor(...args: Parameters<typeof Intl.Collator>) {
    super()
    this.collator = new Intl.Collator(...args)
  }

  get compare(): Intl.Collator["compare"] {
    return this.collator.compare
  }
}

type Formatter = Intl.DateTimeFormat | Intl.NumberFormat

function createFormatClass(
  Format: new (locales?: string[], options?: object) => Formatter
): object {
  return class extends SharedObject {
    private readonly formatter: Formatter

    constructor(locales?: string[], options?: object) {
      super()
      this.formatter = new Format(locales, options)
    }

    get format(): unknown {
      return this.formatter.format
    }

    resolvedOptions(): object {
      return this.formatter.resolvedOptions()
    }
  }
}

export const INTL: object = {
  Collator,
  DateTimeFormat: createFormatClass(Intl.DateTimeFormat),
  NumberFormat: createFormatClass(Intl.NumberFormat),
  getCanonicalLocales: Intl.getCanonicalLocales,
}
