import { expect, it } from 'vitest';
import { createLruCache } from '../../src/services/lruCache.ts';

it('loads a key again only after evicting it as the least recently used', async () => {
  const cache = createLruCache(2);
  const loadedKeys = [];

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b'])
    await cache.getOrLoad(key, async () => loadedKeys.push(key));

  expect(loadedKeys).toEqual(['a', 'b', 'c', 'b']);
});
