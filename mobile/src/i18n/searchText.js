import deburr from 'lodash/deburr.js';

/** Returns `text` without case, accents or repeated spaces. `deburr` also maps letters that NFD leaves whole: ł, ø, ß. */
export const foldText = (text) =>
  deburr(text.toLowerCase().normalize('NFD')).replace(/ς/g, 'σ').replace(/\s+/g, ' ').trim();

/** Returns `search(query)`, which returns the `items` whose `getText(item)` contains `query` once both are folded. */
export function createSearch(items, getText) {
  let foldedTexts;
  return (query) => {
    const foldedQuery = foldText(query);
    if (foldedQuery === '') return items;
    foldedTexts ??= items.map((item) => foldText(getText(item)));
    return items.filter((_, index) => foldedTexts[index].includes(foldedQuery));
  };
}
