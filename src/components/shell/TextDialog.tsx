import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { countCharacters, looksEmpty, toSingleLine } from '@/domain/text';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Problem } from '@/locales/keys';
import type { TextQuestion } from '@/stores/prompts';

import { Dialog } from './Dialog';

interface TextDialogProps {
    question: TextQuestion;
    close: () => void;
}

export function TextDialog({ question, close }: TextDialogProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [typed, setTyped] = useState(question.value);
    const [problem, setProblem] = useState<Problem | null>(null);

    const { title, limit, hint, input } = question;
    const text = looksEmpty(typed) ? '' : toSingleLine(typed);
    const used = countCharacters(text);
    const error = used > limit ? t('fields.tooLong', { limit }) : problem && t(`errors.${problem}`);

    const save = useTask(async () => {
        const refusal = question.check?.(text) ?? null;
        setProblem(refusal);
        if (refusal || used > limit) return;
        await question.save(text).then(close, () => setProblem('save-failed'));
    });

    return (
        <Dialog title={title} onDismiss={close}>
            {hint && <Text style={tw`text-muted`}>{hint}</Text>}
            <Field
                autoFocus
                hideLabel
                label={title}
                value={typed}
                language={question.language}
                onChangeText={(next) => {
                    setTyped(next);
                    setProblem(null);
                }}
                enterKeyHint="done"
                onSubmitEditing={() => save.run()}
                counter={{ used, limit }}
                error={error}
                style={tw`py-2`}
                {...input}
            />
            <Button
                label={t('actions.save')}
                look="accent"
                disabled={used > limit}
                onPress={save.run}
            />
            <Button label={t('actions.cancel')} look="bare" onPress={close} />
        </Dialog>
    );
}
