import { screen } from '@testing-library/react-native';
import { NOTE_IDS } from '@/core/notes/noteIds';
import { openApp, tap, type } from './support/app';

test('the filter reads the whole text, and a note opens from it', async () => {
  await openApp('/notes');
  await screen.findByText('The 600 MHz repack');
  await type('Filter notes', 'nurses');
  expect(screen.queryByText('The 600 MHz repack')).toBeNull();
  await tap(/^TV channel 37/);
  expect(await screen.findByRole('heading', { name: 'Why a scan won’t warn you' })).toBeTruthy();
});

test('a filter that matches nothing can be cleared', async () => {
  await openApp('/notes');
  await type('Filter notes', 'qqq');
  await tap('Show all notes');
  expect(screen.getByText('Intermodulation')).toBeTruthy();
});

test('a link opens another note, and Back returns', async () => {
  await openApp('/note/channel-37');
  await tap('travelling with wireless', 'link');
  expect(screen).toHavePathname('/note/travelling');
  await tap('Back');
  expect(screen).toHavePathname('/note/channel-37');
});

test('Read next leads through every note, with no Markdown left showing', async () => {
  await openApp(`/note/${NOTE_IDS[0]}`);
  for (const id of NOTE_IDS) {
    await screen.findByText(/min read/);
    expect(screen).toHavePathname(`/note/${id}`);
    expect(screen.queryByText(/\*\*|\]\(|&\w+;|\|/)).toBeNull();
    if (screen.queryByText('Read next')) await tap(/^(?!Back)/);
  }
});

test('an unknown note says so', async () => {
  await openApp('/note/gone');
  expect(await screen.findByText('There is no such note')).toBeTruthy();
});
