import type { ReactNode } from 'react';

import { Message } from '@/components/ui/Message';
import { CAPTION_LIMITS } from '@/domain/caption';
import { hashtagCountProblem } from '@/domain/hashtags';
import type { Platform } from '@/domain/options';
import { useTranslation } from '@/hooks/useTranslation';

export interface CaptionProps {
    caption: string;
    platform: Platform;
}

export function CaptionWarning({ caption, platform }: CaptionProps): ReactNode {
    const { t } = useTranslation();
    const count = caption.length - CAPTION_LIMITS[platform];
    if (count <= 0) return null;
    return (
        <Message tone="warning">
            {t('script.captionOver', { count, platform: t(`platforms.${platform}`) })}
        </Message>
    );
}

export function HashtagCountWarning({ count }: { count: number }): ReactNode {
    const { t } = useTranslation();
    const problem = hashtagCountProblem(count);
    return problem && <Message tone="warning">{t(`errors.${problem}`)}</Message>;
}
