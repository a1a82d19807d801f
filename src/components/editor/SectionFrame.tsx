import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';

import { hasOverlongText } from '@/domain/editing';
import { withEdit } from '@/domain/savedScript';
import type { SectionKind, Sections } from '@/domain/script';
import { useTranslation } from '@/hooks/useTranslation';

import { EditorFrame, type EditorFrameProps, type EditorProps } from './EditorFrame';

interface SectionFrameProps extends EditorProps, Pick<EditorFrameProps, 'pinned' | 'children'> {
    kind: SectionKind;
    /** What Save would write. */
    draft: Partial<Sections>;
    /** Something was typed that could not be read into `draft`. */
    unreadable?: boolean;
    onSaveAttempt?: () => void;
}

export function SectionFrame({
    kind,
    script,
    draft,
    unreadable = false,
    onSaveAttempt,
    ...frame
}: SectionFrameProps): ReactNode {
    const { t } = useTranslation();
    return (
        <EditorFrame
            title={t(`sections.${kind}`)}
            unsaved={unreadable || !isEqual({ ...script, ...draft }, script)}
            isValid={() => {
                onSaveAttempt?.();
                return !unreadable && !hasOverlongText(draft[kind]);
            }}
            apply={(saved) => withEdit(saved, kind, draft)}
            {...frame}
        />
    );
}
