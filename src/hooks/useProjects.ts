import {
    queryOptions,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Project, ProjectRecord } from '@/domain/project';
import { queryClient } from '@/lib/queryClient';
import { listProjects, openProject, watchProjects } from '@/services/projects';

const listQuery = queryOptions({
    queryKey: ['projects'],
    queryFn: listProjects,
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

export function prefetchProjectList(): void {
    void queryClient.prefetchQuery(listQuery);
}

export function prefetchProject(id: string): void {
    void queryClient.prefetchQuery(projectQuery(id));
}

/** Newest first. While another screen covers the list, changes do not redraw it. */
export function useProjectList(): Pick<UseQueryResult<Project[]>, 'data' | 'isError' | 'refetch'> {
    const focused = useIsFocused();
    const { data, isError, refetch } = useQuery({ ...listQuery, subscribed: focused });
    const [shown, setShown] = useState(data);
    if (focused && shown !== data) setShown(data);
    return { data: shown, isError, refetch };
}

export function useProject(id: string): UseQueryResult<ProjectRecord> {
    return useQuery(projectQuery(id));
}
