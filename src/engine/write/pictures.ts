import type { Take } from '@/domain/script';
import { capitalised } from '@/domain/sentences';

import { mentions } from '../overlap';
import type { Wording } from '../pack';
import { generalBeat, type Draft } from '../plan/draft';
import type { ParsedWording } from '../wording/parse';
import type { Pen } from '../wording/pen';
import { ranked } from '../wording/rank';
import { bestText, markUsed, render, renderBest, type Rendered } from '../wording/render';
import { usable, valueOf, withFlags, withValues, type Scope } from '../wording/scope';
import { CAMERAWORK } from './manner';
import { withSentence } from './notes';
import { retakeNotes } from './retakes';

const FAVOURED_FRAMING = 0.7;
/** A type that cares this much about the speaker's face explains every shot that goes against it. */
const STRONG_PREFERENCE = 3;

/** Words that an action only puts on screen. */
const ON_SCREEN = /"[^"]*"|“[^”]*”|「[^」]*」|«[^»]*»/g;

type Picture = Omit<Take, 'line'>;

interface PictureRequest {
    options: Wording | readonly Wording[];
    place: Wording | undefined;
    /** Whether to say how this type of video is filmed. */
    explainsType: boolean;
    /** What is said over it. */
    line?: string;
}

function choosePicture(
    { options }: PictureRequest,
    scope: Scope,
    draft: Draft,
    pen: Pen,
): ParsedWording | undefined {
    const { face, framings } = CAMERAWORK[draft.request.videoType];
    const favoursFace = face > 0;
    const suitsType = (option: ParsedWording): number =>
        (option.face === favoursFace ? Math.abs(face) : 0) +
        (option.framing && framings.includes(option.framing) ? FAVOURED_FRAMING : 0);
    const own = usable(options, scope);
    // An odd idea may lack every slot that a moment's pictures need.
    const open =
        own.length > 0 ? own : usable(generalBeat(draft, 0).moments[0]?.pictures ?? '', scope);
    const ordered = ranked(open, scope, pen, suitsType);
    const isNew = (option: ParsedWording): boolean =>
        !pen.said.includes(render(option, scope, pen).text.toLowerCase());
    return (ordered.length > 1 && ordered.find(isNew)) || ordered[0];
}

function goesAgainstType(picture: ParsedWording, { request }: Draft): boolean {
    const { face } = CAMERAWORK[request.videoType];
    return picture.face ? face <= -STRONG_PREFERENCE : face >= STRONG_PREFERENCE;
}

function propsNamedIn(words: string, { brief }: Draft): string[] {
    return brief.props.filter(({ word }) => mentions(words, word)).map(({ name }) => name);
}

/** A kit's or a niche's action happens where that says, whatever the beat's own place. */
function placeOfAction({ slots }: Rendered, scope: Scope, { niche }: Draft): string | undefined {
    const isAtNichePlace = niche?.place && slots.some((slot) => slot.startsWith('own.'));
    return (
        slots.map((slot) => valueOf(`${slot}.place`, scope)).find(Boolean) ??
        valueOf('item.location', scope) ??
        (isAtNichePlace ? valueOf('place1', scope) : undefined)
    );
}

export function writePicture(
    wanted: PictureRequest,
    scope: Scope,
    draft: Draft,
    pen: Pen,
): Picture {
    const { videoType, language } = draft.request;
    const wording = choosePicture(wanted, scope, draft, pen);
    if (!wording?.framing) throw new Error(`No usable picture among: ${String(wanted.options)}`);
    const { framing, face } = wording;
    const action = markUsed(render(wording, scope, pen), pen);

    const shotScope = (): Scope =>
        withValues(withFlags(scope, { [`shot:${framing}`]: true, face }), { action: action.text });
    const stagings = draft.pack.common.staging[videoType][face ? 'face' : 'away'];
    const needsStaging = wanted.explainsType || goesAgainstType(wording, draft);
    const staged = needsStaging ? renderBest(stagings, shotScope(), pen) : undefined;
    const notes = pen.retakes ? retakeNotes(wanted.line, shotScope(), pen) : [];

    const props = [
        ...propsNamedIn(action.text.replace(ON_SCREEN, ''), draft),
        ...action.props,
        ...(staged?.props ?? []),
    ];
    const place =
        placeOfAction(action, scope, draft) ??
        (wanted.place && bestText(wanted.place, scope, pen)) ??
        valueOf('place1', scope);
    return {
        framing,
        action: notes.reduce(
            (text, note) => withSentence(text, note, draft),
            (staged ?? action).text,
        ),
        props: [...new Set(props.map((prop) => capitalised(prop, language)))],
        place: place === undefined ? null : capitalised(place, language),
    };
}
