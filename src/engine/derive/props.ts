import { LIST_LIMIT, toListItems, type ListItem, type Script, type Take } from '@/domain/script';

import { mentions } from '../overlap';
import type { Draft, Version } from '../plan/draft';
import { tidyIdea } from '../read/tidyIdea';
import { capitalised } from '../wording/render';

type Filmed = Pick<Script, 'hook' | 'shots' | 'props'>;

/** For an action that came with no props: the listed ones that it mentions, and objects it names. */
function propsNamedIn({ action }: Take, listed: readonly ListItem[], draft: Draft): string[] {
    const kept = listed
        .map((item) => item.text)
        .filter((text) => text !== '' && mentions(action, text));
    const { text } = tidyIdea(action);
    const named = text === '' ? [] : draft.pack.read(text).props;
    return [...kept, ...named.map(({ name }) => capitalised(name, draft.request.language))];
}

/** "Spoon" adds nothing beside "Wooden spoon". */
function distinct(names: readonly string[]): string[] {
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
    const needed = distinct(
        [script.hook, ...script.shots].flatMap((take) =>
            take.props.length > 0 || counter === 0
                ? take.props
                : propsNamedIn(take, script.props, draft),
        ),
    ).slice(0, LIST_LIMIT - 1);
    const { gear } = draft.pack.common;
    const spare = [...new Set([...draft.template.propHints, ...Object.keys(gear)])]
        .flatMap((id) => gear[id] ?? [])
        .filter((text) => !needed.some((name) => mentions(text, name)));
    const suggestion = spare[counter % spare.length];
    return toListItems('prop', suggestion ? [...needed, suggestion] : needed);
}
