import type { ReactNode } from 'react';

import { FormScroll } from '@/components/ui/FormScroll';
import { GroupLabel, ScreenTitle } from '@/components/ui/Headings';
import { PickerRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Settings } from '@/domain/settings';
import { useChoices } from '@/hooks/useChoices';
import { useKeyState } from '@/hooks/useKey';
import { saveSettings, useSettings } from '@/hooks/useSettings';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { KeyPanel } from './KeyPanel';
import { ProviderRows } from './ProviderRows';

export function SettingsPage(): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const settings = useSettings();
    const choices = useChoices(useKeyState() === 'saved' ? null : 'no-key');
    const { run: change } = useTask(saveSettings);

    return (
        <Screen>
            <FormScroll contentContainerStyle={tw`pb-8`}>
                <ScreenTitle>{t('settings.title')}</ScreenTitle>
                <GroupLabel>{t('settings.general')}</GroupLabel>
                <PickerRow<Settings['uiLanguage']>
                    icon="language-outline"
                    label={t('settings.language')}
                    choices={[
                        { value: 'system', label: t('settings.system') },
                        ...choices.language,
                    ]}
                    selected={settings.uiLanguage}
                    onSelect={(uiLanguage) => change({ uiLanguage })}
                />

                <GroupLabel spaced>{t('settings.defaults')}</GroupLabel>
                <PickerRow
                    icon="flash-outline"
                    label={t('newScript.engine')}
                    choices={choices.engine}
                    selected={settings.defaultEngine}
                    onSelect={(defaultEngine) => change({ defaultEngine })}
                />
                <PickerRow
                    icon="phone-portrait-outline"
                    label={t('document.platform')}
                    choices={choices.platform}
                    selected={settings.defaultPlatform}
                    onSelect={(defaultPlatform) => change({ defaultPlatform })}
                />
                <PickerRow
                    icon="timer-outline"
                    label={t('document.length')}
                    choices={choices.lengthSec}
                    selected={settings.defaultLengthSec}
                    onSelect={(defaultLengthSec) => change({ defaultLengthSec })}
                />

                <GroupLabel spaced>{t('settings.ai')}</GroupLabel>
                <ProviderRows settings={settings} />
                <KeyPanel settings={settings} />

                <GroupLabel spaced>{t('settings.privacy')}</GroupLabel>
                <Text style={tw`px-4 text-muted`}>{t('settings.privacyStatement')}</Text>
            </FormScroll>
        </Screen>
    );
}
