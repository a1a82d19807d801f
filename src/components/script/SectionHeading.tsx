import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { sectionText } from '@/document';
import type { Engine } from '@/domain/options';
import type { SectionState } from '@/domain/project';
import type { Script, SectionKind } from '@/domain/script';
import { useAiIsWriting } from '@/hooks/useAi';
import { useCopy } from '@/hooks/useCopy';
import { useRegenerate } from '@/hooks/useRegenerate';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { cancelRequests } from '@/services/runningRequests';

interface SectionHeadingProps {
    projectId: string;
    engine: Engine;
    kind: SectionKind;
    script: Script;
    state: SectionState;
}

export function SectionHeading({
    projectId,
    engine,
    kind,
    script,
    state,
}: SectionHeadingProps): ReactNode {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const copy = useCopy();
    const regenerate = useRegenerate(projectId, kind, engine);
    const writing = useAiIsWriting(projectId, kind);
    const section = t(`sections.${kind}`);

    return (
        <>
            <View style={tw`pull-end flex-row items-center`}>
                <Text role="heading" aria-level={2} style={tw`bold flex-1 text-heading`}>
                    {section}
                </Text>
                <IconButton
                    icon="create-outline"
                    label={t('script.edit', { section })}
                    onPress={() => router.navigate(`/script/${projectId}/edit/${kind}`)}
                />
                <IconButton
                    icon="refresh-outline"
                    color={state.stale ? 'caution' : 'ink'}
                    label={t('script.regenerate', { section })}
                    disabled={writing}
                    onPress={() => regenerate(state.edited)}
                />
                <IconButton
                    icon="copy-outline"
                    label={t('script.copy', { section })}
                    onPress={() => copy(sectionText(kind, script, t))}
                />
            </View>
            {writing && (
                <View style={tw`flex-row items-center gap-2 pb-2`}>
                    <ActivityIndicator aria-hidden color={colors.accent} />
                    <Text role="status" style={tw`flex-1 text-muted`}>
                        {t('script.rewriting')}
                    </Text>
                    <Button
                        label={t('actions.cancel')}
                        onPress={() => cancelRequests(projectId, kind)}
                    />
                </View>
            )}
            {state.stale && !writing && (
                <View style={tw`pb-2`}>
                    <Message tone="warning">
                        {t(kind === 'shots' ? 'script.forOldScenes' : 'script.forOldShots')}
                    </Message>
                </View>
            )}
        </>
    );
}
