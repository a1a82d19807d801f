import type { Lexicon } from '@/engine/read/english/lexicon';

import cast from './cast.json';
import cues from './cues.json';
import grammar from './grammar.json';
import labels from './labels.json';
import nouns from './nouns.json';
import places from './places.json';
import spelling from './spelling.json';
import verbs from './verbs.json';
import words from './words.json';

export const lexicon: Lexicon = {
    cast,
    cues,
    grammar,
    labels,
    nouns,
    places,
    spelling,
    verbs,
    words,
};
