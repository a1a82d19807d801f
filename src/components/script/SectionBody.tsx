import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { DirectionView } from '@/components/ui/DirectionView';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { directionOf } from '@/domain/languages';
import { isEmptySection, type Script, type SectionKind } from '@/domain/script';
import type { Anchor } from '@/hooks/useAnchors';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ChecklistCard } from './ChecklistCard';
import { HookCard } from './HookCard';
import { LocationsCard, PropsCard } from './ListCards';
import { CaptionCard, HashtagsCard } from './PostCards';
import { ScenesCard } from './ScenesCard';
import { ShotCards } from './ShotCards';

interface SectionBodyProps {
    projectId: string;
    kind: SectionKind;
    script: Script;
    damaged: boolean;
    anchor: Anchor;
}

function Content({ projectId, kind, script, anchor }: SectionBodyProps): ReactNode {
    const { tw } = useTheme();
    const { scenes, shots, blanks, request } = script;
    const cards: Record<SectionKind, ReactNode> = {
        hook: <HookCard hook={script.hook} language={request.language} blanks={blanks} />,
        scenes: (
            <ScenesCard
                scenes={scenes}
                shots={shots}
                blanks={blanks}
                request={request}
                anchor={anchor}
            />
        ),
        shots: <ShotCards scenes={scenes} shots={shots} />,
        props: <PropsCard items={script.props} />,
        locations: <LocationsCard items={script.locations} scenes={scenes} />,
        checklist: <ChecklistCard projectId={projectId} items={script.checklist} />,
        caption: <CaptionCard caption={script.caption} platform={request.platform} />,
        hashtags: <HashtagsCard items={script.hashtags} />,
    };
    // In a browser a DirectionView redraws all that is in it, so it gets a child that seldom changes.
    return (
        <DirectionView direction={directionOf(request.language)} style={tw`gap-2`}>
            {cards[kind]}
        </DirectionView>
    );
}

export function SectionBody(props: SectionBodyProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { kind, script, damaged } = props;
    if (damaged)
        return (
            <Card>
                <Message tone="error">{t('script.damaged')}</Message>
            </Card>
        );
    if (isEmptySection(kind, script))
        return (
            <Card>
                <Text style={tw`text-muted`}>{t('script.empty')}</Text>
            </Card>
        );
    return <Content {...props} />;
}
