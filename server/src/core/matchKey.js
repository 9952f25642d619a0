/** Returns `name` with case and spacing normalized, so that two spellings of one name have the same key. */
export const toMatchKey = (name) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
