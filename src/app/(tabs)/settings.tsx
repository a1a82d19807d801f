import type { ReactNode } from 'react';

import { SettingsPage } from '@/components/settings/SettingsPage';

export default function SettingsRoute(): ReactNode {
    return <SettingsPage />;
}
