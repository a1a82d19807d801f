import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { useKeyTasks, useKeyTest } from '@/hooks/useKey';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { problemOf } from '@/services/problems';

export function SavedKey({ last4 }: { last4: string }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { remove } = useKeyTasks();
    const test = useKeyTest();
    return (
        <>
            <View
                accessible
                role="group"
                aria-label={t('settings.keyEnding', { last4 })}
                style={tw`min-h-11.5 flex-row items-center gap-2 rounded-xl bg-surface px-3`}>
                <Icon name="key-outline" size={20} />
                <Text language="en" style={tw`text-field`}>{`•••• •••• ${last4}`}</Text>
            </View>
            <View style={tw`flex-row gap-2`}>
                <Button
                    label={t('settings.testKey')}
                    busy={test.isPending}
                    disabled={test.isPending}
                    onPress={test.mutate}
                    style={tw`flex-1`}
                />
                <Button label={t('settings.removeKey')} onPress={remove.run} style={tw`flex-1`} />
            </View>
            {test.isSuccess && <Message tone="success">{t('settings.keyWorks')}</Message>}
            {test.isError && (
                <Message tone="error">
                    {t(`errors.${problemOf(test.error, 'provider-failed')}`)}
                </Message>
            )}
        </>
    );
}
