import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HomeBarSpace } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { COLUMN_WIDTH } from '@/lib/theme';
import type { Choice, Menu } from '@/stores/prompts';

import { Overlay } from './Overlay';

const TALLEST_SHARE = 0.85;
const SLIDE = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
    const { t } = useTranslation();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.55}
            accessibilityRole="none"
            accessible={false}
            accessibilityLabel=""
            accessibilityHint={t('actions.close')}
        />
    );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
    const { tw } = useTheme();
    return <View style={[style, tw`rounded-t-3xl bg-raised`]} />;
}

function Handle(): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`py-2`}>
            <View style={tw`h-1 w-9 self-center rounded-full bg-muted opacity-40`} />
        </View>
    );
}

interface MenuItemProps {
    choice: Choice;
    /** Undefined in a menu of actions. */
    checked: boolean | undefined;
    onPress: () => void;
}

function MenuItem({ choice, checked, onPress }: MenuItemProps): ReactNode {
    const { tw } = useTheme();
    const color = choice.destructive ? 'danger' : 'ink';
    return (
        <Touchable
            role={checked === undefined ? 'button' : 'radio'}
            aria-checked={checked}
            disabled={choice.disabled}
            onPress={onPress}
            style={tw`min-h-12 flex-row items-center gap-4 px-5 py-2.5`}>
            {choice.icon && <Icon name={choice.icon} size={24} color={color} />}
            <View style={tw`flex-1`}>
                <Text style={tw(`text-field text-${color} ${checked ? 'bold' : 'medium'}`)}>
                    {choice.label}
                </Text>
                {choice.hint && <Text style={tw`text-note text-muted`}>{choice.hint}</Text>}
            </View>
            {checked && <Icon name="checkmark" color="accent-ink" />}
        </Touchable>
    );
}

interface MenuSheetProps {
    menu: Menu;
    answer: (value: unknown) => void;
}

export function MenuSheet({ menu, answer }: MenuSheetProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const dismiss = (): void => answer(undefined);
    const isPicker = menu.selected !== undefined;
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Overlay label={menu.title} onDismiss={dismiss}>
            <BottomSheet
                enablePanDownToClose
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel=""
                animationConfigs={SLIDE}
                maxDynamicContentSize={height * TALLEST_SHARE}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                handleComponent={Handle}
                onClose={dismiss}
                style={{ marginHorizontal: Math.max(0, width - COLUMN_WIDTH) / 2 }}>
                <BottomSheetScrollView contentContainerStyle={tw`pb-4`}>
                    <View style={tw`flex-row items-center gap-2 px-5`}>
                        <Text
                            role="heading"
                            aria-level={2}
                            numberOfLines={2}
                            style={tw`bold flex-1 text-heading`}>
                            {menu.title}
                        </Text>
                        <IconButton
                            icon="close"
                            color="muted"
                            label={t('actions.close')}
                            onPress={dismiss}
                            style={tw`pull-end`}
                        />
                    </View>
                    <View role={isPicker ? 'radiogroup' : 'group'} aria-label={menu.title}>
                        {menu.choices.map((choice) => (
                            <MenuItem
                                key={choice.label}
                                choice={choice}
                                checked={isPicker ? choice.value === menu.selected : undefined}
                                onPress={() => answer(choice.value)}
                            />
                        ))}
                    </View>
                    <HomeBarSpace />
                </BottomSheetScrollView>
            </BottomSheet>
        </Overlay>
    );
}
