import type { ReactNode } from 'react';

import { ChangeOptionsPage } from '@/components/newScript/ChangeOptionsPage';
import { RoutedProject } from '@/components/script/RoutedProject';

export default function OptionsRoute(): ReactNode {
    return (
        <RoutedProject>{({ project }) => <ChangeOptionsPage project={project} />}</RoutedProject>
    );
}
