import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { HomeBarSpace, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { SavedScript } from '@/domain/project';
import type { Script } from '@/domain/script';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { LONG_PAGE } from '@/lib/typesetting';
import { ProblemError } from '@/services/problems';
import { updateScript } from '@/services/projects';

export interface EditorProps {
    projectId: string;
    script: Script;
}

export interface EditorFrameProps {
    projectId: string;
    title: string;
    unsaved: boolean;
    /** Asked on Save. False while a field shows an error. */
    isValid: () => boolean;
    apply: (saved: SavedScript) => SavedScript;
    /** Stays in view above the fields. */
    pinned?: ReactNode;
    children: ReactNode;
}

export function EditorFrame({
    projectId,
    title,
    unsaved,
    isValid,
    apply,
    pinned,
    children,
}: EditorFrameProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const leaveTo = useLeaveGuard(unsaved);
    const save = useTask(async () => {
        if (unsaved) {
            if (!isValid()) throw new ProblemError('fields-invalid');
            await updateScript(projectId, apply);
        }
        leaveTo(projectId);
    });

    return (
        <Screen>
            <View style={tw`flex-row items-center gap-1 px-4 py-2`}>
                <Button
                    look="bare"
                    label={t('actions.cancel')}
                    onPress={() => leaveTo(projectId)}
                    style={tw`pull-start max-w-2/5 px-2.5`}
                />
                <Text
                    role="heading"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={tw`bold flex-1 text-center text-field`}>
                    {title}
                </Text>
                <Button
                    look="accent"
                    label={t('actions.save')}
                    onPress={save.run}
                    style={tw`max-w-2/5`}
                />
            </View>
            {pinned && <View style={tw`gap-1 px-4 pb-2`}>{pinned}</View>}
            <FormScroll contentContainerStyle={LONG_PAGE}>
                <View style={tw`gap-2.5 px-4 pb-8 pt-1`}>{children}</View>
                <HomeBarSpace />
            </FormScroll>
        </Screen>
    );
}
