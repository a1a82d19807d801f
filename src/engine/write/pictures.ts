import type { Take } from '@/domain/script';

import { mentions } from '../overlap';
import type { Wording } from '../pack';
import { generalBeat, type Draft } from '../plan/draft';
import { bestFirst } from '../random';
import type { ParsedWording } from '../wording/parse';
import type { Pen } from '../wording/pen';
import { luck, ranked } from '../wording/rank';
import { capitalised, keep, phrase, render, write } from '../wording/render';
import {
    unusedWordings,
    usable,
    valueOf,
    withFlags,
    withValues,
    type Scope,
} from '../wording/scope';
import { CAMERAWORK } from './manner';

const FAVOURED_FRAMING = 0.7;
/** A type that cares this much about the speaker's face explains every shot that goes against it. */
const STRONG_PREFERENCE = 3;

type Picture = Omit<Take, 'line'>;

interface PictureOrder {
    options: Wording | readonly Wording[];
    place: Wording | undefined;
    /** The first shot of a scene says how this type of video is filmed. */
    leads: boolean;
    /** What is said over it. An object of the idea's that it names belongs in the shot. */
    line: string;
}

/** Another way to film a shot, which this version has not used yet. */
function newRetake(scope: Scope, pen: Pen): string | undefined {
    const unused = unusedWordings('retake', scope, pen.used) ?? [];
    const [wording] = bestFirst(unused, (option) => luck(option, pen, pen.counter));
    return wording && keep(render(wording, scope, pen), pen).text;
}

export function writePicture(order: PictureOrder, scope: Scope, draft: Draft, pen: Pen): Picture {
    const { videoType, language } = draft.request;
    const { face, framings } = CAMERAWORK[videoType];
    const suitsType = (option: ParsedWording): number =>
        (option.face === face > 0 ? Math.abs(face) : 0) +
        (option.framing && framings.includes(option.framing) ? FAVOURED_FRAMING : 0);
    const own = usable(order.options, scope);
    // An odd idea may lack every slot that a moment's pictures need.
    const open =
        own.length > 0 ? own : usable(generalBeat(draft, 0).moments[0]?.pictures ?? '', scope);
    const [wording] = ranked(open, scope, pen, suitsType);
    if (!wording?.framing) throw new Error(`No usable picture among: ${String(order.options)}`);

    const seen = keep(render(wording, scope, pen), pen);
    const againstType = Math.abs(face) >= STRONG_PREFERENCE && face > 0 !== wording.face;
    const stage = (): Scope =>
        withValues(withFlags(scope, { [`shot:${wording.framing}`]: true }), {
            action: seen.text,
        });
    const stagings = draft.pack.common.staging[videoType][wording.face ? 'face' : 'away'];
    const staged = order.leads || againstType ? write(stagings, stage(), pen) : undefined;

    const isNiches = seen.slots.some((slot) => slot.startsWith('own.'));
    // Where there is only one thing to film or say, a new version films it another way.
    const isRetake = [seen.text, order.line].some((text) => pen.replaces.includes(text));
    const retake = isRetake ? newRetake(stage(), pen) : undefined;
    const { action } = withNote({ action: (staged ?? seen).text }, retake, draft);

    const ownProps = draft.brief.props.filter(({ word }) =>
        mentions(`${seen.text} ${order.line}`, word),
    );
    const props = [...ownProps.map(({ name }) => name), ...seen.props, ...(staged?.props ?? [])];
    // A kit's or a niche's action happens where that says, whatever the beat's own place.
    const actionPlace = seen.slots.map((slot) => valueOf(`${slot}.place`, scope)).find(Boolean);
    const place =
        actionPlace ??
        valueOf('item.location', scope) ??
        (isNiches && draft.niche?.place ? valueOf('place1', scope) : undefined) ??
        (order.place && phrase(order.place, scope, pen)) ??
        valueOf('place1', scope);
    return {
        framing: wording.framing,
        action,
        props: [...new Set(props.map((prop) => capitalised(prop, language)))],
        place: place === undefined ? null : capitalised(place, language),
    };
}

/** Adds a sentence to a take's action. */
export function withNote<T extends Pick<Take, 'action'>>(
    take: T,
    note: string | undefined,
    draft: Draft,
): T {
    return note
        ? { ...take, action: take.action + draft.pack.common.joiners.sentence + note }
        : take;
}
