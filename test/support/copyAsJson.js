/** Returns `value` as it would be read back from storage. */
export const copyAsJson = (value) => JSON.parse(JSON.stringify(value));
