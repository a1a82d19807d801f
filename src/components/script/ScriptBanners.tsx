import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TotalWarning } from '@/components/pacing/TotalWarning';
import { Banner } from '@/components/ui/Banner';
import { openBlanks } from '@/domain/blanks';
import { fitToLength } from '@/domain/fit';
import { withEdit } from '@/domain/savedScript';
import type { Script } from '@/domain/script';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { updateScript } from '@/services/projects';

interface ScriptBannersProps {
    projectId: string;
    script: Script;
}

/** What stands between this script and filming it: a wrong total, or blanks to fill in. */
export function ScriptBanners({ projectId, script }: ScriptBannersProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const count = openBlanks(script).length;
    const fit = useTask(() =>
        updateScript(projectId, (saved) =>
            withEdit(saved, 'scenes', { scenes: fitToLength(saved.script.scenes, saved.script) }),
        ),
    );

    return (
        <View style={tw`gap-1.5 px-4 pb-1`}>
            <TotalWarning
                scenes={script.scenes}
                length={script.request.lengthSec}
                onFit={fit.run}
            />
            {count > 0 && (
                <Banner
                    icon="help-circle-outline"
                    message={t('blanks.count', { count })}
                    action={{
                        label: t('blanks.fillIn'),
                        onPress: () => router.navigate(`/script/${projectId}/blanks`),
                    }}
                />
            )}
        </View>
    );
}
