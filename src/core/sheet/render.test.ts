import { PDFDocument, PDFRawStream, decodePDFRawStream } from '@cantoo/pdf-lib';
import { Encodings, Font } from '@cantoo/pdf-lib/standard-fonts';
import { DomUtils, parseDocument } from 'htmlparser2';
import { venueAt } from '../../../tests/support/advisories';
import { planned } from '../../../tests/support/plan';
import { drawn, kit, linesOf, NAMES, sheetAt } from '../../../tests/support/sheets';
import { widthOf } from './measure';
import { renderHtml } from './renderHtml';
import { renderPdf } from './renderPdf';

test.each([...NAMES, 'bell\u0007 half\ud83c \u202eback'])(
  'the name %j stays text in HTML and PDF',
  async (name) => {
    const sheet = sheetAt(planned({ ...(await venueAt('Kapaa')), name }, await kit('shure-ulx-d-g50', name)));
    const expected = NAMES.includes(name) ? name : 'bell half back';
    const html = parseDocument(renderHtml([sheet]));
    const tags = DomUtils.findAll(() => true, html.children).map((element) => element.name);
    expect([...new Set(tags)].sort()).toEqual([
      'body',
      'div',
      'head',
      'html',
      'meta',
      'path',
      'style',
      'svg',
      'text',
      'title',
    ]);
    expect(DomUtils.getElementsByTagName('text', html).map(DomUtils.textContent)).toEqual(
      linesOf(sheet).map(({ text }) => text),
    );
    expect(drawn(sheet).replace(/ /g, '')).toContain(expected.replace(/ /g, ''));
    const pdf = await PDFDocument.load(await renderPdf([sheet]));
    expect([pdf.getPageCount(), pdf.getTitle()]).toEqual([1, `${expected}: wireless mic cheat sheet`]);
  },
);

test('the PDF draws look-alikes and East Asian text, and keeps the true text for copying', async () => {
  const line = {
    kind: 'text',
    text: 'ʻī東🎤',
    x: 40,
    y: 40,
    width: 30,
    size: 9,
    bold: false,
    color: '#000000',
  };
  const pdf = await PDFDocument.load(
    await renderPdf([{ title: 'Names', width: 612, height: 792, steps: [line], transcript: [] }]),
  );
  const stream = pdf.getPage(0).node.Contents().lookup(0, PDFRawStream);
  const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  expect(operators).toMatch(
    /ActualText <FEFF02BB012B6771D83CDFA4>.*<9169> Tj.*STSong-Light.*<6771> Tj.*<3F> Tj/s,
  );
});

test.each([
  ['Helvetica', false],
  ['Helvetica-Bold', true],
])('text is measured with the metrics of %s', (name, bold) => {
  const font = Font.load(name);
  const codes = Encodings.WinAnsi.supportedCodePoints.filter((code) => code !== 0xa0 && code !== 0xad);
  expect(codes.map((code) => widthOf(String.fromCodePoint(code), { size: 1000, bold }))).toEqual(
    codes.map((code) => font.getWidthOfGlyph(Encodings.WinAnsi.encodeUnicodeCodePoint(code).name)),
  );
});
