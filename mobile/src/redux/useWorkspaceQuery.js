import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorKind } from '../services/http.js';
import { selectCurrentWorkspaceId } from './session/selectors.js';
import { syncWorkspaces } from './session/workspaceThunks.js';
import { getSnapshotKey } from './snapshots/snapshotKeys.js';
import { selectSnapshot } from './snapshots/snapshotsSlice.js';
import { useOfflineRetry } from './useOfflineRetry.js';

const useQueryArgs = (args) => ({ ...args, workspaceId: useSelector(selectCurrentWorkspaceId) });

function useQueryResult(endpoint, queryArgs, { error, isFetching, refetch }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const snapshotKey = getSnapshotKey(endpoint.name, queryArgs);
  const snapshot = useSelector((state) => selectSnapshot(state, snapshotKey));
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    dispatch(syncWorkspaces());
    await refetch();
    setIsRefreshing(false);
  }, [dispatch, refetch]);

  // A screen stays mounted without focus, where its figures or its error would fall behind those of other screens.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  const isOffline = error?.kind === 'offline';
  useOfflineRetry(isOffline, refetch);

  const isLoading = !snapshot && (!error || isRefreshing || (isFetching && !isOffline));
  const errorKind = error && !isLoading ? getErrorKind(error) : null;
  return { data: snapshot?.data, fetchedAt: snapshot?.fetchedAt, isLoading, isRefreshing, errorKind, refresh };
}

/**
 * Runs `endpoint` with `{ ...args, workspaceId }`, and again whenever the screen regains focus. `data` is the last known
 * reply, from `fetchedAt` (epoch milliseconds), and remains after any error except `notFound`. `errorKind` is null,
 * `offline`, `server` or `notFound`. `isRefreshing` is true only during a call of `refresh`.
 */
export function useWorkspaceQuery(endpoint, args) {
  const queryArgs = useQueryArgs(args);
  return useQueryResult(endpoint, queryArgs, endpoint.useQuery(queryArgs));
}

/** Like `useWorkspaceQuery`, for an infinite query: `data` is `{ pages, pageParams }`. */
export function useWorkspaceInfiniteQuery(endpoint, args) {
  const queryArgs = useQueryArgs(args);
  const query = endpoint.useInfiniteQuery(queryArgs);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  return { ...useQueryResult(endpoint, queryArgs, query), hasNextPage, isFetchingNextPage, fetchNextPage };
}
