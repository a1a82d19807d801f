import { toListItems, type ListItem, type Script } from '@/domain/script';

import { penFor, type Draft, type Version } from '../plan/draft';
import { bestText } from '../wording/render';
import { withFlags, withValues } from '../wording/scope';

const FROM_STORYLINE = 2;
const PROPS_NAMED = 3;

/** What this story, this topic and these shots need, then one item from each common group. */
export function deriveChecklist(
    script: Pick<Script, 'hook' | 'shots' | 'blanks'>,
    draft: Draft,
    version: Version,
): ListItem[] {
    const { pack, storyline, kit } = draft;
    const pen = penFor(draft, 'checklist', version);
    const takes = [script.hook, ...script.shots];
    const props = [...new Set(takes.flatMap((take) => take.props))];
    const places = new Set(takes.flatMap((take) => take.place ?? []));
    const isFilmedInKitPlace =
        kit.places.some((place) => places.has(place)) || draft.brief.slots.location !== undefined;
    const blanks = script.blanks.some(({ token }) =>
        takes.some((take) => take.line.includes(token)),
    );
    const scope = withValues(withFlags(draft.scope, { blanks, moves: places.size > 1 }), {
        props:
            props.length > 1
                ? props.slice(0, PROPS_NAMED).join(pack.common.joiners.list)
                : undefined,
    });
    const groups = [
        ...Array.from({ length: FROM_STORYLINE }, () => storyline.checklist),
        '{own.check}',
        ...(isFilmedInKitPlace ? [kit.checklist] : []),
        ...Object.values(pack.common.checklist),
    ];
    const texts = groups.flatMap((group) => bestText(group, scope, pen) ?? []);
    return toListItems('check', [...new Set(texts)]);
}
