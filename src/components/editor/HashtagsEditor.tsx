import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HashtagCountWarning } from '@/components/script/PostWarnings';
import { Button } from '@/components/ui/Button';
import { AS_TYPED, Field } from '@/components/ui/Field';
import { onlyRepeats, readHashtagRows } from '@/domain/hashtagRows';
import { textsOf, toListItems } from '@/domain/script';
import { useItems } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import type { EditorProps } from './EditorFrame';
import { placeAt } from './ItemControls';
import { SectionFrame } from './SectionFrame';
import { TextRow } from './TextRow';

export function HashtagsEditor({ projectId, script }: EditorProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { items, setItems, actions } = useItems(script.hashtags);
    const [typed, setTyped] = useState('');
    // A tag is judged once it is submitted: "#fun" may be on its way to "#funny".
    const [submitted, setSubmitted] = useState(false);
    const { language } = script.request;

    // What is still in the Add field counts as a last row, so that Save does not lose it.
    const rows = readHashtagRows([...textsOf(items), typed]);
    const errors = rows.map(({ problem }) => problem && t(`errors.${problem}`));
    const tags = rows.flatMap((row) => row.tags);
    const unchanged = isEqual(tags, textsOf(script.hashtags));
    const blocking = onlyRepeats(typed, tags) ? errors.slice(0, -1) : errors;

    function addTyped(): void {
        const added = rows.at(-1)?.tags ?? [];
        setSubmitted(true);
        if (added.length === 0) return;
        setItems([...items, ...toListItems(randomUUID(), added)]);
        setTyped('');
    }

    return (
        <SectionFrame
            projectId={projectId}
            script={script}
            kind="hashtags"
            draft={{ hashtags: unchanged ? script.hashtags : toListItems('tag', tags) }}
            unreadable={blocking.some(Boolean)}
            onSaveAttempt={() => setSubmitted(true)}>
            {items.map((item, position) => (
                <TextRow
                    key={item.id}
                    item={item}
                    actions={actions}
                    language={language}
                    error={errors[position]}
                    {...AS_TYPED}
                    {...placeAt(position, items.length)}
                />
            ))}
            <View style={tw`flex-row items-start gap-2 pt-2`}>
                <Field
                    hideLabel
                    label={t('editor.newHashtag')}
                    placeholder={t('editor.newHashtag')}
                    language={typed === '' ? undefined : language}
                    value={typed}
                    onChangeText={(text) => {
                        setTyped(text);
                        setSubmitted(false);
                    }}
                    submitBehavior="submit"
                    onSubmitEditing={addTyped}
                    error={submitted ? errors.at(-1) : null}
                    style={tw`flex-1`}
                    {...AS_TYPED}
                />
                <Button look="solid" label={t('editor.add')} onPress={addTyped} />
            </View>
            <HashtagCountWarning count={tags.length} />
        </SectionFrame>
    );
}
