import type { ReactNode } from 'react';

import { BlanksEditor } from '@/components/editor/BlanksEditor';
import { RoutedProject } from '@/components/script/RoutedProject';
import { NotFound } from '@/components/shell/NotFound';

export default function BlanksRoute(): ReactNode {
    return (
        <RoutedProject>
            {({ project, saved }) =>
                saved ? (
                    <BlanksEditor projectId={project.id} script={saved.script} />
                ) : (
                    <NotFound problem="page-missing" />
                )
            }
        </RoutedProject>
    );
}
