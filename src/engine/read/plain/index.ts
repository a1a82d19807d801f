import { shortenToFit } from '@/domain/caption';
import { hasLetter } from '@/domain/text';

import type { Brief, BriefSlots, Form, Reader, Trait } from '../../brief';
import { mentions } from '../../overlap';
import { trimmed } from './clauses';
import { promisedCount } from './count';
import { cueFinder, type CueFinder, type CueKind, type PlainLexicon } from './cues';
import { nounReader } from './nouns';
import { namesPrice, takeApart } from './parts';
import { splitDirections } from './requests';

/** A cut title reads as a broken sentence, so only a run-on is cut. */
const LONGEST_TITLE = 160;
const SIDE_EDGE = /[:,،]\s|[：，、¿?？؟]/;
const CUED_FORMS = ['notice', 'howto', 'situation', 'routine', 'change', 'review'] as const;
const CUED_TRAITS = ['owner', 'against', 'sensitive'] as const;

function sidesOf(main: string, find: CueFinder, choice: RegExp | null): BriefSlots {
    const [versus] = find('versus', main);
    const sides = versus
        ? [
              main.slice(0, versus.start).split(SIDE_EDGE).at(-1),
              main.slice(versus.end).split(SIDE_EDGE)[0],
          ]
        : choice?.exec(main)?.slice(1);
    const [a, b] = (sides ?? []).map((side) => trimmed(side ?? ''));
    return a && b ? { a, 'a.you': a, b, 'b.you': b } : {};
}

/** Reads by punctuation and cue words alone, so it never has to inflect the user's words. */
export function createPlainReader(lexicon: PlainLexicon): Reader {
    const find = cueFinder(lexicon);
    const nounsIn = nounReader(lexicon, find);
    const choice = new RegExp(lexicon.choice, 'i');
    const has = (kind: CueKind, text: string): boolean => find(kind, text).length > 0;

    return (idea, template = null): Brief => {
        const { told: text, ending } = splitDirections(idea, lexicon, find);
        // Whoever has a last picture in mind, and nothing to sell, is planning a sketch.
        const isSketch =
            ending !== undefined &&
            !/\d/.test(text) &&
            find(['owner', 'terms', 'notice'], idea).length === 0;
        const telling = template ?? (isSketch ? 'comedy' : null);
        const { main, twist, facts, items } = takeApart(text, telling, lexicon, find);
        const count = promisedCount(main, lexicon, find);
        const asks = /[?？؟]$/.test(main) || has('question', main);
        // In an offer, a how-to or a "why", "or" only gives an option.
        const mayChoose =
            (template ?? 'talking-head') === 'talking-head' &&
            facts.length === 0 &&
            find([...CUED_FORMS], main).length === 0 &&
            !find('question', main).some(({ start }) => start <= 1);
        const sides = sidesOf(main, find, mayChoose ? choice : null);
        // A fact such as "closed on Mondays" does not make a notice of the whole idea.
        const opening = text.slice(0, Math.max(0, text.indexOf(main)) + main.length);
        const forms: [Form, boolean][] = [
            ['list', count !== null && !has('howto', main)],
            ['comparison', sides.a !== undefined && !has('change', main)],
            ...CUED_FORMS.map((form): [Form, boolean] => [form, has(form, opening)]),
            ['howto', has('step', items[0] ?? '')],
            ['question', asks],
            ['situation', isSketch],
        ];
        const form = forms.find(([, holds]) => holds)?.[0] ?? 'unknown';
        // A death in a drama's twist is only its plot.
        const real = twist && template === 'twist-drama' ? main : text;
        const traits: Trait[] = CUED_TRAITS.filter((trait) => has(trait, real));
        if (form === 'howto') traits.push('steps');
        if (namesPrice(text, find)) traits.push('priced');

        const title = shortenToFit(main, ({ length }) => length <= LONGEST_TITLE);
        const premise = hasLetter(main) ? main : undefined;
        const { keywords, places, props } = nounsIn(main);
        const otherProps = [...items, ...facts.map((fact) => fact.text)].flatMap(
            (part) => nounsIn(part).props,
        );
        return {
            form,
            meaning: null,
            traits,
            slots: {
                title,
                premise,
                question: asks ? main : undefined,
                twist,
                'twist.you': twist,
                ending,
                topic: props[0]?.name,
                location: places[0]?.name,
                ...sides,
            },
            subject: keywords.find((noun) => mentions(title, noun.text))?.text ?? title,
            kind: 'unknown',
            kit: null,
            facts,
            items: items.map((item) => ({ said: item, shown: item })),
            count: items.length > 0 ? items.length : count,
            // An action may name a prop as it was typed or, through `topic`, in its dictionary form.
            props: [...props, ...otherProps].flatMap(({ text: typed, name }) =>
                [...new Set([typed, name])].map((word) => ({ word, name })),
            ),
            keywords: keywords.map(({ name }) => name),
        };
    };
}
