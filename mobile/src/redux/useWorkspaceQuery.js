import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCurrentWorkspaceId } from './session/selectors.js';
import { syncWorkspaces } from './session/workspaceThunks.js';
import { getSnapshotKey } from './snapshots/snapshotKeys.js';
import { selectSnapshot } from './snapshots/snapshotsSlice.js';

const OFFLINE_RETRY_INTERVAL_MS = 15_000;

export const getErrorKind = ({ kind }) => (kind === 'offline' || kind === 'notFound' ? kind : 'server');

function useQueryArgs(args) {
  const workspaceId = useSelector(selectCurrentWorkspaceId);
  return workspaceId && args !== skipToken ? { ...args, workspaceId } : skipToken;
}

function useQueryResult(endpoint, queryArgs, { error, isFetching, refetch }) {
  const dispatch = useDispatch();
  const isSkipped = queryArgs === skipToken;
  const snapshotKey = isSkipped ? null : getSnapshotKey(endpoint.name, queryArgs);
  const snapshot = useSelector((state) => selectSnapshot(state, snapshotKey));
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (isSkipped) return;
    setIsRefreshing(true);
    dispatch(syncWorkspaces());
    await refetch();
    setIsRefreshing(false);
  }, [dispatch, isSkipped, refetch]);

  // The end of a weak signal or of a server outage causes no connectivity event.
  const isOffline = error?.kind === 'offline';
  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => refetch(), OFFLINE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, refetch]);

  const isLoading = !isSkipped && !snapshot && (!error || isRefreshing || (isFetching && !isOffline));
  const errorKind = error && !isLoading ? getErrorKind(error) : null;
  return { data: snapshot?.data, fetchedAt: snapshot?.fetchedAt, isLoading, isRefreshing, errorKind, refresh };
}

/**
 * Runs `endpoint` with `{ ...args, workspaceId }`, or skips it if `args` is `skipToken`. `data` is the last known reply,
 * from `fetchedAt` (epoch milliseconds), and remains after any error except `notFound`. `errorKind` is null, `offline`,
 * `server` or `notFound`. `isRefreshing` is true only during a call of `refresh`.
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
