const ANDROID_BYTES_PER_VALUE = 2 * 1024 * 1024;

const never = () => new Promise(() => {});

/** AsyncStorage at its weakest: Android's limit per value, and no atomic write of several keys. */
export class FakeStorage {
  values = new Map();
  /** While true, every write but a removal fails. */
  full = false;
  /** Every key written or removed, in order. */
  written = [];

  /**
   * The storage as one run of the app sees it. Once `life.writesLeft` runs out the app is dead:
   * the call never returns, and neither does any later one.
   */
  seenBy(life) {
    const write = async (pairs) => {
      for (const [key, value] of pairs) {
        if (life.writesLeft-- <= 0) life.kill();
        if (life.dead) return never();
        if (value !== undefined && this.full) throw new Error('database or disk is full');
        if (value === undefined) this.values.delete(key);
        else this.values.set(key, value);
        this.written.push(key);
      }
      return life.dead ? never() : undefined;
    };
    const read = (key) => {
      const value = this.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_BYTES_PER_VALUE)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    };
    return {
      getItem: async (key) => read(key),
      multiGet: async (keys) => keys.map((key) => [key, read(key)]),
      getAllKeys: async () => [...this.values.keys()],
      setItem: (key, value) => write([[key, value]]),
      multiSet: write,
      multiRemove: (keys) => write(keys.map((key) => [key])),
    };
  }

  keys(prefix) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  text() {
    return [...this.values.values()].join('\n');
  }
}
