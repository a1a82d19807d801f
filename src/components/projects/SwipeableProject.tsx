import { useEffect, useRef, useState, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DirectionView, useDirection } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Project } from '@/domain/project';
import type { ProjectActions } from '@/hooks/useProjectActions';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ProjectRow } from './ProjectRow';

const BUTTONS = [
    { action: 'duplicate', icon: 'copy-outline', fill: 'neutral-fill' },
    { action: 'delete', icon: 'trash-outline', fill: 'danger-fill' },
] as const;

interface SwipeableProjectProps {
    project: Project;
    actions: ProjectActions;
}

export function SwipeableProject({ project, actions }: SwipeableProjectProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const direction = useDirection();
    const swipeable = useRef<SwipeableMethods>(null);
    const [swipedId, setSwipedId] = useState<string | null>(null);
    const swiped = swipedId === project.id;

    // The list reuses rows, and the next project must not arrive swiped open.
    useEffect(() => {
        if (swipedId !== null && !swiped) swipeable.current?.close();
    }, [swipedId, swiped]);

    const renderButtons = (): ReactNode => (
        <DirectionView direction={direction} style={tw`w-44 flex-row`}>
            {swiped &&
                BUTTONS.map(({ action, icon, fill }) => (
                    <Touchable
                        key={action}
                        onPress={() => {
                            swipeable.current?.close();
                            actions[action](project);
                        }}
                        style={tw`flex-1 items-center justify-center gap-1 px-1 bg-${fill}`}>
                        <Icon name={icon} color="on-fill" />
                        <Text
                            maxFontSizeMultiplier={1.2}
                            style={tw`medium text-center text-tiny text-on-fill`}>
                            {t(`actions.${action}`)}
                        </Text>
                    </Touchable>
                ))}
        </DirectionView>
    );

    // Swipeable measures itself from the left, so only what is inside it is mirrored.
    return (
        <DirectionView direction="ltr">
            <Swipeable
                ref={swipeable}
                overshootLeft={false}
                overshootRight={false}
                renderLeftActions={direction === 'rtl' ? renderButtons : undefined}
                renderRightActions={direction === 'ltr' ? renderButtons : undefined}
                onSwipeableOpenStartDrag={() => setSwipedId(project.id)}
                onSwipeableClose={() => setSwipedId(null)}>
                <DirectionView direction={direction}>
                    <ProjectRow project={project} actions={actions} swiped={swiped} />
                </DirectionView>
            </Swipeable>
        </DirectionView>
    );
}
