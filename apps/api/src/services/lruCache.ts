interface LruCache<Value> {
  getOrLoad(key: string, load: () => Promise<Value>): Promise<Value>;
}

/**
 * Keeps the `maxSize` most recently used values in this process. Nothing invalidates an entry,
 * so a key must change whenever its value would. Concurrent requests for a key share one load.
 */
export function createLruCache<Value>(maxSize: number): LruCache<Value> {
  const values = new Map<string, Promise<Value>>();
  return {
    async getOrLoad(key, load) {
      const value = values.get(key) ?? load();
      // A Map iterates in insertion order, so reinserting leaves the least recently used key first.
      values.delete(key);
      values.set(key, value);
      const [oldestKey = key] = values.keys();
      if (values.size > maxSize) values.delete(oldestKey);
      try {
        return await value;
      } catch (error) {
        if (values.get(key) === value) values.delete(key);
        throw error;
      }
    },
  };
}
