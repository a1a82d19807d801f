import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TemplateId } from '@/domain/options';
import { genreKey, type Project } from '@/domain/project';
import { titleLanguage } from '@/domain/title';
import type { ProjectActions } from '@/hooks/useProjectActions';
import { prefetchProject } from '@/hooks/useProjects';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { openScript } from '@/lib/navigation';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
    'twist-drama': 'shuffle-outline',
    'product-seeding': 'pricetag-outline',
    'store-review': 'storefront-outline',
    'talking-head': 'mic-outline',
    comedy: 'happy-outline',
    tutorial: 'school-outline',
    'day-in-life': 'sunny-outline',
    'before-after': 'color-wand-outline',
};
const SPOKEN_ACTIONS = ['duplicate', 'delete'] as const;

export interface ProjectRowProps {
    project: Project;
    actions: ProjectActions;
    /** The press that ends a swipe is not a tap. */
    swiped: boolean;
}

export function ProjectRow({ project, actions, swiped }: ProjectRowProps): ReactNode {
    const { tw } = useTheme();
    const { t, formatDay } = useTranslation();
    const { templateId, status, title } = project;
    const details = [
        t(genreKey(project)),
        t(`platforms.${project.platform}`),
        t('units.seconds', { seconds: project.lengthSec }),
    ];

    function showMenu(): void {
        if (!swiped) actions.showMenu(project);
    }

    return (
        <View style={tw`flex-row items-center border-b border-line bg-page px-4`}>
            <Touchable
                testID="project"
                onPressIn={() => prefetchProject(project.id)}
                onPress={() => {
                    if (!swiped) openScript(project.id);
                }}
                onLongPress={showMenu}
                accessibilityActions={SPOKEN_ACTIONS.map((name) => ({
                    name,
                    label: t(`actions.${name}`),
                }))}
                onAccessibilityAction={({ nativeEvent }) => {
                    const action = SPOKEN_ACTIONS.find((name) => name === nativeEvent.actionName);
                    if (action) actions[action](project);
                }}
                style={tw`flex-1 flex-row items-center gap-3 py-3`}>
                <View style={tw`h-15 w-12 items-center justify-center rounded-xl bg-surface`}>
                    <Icon
                        name={templateId ? TEMPLATE_ICONS[templateId] : 'videocam-outline'}
                        size={24}
                    />
                </View>
                <View style={tw`flex-1`}>
                    <Text language={titleLanguage(project)} numberOfLines={1} style={tw`bold`}>
                        {title}
                    </Text>
                    <Text style={tw`text-note text-muted`}>{details.join(' · ')}</Text>
                    <View style={tw`flex-row flex-wrap gap-x-2`}>
                        <Text style={tw`text-note text-muted`}>
                            {formatDay(new Date(project.updatedAt), new Date())}
                        </Text>
                        {status !== 'ready' && (
                            <Text style={tw`bold text-note text-caution`}>
                                {t(`projects.${status}`)}
                            </Text>
                        )}
                    </View>
                </View>
            </Touchable>
            <IconButton
                icon="ellipsis-horizontal"
                color="muted"
                label={t('projects.more', { title })}
                onPress={showMenu}
                style={tw`pull-end`}
            />
        </View>
    );
}
