import { createContext, use, type ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { splitAtBlanks } from '@/domain/blanks';
import type { Language } from '@/domain/languages';
import type { Blank } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';

export const ScriptTextContext = createContext<{ language: Language; blanks: Blank[] }>({
    language: 'en',
    blanks: [],
});

const QUOTES: Partial<Record<Language, string>> = {
    'zh-Hant': '「」',
    ja: '「」',
    de: '„“',
    fr: '«»',
    it: '«»',
    ru: '«»',
    ar: '«»',
};

interface ScriptTextProps {
    children: string;
    /** A line to say, which is set in quotation marks. */
    spoken?: boolean;
    style?: TextProps['style'];
}

/** Text from the script: in the script's own language, with its open blanks highlighted. */
export function ScriptText({ children: text, spoken, style }: ScriptTextProps): ReactNode {
    const { tw } = useTheme();
    const { language, blanks } = use(ScriptTextContext);
    if (text.trim() === '') return null;
    const [open, close] = spoken ? (QUOTES[language] ?? '“”') : '';
    return (
        <Text language={language} style={style}>
            {open}
            {splitAtBlanks(text.trim(), blanks).map((part, position) =>
                part.blank ? (
                    <Span
                        key={position}
                        testID="blank"
                        style={tw`rounded bg-caution-wash px-0.5 text-caution`}>
                        {part.text}
                    </Span>
                ) : (
                    part.text
                ),
            )}
            {close}
        </Text>
    );
}
