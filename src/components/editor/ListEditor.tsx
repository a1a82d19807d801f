import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { tidyList } from '@/domain/editing';
import type { ListItem } from '@/domain/script';
import { useItems } from '@/hooks/useItems';
import { useTranslation } from '@/hooks/useTranslation';

import type { EditorProps } from './EditorFrame';
import { placeAt } from './ItemControls';
import { SectionFrame } from './SectionFrame';
import { TextRow } from './TextRow';

interface ListEditorProps extends EditorProps {
    kind: 'props' | 'locations' | 'checklist';
}

export function ListEditor({ projectId, script, kind }: ListEditorProps): ReactNode {
    const { t } = useTranslation();
    const { items, actions, add, addedId } = useItems<ListItem>(script[kind]);

    function emptyItem(id: string): ListItem {
        return { id, text: '', done: false, ...(kind === 'locations' && { sceneIds: [] }) };
    }

    return (
        <SectionFrame
            projectId={projectId}
            script={script}
            kind={kind}
            draft={{ [kind]: tidyList(items, script[kind]) }}>
            {items.map((item, position) => (
                <TextRow
                    key={item.id}
                    multiline
                    item={item}
                    actions={actions}
                    language={script.request.language}
                    autoFocus={item.id === addedId}
                    {...placeAt(position, items.length)}
                />
            ))}
            <Button icon="add" label={t('editor.addItem')} onPress={() => add(emptyItem)} />
        </SectionFrame>
    );
}
