import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Project, ProjectRecord } from '@/domain/project';
import { queryClient } from '@/lib/queryClient';
import { listProjects, openProject, watchProjects } from '@/services/projects';

const listQuery = queryOptions({
    queryKey: ['projects'],
    queryFn: listProjects,
    gcTime: Infinity,
    structuralSharing: false,
});

// Each saved change goes straight into the cache, so nothing is read back from the database.
watchProjects((id, record) => {
    if (record) queryClient.setQueryData(['project', id], record);
    else void queryClient.resetQueries({ queryKey: ['project', id] });
    queryClient.setQueryData(listQuery.queryKey, (projects) => {
        const others = projects?.filter((project) => project.id !== id);
        return others && record ? [record.project, ...others] : others;
    });
});

/** Newest first. While another screen covers the list, changes do not redraw it. */
export function useProjectList(): UseQueryResult<Project[]> {
    return useQuery({ ...listQuery, subscribed: useIsFocused() });
}

export function useProject(id: string): UseQueryResult<ProjectRecord> {
    return useQuery({ queryKey: ['project', id], queryFn: () => openProject(id) });
}
