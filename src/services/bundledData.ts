import { bundledFiles } from '@generated/bundledFiles';
import type { DataSource } from '@/core/base/dataSource';

/** On phones the data is part of the app's bytecode, and each file is evaluated on first use. */
export const bundledData: DataSource = async (name) => bundledFiles[name]();
