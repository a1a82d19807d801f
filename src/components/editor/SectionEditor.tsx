import { useState, type ReactNode } from 'react';

import type { SectionKind } from '@/domain/script';

import { CaptionEditor } from './CaptionEditor';
import type { EditorProps } from './EditorFrame';
import { HashtagsEditor } from './HashtagsEditor';
import { HookEditor } from './HookEditor';
import { ListEditor } from './ListEditor';
import { ScenesEditor } from './ScenesEditor';
import { ShotsEditor } from './ShotsEditor';

export function SectionEditor({
    projectId,
    kind,
    script,
}: EditorProps & { kind: SectionKind }): ReactNode {
    // The editor keeps to the script as it was opened, even if an AI reply lands meanwhile.
    const [opened] = useState({ projectId, script });
    switch (kind) {
        case 'hook':
            return <HookEditor {...opened} />;
        case 'scenes':
            return <ScenesEditor {...opened} />;
        case 'shots':
            return <ShotsEditor {...opened} />;
        case 'caption':
            return <CaptionEditor {...opened} />;
        case 'hashtags':
            return <HashtagsEditor {...opened} />;
        default:
            return <ListEditor kind={kind} {...opened} />;
    }
}
