import {
    isAmong,
    PHYSICAL_KINDS,
    VENUE_KINDS,
    type Build,
    type Item,
    type ObjectKind,
} from '../../brief';
import { durationAt } from './slots/span';
import { lacksArticle, thingSlots, withArticle } from './slots/thing';
import { isCommand, readClause } from './syntax/clause';
import { isOneOf, isSubstantial, nounPhraseAt, nounPhrasesIn } from './syntax/nounPhrase';
import {
    at,
    first,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    type Lex,
    type Phrase,
} from './words/token';

const EDIBLE_KINDS: ObjectKind[] = ['dish', 'produce', 'snack', 'drink', 'bread', 'cake'];
const STAPLES = 'oil salt flour sugar vinegar soap soda yeast ice'.split(' ');
const AMOUNT =
    /^(?:splash|pinch|dash|squeeze|drizzle|dab|drop|knob|handful|shot|scoop|glug|slice|clove|sprig|bunch|piece|bowl|cup|litre|liter|glass|tin|can|(?:tea|table)?spoon(?:ful)?) of \w+(?: \w+)?$/;
/** "Simmer 10 min" leaves out its "for". */
const TIMED =
    /^(?:(?:air|pan|deep|tumble).)?(?:fry|dry|bake|boil|simmer|roast|steam|grill|microwave|chill|freeze|soak|steep|rest|leave|knead|blend|cook|marinate)(?= [\d-]+ ?(?:sec|min|hour|hr))/;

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
                (found.head.sense?.isListed && isOneOf(found, PHYSICAL_KINDS, VENUE_KINDS))) &&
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

/** The command that a step typed as a bare noun stands for: "honey", "pinch of salt", "freezer". */
function commandFor(
    text: string,
    words: Phrase,
    { isFirst, inRecipe }: StepPlace,
): string | undefined {
    const add = isFirst ? 'take' : 'add';
    if (inRecipe && /^(?:fridge|freezer|oven)(?: overnight| for .*)?$/.test(text) && !isFirst)
        return `put it in the ${text}`;
    if (AMOUNT.test(text)) return `${add} a ${text}`;
    if (!isFirst && durationAt(words, 0)?.length === words.length) return `give it ${text}`;
    const named = /^half an? /.test(text) ? words.slice(1) : words;
    const noun = nounPhraseAt(named);
    if (noun?.end !== named.length || words.some(isNegative)) return undefined;
    if (noun.head.low === 'heat') return `use ${text}`;
    if (!noun.head.sense?.isListed && !inRecipe) return undefined;
    if (isOneOf(noun, ['tool', 'kitchenware']) && noun.head.sense?.isListed && !noun.head.verb)
        return `use ${lacksArticle(noun) ? withArticle(text) : text}`;
    if (!isOneOf(noun, EDIBLE_KINDS, ['cosmetic']) && !isWord(noun.head, ...STAPLES))
        return undefined;
    return `${add} ${words.every((word) => isTag(word, 'noun', 'adj')) && noun.head.low !== 'water' ? 'the ' : ''}${text}`;
}

function asInstruction(item: Item, place: StepPlace, lex: Lex): Item {
    const words = lex(item.said);
    const opener = first(words);
    if (TIMED.test(item.said))
        return {
            ...item,
            said: item.said.replace(TIMED, '$& for'),
            shown: item.shown.replace(TIMED, '$& for'),
            shape: 'command',
        };
    // "Lime" and "squeeze" are verbs too.
    const isEdible = isAmong(EDIBLE_KINDS, opener.sense?.kind);
    const isIngredient =
        AMOUNT.test(item.said) ||
        STAPLES.includes(item.said) ||
        (words.length === 1 && isEdible && !isWord(opener, 'roll', 'wrap', 'toast', 'roast'));
    if (item.shape && !isIngredient) return item;
    const isAction =
        !isIngredient &&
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
