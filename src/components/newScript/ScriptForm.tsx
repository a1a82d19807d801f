import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormScroll } from '@/components/ui/FormScroll';
import { ScreenTitle } from '@/components/ui/Headings';
import { PickerRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TEMPLATES } from '@/content/templates';
import { ideaProblem } from '@/domain/idea';
import type { TemplateId } from '@/domain/options';
import { SCENE_COUNTS } from '@/domain/pacing';
import { useAiObstacle, type AiObstacle } from '@/hooks/useAi';
import { useChoices } from '@/hooks/useChoices';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useWarmEngine } from '@/hooks/useWarmEngine';
import { openSettings } from '@/lib/navigation';
import { startScript } from '@/services/scriptWriter';
import type { ScriptOptions } from '@/stores/newScript';

import { IdeaField } from './IdeaField';

function templateOptions(templateId: TemplateId | null): Partial<ScriptOptions> {
    if (!templateId) return { templateId };
    const { defaultType, defaultStyle } = TEMPLATES[templateId];
    return { templateId, videoType: defaultType, style: defaultStyle };
}

function AiHint({ obstacle }: { obstacle: AiObstacle }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    if (obstacle === 'offline')
        return <Text style={tw`max-w-full text-note text-muted`}>{t('errors.offline')}</Text>;
    return (
        <Touchable onPress={openSettings} style={tw`min-h-11 max-w-full justify-center`}>
            <Text style={tw`text-note text-muted underline`}>{t('errors.no-key')}</Text>
        </Touchable>
    );
}

interface ScriptFormProps {
    options: ScriptOptions;
    onChange: (change: Partial<ScriptOptions>) => void;
    /** A failed project to reuse. */
    failedId?: string;
    onStarted: (projectId: string) => void;
}

export function ScriptForm({ options, onChange, failedId, onStarted }: ScriptFormProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const obstacle = useAiObstacle();
    const choices = useChoices(obstacle);
    const engine = obstacle ? 'instant' : options.engine;
    useWarmEngine(options);

    const generate = useTask(async () => {
        Keyboard.dismiss();
        const { id } = await startScript(options, engine, failedId);
        onStarted(id);
    });

    return (
        <>
            <FormScroll contentContainerStyle={tw`pb-2`}>
                <ScreenTitle>{t('newScript.title')}</ScreenTitle>
                <IdeaField idea={options.idea} language={options.language} onChange={onChange} />
                <ChipRow
                    label={t('newScript.template')}
                    choices={choices.templateId}
                    selected={options.templateId}
                    onSelect={(id) => onChange(templateOptions(id))}
                />
                <ChipRow
                    label={t('newScript.videoType')}
                    choices={choices.videoType}
                    selected={options.videoType}
                    onSelect={(videoType) => onChange({ videoType })}
                />
                <ChipRow
                    fill
                    label={t('document.length')}
                    choices={choices.lengthSec}
                    selected={options.lengthSec}
                    onSelect={(lengthSec) => onChange({ lengthSec })}
                />
                <Text style={tw`px-4 pt-1 text-note text-muted`}>
                    {t('newScript.shape', { count: SCENE_COUNTS[options.lengthSec] })}
                </Text>
                <ChipRow
                    label={t('document.platform')}
                    choices={choices.platform}
                    selected={options.platform}
                    onSelect={(platform) => onChange({ platform })}
                />
                <ChipRow
                    label={t('newScript.style')}
                    choices={choices.style}
                    selected={options.style}
                    onSelect={(style) => onChange({ style })}
                />
                <ChipRow
                    label={t('newScript.engine')}
                    choices={choices.engine}
                    selected={engine}
                    onSelect={(chosen) => onChange({ engine: chosen })}
                    note={obstacle && <AiHint obstacle={obstacle} />}
                />
                <PickerRow
                    icon="language-outline"
                    label={t('newScript.language')}
                    choices={choices.language}
                    selected={options.language}
                    onSelect={(language) => onChange({ language })}
                />
            </FormScroll>
            <Button
                large
                look="accent"
                label={t('newScript.generate')}
                disabled={ideaProblem(options.idea) !== null}
                busy={generate.busy}
                onPress={generate.run}
                style={tw`mx-4 mb-3 mt-2`}
            />
        </>
    );
}
