// Adds the service worker that keeps the exported web build, data included, for use offline.
import { generateSW } from 'workbox-build';

async function main(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // The default skips `node_modules`, under which Expo exports SQLite and the fonts.
    // The database in memory serves only private windows, which keep no offline copy.
    globIgnores: ['metadata.json', '**/sql.js/**', '**/memoryDatabase-*.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: 'dist/sw.js',
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The offline copy holds ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void main();
