import { FIXED_KINDS, HANDHELD_KINDS, VENUE_KINDS, type Trait } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { clauseSlots } from '../slots/clauses';
import { lacksArticle, withArticle } from '../slots/thing';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import { at, first, hasWord, inGroup, isCue, isWord, say, type Token } from '../words/token';

const TREATMENTS = [
    'pedicure',
    'manicure',
    'trim',
    'rescue',
    'revival',
    'removal',
    'treatment',
    'correction',
    'lamination',
    'organization',
    'organisation',
    'reset',
    'rescape',
    'rebound',
    'chaos',
    'disaster',
];

const GARDENS = ['garden', 'patch', 'meadow', 'orchard', 'oasis', 'border'];
const SEWN = ['quilt', 'cushion', 'pillow', 'bear', 'plushie', 'plush', 'blanket', 'apron'];

function namesWork(token: Token): boolean {
    const isVerbal = inGroup(token, 'changes') || token.meaning === 'fixes';
    const isObject = token.sense?.isListed && !['service', 'abstract'].includes(token.sense.kind);
    return (
        isCue(token, 'change') ||
        isWord(token, ...TREATMENTS) ||
        (isVerbal && !isObject && !token.isPlural)
    );
}

/** "Torn tent repair" is about the tent. */
function withoutJobName({ lex }: Idea, draft: Draft): Draft | null {
    const { thing } = draft;
    if (!thing || thing.core.length < 2 || !namesWork(thing.head)) return null;
    const words = lex(say(thing.tokens.slice(0, thing.tokens.indexOf(thing.head))));
    const object = nounPhraseAt(words);
    return object?.end === words.length
        ? { ...draft, thing: object, meaning: draft.meaning ?? thing.head.meaning }
        : null;
}

/** "Bench from an old bed" names the result first. */
function fromMaterial({ main, lex }: Idea, draft: Draft): Draft | null {
    const result = nounPhraseAt(main);
    if (!result || draft.slots?.goal || draft.task?.length) return null;
    const link = result.end + Number(isWord(at(main, result.end), 'made', 'built'));
    if (!isWord(at(main, link), 'from', 'out')) return null;
    const source = nounPhraseAt(main, link + (at(main, link + 1).low === 'of' ? 2 : 1));
    const isMaterial =
        source?.end === main.length &&
        !hasWord(source.determiner, 'the') &&
        !isWord(source.head, 'skip', 'dumpster', 'bin', 'barn', 'attic', 'loft', 'garage') &&
        isOneOf(source, HANDHELD_KINDS, FIXED_KINDS);
    if (!isMaterial) return null;
    const goal = lacksArticle(result) ? withArticle(say(result.tokens)) : say(result.tokens);
    const sides = { ...clauseSlots('a', source.tokens), ...clauseSlots('b', lex(goal)) };
    return { ...draft, thing: source, slots: { ...draft.slots, goal, ...sides } };
}

function craftOf(product: NounPhrase, source: NounPhrase): Trait | undefined {
    if (isWord(product.head, ...GARDENS)) return 'into:garden';
    if (
        hasWord(product.core, ...SEWN) ||
        isOneOf(product, ['clothing', 'bag']) ||
        source.kind === 'clothing'
    )
        return 'into:sewn';
    if (isOneOf(product, VENUE_KINDS, ['room', 'vehicle']) && isOneOf(source, FIXED_KINDS))
        return 'into:space';
    const isBuilt =
        isOneOf(source, FIXED_KINDS, ['goods', 'decor', 'tool', 'kitchenware', 'toy', 'gadget']) &&
        source.kind !== 'body' &&
        product.kind !== 'person' &&
        !isWord(source.head, 'wall', 'ceiling', 'floor', 'lawn');
    return isBuilt ? 'into:built' : undefined;
}

/** One thing made into another is a different job from the same thing made better. */
function withProduct({ lex }: Idea, draft: Draft): Draft {
    const goal = lex(draft.slots?.goal ?? '');
    const product = isWord(first(goal), 'a', 'an') ? nounPhraseAt(goal) : null;
    const craft = product?.end === goal.length && draft.thing && craftOf(product, draft.thing);
    if (!craft) return draft;
    return {
        ...draft,
        traits: [...(draft.traits ?? []), craft],
        slots: { ...draft.slots, product: say(goal.slice(1)) },
    };
}

/** Makes sure that a makeover's `thing` is what gets worked on. */
export function withWorkpiece(idea: Idea, draft: Draft): Draft {
    if (draft.form !== 'change') return draft;
    return withProduct(idea, fromMaterial(idea, draft) ?? withoutJobName(idea, draft) ?? draft);
}
