/** Returns the items of the scenario list: a header per group, then its rows unless it is in `collapsedGroupIds`. */
export function buildListItems(scenarios, collapsedGroupIds) {
  const scenariosByGroupId = new Map();
  for (const scenario of scenarios) {
    if (!scenariosByGroupId.has(scenario.group.id)) scenariosByGroupId.set(scenario.group.id, []);
    scenariosByGroupId.get(scenario.group.id).push(scenario);
  }
  return [...scenariosByGroupId].flatMap(([groupId, members]) => {
    const isExpanded = !collapsedGroupIds.includes(groupId);
    const rows = (isExpanded ? members : []).map((scenario, index) => ({
      key: scenario.id,
      scenario,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
    return [{ key: groupId, group: members[0].group, scenarioCount: members.length, isExpanded }, ...rows];
  });
}
