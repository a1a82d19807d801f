import announcing from './announcing.json';
import asking from './asking.json';
import changing from './changing.json';
import grammar from './grammar.json';
import living from './living.json';
import plotting from './plotting.json';
import progressing from './progressing.json';
import reviewing from './reviewing.json';
import selling from './selling.json';
import serving from './serving.json';
import sketching from './sketching.json';
import talking from './talking.json';
import teaching from './teaching.json';
import unscripted from './unscripted.json';

export const stocks = {
    announcing,
    asking,
    changing,
    grammar,
    living,
    plotting,
    progressing,
    reviewing,
    selling,
    serving,
    sketching,
    talking,
    teaching,
    unscripted,
};
