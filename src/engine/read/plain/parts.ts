import type { TemplateId } from '@/domain/options';

import type { Fact, FactKind } from '../../brief';
import {
    clausesOf,
    LIST_COLON,
    LONGEST_CLAUSE,
    sentencesOf,
    trimmed,
    withoutItemNumbers,
} from './clauses';
import { promisedCount } from './count';
import type { CueFinder, PlainLexicon } from './cues';

/** An idea taken apart, every piece in the user's own words. */
interface Parts {
    main: string;
    twist: string | undefined;
    facts: Fact[];
    items: string[];
}

const LAUGHTER =
    /[ㅋㅎㅠㅜ]{2,}|(?<=^|[\s\u0e00-\u0e7f\u3040-\u9fff])(?:5{3,}$|k{3,}|w{2,}$|(?:[jh]a){2,}|(?:wk){2,}|mdr|lol)(?![\p{L}\d])/giu;
const CURRENCY = /[$£€¥₹₩₽₺₫฿]/;

function withoutLabel(text: string, find: CueFinder): string {
    const bare = text.replace(/^(\[[^\]]{1,12}\]|【[^】]{1,12}】)/, (label) =>
        /\d/.test(label) ? label : '',
    );
    const words = trimmed(bare);
    const labels = find('label', words);
    const from = labels.find(({ start }) => start === 0)?.end;
    const to = labels.find(({ end }) => end === words.length)?.start;
    return trimmed(words.slice(from, to)) || text;
}

export function namesPrice(text: string, find: CueFinder): boolean {
    return /\d/.test(text) && (CURRENCY.test(text) || find('money', text).length > 0);
}

function factKind(clause: string, find: CueFinder): FactKind {
    if (/[?？؟]$/.test(clause)) return 'detail';
    if (namesPrice(clause, find)) return 'price';
    if (find('drawback', clause).length > 0) return 'drawback';
    return find('terms', clause).length > 0 ? 'terms' : 'detail';
}

/** "$7 but a long wait" is two facts. */
function priceAndCatch(clause: string, find: CueFinder): string[] {
    const start = find('drawback', clause)[0]?.start ?? 0;
    const price = clause.slice(0, start);
    const endsInSum = CURRENCY.test(price.slice(-3)) || /\d\S{0,3} $/.test(price);
    const endsInMoney = endsInSum || find('money', price).at(-1)?.end === price.length - 1;
    return endsInMoney && namesPrice(price, find)
        ? [trimmed(price), clause.slice(start)]
        : [clause];
}

/** "A, b and c" is three items only when three were promised: "salt and pepper" may be one. */
function asPromised(items: string[], count: number | null, find: CueFinder): string[] {
    const last = items.at(-1) ?? '';
    const and = find('and', last).find(({ start, end }) => start > 0 && end < last.length);
    return and && count === items.length + 1
        ? [...items.slice(0, -1), trimmed(last.slice(0, and.start)), trimmed(last.slice(and.end))]
        : items;
}

/** A story is told a sentence at a time, and in a twist drama the last one is the twist. */
function asStory(told: string, cued: string | undefined, endsInTwist: boolean): Parts {
    const [main = told, ...rest] = sentencesOf(told);
    const twist = cued ?? (endsInTwist ? rest.pop() : undefined);
    return { main, twist, facts: rest.map((text) => ({ kind: 'detail', text })), items: [] };
}

export function takeApart(
    idea: string,
    template: TemplateId | null,
    lexicon: PlainLexicon,
    find: CueFinder,
): Parts {
    const text = withoutItemNumbers(
        withoutLabel(trimmed(idea.replace(LAUGHTER, '')) || idea, find),
    );
    const countIn = (words: string): number | null => promisedCount(words, lexicon, find);
    const instructs = (words: string): boolean =>
        countIn(words) !== null || find('howto', words).length > 0;
    const enumerates = (words: string): boolean =>
        template === 'tutorial' ||
        template === 'day-in-life' ||
        instructs(words) ||
        find('routine', words).length > 0;

    // In a list of steps, "and in the end" brings the last step and no twist.
    const turn = find('twist', text).find(({ start, end }) => {
        const before = trimmed(text.slice(0, start));
        return before && !instructs(before) && trimmed(text.slice(end));
    });
    const told = turn ? text.slice(0, turn.start) : text;
    const twist = turn && trimmed(text.slice(turn.end));
    const list = (main: string, items: string[]): Parts => ({
        main,
        twist,
        facts: [],
        items: asPromised(items, countIn(main), find),
    });

    const pieces = told.split(LIST_COLON);
    // "Notice" alone would be no title.
    const isLabelled = find('notice', told)[0]?.text === pieces[0]?.trim();
    const [head = '', ...tail] = isLabelled ? [told] : pieces;
    const listed = clausesOf(tail.join(':'), lexicon, find);
    const [main = told, ...rest] = [...clausesOf(head, lexicon, find), ...listed];
    const facts = rest
        .flatMap((clause) => priceAndCatch(clause, find))
        .map((clause) => ({ kind: factKind(clause, find), text: clause }));
    const priced = facts.some(({ kind }) => kind === 'price');
    const givesSteps = !priced && find('step', listed[0] ?? '').length > 0;
    if (listed.length >= 2 && (givesSteps || enumerates(head) || find('listUnit', head).length > 0))
        return list(trimmed(head), listed);
    if (rest.length >= 2 && enumerates(main) && !priced) return list(main, rest);

    const isStory = (template === 'twist-drama' || template === 'comedy') && !priced;
    if (isStory) return asStory(told, twist, template === 'twist-drama');

    // One comma with no fact after it, or with "but", makes an ordinary sentence, unless a
    // seller or a complaint goes on to give its reason.
    const argues = find(['owner', 'against'], main).length > 0;
    const continues = ({ kind, text: clause }: Fact): boolean =>
        (kind === 'detail' && !argues) || find('drawback', clause)[0]?.start === 0;
    const compares = rest.some((clause) => find('versus', clause).length > 0);
    const isOneSentence = compares || (facts.length === 1 && facts.every(continues));
    if (isOneSentence && told.length <= LONGEST_CLAUSE) return list(trimmed(told), []);
    return { main, twist, facts, items: [] };
}
