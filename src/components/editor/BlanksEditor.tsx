import { useState, type ReactNode } from 'react';

import { ScriptText, ScriptTextContext } from '@/components/script/ScriptText';
import { Card } from '@/components/ui/Card';
import { DirectionView } from '@/components/ui/DirectionView';
import { Field } from '@/components/ui/Field';
import { Message } from '@/components/ui/Message';
import { fillBlanks, openBlanks } from '@/domain/blanks';
import { hasOverlongText } from '@/domain/editing';
import { directionOf } from '@/domain/languages';
import { withAnswers } from '@/domain/savedScript';
import { looksEmpty } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { EditorFrame, type EditorProps } from './EditorFrame';

/** Asks for each blank once, and shows the answer in the first line that says it. */
export function BlanksEditor({ projectId, script: current }: EditorProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [script] = useState(current);
    const [answers, setAnswers] = useState<Record<string, string>>({});
    const { language } = script.request;
    const filled = fillBlanks(script, answers);

    return (
        <EditorFrame
            projectId={projectId}
            title={t('blanks.fillIn')}
            unsaved={!Object.values(answers).every(looksEmpty)}
            isValid={() => !hasOverlongText(answers)}
            apply={(saved) => withAnswers(saved, answers)}>
            <Message tone="info">{t('blanks.hint')}</Message>
            <ScriptTextContext value={{ language, blanks: script.blanks }}>
                <DirectionView direction={directionOf(language)} style={tw`gap-2.5`}>
                    {openBlanks(script).map(({ token, question }) => {
                        const position = script.shots.findIndex((shot) =>
                            shot.line.includes(token),
                        );
                        return (
                            <Card key={token}>
                                <ScriptText style={tw`bold`}>{question}</ScriptText>
                                <Field
                                    inset
                                    hideLabel
                                    multiline
                                    label={question}
                                    placeholder={token.slice(1, -1)}
                                    language={language}
                                    value={answers[token] ?? ''}
                                    onChangeText={(answer) =>
                                        setAnswers((given) => ({ ...given, [token]: answer }))
                                    }
                                    autoCapitalize="none"
                                    enterKeyHint="done"
                                    submitBehavior="blurAndSubmit"
                                />
                                <ScriptText spoken={position >= 0} style={tw`text-note text-muted`}>
                                    {filled.shots[position]?.line ?? token}
                                </ScriptText>
                            </Card>
                        );
                    })}
                </DirectionView>
            </ScriptTextContext>
        </EditorFrame>
    );
}
