const USUAL = '{normal|usual|typical|ordinary}';

/** Causes, scopes and assessments. A `qualifier` is a topic that a rewording must also keep. */
export const FINDING_PHRASES = {
  'cause:forward': `{account|accounts|accounted|accounting} for, explain, explains, explained, explaining, {clearly|} drove, drive, drives, driving, caused, causing, led to,
    {made|makes|making} up, responsible for, responsible, behind, represented, represents, representing, supplied, provided, produced`,
  'cause:backward': `because, because of, {due|owing|thanks|attributable} to, {is|was|comes|came} down to, through, on the back of, as a result of, {the|a} result of, reflecting, reflects, reflected,
    {driven|caused|explained|led|fueled|fuelled|powered|accounted for|delivered|generated|produced} by, {came|comes|coming|come|stemmed|stems|resulted} from, {can be|} {traced|attributed} to, traces {back|} to`,
  'cause:noun': '{clear|} {driver|drivers}, cause, reason, factor, source, contributor, driven, why',
  'scope:rest':
    '{the|} {rest|remainder} of the {business|company}, the rest, everything else, elsewhere {|in the business}, {other|remaining} segments, other parts of the business',
  'scope:remaining': `{without|excluding|apart from|aside from|but for|except for|minus|absent} {it|which|{that|this|the} {one|single|} {order|day|sale}}, otherwise,
    {leave|leaving|take|taking|strip|stripping|set|setting} {it|{that|this} {order|day}} {out|aside}, {other|remaining} days, {the|} rest of the {week|period|month}`,
  'scope:remaining:conditional': 'would',
  'scope:segment topic:day': '{single|one|that} day, day, days',
  exclusion:
    'outside, outside of, excluding, except, except for, other than, apart from, aside from, not counting, leaving out',
  'topic:segment':
    '{single|one|individual|particular|specific|} {segment|area|part of the business}, per segment, segments, areas, parts of the business',
  'topic:single': 'single',
  standout:
    '{stood|stand|stands|standing} {out|apart} {|from the rest|from the others}, standout, dominating, dominated, dominant, concentrated, {confined|limited} to, leading',
  'topic:broad':
    'broad, broad based, on a broad basis, broadly {|based|spread}, widespread, {spread|} widely {|spread}, {spread|} across {|the board|the business|the company}',
  'qualifier:most':
    'most, mostly, mainly, main, largely, primarily, primary, chiefly, chief, principally, predominantly, bulk, majority, for the most part, in large part, more or less',
  'qualifier:most cause:backward': '{mostly|mainly|largely|chiefly|primarily} down to',
  'qualifier:most qualifier:offset': '{nearly|almost|roughly|broadly} {offset|canceled out|cancelled out|balanced out}',
  'topic:whole': 'whole, entire, entirely, wholly, solely, purely, completely, fully, full, all, complete, exclusively',
  'topic:whole cause:backward': '{entirely|wholly|solely|purely|all} down to',
  'qualifier:partial': 'part, partly, partial, partially, incomplete, some of, portion',
  'qualifier:exceeding': `{more|larger|bigger|greater} than, above, beyond, exceed, exceeds, exceeded, exceeding, topped, topping, surpassed, outweighed,
    {at least|just|} as {large|big|great|much} {|as|or larger|or bigger|or more}, at least {this|that} {large|big|size|much}, {this|that} {large|big|size} or {larger|bigger},
    {matched|equaled|equalled} or {exceeded|beat|topped|surpassed}`,
  maximum: 'largest, biggest, greatest, maximum, at most, peaked, topped out',
  'qualifier:usual': `${USUAL}, normally, usually, typically, common, routine, in line with {the|} ${USUAL}`,
  'qualifier:unusual':
    '{unusual|unusually} {|large|big}, abnormal, abnormally, atypical, uncommon, rare, rarely, exceptional, exceptionally, out of the ordinary',
  'topic:range': 'variation, variability, range, fluctuation, fluctuations, bounds, limits, ups and downs, noise',
  'qualifier:returned': `{return|returned|returning|back|back down|back up|reverted|settled back|settling back} {to|at} {a|their|its|} {more|} ${USUAL}, normalized, normalised`,
  'qualifier:high': 'high, elevated',
  'qualifier:low': 'low',
  'qualifier:unusual qualifier:high': '{unusually|exceptionally} strong',
  'qualifier:unusual qualifier:low': '{unusually|exceptionally} weak',
  'qualifier:againstTrend': `{against|bucked|bucking|counter to|contrary to|defied|defying|despite} the {overall|general|wider|broader|} {trend|tide|grain|direction},
    the {other|opposite} {way|direction}`,
  'qualifier:offset': `{offset|offsets|offsetting|cancel|canceled|cancelled|canceling|cancelling|balanced|balancing|netted|evened} {each other|one another|} {out|}`,
  'topic:opposite': `{opposite|opposing|different} {|directions}, gains and {losses|declines}, rises and {falls|drops}, increases and {decreases|declines}`,
  'topic:data': 'data, information, records',
  'topic:coverage': 'cover, covers, covered, covering, coverage, loaded',
  'topic:comparison':
    'comparison, comparisons, compared, comparable, compare {|it|this} {|with|to|against}, comparison can {|yet} be made',
  'qualifier:insufficient': 'too {little|thin|sparse|limited|scarce}, so little, insufficient',
  'topic:sufficient': 'enough, sufficient',
  question: `whether, if, what, which {segment|segments}, unclear, {hard to|impossible to|not possible to|to|cannot|can't} {tell|say|name|know|determine|identify|attribute|pin|judge|establish}`,
  'qualifier:holiday': '{either|} {a|} {holiday|holidays} or, or {a|} {holiday|holidays}',
  'qualifier:missing': 'missing, gap, gaps',
  'qualifier:noSales': 'zero sales',
  'qualifier:hedge':
    '{which|this|that|and} points to, pointing to, suggests, suggest, suggesting, indicates, indicate, indicating, likely, most likely, probably, possibly, perhaps, may, might, could, either',
  'qualifier:both': '{either|both} {period|periods}',
  'negation:plain qualifier:both': 'neither period',
};
