import { MAX_SHOTS_PER_SCENE } from '@/domain/script';

import type { Moment, Wording } from '../pack';
import { generalBeat, type Draft } from '../plan/draft';
import type { ScopedStep } from '../plan/scopedSteps';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { markUsed } from '../wording/render';
import { holds, type Scope } from '../wording/scope';
import { secondsInBlanks } from './answers';
import {
    asSaid,
    candidates,
    firstWhere,
    secondsOf,
    shortest,
    withTail,
    type Line,
} from './candidates';
import { mostSpeech } from './manner';
import { withNextFacts } from './nextFacts';

const MAX_BLANKS_PER_SCENE = 2;
/** An optional line may not leave more of a scene's speech than this to blanks. */
const MAX_BLANK_SHARE = 0.6;

function blanksAllow(lines: readonly Line[]): boolean {
    const blanks = lines.flatMap((line) => line.blanks);
    const share = secondsInBlanks(lines) / secondsOf(lines);
    return blanks.length <= MAX_BLANKS_PER_SCENE && share <= MAX_BLANK_SHARE;
}

/** From the least to the most intrusive. */
export const WAYS_TO_SAY_MORE = ['moments', 'longer', 'aside', 'anyAside', 'brief'] as const;
type WayToSayMore = (typeof WAYS_TO_SAY_MORE)[number];

/** The reactions of the template's general beat, then of any, and at the last a word or two. */
function asidesFor(way: WayToSayMore, draft: Draft): Moment[] {
    const { beats, phrases } = draft.pack.common;
    const asides = (way === 'anyAside' ? beats : [generalBeat(draft, 0)])
        .flatMap(({ moments }) => moments)
        .filter(({ rank }) => rank > 1);
    const lines = phrases.briefLine as Wording[];
    return way === 'brief' ? asides.map((moment) => ({ ...moment, lines })) : asides;
}

/** Fills one scene's seconds with speech: what must be said first, then what there is time for. */
export class SceneLines {
    private lines: Line[] = [];
    /** By the facts that are still unsaid. */
    private readonly scopes = new Map<string, Scope>();
    private saidElsewhere: string;

    constructor(
        private readonly step: ScopedStep,
        private readonly seconds: number,
        private readonly draft: Draft,
        private readonly voice: Pen,
    ) {
        this.saidElsewhere = voice.said;
    }

    write(): Line[] {
        const most = mostSpeech(this.draft.request);
        this.addEssentials();
        const roomForMore = this.addOptional(2, most);
        // Rank 3 is for the user's words and the closing line, until the script proves too quiet.
        if (roomForMore) this.addOptional(3, this.step.scope.flags.has('ends') ? most : 0);
        this.addTails(most);
        return this.inOrder();
    }

    /** Starts from lines that were written already, in place of `write`. */
    adopt(lines: Line[]): Line[] {
        this.setLines(lines);
        return lines;
    }

    /** Says more, in one of the ways that a quiet script tries in turn. */
    sayMore(way: WayToSayMore, saidElsewhere: string): Line[] {
        this.saidElsewhere = saidElsewhere;
        this.setLines(this.lines);
        if (way === 'moments') {
            if (this.addOptional(2, 1)) this.addOptional(3, 1);
            this.addTails(1);
        } else if (way === 'longer') this.lengthen();
        else if (way === 'brief' || !this.step.scope.flags.has('ends'))
            this.addAside(asidesFor(way, this.draft));
        return this.inOrder();
    }

    private inOrder(): Line[] {
        const order = [...this.step.beat.moments, ...this.lines.map((line) => line.moment)];
        return bestFirst(this.lines, (line) => -order.indexOf(line.moment));
    }

    private setLines(lines: Line[]): void {
        this.lines = lines.map((line) => markUsed(line, this.voice));
        this.voice.said = this.saidElsewhere + asSaid(lines);
    }

    private currentScope(): Scope {
        const { facts } = this.draft.brief;
        const unsaid = facts.filter(({ text, said = text }) =>
            [text, said].every((words) => !this.voice.said.includes(words.toLowerCase())),
        );
        const key = unsaid.map(({ text }) => text).join();
        const scope = this.scopes.get(key) ?? withNextFacts(this.step.scope, unsaid, this.draft);
        this.scopes.set(key, scope);
        return scope;
    }

