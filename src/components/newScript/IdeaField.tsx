import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { IDEA_LIMIT, ideaProblem } from '@/domain/idea';
import { LANGUAGE_NAMES, type Language } from '@/domain/languages';
import { countCharacters, toSingleLine } from '@/domain/text';
import { suggestLanguage } from '@/domain/writingSystems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface IdeaFieldProps {
    idea: string;
    language: Language;
    onChange: (change: { idea: string } | { language: Language }) => void;
}

export function IdeaField({ idea, language, onChange }: IdeaFieldProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    // A field that starts empty is no mistake. One that the user emptied is.
    const [emptied, setEmptied] = useState(false);
    const problem = idea !== '' || emptied ? ideaProblem(idea) : null;
    const suggested = problem ? null : suggestLanguage(idea, language);

    return (
        <View style={tw`gap-2 px-4`}>
            <Field
                multiline
                label={t('document.idea')}
                placeholder={t('newScript.ideaPlaceholder')}
                value={idea}
                language={idea === '' ? undefined : (suggested ?? language)}
                onChangeText={(typed) => {
                    setEmptied(typed === '');
                    onChange({ idea: typed });
                }}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
                counter={{ used: countCharacters(toSingleLine(idea)), limit: IDEA_LIMIT }}
                error={problem && t(`errors.${problem}`)}
            />
            {suggested && (
                <Banner
                    icon="language-outline"
                    message={t('newScript.otherLanguage')}
                    action={{
                        label: t('newScript.useLanguage', { language: LANGUAGE_NAMES[suggested] }),
                        onPress: () => onChange({ language: suggested }),
                    }}
                />
            )}
        </View>
    );
}
