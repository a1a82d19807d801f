import type { ChineseLexicon } from '@/engine/read/chinese';

import added from './added.json';
import cast from './cast.json';
import characters from './characters.json';
import cues from './cues.json';
import grammar from './grammar.json';
import meanings from './meanings.json';
import things from './things.json';
import words from './words.json';

/** For Traditional Chinese, only `added` changes. */
export const lexicon: ChineseLexicon = {
    added,
    cast,
    characters,
    cues,
    grammar,
    meanings,
    things,
    words,
};