    private momentsOfRank(rank: number): Moment[] {
        const scope = this.currentScope();
        return this.step.beat.moments.filter(
            (moment) => moment.rank === rank && holds(moment.when, scope),
        );
    }

    private candidatesFor(moment: Moment): Iterable<Line> {
        return candidates(moment, this.currentScope(), this.voice);
    }

    private addEssentials(): void {
        for (const moment of this.momentsOfRank(1).slice(0, MAX_SHOTS_PER_SCENE)) {
            const [best] = this.candidatesFor(moment);
            if (best) this.setLines([...this.lines, best]);
        }
        // Time is first taken from the engine's own words, and from the user's only at the last.
        this.shorten((line, other) => other.bringsNews === line.bringsNews);
        this.shorten(() => true);
        while (this.lines.length > 1 && secondsOf(this.lines) > this.seconds) {
            // A moment that only some ideas have is never the one that tells the beat.
            this.setLines(
                bestFirst(this.inOrder(), ({ moment }) => Number(!moment.when)).slice(0, -1),
            );
        }
    }

    private shorten(mayReplace: (line: Line, other: Line) => boolean): void {
        for (const line of bestFirst(this.lines, ({ seconds }) => seconds)) {
            if (secondsOf(this.lines) <= this.seconds) return;
            const others = this.lines.filter((other) => other !== line);
            this.setLines(others);
            const room = this.seconds - secondsOf(others);
            const open = [
                line,
                ...[...this.candidatesFor(line.moment)].filter((other) => mayReplace(line, other)),
            ];
            this.setLines([
                ...others,
                open.find(({ seconds }) => seconds <= room) ?? shortest(open) ?? line,
            ]);
        }
    }

    /** False when a moment had to be left out, since those of the next rank may lean on it. */
    private addOptional(rank: number, share: number): boolean {
        return this.momentsOfRank(rank).every((moment) => {
            if (this.lines.some((line) => line.moment === moment)) return true;
            if (this.lines.length === MAX_SHOTS_PER_SCENE) return false;
            const taken = secondsOf(this.lines);
            const line = firstWhere(
                this.candidatesFor(moment),
                (next) =>
                    !next.repeats &&
                    !next.blanks.some(({ token }) =>
                        this.voice.said.includes(token.toLowerCase()),
                    ) &&
                    taken + next.seconds <= this.seconds * (next.bringsNews ? 1 : share) &&
                    (next.blanks.length === 0 || blanksAllow([...this.lines, next])),
            );
            if (line) this.setLines([...this.lines, line]);
            return line !== undefined;
        });
    }

    /** Borrows a reaction from a general beat for a scene that has run out of its own lines. */
    private addAside(asides: readonly Moment[]): void {
        for (const moment of asides) {
            if (this.lines.length === MAX_SHOTS_PER_SCENE) return;
            const room = this.seconds - secondsOf(this.lines);
            const line = firstWhere(
                this.candidatesFor(moment),
                ({ seconds, wording }) => seconds <= room && !this.voice.used.has(wording),
            );
            if (!line) continue;
            this.setLines([...this.lines, line]);
            return this.addTails(1);
        }
    }

    private swapForLonger(line: Line, longer: Line | undefined, share: number): void {
        if (
            !longer ||
            longer.seconds <= line.seconds ||
            longer.blanks.length !== line.blanks.length
        )
            return;
        const lines = this.lines.map((other) => (other === line ? longer : other));
        if (secondsOf(lines) <= this.seconds * share) this.setLines(lines);
    }

    private addTails(share: number): void {
        for (const line of this.lines) this.swapForLonger(line, withTail(line, this.voice), share);
    }

    /** Trades the engine's own lines for their longest wordings. */
    private lengthen(): void {
        for (const { moment } of this.lines.filter((line) => !line.bringsNews)) {
            for (const other of this.candidatesFor(moment)) {
                const line = this.lines.find((chosen) => chosen.moment === moment);
                const repeats = this.voice.used.has(other.wording) || other.repeats;
                if (line && !repeats)
                    this.swapForLonger(line, withTail(other, this.voice) ?? other, 1);
            }
        }
    }
}
