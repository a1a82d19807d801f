import type { ReactNode } from 'react';

import { NotFound } from '@/components/shell/NotFound';

export default function NotFoundRoute(): ReactNode {
    return <NotFound problem="page-missing" />;
}
