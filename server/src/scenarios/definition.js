import { METRICS } from '@daymark/common/metrics';
import { z } from 'zod';
import { OperationError } from '../core/errors.js';
import { toMatchKey } from '../core/matchKey.js';
import { nameSchema } from '../core/validation.js';

export const WIDGET_TYPES = ['kpi', 'line', 'bar', 'table'];
const MAX_WIDGET_COUNT = 50;
const MAX_REPORTED_ISSUES = 20;

function describeUnknown(noun, input, choices) {
  const problem = input === undefined ? 'is required' : `unknown ${noun} ${JSON.stringify(input)}`;
  return `${problem}; ${choices.length > 0 ? `expected one of ${choices.join(', ')}` : `no ${noun} has been imported`}`;
}

const createChoiceSchema = (noun, choices) =>
  z.enum(choices, { error: (issue) => describeUnknown(noun, issue.input, choices) });

function createWidgetSchema(dimensionNames) {
  const nameByKey = new Map(dimensionNames.map((name) => [toMatchKey(name), name]));
  const dimensionSchema = z.string('must be a text').refine((name) => nameByKey.has(toMatchKey(name)), {
    error: (issue) => describeUnknown('dimension', issue.input, dimensionNames),
  });
  return z
    .strictObject({
      type: createChoiceSchema('type', WIDGET_TYPES),
      metric: createChoiceSchema('metric', METRICS),
      dimension: dimensionSchema.nullish(),
    })
    .transform(({ dimension, ...widget }) =>
      dimension ? { ...widget, dimension: nameByKey.get(toMatchKey(dimension)) } : widget,
    );
}

function checkUniqueNames({ groups }, refinement) {
  const seenKeys = new Set();
  function checkName(noun, name, path) {
    const key = `${noun}:${toMatchKey(name)}`;
    if (seenKeys.has(key)) refinement.addIssue({ path: [...path, 'name'], message: `duplicate ${noun} "${name}"` });
    seenKeys.add(key);
  }
  groups.forEach((group, groupIndex) => {
    checkName('group', group.name, ['groups', groupIndex]);
    group.scenarios.forEach(({ name }, index) =>
      checkName('scenario', name, ['groups', groupIndex, 'scenarios', index]),
    );
  });
}

/** Returns the validated scenario file, with each dimension spelled as in `dimensionNames`. */
export function parseDefinition(definition, dimensionNames) {
  const widgetsSchema = z
    .array(createWidgetSchema(dimensionNames))
    .min(1, 'must have at least one widget')
    .max(MAX_WIDGET_COUNT, `must have at most ${MAX_WIDGET_COUNT} widgets`);
  const scenariosSchema = z.array(z.strictObject({ name: nameSchema, widgets: widgetsSchema }));
  const result = z
    .strictObject({ groups: z.array(z.strictObject({ name: nameSchema, scenarios: scenariosSchema })) })
    .superRefine(checkUniqueNames)
    .safeParse(definition);
  if (result.success) return result.data;

  const { issues } = result.error;
  const lines = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${z.core.toDotPath(issue.path) || '(top level)'}: ${issue.message}`);
  if (issues.length > lines.length) lines.push(`and ${issues.length - lines.length} more`);
  throw new OperationError('invalid_scenario_file', ['Invalid scenario file:', ...lines].join('\n  '));
}
