/** What a build step makes: JSON values by file name, without the step's folder or `.json`. */
export type DataFiles = Record<string, unknown>;
