import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { HomeBarSpace, Screen } from '@/components/ui/Screen';
import type { Project, SavedScript } from '@/domain/project';
import { HOOK_ID, SECTION_KINDS, type SectionKind } from '@/domain/script';
import { useAnchors } from '@/hooks/useAnchors';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useWarmEngine } from '@/hooks/useWarmEngine';
import { LONG_PAGE } from '@/lib/typesetting';

import { ScriptBanners } from './ScriptBanners';
import { ScriptHeader } from './ScriptHeader';
import { ScriptTextContext } from './ScriptText';
import { SectionBody } from './SectionBody';
import { SectionHeading } from './SectionHeading';

/** On a shorter screen, or with large text, the banners scroll away to leave room for reading. */
const HEIGHT_TO_PIN_BANNERS = 740;

/** Drawn first. The cards below the fold follow a frame later. */
const FIRST_CARDS: readonly SectionKind[] = ['hook', 'scenes'];

interface ScriptPageProps {
    project: Project;
    saved: SavedScript;
    damaged: SectionKind[];
}

export function ScriptPage({
    project,
    saved: { script, states },
    damaged,
}: ScriptPageProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { scrollerRef, contentRef, anchor, scrollTo } = useAnchors();
    const { id, engine, language } = project;
    const { height, fontScale } = useWindowDimensions();
    const kinds = useDeferredValue(SECTION_KINDS, FIRST_CARDS);
    useWarmEngine(project);

    const pinned = height / fontScale >= HEIGHT_TO_PIN_BANNERS;
    const banners = <ScriptBanners projectId={id} script={script} />;

    return (
        <Screen>
            <ScriptHeader project={project} script={script} onSelectScene={scrollTo} />
            {pinned && banners}
            <ScriptTextContext value={{ language, blanks: script.blanks }}>
                <ScrollView ref={scrollerRef} contentContainerStyle={LONG_PAGE}>
                    <View ref={contentRef} collapsable={false}>
                        {!pinned && banners}
                        <View style={tw`px-4 pb-8 pt-1`}>
                            <Message tone="info">{t('document.draftNotice')}</Message>
                            <View ref={(view) => anchor(HOOK_ID, view)} collapsable={false} />
                            {kinds.map((kind) => (
                                <View
                                    key={kind}
                                    role="region"
                                    aria-label={t(`sections.${kind}`)}
                                    style={tw`pt-2.5`}>
                                    <SectionHeading
                                        projectId={id}
                                        engine={engine}
                                        kind={kind}
                                        script={script}
                                        state={states[kind]}
                                    />
                                    <SectionBody
                                        projectId={id}
                                        kind={kind}
                                        script={script}
                                        damaged={damaged.includes(kind)}
                                        anchor={anchor}
                                    />
                                </View>
                            ))}
                            {kinds === SECTION_KINDS && (
                                <Button
                                    icon="options-outline"
                                    label={t('script.changeOptions')}
                                    onPress={() => router.navigate(`/script/${id}/options`)}
                                    style={tw`mt-6`}
                                />
                            )}
                            <HomeBarSpace />
                        </View>
                    </View>
                </ScrollView>
            </ScriptTextContext>
        </Screen>
    );
}
