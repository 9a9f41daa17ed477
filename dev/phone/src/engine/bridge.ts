// Turns the references of ../bridge.ts into objects whose members call Node.
import {
  type ClassReference,
  type Command,
  decodeValue,
  encodeValue,
  type NativeRequest,
  type NativeResponse,
  type NodeMessage,
  type Reference,
} from "../protocol"
import { scheduleTask } from "./clock"
import { NativeModule, SharedObject } from "./expoClasses"
import { readMessage, reportError, sendMessage } from "./host"

/** Members that JavaScript probes on any object. */
const PROBED_MEMBER_PATTERN = /^(then|toJSON|\$\$typeof|_.*)$/

type Callback = (...args: unknown[]) => unknown

const callbacks: Callback[] = []
const valueById = new Map<number, object>()
const idByValue = new WeakMap<object, number>()
let runTask: (task: Command) => void

export function setTaskRunner(runner: (task: Command) => void): void {
  runTask = runner
}

export function receiveMessage(): NodeMessage["body"] {
  const { body, tasks } = readMessage()
  for (const task of tasks) scheduleTask(() => runTask(task))
  return body
}

export function invokeCallback(callbackId: number, args: unknown[]): void {
  callbacks[callbackId](...args)
}

export function isNativeValue(value: object): boolean {
  return idByValue.has(value)
}

/** Makes a call to any member that `members` lacks fail the flow, even if the app catches it. */
export function createStrictModule<Members extends object>(
  name: string,
  members: Members
): Members {
  return new Proxy(members, {
    get(target, key) {
      if (key in target || typeof key === "symbol" || PROBED_MEMBER_PATTERN.test(key)) {
        return Reflect.get(target, key)
      }
      return function rejectCall() {
        const error = new Error(`${name}.${key} has no stand-in in dev/phone/src/native`)
        reportError("unknown native call", error)
        throw error
      }
    },
  })
}

function registerValue(id: number, value: object): object {
  valueById.set(id, value)
  idByValue.set(value, id)
  return value
}

function getReference(value: object): Reference | undefined {
  const id = idByValue.get(value)
  if (id !== undefined) return { $type: "object", id }
  if (typeof value !== "function") return undefined
  return { $type: "function", id: callbacks.push(value as Callback) - 1 }
}

export function requestNative(
  operation: NativeRequest["operation"],
  targetId: number,
  memberName: string,
  args: unknown[] = []
): unknown {
  const request = { operation, targetId, memberName, args: encodeValue(args, getReference) }
  sendMessage({ type: "request", request })
  const response = receiveMessage() as NativeResponse
  const value = decodeValue(response.value, resolveReference)
  const error = response.error && Object.assign(new Error(response.error.message), response.error)

  if (response.promiseState) {
    return new Promise((resolve, reject) => {
      if (response.promiseState === "settled")
        scheduleTask(() => (error ? reject(error) : resolve(value)))
    })
  }
  if (error) throw error
  return value
}

function createClass({ id, methodNames, propertyNames }: ClassReference): object {
  class NativeClass extends SharedObject {
    constructor(...args: unknown[]) {
      super()
      registerValue(requestNative("construct", id, "", args) as number, this)
    }
  }
  const createMember = (operation: NativeRequest["operation"], name: string) =>
    function (this: object, ...args: unknown[]) {
      return requestNative(operation, idByValue.get(this)!, name, args)
    }

  for (const name of methodNames)
    Reflect.set(NativeClass.prototype, name, createMember("call", name))
  for (const name of propertyNames) {
    const accessors = { get: createMember("get", name), set: createMember("set", name) }
    Object.defineProperty(NativeClass.prototype, name, accessors)
  }
  return NativeClass
}

function createModule(id: number, name: string, memberNames: string[]): object {
  const module = Object.assign(new NativeModule(), { __expo_module_name__: name })
  for (const memberName of memberNames) {
    let value: unknown
    // A function is constant. Any other member can change between reads.
    const get = () =>
      typeof value === "function" ? value : (value = requestNative("get", id, memberName))
    Object.defineProperty(module, memberName, { get, enumerable: true })
  }
  return createStrictModule(name, module)
}

function createValue(reference: Reference): object {
  switch (reference.$type) {
    case "class":
      return createClass(reference)
    case "function":
      return (...args: unknown[]) => requestNative("call", reference.id, "apply", [null, args])
    case "module":
      return createModule(reference.id, reference.name, reference.memberNames)
    case "object":
      return Object.create(Reflect.get(resolveReference(reference.classReference!), "prototype"))
  }
}

function resolveReference(reference: Reference): object {
  return valueById.get(reference.id) ?? registerValue(reference.id, createValue(reference))
}
