import { useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LongList, type ListHandle } from '@/components/ui/LongList';
import type { Project } from '@/domain/project';
import { searchProjects, searchText } from '@/domain/search';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { SwipeableProject } from './SwipeableProject';

export function ProjectList({ projects }: { projects: Project[] }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const actions = useProjectActions();
    const list = useRef<ListHandle>(null);
    const [query, setQuery] = useState('');
    const matches = searchProjects(projects, query);

    function search(typed: string): void {
        setQuery(typed);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }

    return (
        <>
            <Field
                hideLabel
                role="searchbox"
                label={t('projects.search')}
                placeholder={t('projects.search')}
                value={query}
                onChangeText={search}
                onFocus={() => projects.forEach(searchText)}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                leading={<Icon name="search" size={18} color="muted" />}
                trailing={
                    query !== '' && (
                        <IconButton
                            icon="close-circle"
                            color="muted"
                            label={t('projects.clearSearch')}
                            onPress={() => search('')}
                            style={tw`pull-end`}
                        />
                    )
                }
                style={tw`px-4 pb-1`}
            />
            {matches.length === 0 ? (
                <EmptyState
                    icon="search-outline"
                    title={t('projects.noMatchesTitle')}
                    hint={t('projects.noMatchesHint')}>
                    <Button label={t('projects.showAll')} onPress={() => search('')} />
                </EmptyState>
            ) : (
                <LongList
                    ref={(handle) => {
                        list.current = handle;
                    }}
                    data={matches}
                    renderItem={({ item }) => <SwipeableProject project={item} actions={actions} />}
                />
            )}
        </>
    );
}
