import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { usePromptStore } from '@/stores/prompts';

import { MenuSheet } from './MenuSheet';
import { QuestionDialog } from './QuestionDialog';
import { TextDialog } from './TextDialog';

/** Draws the open sheet or dialog over the app. */
export function PromptHost({ children }: { children: ReactNode }): ReactNode {
    const { tw } = useTheme();
    const open = usePromptStore((state) => state.open);
    return (
        <>
            <View aria-hidden={open !== null} collapsable={false} style={tw`flex-1`}>
                {children}
            </View>
            {open?.type === 'menu' && (
                <MenuSheet key={open.id} menu={open.menu} answer={open.answer} />
            )}
            {open?.type === 'question' && (
                <QuestionDialog key={open.id} question={open.question} answer={open.answer} />
            )}
            {open?.type === 'text' && (
                <TextDialog
                    key={open.id}
                    question={open.question}
                    close={() => open.answer(undefined)}
                />
            )}
        </>
    );
}
