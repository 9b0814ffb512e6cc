import XmlBuilder from 'fast-xml-builder';
import { clustersOf, inHelvetica } from './measure';
import { FONT_FAMILY, MARGIN, pathOf, type Page, type Step } from './page';

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  unpairedTags: ['meta'],
});

const element = (tag: string, attributes: object, content: object[] | string = []): object => ({
  [tag]: typeof content === 'string' ? [{ '#text': content }] : content,
  ':@': attributes,
});

function stepElement(step: Step): object {
  if (step.kind !== 'text') return element('path', { d: pathOf(step), fill: step.color });
  const { text, x, y, width, size, bold, color } = step;
  // Android has no Helvetica, so its stand-in is held to the measured width.
  const held = clustersOf(text).every(inHelvetica) && { textLength: width, lengthAdjust: 'spacingAndGlyphs' };
  return element(
    'text',
    { x, y, fill: color, 'font-size': size, 'font-weight': bold ? 700 : 400, ...held },
    text,
  );
}

function svgElement({ width, height, steps }: Page): object {
  // Part of the blank bottom margin is left off, so that rounding never spills onto another page.
  const viewBox = `0 0 ${width} ${height - MARGIN / 2}`;
  return element(
    'svg',
    { viewBox, 'font-family': FONT_FAMILY, 'text-rendering': 'geometricPrecision' },
    steps.map(stepElement),
  );
}

/**
 * The pages as SVG in a document for printing. Each is as wide as the paper and no size is given in points,
 * because WebKit prints 1.25 CSS pixels to the point and Chromium 1.33.
 */
export function renderHtml(pages: Page[]): string {
  const [{ title, width, height }] = pages;
  const style = [
    `@page { size: ${width}pt ${height}pt; margin: 0 }`,
    'body { margin: 0 }',
    'svg { display: block; width: 100% }',
    'div + div { page-break-before: always }',
  ].join(' ');
  const head = [
    element('meta', { charset: 'utf-8' }),
    element('title', {}, title),
    element('style', {}, style),
  ];
  const body = pages.map((page) => element('div', {}, [svgElement(page)]));
  const html = element('html', { lang: 'en' }, [element('head', {}, head), element('body', {}, body)]);
  return `<!DOCTYPE html>${builder.build([html])}`;
}
