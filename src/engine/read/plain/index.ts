import { shortenToFit } from '@/domain/caption';

import type { Brief, BriefSlots, Form, Reader, Trait } from '../../brief';
import { mentions } from '../../overlap';
import { trimmed } from './clauses';
import { cueFinder, folded, type CueFinder, type CueKind, type PlainLexicon } from './cues';
import { keywordReader } from './keywords';
import { namesPrice, takeApart } from './parts';

const LONGEST_TITLE = 90;
/** How far a count may stand from the word that it counts, as in "3 common beginner mistakes". */
const COUNT_REACH = 16;
const CUED_FORMS = ['notice', 'howto', 'situation', 'routine', 'change', 'review'] as const;
const CUED_TRAITS = ['owner', 'against', 'sensitive'] as const;

function promisedCount(main: string, lexicon: PlainLexicon, find: CueFinder): number | null {
    const [unit] = find('listUnit', main);
    if (!unit) return null;
    const near = folded(main.slice(Math.max(0, unit.start - COUNT_REACH), unit.start));
    const words = near
        .split(/[^\p{L}\p{M}\d]+/u)
        .filter(Boolean)
        .slice(lexicon.cuesMatchInsideWords ? -1 : -3);
    const digits = words.map((word) => /(?<!\d)\d{1,3}$/.exec(word)?.[0]).find(Boolean);
    const spelled = lexicon.numbers.split(/, ?/).findIndex((forms) =>
        folded(forms)
            .split('/')
            .some((form) => words.includes(form)),
    );
    const count = digits ? Number(digits) : spelled + 2;
    return count >= 2 ? count : null;
}

function sidesOf(main: string, find: CueFinder): BriefSlots {
    const [versus] = find('versus', main);
    const [a, b] = versus ? [main.slice(0, versus.start), main.slice(versus.end)].map(trimmed) : [];
    return a && b ? { a, 'a.you': a, b, 'b.you': b } : {};
}

/** Reads by punctuation and cue words alone, so it never has to inflect the user's words. */
export function createPlainReader(lexicon: PlainLexicon): Reader {
    const find = cueFinder(lexicon);
    const keywordsOf = keywordReader(lexicon, find);
    const has = (kind: CueKind, text: string): boolean => find(kind, text).length > 0;
    const enumerates = (main: string): boolean =>
        has('listUnit', main) || has('howto', main) || has('routine', main);

    return (text): Brief => {
        const { main, twist, facts, items } = takeApart(text, lexicon, find, enumerates);
        const count = promisedCount(main, lexicon, find);
        const sides = sidesOf(main, find);
        const asks = /[?？؟]$/.test(main) || has('question', main);
        const forms: [Form, boolean][] = [
            ['list', count !== null && !has('howto', main)],
            ['comparison', sides.a !== undefined && !has('change', main)],
            ...CUED_FORMS.map((form): [Form, boolean] => [form, has(form, text)]),
            ['question', asks],
        ];
        const form = forms.find(([, holds]) => holds)?.[0] ?? 'unknown';
        const traits: Trait[] = CUED_TRAITS.filter((trait) => has(trait, text));
        if (form === 'howto') traits.push('steps');
        if (namesPrice(text, find)) traits.push('priced');

        const title = shortenToFit(main, ({ length }) => length <= LONGEST_TITLE);
        const premise = /\p{L}/u.test(main) ? main : undefined;
        const keywords = keywordsOf(main);
        return {
            form,
            meaning: null,
            traits,
            slots: {
                title,
                premise,
                'premise.you': premise,
                question: asks ? main : undefined,
                twist,
                'twist.you': twist,
                ...sides,
            },
            subject: keywords.find((keyword) => mentions(title, keyword)) ?? title,
            kind: 'unknown',
            kit: null,
            facts,
            items: items.map((item) => ({ said: item, shown: item })),
            count: items.length > 0 ? items.length : count,
            props: [],
            keywords,
        };
    };
}
