import { useState, type ReactNode } from 'react';

import { CaptionWarning } from '@/components/script/PostWarnings';
import { Field } from '@/components/ui/Field';
import { CAPTION_LIMITS } from '@/domain/caption';
import { useTranslation } from '@/hooks/useTranslation';

import type { EditorProps } from './EditorFrame';
import { SectionFrame } from './SectionFrame';

export function CaptionEditor({ projectId, script }: EditorProps): ReactNode {
    const { t } = useTranslation();
    const [caption, setCaption] = useState(script.caption);
    const { language, platform } = script.request;
    return (
        <SectionFrame projectId={projectId} script={script} kind="caption" draft={{ caption }}>
            <Field
                multiline
                hideLabel
                label={t('sections.caption')}
                language={language}
                value={caption}
                onChangeText={setCaption}
                counter={{ used: caption.length, limit: CAPTION_LIMITS[platform] }}
            />
            <CaptionWarning caption={caption} platform={platform} />
        </SectionFrame>
    );
}
