import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { selectEntry } from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';

type TestElement = ReturnType<typeof screen.getByRole>;

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getRadio = (name: string) => screen.getByRole('radio', { name });
const getProgressField = () => screen.getByLabelText('Episodes watched');

let timestamp = 0;

/** Sends what React Native sends when a touch ends: the press, then a `touchEnd` that bubbles to the root. */
async function tapElement(element: TestElement, delayMs = 1_000, pageX = 300) {
  timestamp += delayMs;
  const event = { nativeEvent: { pageX, pageY: 700, timestamp }, target: { blur: jest.fn() } };
  const touchEndListeners: TestElement[] = [];
  for (let node: TestElement | null = element; node; node = node.parent) {
    if (typeof node.type === 'string' && node.props.onTouchEnd) touchEndListeners.push(node);
  }
  fireEvent.press(element, event);
  touchEndListeners.forEach((listener) => fireEvent(listener, 'touchEnd', event));
  await advanceTime(0);
  return event;
}

/** Returns a function that reads the only entry. */
async function renderEntry(overrides: Partial<LibraryEntry> = {}) {
  const { store } = await renderApp({
    entries: [buildEntry(1, { status: 'watching', watchedEpisodes: 3, ...overrides })],
    metadata: [buildAnime(1)],
    prepareStore: (dispatch) => dispatch(segmentSelected('watching')),
  });
  return () => selectEntry(store.getState(), 1);
}

describe('double taps', () => {
  it('ignores taps on a new sheet until they pause or move', async () => {
    const getEntry = await renderEntry();
    const initialEntry = getEntry();
    await tapElement(getButton(/^Edit /));
    await tapElement(getRadio('Dropped'), 120);
    await tapElement(getButton('One episode more'), 300, 310);
    await tapElement(getRadio('Score 10'), 300);
    expect(getEntry()).toBe(initialEntry);

    await tapElement(getRadio('Score 9'), 120, 256);
    expect(getEntry()?.userScore).toBe(9);
    await tapElement(getRadio('Score 4'), 500, 256);
    expect(getEntry()?.userScore).toBe(4);
  });

  it('switches a toggle once', async () => {
    await renderEntry();
    await pressButton('More actions');
    await pressButton('Select titles');
    await advanceTime(1_000);
    const getCheckbox = () => screen.getByRole('checkbox', { name: /テスト作品/ });
    await tapElement(getCheckbox());
    await tapElement(getCheckbox(), 200);
    expect(getCheckbox()).toBeChecked();
  });

  it('counts each tap on +1 once, also when the toast has covered it', async () => {
    const getEntry = await renderEntry({ inactiveReason: 'on-hold' });
    await tapElement(getButton(/^\+1/));
    await tapElement(getButton(/^\+1/), 120);
    await tapElement(getButton('Undo'), 300);
    await tapElement(screen.getByTestId('undo-toast'), 300);
    expect(getEntry()?.watchedEpisodes).toBe(7);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('blurs a field that it focused (keyboard already open: %s)', async (isKeyboardVisible, blurCount) => {
    await renderEntry();
    await tapElement(getButton(/^Edit /));
    const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
    expect((await tapElement(getProgressField(), 200)).target.blur).toHaveBeenCalledTimes(blurCount);
    expect((await tapElement(getProgressField())).target.blur).not.toHaveBeenCalled();
    isVisible.mockRestore();
  });

  it('accepts activation by a screen reader right after a tap', async () => {
    const getEntry = await renderEntry();
    await tapElement(getButton(/^Edit /));
    fireEvent.press(getRadio('Score 8'), { nativeEvent: {} });
    expect(getEntry()?.userScore).toBe(8);
  });
});

describe('typed progress while the field keeps the focus', () => {
  it.each([
    ['7', 'Score 8', { watchedEpisodes: 7, userScore: 8 }],
    ['7', 'On hold', { watchedEpisodes: 7, inactiveReason: 'on-hold' }],
    ['7', 'Dropped', { watchedEpisodes: 7, inactiveReason: 'dropped' }],
    ['7', 'Completed', { watchedEpisodes: 12, status: 'completed' }],
    ['1.5', 'Score 8', { watchedEpisodes: 3, userScore: 8 }],
  ])('"%s" and then %s gives %j', async (text, name, expectedFields) => {
    const getEntry = await renderEntry();
    await pressButton(/^Edit /);
    fireEvent.changeText(getProgressField(), text);
    fireEvent.press(getRadio(name));
    await advanceTime(1_000);
    expect(getEntry()).toMatchObject(expectedFields);
  });
});

if (Platform.OS === 'android') {
  it('Back closes the selection, then the search, and then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderEntry();
    await pressButton('Search in library');
    await pressButton('More actions');
    await pressButton('Select titles');
    await advanceTime(1_000);
    expect(screen.getByRole('checkbox', { name: /テスト作品/ })).toBeOnTheScreen();

    pressBack();
    expect(screen.queryByRole('checkbox', { name: /テスト作品/ })).toBeNull();
    expect(screen.getByDisplayValue('')).toBeOnTheScreen();
    pressBack();
    expect(screen.queryByDisplayValue('')).toBeNull();
    expect(exitApp).not.toHaveBeenCalled();
    pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

it('dismisses the toast with a tap, and keeps its change', async () => {
  const getEntry = await renderEntry({ inactiveReason: 'on-hold' });
  await tapElement(getButton(/^\+1/));
  await tapElement(getButton('Dismiss'));
  expect(screen.queryByTestId('undo-toast')).toBeNull();
  expect(getEntry()?.watchedEpisodes).toBe(4);
});
