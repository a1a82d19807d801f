import type { ReactNode } from 'react';

import { ProjectsPage } from '@/components/projects/ProjectsPage';

export default function ProjectsRoute(): ReactNode {
    return <ProjectsPage />;
}
