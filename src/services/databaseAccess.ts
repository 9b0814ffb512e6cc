/** Resolves once this copy of the app may open the database. A phone runs only one copy. */
export async function claimDatabase(_onWait: () => void): Promise<void> {}
