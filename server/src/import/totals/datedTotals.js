import { countFilledCells } from '../cells.js';
import { containsTotalWord, findTotalLabel, isAllValuesLabel } from './labels.js';
import { countSummedRows } from './runningSums.js';

// A group is judged when it reaches this size, and the verdict also applies to its later rows.
const MAX_GROUP_SIZE = 2000;
const CHECKPOINT_COUNT = 100;
// One row can equal the sum of a few others by chance, but hardly the sum of this many.
const CERTAIN_ROW_COUNT = 10;
const MAX_CHANCE_MATCH_RATIO = 0.2;
const MIN_UNLABELLED_EVIDENCE = 3;

const AMBIGUOUS_TOTAL = {
  reason: 'could be a sale or a total of other rows',
  advice: 'Remove the totals rows that have a date or, if they are sales, pass --keep-total-rows.',
};

/** Returns `total`, `sale` or `ambiguous` for a group of `candidates` that look alike. */
function judgeGroup({ candidates, isLabelled, isMarked }) {
  const summedRowCounts = candidates.map(({ summedRowCount }) => summedRowCount);
  const multipleRowCounts = summedRowCounts.filter((count) => count > 1);
  const isSparse = candidates.every((candidate) => candidate.isSparse);

  if (!summedRowCounts.includes(0)) {
    // A row that equals one other row is no evidence.
    const evidence = multipleRowCounts.reduce((sum, count) => sum + count - 1, 0);
    if (evidence >= (isMarked ? 1 : MIN_UNLABELLED_EVIDENCE) || (isLabelled && isSparse)) return 'total';
    return evidence > 0 || isLabelled ? 'ambiguous' : 'sale';
  }
  const isBeyondChance =
    multipleRowCounts.length > candidates.length * MAX_CHANCE_MATCH_RATIO ||
    multipleRowCounts.some((count) => count >= CERTAIN_ROW_COUNT);
  // A total can include rows that were filtered out of the file.
  const canBeWiderTotal = isLabelled && (isSparse || candidates.every(({ exceedsDate }) => exceedsDate));
  return isBeyondChance || canBeWiderTotal ? 'ambiguous' : 'sale';
}

/**
 * Finds totals rows that have a date: those with a label, with "All" as a segment, or with blank segments and no order
 * id. Sales can look the same, so similar rows are held as a group, and are totals only if each one adds up other rows.
 */
export class DatedTotals {
  #groups = new Map();
  #sums;
  #hasOrderIds;
  #output;

  constructor({ sums, mapping, output }) {
    this.#sums = sums;
    this.#hasOrderIds = Boolean(mapping.orderId);
    this.#output = output;
  }

  add(row, previousSale) {
    const group = this.#findGroup(row, previousSale);
    if (group?.candidates.length === MAX_GROUP_SIZE) this.#settleGroup(group);
    if (!group || group.verdict) {
      this.#sums.addPossibleSale(row);
      this.#emit(row, group?.verdict ?? 'sale');
      return;
    }
    const lacksOrderId = this.#hasOrderIds && (row.orderId === '' || containsTotalWord(row.orderId));
    group.candidates.push({
      row,
      summedRowCount: this.#sums.countPrecedingRows(row, CHECKPOINT_COUNT),
      isSparse: lacksOrderId || countFilledCells(row.cells) < countFilledCells(previousSale?.cells ?? []),
    });
    this.#sums.addPossibleSale(row);
    this.#sums.addCheckpoint();
  }

  finish() {
    // Unmarked groups are usually sales, which the sums of their dates need first.
    const groups = [...this.#groups.values()].filter(({ verdict }) => !verdict);
    for (const group of groups.sort((a, b) => a.isMarked + a.isLabelled - b.isMarked - b.isLabelled)) {
      this.#settleGroup(group);
    }
  }

  #findGroup({ cells, orderId, labels }, previousSale) {
    const hasOrderId = orderId !== '' && !containsTotalWord(orderId);
    // The total of one order follows that order's lines.
    if (hasOrderId && orderId !== previousSale?.orderId) return undefined;
    const label = findTotalLabel(cells, previousSale?.cells);
    if (label !== undefined) return this.#getGroup(`${hasOrderId} ${label}`, { isLabelled: true, isMarked: true });
    if (hasOrderId) return undefined;
    const pattern = labels.map((text) => (text === '' && 'blank') || (isAllValuesLabel(text) && 'all'));
    if (!this.#hasOrderIds && !pattern.some(Boolean)) return undefined;
    const isMarked = pattern.includes('all') || (this.#hasOrderIds && pattern.includes('blank'));
    return this.#getGroup(pattern.join(), { isLabelled: false, isMarked });
  }

  #getGroup(key, traits) {
    if (!this.#groups.has(key)) this.#groups.set(key, { ...traits, candidates: [], verdict: undefined });
    return this.#groups.get(key);
  }

  #settleGroup(group) {
    for (const candidate of group.candidates) {
      const dateSum = this.#sums.getDateSum(candidate.row.date);
      candidate.summedRowCount ||=
        countSummedRows(candidate.row, dateSum) || countSummedRows(candidate.row, this.#sums.total);
      candidate.exceedsDate =
        dateSum.rowCount > 1 && Number(candidate.row.sales) >= dateSum.sales - dateSum.rowCount / 2;
    }
    group.verdict = judgeGroup(group);
    for (const { row } of group.candidates.splice(0)) this.#emit(row, group.verdict);
  }

  #emit(row, verdict) {
    if (verdict === 'sale') this.#output.acceptSale(row);
    else if (verdict === 'total') this.#output.skipTotal(row);
    else this.#output.reject({ ...row, problem: AMBIGUOUS_TOTAL });
  }
}
