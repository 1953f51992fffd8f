import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler, type ReactNode, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';

import { TextField } from '@/components/controls/TextField';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { AppProviders } from '@/shell/components/AppProviders';
import { DeviceLanguageProvider } from '@/shell/components/LanguageProvider';
import { SheetHost } from '@/shell/sheets/SheetHost';
import { createStoreLoader } from '@/storage/persistence/StoreLoader';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { triggerBackAction } from './support/triggerBackAction';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeServices } from '../fakes/createFakeServices';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;

function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { width, height: WINDOW_HEIGHT, scale: 3, fontScale: 1 } }));
}

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <DeviceLanguageProvider>
      <SheetHost>{children}</SheetHost>
    </DeviceLanguageProvider>
  );
}

function NoteSheet({ name, onClose }: { name: string; onClose: (name: string) => void }) {
  const [text, setText] = useState('');
  return (
    <BottomSheet title={name} testID={name} onClose={() => onClose(name)}>
      <TextField label="Note" value={text} onChangeText={(typedText) => setText(typedText.trim())} />
    </BottomSheet>
  );
}

async function renderSheets(...initialNames: string[]) {
  const onClose = jest.fn<void, [string]>();
  const createSheets = (names: string[]) => (
    <>
      {names.map((name) => (
        <NoteSheet key={name} name={name} onClose={onClose} />
      ))}
    </>
  );
  render(createSheets(initialNames), { wrapper: Wrapper });
  await advanceTime(300);
  return { onClose, setSheets: (...names: string[]) => screen.rerender(createSheets(names)) };
}

const queryMountedSheet = (name: string) => screen.queryByTestId(name, { includeHiddenElements: true });

function dragHeader(distance: number, durationMs: number) {
  const header = screen.getByTestId('sheet-header');
  const endEvent = { nativeEvent: { pageY: 400 + distance, timestamp: durationMs } };
  fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 400, timestamp: 0 } });
  fireEvent(header, 'responderMove', endEvent);
  fireEvent(header, 'responderRelease', endEvent);
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindowWidth(390);
});

it('keeps a closed sheet mounted but inaccessible until its exit animation ends', async () => {
  const { setSheets } = await renderSheets('first');
  setSheets('second');
  expect(screen.getByTestId('second')).toBeOnTheScreen();
  expect(screen.queryByTestId('first')).toBeNull();
  expect(queryMountedSheet('first')).not.toBeNull();
  await advanceTime(200);
  expect(queryMountedSheet('first')).toBeNull();
});

it('sends the back action to the top sheet only, and keeps the state of the sheet below', async () => {
  const { onClose, setSheets } = await renderSheets('form');
  fireEvent.changeText(screen.getByLabelText('Note'), '下書き');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  setSheets('prompt', 'form');
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByTestId('form')).toBeNull();
  await triggerBackAction();

  setSheets('form');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('下書き');
  await triggerBackAction();
  expect(onClose.mock.calls).toEqual([['prompt'], ['form']]);
});

it.each([
  { width: 390, distance: 120, durationMs: 600, expectedCloseCount: 1 },
  { width: 390, distance: 40, durationMs: 80, expectedCloseCount: 1 },
  { width: 390, distance: 40, durationMs: 600, expectedCloseCount: 0 },
  { width: 390, distance: -120, durationMs: 80, expectedCloseCount: 0 },
  { width: 768, distance: 120, durationMs: 600, expectedCloseCount: 0 },
])(
  'calls onClose $expectedCloseCount times for a drag of $distance points in $durationMs ms at width $width',
  async ({ width, distance, durationMs, expectedCloseCount }) => {
    setWindowWidth(width);
    const { onClose } = await renderSheets('form');
    dragHeader(distance, durationMs);
    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  },
);

it('never commits stale text to an input, and still applies the value of its caller', async () => {
  const onCommit = jest.fn<unknown, []>();
  render(
    <Profiler id="host" onRender={onCommit}>
      <Wrapper>
        <NoteSheet name="form" onClose={jest.fn()} />
      </Wrapper>
    </Profiler>,
  );
  await advanceTime(300);
  onCommit.mockClear().mockImplementation(() => screen.getByLabelText('Note').props.value);
  fireEvent.changeText(screen.getByLabelText('Note'), 'か');
  expect(onCommit).toHaveReturnedWith('か');
  expect(onCommit).not.toHaveReturnedWith('');
  fireEvent.changeText(screen.getByLabelText('Note'), 'か ');
  expect(onCommit).toHaveLastReturnedWith('か');
});

it('presents a dialog on the recovery screen, which has no store', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Read failed'));
  render(
    <AppProviders services={services} storeLoader={createStoreLoader(services)}>
      {null}
    </AppProviders>,
  );
  await advanceTime(10_000);
  await pressButton('Start with an empty library');
  expect(screen.getByText('Start with an empty library?')).toBeOnTheScreen();
  await triggerBackAction();
  expect(screen.queryByText('Start with an empty library?')).toBeNull();
});

describe('with the keyboard open', () => {
  /** Returns the host view of the `KeyboardAvoidingView` that contains `testID`. */
  async function showKeyboardOver(testID: string) {
    const container = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .find((view) => within(view).queryByTestId(testID))!
      .find(({ type }) => typeof type === 'string');
    fireEvent(container, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
    await advanceTime(0);
    return container;
  }

  it('raises a sheet', async () => {
    await renderSheets('form');
    expect(await showKeyboardOver('form')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('raises the toast, and shrinks Detail only on Android, where no native inset applies', async () => {
    await renderApp({ path: '/anime/1', entries: [buildEntry(1)], metadata: [buildAnime(1)] });
    fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));
    expect(await showKeyboardOver('undo-toast')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(await showKeyboardOver('detail-screen')).toHaveStyle({
      paddingBottom: Platform.select({ android: KEYBOARD_HEIGHT }),
    });
  });
});

it('does not animate with reduced motion', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  const { setSheets } = await renderSheets('form');
  const timing = jest.spyOn(Animated, 'timing');
  setSheets();
  expect(timing.mock.calls.map(([, config]) => config)).toMatchObject([{ toValue: 0, duration: 0 }]);
});
