import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Dialog } from '@/ui/Dialog';
import { notify, notifyError, notifyWithUndo, UNDO_MS } from '@/ui/toast';
import { ToastHost } from '@/ui/ToastHost';

const App = ({ dialog = false }) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    {dialog && <Dialog title="Rename" onClose={() => {}} />}
    <ToastHost />
  </SafeAreaInsetsContext>
);

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const shown = () => screen.queryAllByText(/^(Deleted|Saved|No room)/).map(({ props }) => props.children);
const pressUndo = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));

let undone;
const remove = (name, topic) =>
  act(() => notifyWithUndo(`Deleted ${name}`, async () => undone.push(name), topic));

beforeEach(() => {
  jest.useFakeTimers();
  undone = [];
  render(<App />);
});

test('an Undo outlives other notices, and waits behind a dialog for as long as that is open', async () => {
  remove('Lav');
  act(() => notifyError(new Error('No room')));
  act(() => notify('Saved'));
  expect(shown()).toEqual(['Saved', 'Deleted Lav']);
  await wait(UNDO_MS - 100);
  expect(shown()).toEqual(['Deleted Lav']);

  screen.rerender(<App dialog />);
  expect(shown()).toEqual([]);
  await wait(UNDO_MS * 2);
  remove('Boom');
  screen.rerender(<App />);
  await wait(UNDO_MS - 100);
  await pressUndo();
  await pressUndo();
  expect([undone, shown()]).toEqual([['Boom', 'Lav'], []]);
});

test('Undos in a row step back one at a time, and lapse together', async () => {
  remove('Lav');
  remove('Boom');
  remove('Boise', 'places');
  remove('Boise and Reno', 'places');
  act(() => notifyWithUndo('Deleted plan', () => Promise.reject(new Error('No room'))));
  await pressUndo();
  expect(shown()).toEqual(['No room', 'Deleted Boise and Reno']);
  await pressUndo();
  expect(shown()).toEqual(['No room', 'Deleted Boom']);
  await wait(UNDO_MS);
  expect([undone, shown()]).toEqual([['Boise and Reno'], []]);
});

test('a screen reader hears each notice once, even one raised as its dialog closes', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  screen.rerender(<App dialog />);
  remove('Lav');
  screen.rerender(<App />);
  await wait(1000);
  act(() => notifyError('No room'));
  await wait(1000);
  expect(announce.mock.calls).toEqual([
    ['Deleted Lav. Undo is available.', { queue: true }],
    ['No room', { queue: true }],
  ]);
});
