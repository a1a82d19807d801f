import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { AS_TYPED, Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { cleanKey } from '@/domain/aiKeys';
import { hasOverlongText } from '@/domain/editing';
import { useKeyTasks } from '@/hooks/useKey';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export function KeyForm({ hasAddress }: { hasAddress: boolean }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { save } = useKeyTasks();
    const [typed, setTyped] = useState('');
    const [shown, setShown] = useState(false);
    const hasKey = cleanKey(typed) !== '';
    const canSave = hasKey && hasAddress && !hasOverlongText(typed);

    function submit(): void {
        if (canSave) save.run(typed);
    }

    return (
        <>
            <Field
                hideLabel
                label={t('settings.key')}
                placeholder={t('settings.keyPlaceholder')}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={submit}
                secureTextEntry={!shown}
                autoComplete="off"
                spellCheck={false}
                error={hasKey && !hasAddress ? t('settings.addressFirst') : null}
                leading={<Icon name="key-outline" size={20} />}
                trailing={
                    <IconButton
                        icon={shown ? 'eye-off-outline' : 'eye-outline'}
                        color="muted"
                        label={t(shown ? 'settings.hideKey' : 'settings.showKey')}
                        onPress={() => setShown(!shown)}
                        style={tw`pull-end`}
                    />
                }
                {...AS_TYPED}
            />
            <Button
                look={canSave ? 'solid' : 'soft'}
                label={t('settings.saveKey')}
                disabled={!canSave}
                onPress={submit}
            />
        </>
    );
}
