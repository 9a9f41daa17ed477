// The classes that expo-modules-core installs in `globalThis.expo` (common/cpp).
type Listener = (...args: unknown[]) => void

const listenersByEmitter = new WeakMap<object, Record<string, Set<Listener>>>()

function getListeners(emitter: object, eventName: string): Set<Listener> {
  const listenersByEvent = listenersByEmitter.get(emitter) ?? {}
  listenersByEmitter.set(emitter, listenersByEvent)
  return (listenersByEvent[eventName] ??= new Set())
}

export class EventEmitter {
  addListener(eventName: string, listener: Listener): { remove(): void } {
    getListeners(this, eventName).add(listener)
    return { remove: () => this.removeListener(eventName, listener) }
  }

  removeListener(eventName: string, listener: Listener): void {
    getListeners(this, eventName).delete(listener)
  }

  removeAllListeners(eventName: string): void {
    getListeners(this, eventName).clear()
  }

  listenerCount(eventName: string): number {
    return getListeners(this, eventName).size
  }

  emit(eventName: string, ...args: unknown[]): void {
    for (const listener of [...getListeners(this, eventName)]) listener(...args)
  }
}

export class NativeModule extends EventEmitter {}
export class SharedObject extends EventEmitter {}
export class SharedRef extends SharedObject {}
