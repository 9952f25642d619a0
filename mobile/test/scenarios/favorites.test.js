import { listScenarios } from '../../src/redux/endpoints/scenarios.js';
import { selectIsFavorite, setFavorite } from '../../src/redux/favoritesSlice.js';
import { flushTasks, holdReplies, launchSignedInStore } from '../support/testStore.js';

async function launchWithScenario() {
  const { api, dispatch, getState, getSession } = await launchSignedInStore();
  const [scenario] = api.state.scenarios;
  const fetchList = () =>
    dispatch(listScenarios.initiate({ workspaceId: getSession().workspaceId }, { forceRefetch: true }));
  await fetchList();
  return {
    api,
    fetchList,
    tapStar: (isFavorite) => dispatch(setFavorite(scenario.id, isFavorite)),
    getStars: () => ({ app: selectIsFavorite(getState(), scenario.id), server: scenario.isFavorite }),
  };
}

test.each([1, 2, 3, 4, 5])('%d taps during one request end in the last tapped state', async (tapCount) => {
  const { api, tapStar, getStars } = await launchWithScenario();
  const releaseReplies = holdReplies(api, 'PUT /favorites/:id');
  for (let index = 0; index < tapCount; index += 1) tapStar(!getStars().app);
  await releaseReplies();
  const expected = tapCount % 2 === 1;
  expect(getStars()).toEqual({ app: expected, server: expected });
});

test('a list reply that was read before a tap does not undo the star', async () => {
  const { api, fetchList, tapStar, getStars } = await launchWithScenario();
  const releaseReplies = holdReplies(api, 'GET /scenarios');
  fetchList();
  await flushTasks();
  tapStar(true);
  await flushTasks();
  await releaseReplies();
  expect(getStars()).toEqual({ app: true, server: true });
});
