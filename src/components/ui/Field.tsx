import { useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { directionOf, type Language } from '@/domain/languages';
import { FIELD_LIMIT } from '@/domain/script';
import { countCharacters, exceedsCharacters } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { BARE_INPUT } from '@/lib/typesetting';

import { Message } from './Message';
import { Text } from './Text';

/** For text that the keyboard must not improve. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export interface FieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    /** Leaves the label to screen readers, where the screen already says what the field is. */
    hideLabel?: boolean;
    value: string;
    /** For text that is not in the interface language. */
    language?: Language;
    counter?: { used: number; limit: number };
    error?: string | null;
    /** Inside a card or dialog, where the usual grey would not show. */
    inset?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Text past a limit is never cut: it stays, with the counter and an error. */
export function Field({
    label,
    hideLabel,
    value,
    language,
    counter,
    error,
    inset,
    leading,
    trailing,
    style,
    onFocus,
    onBlur,
    ...props
}: FieldProps): ReactNode {
    const { tw, colors } = useTheme();
    const translation = useTranslation();
    const [focused, setFocused] = useState(false);

    const overlong = exceedsCharacters(value, FIELD_LIMIT);
    const problem =
        error ?? (overlong ? translation.t('fields.tooLong', { limit: FIELD_LIMIT }) : null);
    const count =
        counter ?? (overlong ? { used: countCharacters(value), limit: FIELD_LIMIT } : null);
    const direction = directionOf(language ?? translation.language);
    const border = problem ? 'danger' : focused ? 'muted' : 'transparent';

    return (
        <View style={[tw`gap-1.5`, style]}>
            <View
                style={tw(
                    `rounded-xl border px-3 border-${border} bg-${inset ? 'page' : 'surface'}`,
                )}>
                {!hideLabel && (
                    <Text aria-hidden style={tw`medium -mb-2 pt-2 text-tiny text-muted`}>
                        {label}
                    </Text>
                )}
                <View style={tw`flex-row items-center gap-2`}>
                    {leading}
                    <TextInput
                        aria-label={label}
                        aria-invalid={Boolean(problem)}
                        value={value}
                        placeholderTextColor={colors.muted}
                        selectionColor={colors.accent}
                        textAlignVertical={props.multiline ? 'top' : 'center'}
                        onFocus={(event) => {
                            setFocused(true);
                            onFocus?.(event);
                        }}
                        onBlur={(event) => {
                            setFocused(false);
                            onBlur?.(event);
                        }}
                        style={[
                            tw`regular max-h-72 min-h-11 min-w-0 flex-1 py-2.5 text-field text-ink`,
                            BARE_INPUT,
                            {
                                writingDirection: direction,
                                textAlign: direction === 'rtl' ? 'right' : 'left',
                            },
                        ]}
                        {...props}
                    />
                    {trailing}
                </View>
                {count && (
                    <Text
                        style={[
                            tw`self-end pb-2 text-note text-muted`,
                            count.used > count.limit && tw`bold text-danger`,
                        ]}>
                        {`${count.used}/${count.limit}`}
                    </Text>
                )}
            </View>
            {problem && <Message tone="error">{problem}</Message>}
        </View>
    );
}
