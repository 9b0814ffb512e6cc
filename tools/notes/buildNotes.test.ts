import { parseNote } from './buildNotes';

const note = (body: string) => parseNote('iems', `# Title\n\nSummary.\n\n${body}`);

test('keeps bold, links and characters that HTML would escape', () => {
  expect(note('A **b** & [c](repack.md),\n1 < 2').blocks).toEqual([
    {
      type: 'paragraph',
      spans: [
        { text: 'A ' },
        { text: 'b', strong: true },
        { text: ' & ' },
        { text: 'c', noteId: 'repack' },
        { text: ', 1 < 2' },
      ],
    },
  ]);
});

test('reads lists, callouts and tables, and puts their words in the body', () => {
  const { blocks, body } = note('1. one\n2. two\n\n> care\n\n| A | B |\n| - | - |\n| 1 | 2 |');
  expect(blocks.map((block) => block.type)).toEqual(['list', 'callout', 'table']);
  expect(body).toBe('one two care A B 1 2');
});

test('fails the build on what the reader could not show', () => {
  expect(() => note('[gone](gone.md)')).toThrow('gone.md');
  expect(() => note('![picture](a.png)')).toThrow('image');
  expect(() => parseNote('iems', 'No title.')).toThrow('must start with a title');
});
