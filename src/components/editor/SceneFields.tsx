import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SpeechMeter } from '@/components/pacing/SpeechMeter';
import { Timecode } from '@/components/pacing/Timecode';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { sceneFit } from '@/domain/fit';
import { parseSeconds } from '@/domain/pacing';
import type { Scene, Script } from '@/domain/script';
import type { ItemActions } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ItemControls, type ItemPlace } from './ItemControls';
import { SecondsStepper } from './SecondsStepper';

export interface SceneDraft extends Scene {
    /** What the seconds field holds. `seconds` follows it whenever it can be read. */
    typedSeconds: string;
}

interface SceneFieldsProps extends ItemPlace, Pick<Script, 'shots' | 'blanks' | 'request'> {
    scene: SceneDraft;
    start: number;
    autoFocus: boolean;
    actions: ItemActions<SceneDraft>;
}

export const SceneFields = memo(function SceneFields({
    scene,
    start,
    autoFocus,
    actions,
    number,
    isFirst,
    isLast,
    ...spoken
}: SceneFieldsProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { id } = scene;
    const { language } = spoken.request;
    const name = t('script.scene', { number });
    const read = parseSeconds(scene.typedSeconds);

    function changeSeconds(typedSeconds: string): void {
        const seconds = parseSeconds(typedSeconds);
        actions.patch(
            id,
            typeof seconds === 'number' ? { typedSeconds, seconds } : { typedSeconds },
        );
    }

    return (
        <Card role="group" aria-label={name} style={tw`p-3`}>
            <View style={tw`flex-row items-center gap-2`}>
                <Text style={tw`bold min-w-4 text-center`}>{number}</Text>
                <Field
                    inset
                    multiline
                    submitBehavior="blurAndSubmit"
                    autoFocus={autoFocus}
                    label={t('editor.heading')}
                    language={language}
                    value={scene.heading}
                    onChangeText={(heading) => actions.patch(id, { heading })}
                    style={tw`flex-1`}
                />
            </View>
            <Field
                inset
                multiline
                label={t('editor.summary')}
                language={language}
                value={scene.summary}
                onChangeText={(summary) => actions.patch(id, { summary })}
            />
            <View style={tw`flex-row flex-wrap items-center`}>
                <SecondsStepper
                    seconds={scene.seconds}
                    typed={scene.typedSeconds}
                    invalid={typeof read === 'string'}
                    onChange={changeSeconds}
                />
                <ItemControls
                    id={id}
                    item={name}
                    isFirst={isFirst}
                    isLast={isLast}
                    actions={actions}
                />
            </View>
            {typeof read === 'string' && <Message tone="error">{t(`errors.${read}`)}</Message>}
            <SpeechMeter fit={sceneFit(scene, spoken)}>
                <Timecode span={{ start, end: start + scene.seconds }} />
            </SpeechMeter>
        </Card>
    );
});
