import { useState, type ReactNode } from 'react';

import { SpeechMeter } from '@/components/pacing/SpeechMeter';
import { Timecode } from '@/components/pacing/Timecode';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { hookFit } from '@/domain/fit';
import { HOOK_SPAN } from '@/domain/pacing';
import type { Hook } from '@/domain/script';
import { useTranslation } from '@/hooks/useTranslation';

import type { EditorProps } from './EditorFrame';
import { SectionFrame } from './SectionFrame';
import { FramingSelect } from './Select';

export function HookEditor({ projectId, script }: EditorProps): ReactNode {
    const { t } = useTranslation();
    const [hook, setHook] = useState(script.hook);
    const { language } = script.request;
    const patch = (change: Partial<Hook>): void =>
        setHook((current) => ({ ...current, ...change }));

    return (
        <SectionFrame projectId={projectId} script={script} kind="hook" draft={{ hook }}>
            <Card>
                <Field
                    inset
                    multiline
                    label={t('document.line')}
                    language={language}
                    value={hook.line}
                    onChangeText={(line) => patch({ line })}
                />
                <SpeechMeter fit={hookFit(hook.line, language, script.blanks)}>
                    <Timecode span={HOOK_SPAN} />
                </SpeechMeter>
            </Card>
            <Card>
                <FramingSelect selected={hook.framing} onSelect={(framing) => patch({ framing })} />
                <Field
                    inset
                    multiline
                    label={t('document.action')}
                    language={language}
                    value={hook.action}
                    onChangeText={(action) => patch({ action })}
                />
                <Field
                    inset
                    multiline
                    label={t('document.onScreen')}
                    language={language}
                    value={hook.overlay}
                    onChangeText={(overlay) => patch({ overlay })}
                />
            </Card>
        </SectionFrame>
    );
}
