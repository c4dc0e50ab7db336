import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { afterEach, expect, it, vi } from 'vitest';
import { createMemoryRepository } from '../storage/memoryRepository';
import { shareFile } from './shareActions';
import { openStore } from './store';

vi.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: vi.fn(),
}));
vi.mock('expo-asset', () => ({}));
vi.mock('react-native', () => ({}));
vi.mock('react-native-share', () => ({
  default: { open: vi.fn(async () => ({ success: true })) },
}));

afterEach(() => {
  vi.resetAllMocks();
  vi.useRealTimers();
});

async function toastAfter(name, make = async () => 'AAAA', cancelled = () => false) {
  const store = await openStore(createMemoryRepository());
  await store.dispatch(shareFile(name, 'pdf', make, cancelled));
  return store.getState().notices.toast?.text;
}

it.each([
  [`Åse's "Brześć" / Ткань`, `Åse's _Brześć_ _ Ткань.pdf`],
  [`'); DROP TABLE bands;--`, `'); DROP TABLE bands;--.pdf`],
  ['../../x', '_._.._x.pdf'],
  ['#1 at 100%', '#1 at 100%.pdf'],
  ['🧶'.repeat(60), `${'🧶'.repeat(40)}.pdf`],
])('shares %s from the cache folder', async (name, file) => {
  expect(await toastAfter(name)).toBeUndefined();
  expect(writeFile).toHaveBeenCalledWith(`/cache/${file}`, 'AAAA', 'base64');
  const [{ url, type }] = Share.open.mock.calls[0];
  expect(decodeURIComponent(new URL(url).pathname)).toBe(`/cache/${file}`);
  expect(type).toBe('application/pdf');
});

it('shows no error when the weaver cancels', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  expect(await toastAfter('Band')).toBeUndefined();
  expect(Share.open).toHaveBeenCalledOnce();
});

it('neither shares nor complains once the weaver has closed the sheet', async () => {
  expect(await toastAfter('Band', undefined, () => true)).toBeUndefined();
  expect(
    await toastAfter(
      'Band',
      () => Promise.reject(new Error('Gone')),
      () => true,
    ),
  ).toBeUndefined();
  expect(Share.open).not.toHaveBeenCalled();
});

it('shares nothing if the sheet is closed while the file is written', async () => {
  const closed = () => writeFile.mock.calls.length > 0;
  expect(await toastAfter('Band', undefined, closed)).toBeUndefined();
  expect(Share.open).not.toHaveBeenCalled();
});

it('stops the work at its next pause when the sheet is closed', async () => {
  let pages = 0;
  const make = async (pause) => {
    for (; pages < 20; pages++) await pause();
    return 'AAAA';
  };
  expect(await toastAfter('Band', make, () => pages >= 3)).toBeUndefined();
  expect(pages).toBe(3);
  expect(writeFile).not.toHaveBeenCalled();
});

const FAILED = 'Could not create file, try again';

it('says so when making, writing or sharing fails', async () => {
  expect(await toastAfter('Band', async () => undefined)).toBe(FAILED);
  writeFile.mockRejectedValueOnce(new Error('No space'));
  expect(await toastAfter('Band')).toBe(FAILED);
  expect(Share.open).not.toHaveBeenCalled();
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  expect(await toastAfter('Band')).toBe(FAILED);
});

it('stops work that outlasts the time limit', async () => {
  vi.useFakeTimers();
  let minutes = 0;
  const toast = toastAfter('Band', async (pause) => {
    for (; minutes < 5; minutes++) {
      await new Promise((done) => setTimeout(done, 60_000));
      await pause();
    }
  });
  await vi.runAllTimersAsync();
  expect([await toast, minutes]).toEqual([FAILED, 0]);
});

it('gives up on a picture that never comes', async () => {
  vi.useFakeTimers();
  const toast = toastAfter('Band', () => new Promise(() => {}));
  await vi.runAllTimersAsync();
  expect(await toast).toBe(FAILED);
});
