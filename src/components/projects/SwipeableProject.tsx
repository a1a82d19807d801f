import {
    createContext,
    use,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
    type ReactNode,
} from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DirectionView, useDirection } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ProjectRow, type ProjectRowProps } from './ProjectRow';

const BUTTONS = [
    { action: 'duplicate', icon: 'copy-outline', fill: 'neutral-fill' },
    { action: 'delete', icon: 'trash-outline', fill: 'danger-fill' },
] as const;

/** Carries the project past Swipeable, which would otherwise rebuild its gestures for each one. */
const RowContext = createContext<ProjectRowProps | null>(null);

function Front(): ReactNode {
    const row = use(RowContext);
    return row && <ProjectRow {...row} />;
}

function Buttons({ close }: { close: () => void }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const row = use(RowContext);
    if (!row?.swiped) return null;
    return BUTTONS.map(({ action, icon, fill }) => (
        <Touchable
            key={action}
            onPress={() => {
                close();
                row.actions[action](row.project);
            }}
            style={tw(`flex-1 items-center justify-center gap-1 px-1 bg-${fill}`)}>
            <Icon name={icon} color="on-fill" />
            <Text maxFontSizeMultiplier={1.2} style={tw`medium text-center text-tiny text-on-fill`}>
                {t(`actions.${action}`)}
            </Text>
        </Touchable>
    ));
}

export function SwipeableProject({ project, actions }: Omit<ProjectRowProps, 'swiped'>): ReactNode {
    const { tw } = useTheme();
    const direction = useDirection();
    const swipeable = useRef<SwipeableMethods>(null);
    const [swiped, setSwiped] = useState(false);
    const close = (): void => swipeable.current?.close();

    // A row must not stay swiped open for the next project, or when its buttons change sides.
    const onReuse = useEffectEvent(() => {
        if (swiped) close();
    });
    useEffect(() => onReuse(), [project.id, direction]);

    const renderButtons = (): ReactNode => (
        <DirectionView direction={direction} style={tw`w-44 flex-row`}>
            <Buttons close={close} />
        </DirectionView>
    );

    // Swipeable measures itself from the left, so only what is inside it is mirrored.
    return (
        <RowContext value={{ project, actions, swiped }}>
            <DirectionView direction="ltr">
                <Swipeable
                    ref={swipeable}
                    overshootLeft={false}
                    overshootRight={false}
                    renderLeftActions={direction === 'rtl' ? renderButtons : undefined}
                    renderRightActions={direction === 'ltr' ? renderButtons : undefined}
                    onSwipeableOpenStartDrag={() => setSwiped(true)}
                    onSwipeableClose={() => setSwiped(false)}>
                    <DirectionView direction={direction}>
                        <Front />
                    </DirectionView>
                </Swipeable>
            </DirectionView>
        </RowContext>
    );
}
