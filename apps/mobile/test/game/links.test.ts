import { describe, expect, it } from '@jest/globals';
import { getLinkedPath } from '@/game/links';

describe('link scheme', () => {
  it.each([
    ['dossard://invite/K7M2QX', '/invite/K7M2QX'],
    ['dossard:///leagues/league-1?tab=chat', '/leagues/league-1?tab=chat'],
    ['dossard://', null],
    ['dossard://code?email=lucie', null],
    ['dossard://expo-development-client/?url=metro', null],
    ['com.googleusercontent.apps.client:/oauth2callback', null],
  ])('reads %s as the screen %s', (url, expected) => {
    expect(getLinkedPath(url)).toBe(expected);
  });
});
