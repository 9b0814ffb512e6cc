// One lazily loaded chunk for the readers and writers, which the first screens have no use for.
export { workbenchScanCsv, wsmScanCsv } from '@/core/scans/exportScan';
export { readScan } from '@/core/scans/readScan';
export { toScanFiles } from '@/core/scans/toScanFiles';
