import { openBlanks } from '@/domain/blanks';
import type { Language } from '@/domain/languages';
import { formatSpan, HOOK_SPAN, withSpans, type Span } from '@/domain/pacing';
import {
    isEmptySection,
    SECTION_KINDS,
    textsOf,
    type Blank,
    type Script,
    type SectionKind,
} from '@/domain/script';
import { toSingleLine } from '@/domain/text';
import type { Translate } from '@/locales/keys';

import { locationPhrase } from './locations';
import { fromInterface, fromScript, labelled, type Phrase } from './phrase';

export interface TitledScript {
    title: string;
    script: Script;
}

export interface Timing {
    /** "0:03–0:08" */
    timecodes: string;
    /** "5 s" */
    duration: string;
    seconds: number;
}

export interface SceneEntry extends Timing {
    number: number;
    heading: Phrase;
    summary: Phrase;
}

export const SHOT_COLUMNS = ['shot', 'scene', 'framing', 'action', 'line'] as const;

export interface ShotEntry {
    number: number;
    scene: SceneEntry | undefined;
    framing: string;
    action: Phrase;
    line: Phrase;
    /** The action and the line under their labels, for a format that has no table. */
    details: Phrase[];
}

export type Block =
    | { type: 'hook'; timing: Timing; line: Phrase; details: Phrase[] }
    | { type: 'scenes'; hook: Timing; scenes: SceneEntry[] }
    | { type: 'shots'; labels: Record<(typeof SHOT_COLUMNS)[number], string>; shots: ShotEntry[] }
    | { type: 'list'; items: Phrase[] }
    | { type: 'checklist'; items: { text: Phrase; done: boolean }[] }
    | { type: 'paragraph'; text: Phrase }
    | { type: 'tags'; tags: string[] }
    | { type: 'note'; text: string };

export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

export interface DocumentSection {
    kind: SectionKind;
    heading: string;
    block: Block;
}

/** What every format says, in order. A format decides only how it looks. */
export interface ScriptDocument {
    language: Language;
    title: Phrase;
    idea: Phrase;
    facts: Phrase[];
    notice: string;
    /** Each open blank with its question. */
    questions: Phrase[];
    blanks: Blank[];
    sections: DocumentSection[];
}

function timing(span: Span, t: Translate): Timing {
    const seconds = span.end - span.start;
    return { timecodes: formatSpan(span), duration: t('units.seconds', { seconds }), seconds };
}

function scenesById(script: Script, t: Translate): Map<string, SceneEntry> {
    return new Map(
        withSpans(script.scenes).map((scene, position) => [
            scene.id,
            {
                ...timing(scene, t),
                number: position + 1,
                heading: fromScript(scene.heading),
                summary: fromScript(scene.summary),
            },
        ]),
    );
}

export function sectionBlock(kind: SectionKind, script: Script, t: Translate): Block {
    const detail = (label: 'onScreen' | 'framing' | 'action' | 'line', value: Phrase): Phrase[] =>
        value.length > 0 ? [labelled(t(`document.${label}`), value, t)] : [];

    switch (kind) {
        case 'hook':
            return {
                type: 'hook',
                timing: timing(HOOK_SPAN, t),
                line: fromScript(script.hook.line),
                details: [
                    ...detail('onScreen', fromScript(script.hook.overlay)),
                    ...detail('framing', fromInterface(t(`framings.${script.hook.framing}`))),
                    ...detail('action', fromScript(script.hook.action)),
                ],
            };
        case 'scenes':
            return {
                type: 'scenes',
                hook: timing(HOOK_SPAN, t),
                scenes: [...scenesById(script, t).values()],
            };
        case 'shots': {
            const scenes = scenesById(script, t);
            return {
                type: 'shots',
                labels: {
                    shot: t('document.shot'),
                    scene: t('document.scene'),
                    framing: t('document.framing'),
                    action: t('document.action'),
                    line: t('document.line'),
                },
                shots: script.shots.map((shot, position) => {
                    const action = fromScript(shot.action);
                    const line = fromScript(shot.line);
                    return {
                        number: position + 1,
                        scene: scenes.get(shot.sceneId),
                        framing: t(`framings.${shot.framing}`),
                        action,
                        line,
                        details: [...detail('action', action), ...detail('line', line)],
                    };
                }),
            };
        }
        case 'props':
            return { type: 'list', items: script.props.map((item) => fromScript(item.text)) };
        case 'locations':
            return {
                type: 'list',
                items: script.locations.map((item) => locationPhrase(item, script, t)),
            };
        case 'checklist':
            return {
                type: 'checklist',
                items: script.checklist.map(({ text, done }) => ({ text: fromScript(text), done })),
            };
        case 'caption':
            return { type: 'paragraph', text: fromScript(script.caption) };
        case 'hashtags':
            return { type: 'tags', tags: textsOf(script.hashtags) };
    }
}

function documentSection(kind: SectionKind, script: Script, t: Translate): DocumentSection {
    return {
        kind,
        heading: t(`sections.${kind}`),
        block: isEmptySection(kind, script)
            ? { type: 'note', text: t('document.empty') }
            : sectionBlock(kind, script, t),
    };
}

export function buildDocument({ title, script }: TitledScript, t: Translate): ScriptDocument {
    const { idea, platform, lengthSec, language } = script.request;
    const length = t('units.seconds', { seconds: lengthSec });
    const blanks = openBlanks(script);
    return {
        language,
        title: fromScript(toSingleLine(title)),
        idea: labelled(t('document.idea'), fromScript(idea), t),
        facts: [
            labelled(t('document.platform'), fromInterface(t(`platforms.${platform}`)), t),
            labelled(t('document.length'), fromInterface(length), t),
        ],
        notice: t('document.draftNotice'),
        blanks,
        questions: blanks.map((blank) => fromScript(`${blank.token} ${blank.question}`)),
        sections: SECTION_KINDS.map((kind) => documentSection(kind, script, t)),
    };
}
