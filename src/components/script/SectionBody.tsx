import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { DirectionView } from '@/components/ui/DirectionView';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { directionOf } from '@/domain/languages';
import type { Script, SectionKind } from '@/domain/script';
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
    const { scenes, shots, blanks, request } = script;
    switch (kind) {
        case 'hook':
            return <HookCard hook={script.hook} language={request.language} blanks={blanks} />;
        case 'scenes':
            return (
                <ScenesCard
                    scenes={scenes}
                    shots={shots}
                    blanks={blanks}
                    request={request}
                    anchor={anchor}
                />
            );
        case 'shots':
            return <ShotCards scenes={scenes} shots={shots} />;
        case 'props':
            return <PropsCard items={script.props} />;
        case 'locations':
            return <LocationsCard items={script.locations} scenes={scenes} />;
        case 'checklist':
            return <ChecklistCard projectId={projectId} items={script.checklist} />;
        case 'caption':
            return <CaptionCard caption={script.caption} platform={request.platform} />;
        case 'hashtags':
            return <HashtagsCard items={script.hashtags} />;
    }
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
    if (kind !== 'hook' && script[kind].length === 0)
        return (
            <Card>
                <Text style={tw`text-muted`}>{t('script.empty')}</Text>
            </Card>
        );
    return (
        <DirectionView direction={directionOf(script.request.language)} style={tw`gap-2`}>
            <Content {...props} />
        </DirectionView>
    );
}
