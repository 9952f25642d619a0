/** Returns a dimension's `name` as it reads inside a sentence: "Ship Mode" becomes "ship mode", and "SKU" stays. */
export const toInlineName = (name) =>
  name.replace(/[^\s/_-]{2,}/g, (word) => (word.slice(1) === word.slice(1).toLowerCase() ? word.toLowerCase() : word));

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);
