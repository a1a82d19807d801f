import type { ReactNode } from 'react';

import { AS_TYPED } from '@/components/ui/Field';
import { PickerRow, Row } from '@/components/ui/Row';
import { AI_PROVIDERS, cleanAddress, PROVIDER_PRESETS } from '@/domain/aiProviders';
import type { Settings } from '@/domain/settings';
import { labelled } from '@/hooks/useChoices';
import { saveSettings } from '@/hooks/useSettings';
import { useTask } from '@/hooks/useTask';
import { useTranslation } from '@/hooks/useTranslation';
import { askForText } from '@/stores/prompts';

/** Addresses and model ids are Latin text, whatever the interface language. */
const IDENTIFIER = { language: 'en', limit: 300 } as const;

export function ProviderRows({ settings }: { settings: Settings }): ReactNode {
    const { t } = useTranslation();
    const { run: change } = useTask(saveSettings);
    const { baseUrl, defaultModel } = PROVIDER_PRESETS[settings.aiProvider];

    function editAddress(): void {
        askForText({
            ...IDENTIFIER,
            title: t('settings.address'),
            hint: t('settings.addressHint'),
            value: settings.aiAddress,
            input: { ...AS_TYPED, inputMode: 'url', placeholder: 'https://' },
            check: (typed) => (typed === '' || cleanAddress(typed) ? null : 'bad-address'),
            save: (typed) => saveSettings({ aiAddress: cleanAddress(typed) ?? '' }),
        });
    }

    function editModel(): void {
        askForText({
            ...IDENTIFIER,
            title: t('settings.model'),
            hint: t('settings.modelHint'),
            value: settings.aiModel,
            input: { ...AS_TYPED, placeholder: defaultModel },
            save: (aiModel) => saveSettings({ aiModel }),
        });
    }

    return (
        <>
            <PickerRow
                icon="sparkles-outline"
                label={t('settings.provider')}
                choices={labelled(
                    AI_PROVIDERS,
                    (id) => PROVIDER_PRESETS[id].name ?? t('settings.compatible'),
                )}
                selected={settings.aiProvider}
                onSelect={(aiProvider) => change({ aiProvider, aiModel: '' })}
            />
            {baseUrl === null && (
                <Row
                    icon="link-outline"
                    label={t('settings.address')}
                    value={settings.aiAddress || t('settings.notSet')}
                    onPress={editAddress}
                />
            )}
            <Row
                icon="hardware-chip-outline"
                label={t('settings.model')}
                value={
                    settings.aiModel ||
                    t(defaultModel ? 'settings.defaultModel' : 'settings.notSet')
                }
                onPress={editModel}
            />
        </>
    );
}
