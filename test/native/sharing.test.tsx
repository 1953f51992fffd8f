import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Alert } from 'react-native';

import { RecapCard } from '@/features/stats/components/recap/RecapCard';
import { deviceFiles } from '@/services/files';
import { selectIsBackupSuggested } from '@/store/backup/backupSelectors';

import { buildAnime, buildEntry } from '../fakes/builders';
import { advanceTime, pressText, renderApp } from '../screens/support/renderApp';

// SharingModule resolves with no value on both platforms, whether the viewer shares or cancels.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const services = { files: deviceFiles };

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('an export counts as a backup only when the viewer has saved the file', async () => {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
  const entries = range(1, 21).map((animeId) => buildEntry(animeId));
  const { store } = await renderApp({ path: '/settings', entries, services });

  async function exportAndAnswer(buttonText: string) {
    await pressText('Export JSON');
    const button = showAlert.mock.lastCall?.[2]?.find(({ text }) => text === buttonText);
    expect(button).toBeDefined();
    button?.onPress?.();
    await advanceTime(1_000);
  }

  await exportAndAnswer('Not saved');
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  expect(selectIsBackupSuggested(store.getState())).toBe(true);

  await exportAndAnswer('Saved');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByText(/^Last export: /)).toBeOnTheScreen();
  expect(selectIsBackupSuggested(store.getState())).toBe(false);
});

test('a cancelled picker shows nothing, and can be opened again', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await renderApp({ path: '/settings', services });
  await pressText('Import JSON');
  await advanceTime(1_000);
  await pressText('Import JSON');
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
  expect(screen.queryByTestId(/^import-(preview|problem)$/)).toBeNull();
});

describe('a recap with three covers and a title without one', () => {
  /** Returns the images of the card that is captured, which precedes the preview. */
  async function openRecap() {
    jest.useFakeTimers({ now: new Date(2026, 4, 20) });
    const completedAt = new Date().toISOString();
    await renderApp({
      path: '/stats',
      services,
      entries: [1, 2, 3, 4].map((animeId) => buildEntry(animeId, { status: 'completed', completedAt })),
      metadata: [1, 2, 3, 4].map((animeId) =>
        buildAnime(animeId, { imageUrl: animeId === 4 ? '' : 'https://covers.example/1.jpg' }),
      ),
    });
    await advanceTime(1_000);
    await pressText('Activity');
    await pressText('Season recap');
    await advanceTime(1_000);
    return within(screen.UNSAFE_getAllByType(RecapCard)[0]!).UNSAFE_getAllByType(Image);
  }

  async function expectShareCountAfterTap(expectedCount: number) {
    await pressText('Share image');
    expect(shareAsync).toHaveBeenCalledTimes(expectedCount);
  }

  test('is captured only when each cover is displayed or has failed', async () => {
    const [firstImage, secondImage, thirdImage] = await openRecap();
    await expectShareCountAfterTap(0);
    // ImageView.swift emits onDisplay again after a change of size.
    for (const image of [firstImage, firstImage, secondImage]) fireEvent(image!, 'display');
    await expectShareCountAfterTap(0);
    fireEvent(thirdImage!, 'error');
    await expectShareCountAfterTap(1);
  });

  test('can be shared after the timeout when a cover never loads', async () => {
    await openRecap();
    await advanceTime(10_000);
    await expectShareCountAfterTap(1);
  });
});
