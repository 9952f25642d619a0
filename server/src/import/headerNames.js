import { isCurrencyCode } from './currencies.js';

const MAX_HEADER_LENGTH = 200;
const CURRENCY_SUFFIX = /[\s_([]+(?:in )?([a-z]{3}|[a-z]{0,2}\p{Sc})\s*[)\]]?$/iu;

/** Splits "Sales (EUR)" into `baseName` and `currencySign`. */
export function splitCurrencySuffix(headerName) {
  const name = headerName.slice(0, MAX_HEADER_LENGTH);
  const match = CURRENCY_SUFFIX.exec(name);
  if (!match || !(isCurrencyCode(match[1]) || /\p{Sc}/u.test(match[1]))) return { baseName: name };
  return { baseName: name.slice(0, match.index), currencySign: match[1] };
}

/** Returns the key that "Net sales", "net_sales", "NetSales" and a pivot table's "Sum of Net sales" share. */
export const toHeaderKey = (name) =>
  splitCurrencySuffix(name)
    .baseName.normalize('NFKD')
    .toLowerCase()
    .replace(/^sum of /, '')
    .replaceAll('%', 'percent')
    .replace(/#|n°/g, 'number')
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

const toKeys = (names) => names.split(',').map(toHeaderKey).filter(Boolean);

const defineRole = ({ plain = '', qualified = '', generic = '' }) => ({
  plainKeys: toKeys(plain),
  genericKeys: toKeys(generic),
  keys: new Set(toKeys([plain, qualified, generic].join())),
});

/**
 * The usual names of each column role. A `plain` name wins over a `generic` one. Any other two matches are ambiguous, such
 * as "Sales" and "Net sales".
 */
export const COLUMN_ROLES = {
  date: defineRole({
    plain: `date, order date, sale date, sales date, date of sale, transaction date, invoice date, purchase date,
      business date, billing date, datum, bestelldatum, rechnungsdatum, fecha, date de commande, date de facture`,
    generic: `day, date time, timestamp, created, created at, created on, created date, date created, ordered at, sold at,
      order time, order datetime, order timestamp, transaction time, txn date, posting date, data`,
  }),
  sales: defineRole({
    plain: `sales, revenue, turnover, sales amount, sale amount, sales value, sales revenue, sale dollars, umsatz, ventas,
      ventes, chiffre d'affaires, montant ht, omzet`,
    qualified:
      'net sales, net revenue, net amount, net value, net sales amount, total sales, total revenue, sales total',
    generic: `gross sales, gross revenue, gross amount, sale, amount, total, total amount, total price, order total,
      order amount, order value, line total, line amount, subtotal, grand total, betrag, montant, importe`,
  }),
  cost: defineRole({
    plain:
      'cogs, cost of goods, cost of goods sold, cost of sales, total cost, cost total, line cost, total product cost',
    generic: 'cost, costs, cost amount, kosten, coût, coûts, coste, costo',
  }),
  profit: defineRole({
    plain: 'profit, gross profit, total profit, profit amount, gewinn, rohertrag',
    qualified: 'net profit',
  }),
  orderId: defineRole({
    plain: `order id, order number, order no, order num, order nr, order ref, order reference, sales order number,
      sales order id, bestellnummer, auftragsnummer, n° de commande, numéro de commande`,
    generic: `order, order name, sales order, invoice, invoice id, invoice number, invoice no, transaction id,
      transaction number, transaction no, receipt, receipt id, receipt number, receipt no, sale id,
      billing document, rechnungsnummer`,
  }),
  orders: defineRole({
    plain:
      'orders, order count, orders count, number of orders, no of orders, num orders, # orders, total orders, bestellungen',
    generic: 'transactions, transaction count, number of transactions',
  }),
  // A price times a quantity leaves out discounts, so these two never map themselves.
  unitPrice: defineRole({}),
  unitCost: defineRole({}),
  quantity: defineRole({
    plain:
      'quantity, qty, units, units sold, quantity sold, quantity ordered, order quantity, lineitem quantity, menge',
  }),
};

export const NUMBER_ROLES = ['sales', 'cost', 'profit', 'orders', 'unitPrice', 'unitCost', 'quantity'];

export const STATUS_COLUMN_KEYS = toKeys(`status, order status, order state, invoice status, financial status,
  payment status, transaction status, sale status`);

export const CURRENCY_COLUMN_KEYS = toKeys('currency, currency code, währung, devise, moneda');

/** The usual names of dimensions, the most useful first. None is a person or an id. */
export const BROAD_DIMENSION_KEYS = toKeys(`region, sales region, channel, sales channel, category, product category,
  segment, customer segment, country, country/region, store, shop, branch, location, store location, vendor, supplier,
  state, state/province, province, county, territory, market, department, division, business unit, brand, product line,
  product type, product group, item type, customer type, kanal, kategorie, filiale, canal, catégorie, categoría`);

/** Names of dimensions that are useful only while they have few values. */
export const DETAILED_DIMENSION_KEYS = toKeys('sub-category, product sub-category, city, product');

/** Names of dimensions by which companies often split their exports, so that one file has a single value. */
export const PARTITION_DIMENSION_KEYS = toKeys('store, shop, branch, location, store location, channel, sales channel');
