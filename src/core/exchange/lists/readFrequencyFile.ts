// Tells a file's format from its content. Each reader, and its library, is loaded only when it is needed.
import { openFile } from './containers/openFile';
import type { Findings, FrequencyFile } from './frequencyFile';
import { checkFrequencyFileSize, FileFault, namingFaults } from './limits';
import { tidyFindings } from './tidyFindings';

const OTHER_XML = new Map([
  ['global_exclusions', 'is a Workbench exclusion list, which holds no carriers.'],
  ['inclusion_list', 'is a Workbench inclusion list, which holds no carriers.'],
  ['scan_data_source', 'is a scan, and not a list of frequencies.'],
]);

async function readXml(text: string, root: string): Promise<Findings> {
  if (root === 'show' || root.startsWith('coord')) {
    return (await import('./readers/workbenchShow')).readWorkbenchShow(text);
  }
  if (root === 'WSM') return (await import('./readers/wsmProject')).readWsmProject(text);
  throw new FileFault(
    OTHER_XML.get(root) ?? 'is XML, but not a Workbench show or workspace, or a WSM project.',
  );
}

async function read(input: Uint8Array | string): Promise<Findings> {
  const content = await openFile(input);
  switch (content.kind) {
    case 'xml':
      return readXml(content.text, content.root);
    case 'json':
      return (await import('./readers/soundBaseExport')).readSoundBaseExport(content.text);
    case 'html':
      return (await import('./readPage')).readPage(content.text);
    case 'workbook':
      return (await import('./readText')).readSheets(content.sheets);
    case 'text':
      return (await import('./readText')).readText(content.text);
  }
}

/** Reads a file or pasted text. Throws `InputError`, with `name` and the cause, if none of it can be trusted. */
export async function readFrequencyFile(
  input: Uint8Array | string,
  name = 'The list',
): Promise<FrequencyFile> {
  checkFrequencyFileSize(input.length, name);
  return namingFaults(name, async () => tidyFindings(await read(input)));
}
