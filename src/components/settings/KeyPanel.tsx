import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Message } from '@/components/ui/Message';
import { addressOf } from '@/domain/aiProviders';
import { aiTargetOf, type Settings } from '@/domain/settings';
import { useKeyState } from '@/hooks/useKey';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { KEY_STORE_PERSISTS } from '@/services/keyStore';

import { KeyForm } from './KeyForm';
import { SavedKey } from './SavedKey';

export function KeyPanel({ settings }: { settings: Settings }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const state = useKeyState();
    return (
        <View style={tw`gap-2 px-4 pt-3`}>
            {state === 'saved' ? (
                // A test's result is about one model, so it goes when the model changes.
                <SavedKey key={settings.aiModel} last4={settings.keyLast4 ?? ''} />
            ) : (
                <KeyForm hasAddress={addressOf(aiTargetOf(settings)) !== null} />
            )}
            {state === 'unreadable' && (
                <Message tone="warning">{t('settings.keyUnreadable')}</Message>
            )}
            {!KEY_STORE_PERSISTS && <Message tone="info">{t('settings.keyInMemory')}</Message>}
        </View>
    );
}
