import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '@/Providers';
import { createFakeAdapters } from './fakeAdapters';
import { setResponses } from './fakeApi';

/** A response takes one round to arrive and one to render; a screen can chain a few requests. */
const UPDATE_ROUND_COUNT = 6;

/** Advances the fake clock, and lets requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders `element` in the app's providers against the fake server, and returns the adapters. */
export async function renderScreen(element, responses = {}, adapterOverrides = {}) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  setResponses(responses);
  render(<Providers adapters={adapters}>{element}</Providers>);
  await advanceTime();
  return adapters;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns the native views that `action` mounts or renders again, each of which gets a new props object. */
export async function listRenderedViews(action) {
  const listViews = () => screen.root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listViews().map(({ props }) => props));
  await action();
  return listViews().filter(({ props }) => !previousProps.has(props));
}
