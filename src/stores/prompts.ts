import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TextInputProps } from 'react-native';
import { create } from 'zustand';

import type { Language } from '@/domain/languages';
import type { Problem } from '@/locales/keys';

export interface Choice<T = unknown> {
    value: T;
    label: string;
    hint?: string;
    icon?: keyof typeof Ionicons.glyphMap;
    destructive?: boolean;
    disabled?: boolean;
}

export interface Menu<T = unknown> {
    title: string;
    choices: Choice<T>[];
    /** Makes it a picker with this value ticked. */
    selected?: T;
}

export interface Question<T = unknown> {
    title: string;
    message: string;
    choices: Choice<T>[];
    /** In place of "Cancel". */
    dismissLabel?: string;
}

export interface TextQuestion {
    title: string;
    value: string;
    language: Language;
    limit: number;
    hint?: string;
    input?: Pick<TextInputProps, 'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'>;
    check?: (text: string) => Problem | null;
    /** The dialog stays open, with the text, until this succeeds. */
    save: (text: string) => Promise<unknown>;
}

type Prompt =
    | { type: 'menu'; menu: Menu }
    | { type: 'question'; question: Question }
    | { type: 'text'; question: TextQuestion };

type OpenPrompt = Prompt & { id: number; answer: (value: unknown) => void };

/** The one sheet or dialog that is open. */
export const usePromptStore = create<{ open: OpenPrompt | null }>(() => ({ open: null }));

let lastId = 0;

/** Resolves with the value chosen, or undefined when the prompt is dismissed. */
function show<T>(prompt: Prompt): Promise<T | undefined> {
    usePromptStore.getState().open?.answer(undefined);
    const id = ++lastId;
    return new Promise((resolve) => {
        function answer(value: unknown): void {
            if (id === lastId) usePromptStore.setState({ open: null });
            resolve(value as T | undefined);
        }
        usePromptStore.setState({ open: { ...prompt, id, answer } });
    });
}

/** A bottom sheet of choices. */
export function choose<const T>(menu: Menu<T>): Promise<T | undefined> {
    return show({ type: 'menu', menu });
}

/** A dialog that confirms or decides something. */
export function ask<const T>(question: Question<T>): Promise<T | undefined> {
    return show({ type: 'question', question });
}

/** A dialog that changes one line of text. */
export function askForText(question: TextQuestion): void {
    void show({ type: 'text', question });
}

export interface Picker<T> {
    label: string;
    choices: Choice<T>[];
    selected: T;
    onSelect: (value: T) => void;
}

/** A bottom sheet that changes one value. */
export async function pick<T>({ label, choices, selected, onSelect }: Picker<T>): Promise<void> {
    const value = await choose({ title: label, choices, selected });
    if (value !== undefined && value !== selected) onSelect(value);
}
