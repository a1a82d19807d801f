import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { withTick } from '@/domain/savedScript';
import type { ListItem } from '@/domain/script';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { updateScript } from '@/services/projects';

import { ScriptText } from './ScriptText';

function ChecklistItem({ projectId, item }: { projectId: string; item: ListItem }): ReactNode {
    const { tw } = useTheme();
    const toggle = useTask(() => {
        // Not every device can vibrate, and the tick does not depend on it.
        selectionAsync().catch(() => {});
        return updateScript(projectId, (saved) => withTick(saved, item.id, !item.done));
    });
    return (
        <Touchable
            role="checkbox"
            aria-checked={item.done}
            onPress={toggle.run}
            style={tw`min-h-11 flex-row items-center gap-2.5 py-1.5`}>
            <Icon
                name={item.done ? 'checkbox' : 'square-outline'}
                color={item.done ? 'ink' : 'muted'}
            />
            <ScriptText style={[tw`flex-1`, item.done && tw`text-muted line-through`]}>
                {item.text}
            </ScriptText>
        </Touchable>
    );
}

export function ChecklistCard({
    projectId,
    items,
}: {
    projectId: string;
    items: ListItem[];
}): ReactNode {
    const { tw } = useTheme();
    return (
        <Card style={tw`gap-0 py-1.5`}>
            {items.map((item) => (
                <ChecklistItem key={item.id} projectId={projectId} item={item} />
            ))}
        </Card>
    );
}
