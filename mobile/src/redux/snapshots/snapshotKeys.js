import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

export const getSnapshotScope = (userId, workspaceId) => `${userId}/${workspaceId}`;

export const getSnapshotKey = (endpointName, queryArgs) => defaultSerializeQueryArgs({ endpointName, queryArgs });
