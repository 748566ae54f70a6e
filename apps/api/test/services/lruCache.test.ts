import { expect, it } from 'vitest';
import { createLruCache } from '../../src/services/lruCache.ts';

it('loads a key again only after evicting it as the least recently used', async () => {
  const cache = createLruCache(2);
  const loadedKeys = [];

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b'])
    await cache.getOrLoad(key, async () => loadedKeys.push(key));

  expect(loadedKeys).toEqual(['a', 'b', 'c', 'b']);
});

it('shares one load between concurrent requests', async () => {
  const cache = createLruCache(2);

  const values = await Promise.all([
    cache.getOrLoad('a', async () => 'first'),
    cache.getOrLoad('a', async () => 'second'),
  ]);

  expect(values).toEqual(['first', 'first']);
});

it('loads a key again after a failure', async () => {
  const cache = createLruCache(2);
  await expect(cache.getOrLoad('a', () => Promise.reject(new Error('Outage')))).rejects.toThrow('Outage');

  expect(await cache.getOrLoad('a', async () => 'loaded')).toBe('loaded');
});
