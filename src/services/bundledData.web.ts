import type { DataSource } from '@/core/base/dataSource';

/** On the web the data is files beside the app, which its service worker keeps for use offline. */
export const bundledData: DataSource = async (name) => (await fetch(`/data/${name}.json`)).json();
