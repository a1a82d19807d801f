import { isAmong, PHYSICAL_KINDS, type Build, type Item, type ObjectKind } from '../../brief';
import type { AddedWords } from './lexicon';
import { thingsIn } from './nounPhrase';
import { toYou } from './person';
import type { Phrase } from './phrase';
import type { Reading } from './reading';
import { toTask } from './verbPhrase';

/** A list of things to check names them, even where a name could be read as an action. */
const LOOKED_AT = /(?:看|查|认准|注意)的/;
const INGREDIENTS: (ObjectKind | undefined)[] = ['produce', 'snack', 'dish'];

function objectIn(phrase: Phrase): string | undefined {
    return thingsIn(phrase).find(
        (thing) => isAmong(PHYSICAL_KINDS, thing.kind) && thing.name.words.at(-1)?.thing,
    )?.name.text;
}

/** Whether it names someone or something and then says something of them. */
export function hasSubject({ tags }: Phrase): boolean {
    return /^[tsdc]*[akmq]*[rhnx][rhnxsuf]*(?:[dtgb]*[vopz]|[dgb]+[aw]|a$)(?!.*u[anx]*[nx]$)/.test(
        tags,
    );
}

export function buildOf(phrase: Phrase): Build {
    const object = objectIn(phrase);
    return { ...(hasSubject(phrase) && { shape: 'sentence' }), ...(object && { object }) };
}

/** A recipe's 土豆切丝 is said as 把土豆切丝. */
function opensWithIngredient({ words, tags }: Phrase): boolean {
    const named = /^n+(?=v.)/.exec(tags)?.[0].length ?? 0;
    return INGREDIENTS.includes(words[named - 1]?.thing?.kind);
}

/** The same bare action is an order in a lesson, and something done in a day. */
export function toItem(phrase: Phrase, { form, list }: Reading, added: AddedWords): Item {
    const item = { said: phrase.text, shown: toYou(phrase, added), ...buildOf(phrase) };
    if (form === 'howto' && opensWithIngredient(phrase))
        return { ...item, said: `把${item.said}`, shown: `把${item.shown}`, shape: 'command' };
    const isAction =
        form === 'howto'
            ? /[vw]/.test(phrase.tags)
            : !item.shape &&
              toTask(phrase) &&
              !(form === 'list' && LOOKED_AT.test(list?.key ?? ''));
    if (!isAction) return item;
    return { ...item, shape: form === 'howto' || form === 'list' ? 'command' : 'activity' };
}
