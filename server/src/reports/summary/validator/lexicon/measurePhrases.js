const ORDERS = '{orders|ones|baskets|purchases}';
const DAY = '{trading|business|selling|working}';

/** Metrics and directions. A direction's form is `noun`, `adjective`, `effect` (a transitive verb) or undefined. */
export const MEASURE_PHRASES = {
  'metric:sales': 'sales, revenue, revenues, turnover, takings, sales revenue, sold, selling',
  'metric:marginPct': '{profit|gross|} {margin|margins}, margin {percentage|rate}',
  'metric:orders': 'orders, order {count|counts|volume|volumes|numbers}, {number|count|volume} of orders',
  'metric:aov': `aov, {average|} {order|basket} {value|values|size|sizes}, average {order|basket|spend}, {average|} {spend|value} per order,
    {average|} {size|value} of {an|each|the|} {order|orders}, their size`,
  'metric:aov preposition:at': '{orders|each order} averaged',
  'direction:up:adjective metric:aov': `{larger|bigger|higher value} ${ORDERS}`,
  'direction:down:adjective metric:aov': `{smaller|lower value} ${ORDERS}`,
  'direction:up:adjective metric:orders': 'more of them',
  'direction:down:adjective metric:orders': 'fewer of them',
  'metric:aov direction:up': '{orders|they} {were|being|got|getting|grew|became} {larger|bigger}',
  'metric:aov direction:down': '{orders|they} {were|being|got|getting|became} smaller',
  'metric:tradingDays': `{number of|} ${DAY} {day|days}, days of trading`,
  'metric:salesPerDay': `{average|} {sales|revenue|} per {${DAY}|} day {|basis|sales}, {average|} daily {sales|revenue|average}`,
  'metric:salesShare': '{share|proportion|portion} of {total|overall|} {sales|revenue}, {sales|revenue} share',
  'metric:orderShare': '{share|proportion|portion} of {total|overall|} orders, order share',
  'metric:mix': '{sales|} mix',
  'metric:rate': `{margin|margins} {within|inside|in} {the|each|individual|} {segment|segments}, {within|in|individual|} segment {level|} {margin|margins},
    segments own margins, {underlying|like for like} margins`,
  'metric:order': '{single|one|a single|individual|one single|} {large|big|} {order|purchase|sale|deal}',
  'metric:order qualifier:refund': '{single|one|a single|individual|one single|} {large|big|} refund',
  average: 'on average',
  'metric:profit': 'profit',
  'metric:loss': 'loss',
  'direction:up': `rose, rise, risen, rising, grew, grow, grown, growing, climbed, climbing, increased, increasing, gained, gaining, improved, improving,
    advanced, expanded, expanding, widened, strengthened, jumped, jumping, picked up, up, upward, upwards, ahead, firmed`,
  'direction:down': `fell, fallen, falling, dropped, dropping, declined, declining, decreased, decreasing, slipped, slipping, slid, sliding, dipped, dipping,
    eased, easing, shrank, shrunk, shrinking, contracted, narrowed, narrowing, weakened, softened, sank, sinking, retreated, lost, losing, shed, shedding, down, downward, off, away`,
  'direction:up preposition:baseline': 'ahead of',
  'direction:down preposition:baseline': 'below, short of, less than',
  'direction:up topic:large': 'surged, surging, soared, soaring, leapt, leaped, shot up, spiked',
  'direction:down topic:large': 'plunged, plunging, plummeted, tumbled, tumbling, slumped, collapsed, collapsing',
  'direction:up:noun': 'rise, increase, growth, gain, improvement, jump, climb, uplift, upturn, uptick, lift, boost',
  'direction:down:noun': 'fall, drop, decline, decrease, dip, reduction, slide, shortfall, downturn, drag, contraction',
  'direction:up:adjective': 'higher, stronger, better, more, greater, larger, bigger, extra, wider',
  'direction:down:adjective': 'lower, weaker, fewer, smaller, thinner, softer, less, narrower, slimmer',
  'direction:up:effect':
    'lifted, lifting, raised, raising, boosted, boosting, add, adds, added, adding, contributed, contributing, {added|adding|gave|won|clawed|put} back, recovered',
  'direction:down:effect': `lowered, lowering, reduced, reducing, cut, cutting, trimmed, trimming, shaved, shaving, cost, costing, subtracted,
    subtracting, removed, erased, {weighed|weighing} on`,
  'direction:flat': `flat, unchanged, steady, stable, constant, held, holding, stayed, stays, staying, remained, remains, remaining, same, {was|were|stayed|remained|held|been} level, static`,
  'direction:flat preposition:baseline':
    '{was|were|stayed|remained|held|} level with, {the|} same as, in line with, on {a|} par with, matching, matched',
  'direction:flat preposition:at': '{stayed|remained|stays|remains|staying|remaining} at',
  transitive:
    'took, taking, pushed, pushing, pulled, pulling, dragged, dragging, knocked, knocking, wiped, wiping, brought, bringing',
  move: 'move, moves, moved, moving, movement, movements, change, changes, changed, changing, swing, swings, swung, shift, shifts, shifted, shifting, budge',
  'topic:large':
    'sharp, sharply, steep, steeply, strong, strongly, substantial, substantially, markedly, considerably, solid',
  'topic:small':
    'slight, slightly, modest, modestly, marginally, a little, a touch, a bit, small, edged, edging, inched, ticked, nudged, crept',
  'qualifier:relative': 'in relative terms',
  'total metric:sales': 'company {sales|revenue}',
  'total metric:marginPct': 'company margin',
  total:
    'overall, total, in total, in all, company wide, companywide, blended, {for the business|for the company|} as a whole',
};
