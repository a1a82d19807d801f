import {
    LIST_LIMIT,
    shotsOfScene,
    textsOf,
    toListItems,
    type ListItem,
    type Script,
    type Take,
} from '@/domain/script';
import { capitalised } from '@/domain/sentences';

import { mentions } from '../overlap';
import type { Draft, Version } from '../plan/draft';
import { readOwnWords } from './ownWords';

type Filmed = Pick<Script, 'hook' | 'scenes' | 'shots' | 'props'>;

/** For an action in someone else's words: the listed ones that it mentions, and objects it names. */
function propsNamedIn({ action }: Take, listed: readonly ListItem[], draft: Draft): string[] {
    const kept = textsOf(listed).filter((text) => text !== '' && mentions(action, text));
    const named = readOwnWords(action, draft.pack)?.props ?? [];
    return [...kept, ...named.map(({ name }) => capitalised(name, draft.request.language))];
}

/** "Spoon" adds nothing beside "Wooden spoon". */
function withoutRepeats(names: readonly string[]): string[] {
    const keys = names.map((name) => name.toLowerCase());
    return names.filter((_, at) => {
        const key = keys[at] ?? '';
        return (
            keys.indexOf(key) === at &&
            !keys.some((other) => other.endsWith(` ${key}`) || other === `${key}s`)
        );
    });
}

/** What the shots use, then one piece of optional gear, which is what a regenerate varies. */
export function deriveProps(script: Filmed, draft: Draft, { counter }: Version): ListItem[] {
    // The engine gives each of its own takes a place, and only quotes a scene that has no beat.
    const quoted = script.scenes
        .filter(({ beat }) => beat === null)
        .flatMap<Take>(({ id }) => shotsOfScene(script.shots, id));
    const needed = withoutRepeats(
        [script.hook, ...script.shots].flatMap((take) =>
            take.place === null || quoted.includes(take)
                ? [...take.props, ...propsNamedIn(take, script.props, draft)]
                : take.props,
        ),
    ).slice(0, LIST_LIMIT - 1);
    const { gear } = draft.pack.common;
    const spare = [...new Set([...draft.template.propHints, ...Object.keys(gear)])]
        .flatMap((id) => gear[id] ?? [])
        .filter((text) => !needed.some((name) => mentions(text, name)));
    const suggestion = spare[counter % spare.length];
    return toListItems('prop', suggestion ? [...needed, suggestion] : needed);
}
