import type { Reader } from '../../brief';
import type { Kit } from '../../pack';
import { indexKits } from '../chooseKit';
import { unreadBrief } from '../unreadBrief';
import { createDictionary, type ChineseLexicon } from './lexicon';
import { outlineOf } from './outline';
import { slice, type Phrase } from './phrase';
import { segment } from './segment';
import { propsIn } from './setting';
import { clashesWith } from './templates';
import { toBrief } from './toBrief';

export type { ChineseLexicon } from './lexicon';

/** More than any idea has. A longer text is a scene summary, of which only the props matter. */
const MOST_WORDS = 300;
const OTHER_SCRIPT = /[\u3041-\u306d\u306f-\u3096\uac00-\ud7af]/;

function isChinese({ words, key }: Phrase): boolean {
    const known = words.filter((word) => word.tag !== 'x' && /[\u3400-\u9fff]/.test(word.key));
    const unknown = words.filter((word) => word.tag === 'x');
    return known.length > 0 && known.length * 3 >= unknown.length && !OTHER_SCRIPT.test(key);
}

/** Reads Simplified and Traditional ideas alike. Slots keep the characters that were typed. */
export function createChineseReader(lexicon: ChineseLexicon, kits: Kit[]): Reader {
    const dictionary = createDictionary(lexicon);
    const kitIndex = indexKits(kits, dictionary.fold);
    const added = {
        make: segment(lexicon.added.make, dictionary),
        must: segment(lexicon.added.must, dictionary),
        of: segment(lexicon.added.of, dictionary),
    };
    return (text, template) => {
        const whole = segment(text, dictionary);
        const outline = isChinese(whole)
            ? outlineOf(
                  slice(whole, 0, MOST_WORDS),
                  added,
                  template && clashesWith(whole, template, dictionary) ? null : template,
              )
            : undefined;
        if (!outline) return unreadBrief(text);
        const brief = toBrief(outline, dictionary, kitIndex);
        return whole.words.length > MOST_WORDS ? { ...brief, props: propsIn(whole) } : brief;
    };
}
