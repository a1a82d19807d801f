import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Language } from '@/domain/languages';
import type { Scene, Shot } from '@/domain/script';
import type { ItemActions } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ItemControls, type ItemPlace } from './ItemControls';
import { FramingSelect, Select } from './Select';

interface ShotFieldsProps extends ItemPlace {
    shot: Shot;
    scenes: Scene[];
    language: Language;
    autoFocus: boolean;
    actions: ItemActions<Shot>;
}

export const ShotFields = memo(function ShotFields({
    shot,
    scenes,
    language,
    autoFocus,
    actions,
    number,
    isFirst,
    isLast,
}: ShotFieldsProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { id, sceneId } = shot;
    const name = t('editor.shot', { number });
    const sceneNumber = scenes.findIndex((scene) => scene.id === sceneId) + 1;

    return (
        <Card role="group" aria-label={name} style={tw`p-3`}>
            <View style={tw`flex-row flex-wrap items-center gap-2`}>
                <Text style={tw`bold min-w-4 text-center`}>{number}</Text>
                <FramingSelect
                    selected={shot.framing}
                    onSelect={(framing) => actions.patch(id, { framing })}
                />
            </View>
            <Field
                inset
                multiline
                autoFocus={autoFocus}
                label={t('document.action')}
                language={language}
                value={shot.action}
                onChangeText={(action) => actions.patch(id, { action })}
            />
            <Field
                inset
                multiline
                label={t('document.line')}
                language={language}
                value={shot.line}
                onChangeText={(line) => actions.patch(id, { line })}
            />
            <View style={tw`flex-row flex-wrap items-center`}>
                <Select
                    label={t('editor.moveToScene')}
                    value={t('script.scene', { number: sceneNumber })}
                    choices={scenes.map((scene, position) => ({
                        value: scene.id,
                        label: t('script.scene', { number: position + 1 }),
                        hint: scene.heading || undefined,
                    }))}
                    selected={sceneId}
                    onSelect={(chosen) => actions.patch(id, { sceneId: chosen })}
                />
                <ItemControls
                    id={id}
                    item={name}
                    isFirst={isFirst}
                    isLast={isLast}
                    actions={actions}
                />
            </View>
        </Card>
    );
});
