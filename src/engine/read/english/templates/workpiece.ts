import { FIXED_KINDS, PHYSICAL_KINDS, VENUE_KINDS, type Trait } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { clauseSlots } from '../slots/clauses';
import { lacksArticle, withArticle } from '../slots/thing';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import { at, first, hasWord, inGroup, isCue, isWord, say, type Token } from '../words/token';

const GARDENS = ['garden', 'patch', 'meadow', 'orchard', 'oasis', 'border'];
const SEWN = ['quilt', 'cushion', 'pillow', 'bear', 'plushie', 'plush', 'blanket', 'apron'];

function namesWork(token: Token): boolean {
    const isVerbal = inGroup(token, 'changes') || token.meaning === 'fixes';
    const isObject = token.sense?.isListed && !['service', 'abstract'].includes(token.sense.kind);
    return isCue(token, 'change', 'treatment') || (isVerbal && !isObject && !token.isPlural);
}

/** "Torn tent repair" is about the tent. */
function withoutJobName({ lex, main }: Idea, draft: Draft): Draft | null {
    const { thing } = draft;
    if (!thing || thing.core.length < 2) return null;
    const { head, tokens } = thing;
    // "Cover up" and "clear out" are jobs too.
    const isPhrasal =
        !draft.task?.length &&
        head.verb?.form === 'base' &&
        at(main, main.indexOf(head) + 1).tag === 'particle';
    if (!namesWork(head) && !isPhrasal && !(thing.kind === 'service' && head.nounLength > 1))
        return null;
    const words = lex(
        say(
            tokens.slice(
                0,
                tokens.indexOf(head) +
                    1 -
                    (thing.core.length > head.nounLength ? head.nounLength : 1),
            ),
        ),
    );
    const object = nounPhraseAt(words);
    return object?.end === words.length
        ? { ...draft, thing: object, meaning: draft.meaning ?? head.meaning }
        : null;
}

/** "Bench from an old bed" and "making a bag out of jeans" name the result first. */
function fromMaterial({ main, lex }: Idea, draft: Draft): Draft | null {
    const { task = [] } = draft;
    const words = task.length > 0 ? task.slice(1) : main;
    const result = nounPhraseAt(words);
    if (!result || draft.slots?.goal || (task.length > 0 && first(task).meaning !== 'makes'))
        return null;
    const link = result.end + Number(isWord(at(words, result.end), 'made', 'built'));
    if (!isWord(at(words, link), 'from', 'out')) return null;
    const source = nounPhraseAt(words, link + (at(words, link + 1).low === 'of' ? 2 : 1));
    const isOrigin =
        at(words, link).low === 'from' &&
        (source?.end !== words.length ||
            hasWord(source.determiner, 'the') ||
            isWord(source.head, 'skip', 'dumpster', 'bin', 'barn', 'attic', 'loft', 'garage') ||
            !isOneOf(source, PHYSICAL_KINDS));
    if (!source || isOrigin) return null;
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
