import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { directionOf, type Language } from '@/domain/languages';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { START_SIDE } from '@/lib/typesetting';

import { useDirection } from './DirectionView';

export interface TextProps extends NativeTextProps {
    /** For text that is not in the interface language. */
    language?: Language;
}

export function Text({ language: own, style, ...props }: TextProps): ReactNode {
    const { tw } = useTheme();
    const translation = useTranslation();
    const side = START_SIDE[useDirection()];
    const language = own ?? translation.language;
    return (
        <NativeText
            lang={language === translation.language ? undefined : language}
            accessibilityLanguage={language}
            style={[tw(`regular text-body text-ink text-${side} ${directionOf(language)}`), style]}
            {...props}
        />
    );
}
