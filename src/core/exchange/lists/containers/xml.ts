import { Parser } from 'htmlparser2';
import { checkCount, damaged } from '../limits';

/** The screen gets a turn after each piece of this length. */
const PIECE_LENGTH = 131_072;

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

/** The root element. The parser forgives anything, so a tag left open is caught here. */
export async function parseXml(xml: string): Promise<XmlElement> {
  const top: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  const open = [top];
  let elementCount = 0;
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = { name, attributes, text: '', children: [] };
        open[open.length - 1].children.push(element);
        checkCount(++elementCount, 'elements');
        checkCount(open.push(element), 'levels of nesting');
      },
      ontext(text) {
        const element = open[open.length - 1];
        if (element.children.length === 0) element.text += text;
      },
      onclosetag(name, isImplied) {
        const closesItself = xml[parser.endIndex - 1] === '/';
        if (isImplied && !closesItself) throw damaged(`its <${name.slice(0, 40)}> is never closed`);
        open.pop();
      },
    },
    { xmlMode: true },
  );
  for (let start = 0; start < xml.length; start += PIECE_LENGTH) {
    if (start > 0) await new Promise((resume) => setTimeout(resume, 0));
    parser.write(xml.slice(start, start + PIECE_LENGTH));
  }
  if (open.length > 1 || top.children.length === 0) throw damaged('it is cut short');
  return top.children[0];
}

/** The elements at a path of children, such as `inventory/device`. */
export function elementsAt(parent: XmlElement | undefined, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce(
      (found, name) => found.flatMap(({ children }) => children.filter((child) => child.name === name)),
      parent ? [parent] : [],
    );
}

/** The text at a path, which is empty if there is no such element. */
export function textAt(parent: XmlElement | undefined, path: string): string {
  return elementsAt(parent, path)[0]?.text.trim() ?? '';
}

/** The number at a path, which is 0 if there is no such element. */
export function numberAt(parent: XmlElement | undefined, path: string): number {
  return Number(textAt(parent, path));
}

/** The shallowest element of a name, for parts that each kind of file keeps in another place. */
export function findElement(root: XmlElement, name: string): XmlElement | undefined {
  for (let level = [root]; level.length > 0; level = level.flatMap(({ children }) => children)) {
    const found = level.find((element) => element.name === name);
    if (found) return found;
  }
  return undefined;
}
