import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SectionEditor } from '@/components/editor/SectionEditor';
import { RoutedProject } from '@/components/script/RoutedProject';
import { NotFound } from '@/components/shell/NotFound';
import { SECTION_KINDS } from '@/domain/script';

export default function EditRoute(): ReactNode {
    const params = useLocalSearchParams<{ kind: string }>();
    const kind = SECTION_KINDS.find((known) => known === params.kind);
    return (
        <RoutedProject>
            {({ project, saved }) =>
                saved && kind ? (
                    <SectionEditor projectId={project.id} kind={kind} script={saved.script} />
                ) : (
                    <NotFound problem="page-missing" />
                )
            }
        </RoutedProject>
    );
}
