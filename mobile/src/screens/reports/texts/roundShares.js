/**
 * Returns the `contributionPct` of `rows` as integers that total 100: as signed values on the `change` basis, and as
 * magnitudes on the `movement` basis. The summary quotes each driver's own rounding, so the remainder row absorbs the
 * difference, unless that would change its sign; then the smallest rows that can round the other way do.
 */
export function roundShares(rows, shareBasis) {
  const shares = rows.map((row) => {
    const exact = shareBasis === 'movement' ? Math.abs(row.contributionPct) : row.contributionPct;
    return { kind: row.kind, exact, rounded: Math.sign(exact) * Math.round(Math.abs(exact)) };
  });
  const sumField = (field) => shares.reduce((sum, share) => sum + share[field], 0);
  const difference = Math.round(sumField('exact')) - sumField('rounded');
  const remainder = shares.find(({ kind }) => kind === 'remainder');

  if (remainder && (remainder.rounded + difference) * remainder.exact > 0) {
    remainder.rounded += difference;
  } else {
    const adjustableShares = shares
      .filter(({ exact, rounded }) => (exact - rounded) * difference > 0)
      .sort((first, second) => Math.abs(first.exact) - Math.abs(second.exact));
    for (const share of adjustableShares.slice(0, Math.abs(difference))) share.rounded += Math.sign(difference);
  }
  // Adding 0 converts negative zero to zero.
  return shares.map(({ rounded }) => rounded + 0);
}
