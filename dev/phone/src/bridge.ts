// Exposes the stand-ins in native/ to an engine. engine/bridge.ts is the other end.
import {
  type ClassReference,
  decodeValue,
  encodeValue,
  type NativeRequest,
  type NativeResponse,
  type Reference,
} from "./protocol"

/** The base of a native class. The app gets its methods and accessors, but not its fields. */
export class SharedObject {
  release(): void {}
}

export class NativeModule {
  constructor(
    readonly name: string,
    readonly members: object
  ) {}
}

/** The result of a native call that never settles, such as a camera that stays open. */
export const PENDING_RESULT = Symbol("pending result")

/** Creates the error of a native module, which the app can tell by its `code`. */
export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code })
}

function getMemberDescriptors(prototype: object): PropertyDescriptorMap {
  if (prototype === Object.prototype) return {}
  const inherited = getMemberDescriptors(Object.getPrototypeOf(prototype))
  return { ...inherited, ...Object.getOwnPropertyDescriptors(prototype) }
}

export class Bridge {
  private readonly targets: object[] = []
  private readonly idByTarget = new Map<object, number>()

  /** `root` gets the id 0. */
  constructor(
    root: object,
    private readonly invokeCallback: (callbackId: number, args: unknown[]) => void
  ) {
    this.registerTarget(root)
  }

  async handleRequest(request: NativeRequest): Promise<NativeResponse> {
    let promiseState: NativeResponse["promiseState"]
    try {
      const result = this.runOperation(request)
      if (result instanceof Promise) promiseState = "settled"
      const value = await result
      if (value === PENDING_RESULT) return { promiseState: "pending" }
      return { promiseState, value: encodeValue(value, object => this.getReference(object)) }
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException
      return { promiseState, error: { message, code } }
    }
  }

  private runOperation({ operation, targetId, memberName, ...request }: NativeRequest): unknown {
    const target = this.targets[targetId]
    const args = decodeValue(request.args, ({ $type, id }) =>
      $type === "function"
        ? (...callbackArgs: unknown[]) => this.invokeCallback(id, callbackArgs)
        : this.targets[id]
    ) as unknown[]

    switch (operation) {
      case "get":
        return Reflect.get(target, memberName)
      case "set":
        return Reflect.set(target, memberName, args[0])
      case "call":
        return Reflect.apply(Reflect.get(target, memberName), target, args)
      case "construct":
        return this.registerTarget(Reflect.construct(target as typeof SharedObject, args))
    }
  }

  private registerTarget(target: object): number {
    const id = this.idByTarget.get(target) ?? this.targets.push(target) - 1
    this.idByTarget.set(target, id)
    return id
  }

  private getClassReference(nativeClass: { prototype: object }): ClassReference {
    const descriptors = getMemberDescriptors(nativeClass.prototype)
    const names = Object.keys(descriptors).filter(name => name !== "constructor")
    return {
      $type: "class",
      id: this.registerTarget(nativeClass),
      methodNames: names.filter(name => descriptors[name].value),
      propertyNames: names.filter(name => descriptors[name].get),
    }
  }

  private getReference(value: object): Reference | undefined {
    if (typeof value === "function") {
      return value.prototype instanceof SharedObject
        ? this.getClassReference(value)
        : { $type: "function", id: this.registerTarget(value) }
    }
    if (value instanceof NativeModule) {
      const id = this.registerTarget(value.members)
      return { $type: "module", id, name: value.name, memberNames: Object.keys(value.members) }
    }
    if (value instanceof SharedObject) {
      const classReference = this.getClassReference(value.constructor)
      return { $type: "object", id: this.registerTarget(value), classReference }
    }
    return undefined
  }
}
