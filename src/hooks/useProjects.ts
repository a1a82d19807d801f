import {
    queryOptions,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Project, ProjectRecord } from '@/domain/project';
import { queryClient } from '@/lib/queryClient';
import { listProjects, openProject, watchProjects } from '@/services/projects';

import { useHeldWhileCovered } from './useHeldWhileCovered';

/** More than a screenful. These are shown while the rest are read. */
const FIRST_ROWS = 30;

const listQuery = queryOptions({
    queryKey: ['projects'],
    queryFn: async ({ queryKey }): Promise<Project[]> => {
        const newest = await listProjects(FIRST_ROWS);
        if (newest.length < FIRST_ROWS) return newest;
        queryClient.setQueryData(queryKey, newest);
        return listProjects();
    },
    gcTime: Infinity,
    structuralSharing: false,
});

function projectQuery(id: string): UseQueryOptions<ProjectRecord> {
    return { queryKey: ['project', id], queryFn: () => openProject(id) };
}

// Each saved change goes straight into the cache, so nothing is read back from the database.
watchProjects((id, record) => {
    const { queryKey } = projectQuery(id);
    if (record) queryClient.setQueryData(queryKey, record);
    else void queryClient.resetQueries({ queryKey });
    queryClient.setQueryData(listQuery.queryKey, (projects) => {
        const others = projects?.filter((project) => project.id !== id);
        return others && record ? [record.project, ...others] : others;
    });
});

/** Reads the list once `enabled`. True when its first rows are in, or could not be read. */
export function useProjectListRead(enabled: boolean): boolean {
    return useQuery({ ...listQuery, enabled }).isFetched;
}

export function prefetchProject(id: string): void {
    void queryClient.prefetchQuery(projectQuery(id));
}

/** Newest first. While another screen covers the list, changes do not redraw it. */
export function useProjectList(): Pick<UseQueryResult<Project[]>, 'data' | 'isError' | 'refetch'> {
    const focused = useIsFocused();
    const { data, isError, refetch } = useQuery({ ...listQuery, subscribed: focused });
    return { data: useHeldWhileCovered(data), isError, refetch };
}

export function useProject(id: string): UseQueryResult<ProjectRecord> {
    return useQuery(projectQuery(id));
}
