import type { ReactNode } from 'react';

import { NewScriptPage } from '@/components/newScript/NewScriptPage';

export default function NewScriptRoute(): ReactNode {
    return <NewScriptPage />;
}
