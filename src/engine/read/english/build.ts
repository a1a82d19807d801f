import {
    FIXED_KINDS,
    HANDHELD_KINDS,
    VENUE_KINDS,
    type Build,
    type Item,
    type ObjectKind,
} from '../../brief';
import type { Lex } from './idea';
import { lacksArticle, thingSlots, withArticle } from './slots/thing';
import { isCommand, readClause } from './syntax/clause';
import { isOneOf, isSubstantial, nounPhraseAt, nounPhrasesIn } from './syntax/nounPhrase';
import { at, first, isCue, isNegative, isTag, isVerb, isWord, type Phrase } from './words/token';

const EDIBLE_KINDS: ObjectKind[] = ['dish', 'produce', 'snack', 'drink', 'bread', 'cake'];

function shapeOf(words: Phrase): Build['shape'] {
    if (readClause(words)) return 'sentence';
    if (isCommand(words)) return 'command';
    return isVerb(first(words), 'ing') ? 'activity' : undefined;
}

/** The first thing that the words say is there. */
function objectIn(words: Phrase): string | undefined {
    const noun = nounPhrasesIn(words).find(
        (found) =>
            isSubstantial(found) &&
            // In "folds flat", the lone word after the verb is no noun.
            (found.tokens.length > 1 || found.head.classes.startsWith('n')) &&
            (isCue(found.head, 'feature') ||
                (found.head.sense?.isListed &&
                    isOneOf(found, HANDHELD_KINDS, FIXED_KINDS, VENUE_KINDS))) &&
            !isWord(at(words, found.start - 1), 'like', 'than', 'per') &&
            !words.slice(0, found.start).some((word) => isNegative(word) || word.low === 'without'),
    );
    return noun && thingSlots(noun)['thing.you'];
}

export function buildOf(words: Phrase): Build {
    const [shape, object] = [shapeOf(words), objectIn(words)];
    return { ...(shape && { shape }), ...(object && { object }) };
}

/** Where a step stands in its how-to. */
interface StepPlace {
    isFirst: boolean;
    inRecipe: boolean;
}

/** The command that a step typed as a bare noun stands for: "honey", "sharp knife", "freezer". */
function commandFor(
    text: string,
    words: Phrase,
    { isFirst, inRecipe }: StepPlace,
): string | undefined {
    if (inRecipe && isWord(first(words), 'fridge', 'freezer', 'oven') && !isFirst)
        return `put it in the ${text}`;
    const noun = nounPhraseAt(words);
    if (noun?.end !== words.length || words.some(isNegative)) return undefined;
    if (noun.head.low === 'heat') return `use ${text}`;
    if (noun.head.sense?.isListed && isOneOf(noun, ['tool', 'kitchenware']))
        return `use ${lacksArticle(noun) ? withArticle(text) : text}`;
    const isIngredient = isOneOf(noun, EDIBLE_KINDS, ['cosmetic'])
        ? inRecipe || noun.head.sense?.isListed
        : inRecipe && !isFirst && noun.head.classes.slice(0, 1) !== 'v';
    if (!isIngredient) return undefined;
    return `${isFirst ? 'take' : 'add'} ${words.every((word) => word.tag === 'noun') ? 'the ' : ''}${text}`;
}

function asInstruction(item: Item, place: StepPlace, lex: Lex): Item {
    const words = lex(item.said);
    const opener = first(words);
    // "Lime" and "butter" are verbs too.
    const isFood =
        words.length === 1 &&
        (EDIBLE_KINDS.some((kind) => kind === opener.sense?.kind) ||
            (place.inRecipe && isWord(opener, 'oil', 'salt', 'flour')));
    if (
        place.inRecipe &&
        isWord(opener, 'splash', 'pinch', 'dash', 'squeeze', 'drizzle') &&
        at(words, 1).low === 'of'
    )
        return {
            ...item,
            said: `add a ${item.said}`,
            shown: `add a ${item.shown}`,
            shape: 'command',
        };
    if (item.shape && !isFood) return item;
    const isAction =
        !isFood &&
        opener.verb?.form === 'base' &&
        (opener.classes.startsWith('v') ||
            (!opener.sense?.isListed && isTag(at(words, 1), 'adv', 'adj', 'det')));
    if (isAction) return { ...item, shape: 'command' };
    const said = commandFor(item.said, words, place);
    return said
        ? { ...item, said, shown: said.replace(item.said, item.shown), shape: 'command' }
        : item;
}

/** The steps of a how-to about a `kind` of thing, as said to someone who is following along. */
export function asInstructions(items: Item[], kind: ObjectKind, lex: Lex): Item[] {
    const inRecipe = EDIBLE_KINDS.includes(kind);
    return items.map((item, index) => {
        // The script says where each step comes.
        const [said = '', shown = ''] = [item.said, item.shown].map((text) =>
            text.replace(index === 0 ? / first$/ : / (?:next|last)$/, ''),
        );
        return asInstruction({ ...item, said, shown }, { isFirst: index === 0, inRecipe }, lex);
    });
}
