import { createContext, runInContext, type Context } from 'node:vm';

/** react-native-worklets 0.10.1, as far as a camera's thread needs it. The rest is its own mock. */

/** A native object, which crosses to another thread as itself. */
export class HostObject {}

export class Thread extends HostObject {
  static current: Thread | null = null;

  run<T>(work: () => T): T {
    const outer = Thread.current;
    Thread.current = this;
    try {
      return work();
    } finally {
      Thread.current = outer;
    }
  }
}

class Synchronizable<T> extends HostObject {
  constructor(private value: T) {
    super();
  }
  getDirty = () => this.value;
  getBlocking = () => this.value;
  setBlocking = (value: T) => void (this.value = value);
}

function scheduleOnRN(listener, ...args: unknown[]): void {
  void Promise.resolve().then(() => (listener.remote ?? listener)(...args));
}

/**
 * Rebuilds a worklet as another thread does: from the source that Babel stored, in a realm of its own, with
 * a copy of what it captured. A captured function that is no worklet can only be scheduled from there.
 */
export function onThread<T>(worklet: T, realm: Context = createContext({ Error })): T {
  const send = (value) => {
    if (value === scheduleOnRN || value instanceof HostObject) return value;
    if (typeof value === 'function') {
      if (value.__initData) {
        return runInContext(`(${value.__initData.code})`, realm).bind({ __closure: send(value.__closure) });
      }
      const refuse = () => {
        throw new Error(`Tried to synchronously call the non-worklet function \`${value.name}\`.`);
      };
      return Object.assign(refuse, { remote: value });
    }
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return value.map(send);
    if (Object.getPrototypeOf(value) !== Object.prototype) {
      throw new Error(`A ${value.constructor.name} cannot be sent to another thread.`);
    }
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, send(field)]));
  };
  return send(worklet);
}

/** Every runtime made so far. The library has no call that releases one. */
export const runtimes: object[] = [];

export const worklets = {
  createWorkletRuntime({ customQueue }: { customQueue: Thread }) {
    runtimes.push({ thread: customQueue, realm: createContext({ Error }) });
    return runtimes.at(-1);
  },
  scheduleOnRuntime({ thread, realm }, worklet: () => void) {
    const job = onThread(worklet, realm);
    void Promise.resolve().then(() => thread.run(job));
  },
  scheduleOnRN,
  createSynchronizable: (value) => new Synchronizable(value),
};
