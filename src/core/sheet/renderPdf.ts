import {
  beginText,
  endMarkedContent,
  endText,
  fill,
  lineTo,
  moveText,
  moveTo,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  PDFString,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
  StandardFonts,
  waitForTick,
  type PDFFont,
  type PDFPage,
  type PDFRef,
  type RGB,
} from '@cantoo/pdf-lib';
import { clustersOf, inHelvetica } from './measure';
import { pathOf, polygonsOf, rounded, type Page, type ShapeStep, type TextStep } from './page';

/** Fonts that PDF readers supply themselves (ISO 32000-1, 9.7.5.2), so no font file has to ship. */
const READER_FONTS = [
  { name: 'HYGoThic-Medium', ordering: 'Korea1', encoding: 'UniKS-UCS2-H', has: /^[\uac00-\ud7a3]$/ },
  {
    name: 'STSong-Light',
    ordering: 'GB1',
    encoding: 'UniGB-UCS2-H',
    has: /^[\u0391-\u03a9\u03b1-\u03c9\u0401\u0410-\u044f\u0451\u3000-\u30ff\u4e00-\u9fa5\uff01-\uff5e]$/,
  },
];
type ReaderFont = (typeof READER_FONTS)[number];

/** Saving compresses each page's drawing, which is one object. */
const OBJECTS_PER_PAUSE = 5;

interface Run {
  text: string;
  /** Helvetica when not set. */
  font?: ReaderFont;
}

function colorOf(hex: string): RGB {
  const part = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(part(1), part(3), part(5));
}

/** Splits a line by font. What no font has, such as an emoji, is drawn as a question mark. */
function runsOf(text: string): Run[] {
  const runs: Run[] = [];
  for (const cluster of clustersOf(text)) {
    const latin = inHelvetica(cluster);
    const font = latin ? undefined : READER_FONTS.find(({ has }) => has.test(cluster));
    if (runs.length === 0 || runs[runs.length - 1].font !== font) runs.push({ text: '', font });
    runs[runs.length - 1].text += font ? cluster : (latin ?? '?');
  }
  return runs;
}

function declareFont({ context }: PDFDocument, { name, ordering, encoding }: ReaderFont): PDFRef {
  const metrics = {
    Flags: 4,
    FontBBox: [0, -200, 1000, 900],
    ItalicAngle: 0,
    Ascent: 880,
    Descent: -120,
    CapHeight: 700,
    StemV: 80,
  };
  const glyphs = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: name,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 2 },
    FontDescriptor: context.register(context.obj({ Type: 'FontDescriptor', FontName: name, ...metrics })),
  });
  const font = { Type: 'Font', Subtype: 'Type0', BaseFont: name, Encoding: encoding };
  return context.register(context.obj({ ...font, DescendantFonts: [context.register(glyphs)] }));
}

function inUcs2(text: string): PDFHexString {
  return PDFHexString.of(
    [...text].map((character) => character.charCodeAt(0).toString(16).padStart(4, '0')).join(''),
  );
}

/** The library's path parser is slow, so only a disc goes through it. */
function drawShape(page: PDFPage, step: ShapeStep, pageHeight: number): void {
  const { kind, x, y, width, height, color } = step;
  if (kind === 'disc') return page.drawSvgPath(pathOf(step), { x: 0, y: pageHeight, color: colorOf(color) });
  const top = pageHeight - y;
  if (kind === 'rectangle')
    return page.pushOperators(rectangle(x, rounded(top - height), width, height), fill());
  const edges = polygonsOf(kind, width, height).flatMap((points) =>
    points.map(([across, down], index) =>
      (index === 0 ? moveTo : lineTo)(rounded(x + across), rounded(top - down)),
    ),
  );
  page.pushOperators(...edges, fill());
}

/** It pauses between pages, so that a long document leaves the screen responsive. */
export async function renderPdf(pages: Page[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(pages[0].title);
  pdf.setLanguage('en');
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const fonts = new Map([regular, bold].map(({ name, ref }: PDFFont) => [name, ref]));

  function textOperators(step: TextStep, pageHeight: number): PDFOperator[] {
    const helvetica = step.bold ? bold : regular;
    const runs = runsOf(step.text);
    const drawn = [
      beginText(),
      moveText(step.x, rounded(pageHeight - step.y)),
      ...runs.flatMap(({ text, font }) => {
        if (font && !fonts.has(font.name)) fonts.set(font.name, declareFont(pdf, font));
        return [
          setFontAndSize((font ?? helvetica).name, step.size),
          showText(font ? inUcs2(text) : helvetica.encodeText(text)),
        ];
      }),
      endText(),
    ].filter((operator) => operator !== undefined);
    if (runs.map(({ text }) => text).join('') === step.text) return drawn;
    // Where a stand-in was drawn, copying and searching still give the true text.
    const actual = pdf.context.obj({ ActualText: PDFHexString.fromText(step.text) }).toString();
    return [
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), actual]),
      ...drawn,
      endMarkedContent(),
    ];
  }

  for (const { width, height, steps } of pages) {
    const page = pdf.addPage([width, height]);
    for (const [index, step] of steps.entries()) {
      if (step.color !== steps[index - 1]?.color) page.pushOperators(setFillingColor(colorOf(step.color)));
      if (step.kind === 'text') page.pushOperators(...textOperators(step, height));
      else drawShape(page, step, height);
    }
    fonts.forEach((ref, name) => page.node.setFontDictionary(PDFName.of(name), ref));
    if (pdf.getPageCount() < pages.length) await waitForTick();
  }
  return pdf.save({ objectsPerTick: OBJECTS_PER_PAUSE });
}
