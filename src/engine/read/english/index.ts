import type { Reader } from '../../brief';
import type { Kit } from '../../pack';
import { composeBrief } from './compose';
import { foreignBrief, isEnglish } from './foreign';
import { readForm } from './forms';
import { takeApart, type Lex } from './idea';
import { createKitFinder } from './kit';
import { createLabelStripper } from './labels';
import type { Lexicon } from './lexicon';
import { createDictionary } from './words/dictionary';
import { tokenise } from './words/tokenise';
import { createSpeller } from './words/typos';

export function createEnglishReader(lexicon: Lexicon, kits: Kit[]): Reader {
    const dictionary = createDictionary(lexicon);
    const stripLabels = createLabelStripper(lexicon.labels);
    const spell = createSpeller(lexicon, dictionary);
    const findKit = createKitFinder(kits);
    const lex: Lex = (text) => tokenise(text, dictionary);

    return (typed) => {
        const { text, hint } = stripLabels(typed);
        const tokens = lex(spell(text));
        if (!isEnglish(tokens)) return foreignBrief(typed);
        const idea = takeApart(tokens, hint, lex);
        return composeBrief(idea, readForm(idea), findKit);
    };
}
