import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Question } from '@/stores/prompts';

import { Dialog } from './Dialog';

interface QuestionDialogProps {
    question: Question;
    answer: (value: unknown) => void;
}

export function QuestionDialog({ question, answer }: QuestionDialogProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const dismiss = (): void => answer(undefined);
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Dialog title={question.title} onDismiss={dismiss}>
            <Text style={tw`pb-3 text-muted`}>{question.message}</Text>
            {question.choices.map(({ value, label, destructive }) => (
                <Button
                    key={label}
                    label={label}
                    look={destructive ? 'danger' : 'solid'}
                    onPress={() => answer(value)}
                />
            ))}
            <Button
                label={question.dismissLabel ?? t('actions.cancel')}
                look="bare"
                onPress={dismiss}
            />
        </Dialog>
    );
}
