import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpeechMeter } from '@/components/pacing/SpeechMeter';
import { Timecode } from '@/components/pacing/Timecode';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { hookFit } from '@/domain/fit';
import type { Language } from '@/domain/languages';
import { HOOK_SECONDS, HOOK_SPAN } from '@/domain/pacing';
import type { Blank, Hook } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { FramingBadge } from './FramingBadge';
import { ScriptText } from './ScriptText';

interface HookCardProps {
    hook: Hook;
    language: Language;
    blanks: Blank[];
}

export function HookCard({ hook, language, blanks }: HookCardProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <Card style={tw`gap-1.5`}>
            <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
                <FramingBadge framing={hook.framing} />
                <Text style={tw`bold`}>{t('units.seconds', { seconds: HOOK_SECONDS })}</Text>
            </View>
            <ScriptText spoken style={tw`bold text-heading`}>
                {hook.line}
            </ScriptText>
            <ScriptText style={tw`text-note text-muted`}>{hook.action}</ScriptText>
            {hook.overlay.trim() !== '' && (
                <View style={tw`flex-row flex-wrap gap-x-2`}>
                    <Text style={tw`bold text-note text-muted`}>{t('document.onScreen')}</Text>
                    <ScriptText style={tw`max-w-full text-note`}>{hook.overlay}</ScriptText>
                </View>
            )}
            <SpeechMeter fit={hookFit(hook.line, language, blanks)}>
                <Timecode span={HOOK_SPAN} style={tw`bold text-accent-ink`} />
            </SpeechMeter>
        </Card>
    );
}
