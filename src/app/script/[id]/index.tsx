import type { ReactNode } from 'react';

import { RoutedProject } from '@/components/script/RoutedProject';
import { ScriptPage } from '@/components/script/ScriptPage';
import { UnwrittenPage } from '@/components/script/UnwrittenPage';

export default function ScriptRoute(): ReactNode {
    return (
        <RoutedProject>
            {({ project, saved, failure, damaged }) =>
                saved ? (
                    <ScriptPage project={project} saved={saved} damaged={damaged} />
                ) : (
                    <UnwrittenPage project={project} failure={failure} />
                )
            }
        </RoutedProject>
    );
}
