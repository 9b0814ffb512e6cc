import { FileFault } from '../limits';
import type { Row } from './row';

export type Content =
  | { kind: 'workbook'; sheets: Row[][] }
  | { kind: 'xml'; text: string; root: string }
  | { kind: 'html' | 'json' | 'text'; text: string };

const HEAD_LENGTH = 4096;
const HTML_TAG = /<(!doctype html|html|head|meta|body|table|tr|div|p|ul|pre)[\s>]/i;
const UNREADABLE: [signature: RegExp, fault: string][] = [
  [/^\s*%PDF-/, 'is a PDF. Open it, copy its text, and paste that instead.'],
  [/^\{\\rtf/, 'is rich text. Open it, copy its text, and paste that instead.'],
  [
    /^\xd0\xcf\x11\xe0/,
    'is an older Office file, or has a password. Save it as CSV, or as .xlsx with no password.',
  ],
  [/^(\x89PNG|\xff\xd8\xff|[^]{4}ftyphei)/, 'is a picture. Copy the text from it, and paste that instead.'],
];

function refuseUnreadable(head: string): void {
  const fault = UNREADABLE.find(([signature]) => signature.test(head))?.[1];
  if (fault) throw new FileFault(fault);
}

function openText(marked: string): Content {
  const text = marked.replace(/^\ufeff+/, '');
  const head = text.slice(0, HEAD_LENGTH).trimStart();
  refuseUnreadable(head);
  if (text.includes('\0'))
    throw new FileFault('is not a text file. Save it as .xlsx, or as CSV or text in UTF-8.');
  if (/^(\[\s*)?\{\s*"/.test(head)) return { kind: 'json', text };
  if (!head.startsWith('<')) return { kind: 'text', text };
  const root = /<([a-z][\w.:-]*)/i.exec(head.replace(/<!--[^]*?-->/g, ''))?.[1] ?? '';
  // A show's notes may hold HTML.
  if (/^(show|coord\w+|WSM)$/.test(root)) return { kind: 'xml', text, root };
  if (HTML_TAG.test(head)) return { kind: 'html', text };
  return head.startsWith('<?xml') || text.includes(`</${root}>`)
    ? { kind: 'xml', text, root }
    : { kind: 'text', text };
}

/** Unpacks and decodes a file, and says what kind of thing it holds. */
export async function openFile(input: Uint8Array | string): Promise<Content> {
  if (typeof input === 'string') return openText(input);
  const isGzip = input[0] === 0x1f && input[1] === 0x8b;
  const bytes = isGzip ? (await import('./packed')).gunzip(input) : input;
  const head = String.fromCharCode(...bytes.subarray(0, 16));
  refuseUnreadable(head);
  if (head.startsWith('PK\x03\x04')) {
    return { kind: 'workbook', sheets: await (await import('./workbook')).readWorkbook(bytes) };
  }
  return openText((await import('@exodus/bytes/encoding-lite.js')).legacyHookDecode(bytes));
}
