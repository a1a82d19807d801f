import type { Reader } from '../../brief';
import type { Kit } from '../../pack';
import { unreadBrief } from '../unreadBrief';
import { composeBrief } from './compose';
import { createFieldReader } from './fields';
import { isEnglish } from './foreign';
import { readForm } from './forms';
import { takeApart } from './idea';
import { createKitFinder } from './kit';
import { createLabelStripper } from './labels';
import type { Lexicon } from './lexicon';
import { withoutMoments } from './slots/moments';
import { withPlainSubject } from './subject';
import { settleByTemplate } from './templates';
import { createDictionary } from './words/dictionary';
import type { Lex } from './words/token';
import { tokenise } from './words/tokenise';
import { createSpeller } from './words/typos';

export function createEnglishReader(lexicon: Lexicon, kits: Kit[]): Reader {
    const dictionary = createDictionary(lexicon);
    const stripLabels = createLabelStripper(lexicon.labels);
    const readFields = createFieldReader(lexicon.labels.fields);
    const spell = createSpeller(lexicon, dictionary);
    const findKit = createKitFinder(kits);
    const lex: Lex = (text) => tokenise(text, dictionary);

    return (typed, template = null) => {
        const fields = readFields(typed);
        const { text, hint } = stripLabels(fields.text);
        const tokens = lex(spell(text));
        if (!isEnglish(tokens)) return unreadBrief(typed, typed.split(' ', 2).join(' '));
        const idea = takeApart(tokens, { hint, template, fields, lex });
        const draft = withoutMoments(idea, settleByTemplate(idea, readForm(idea)));
        return composeBrief(idea, withPlainSubject(idea, draft), findKit);
    };
}
