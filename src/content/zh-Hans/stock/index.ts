import announcing from './announcing.json';
import changing from './changing.json';
import grammar from './grammar.json';
import handling from './handling.json';
import living from './living.json';
import outlining from './outlining.json';
import plotting from './plotting.json';
import progressing from './progressing.json';
import reviewing from './reviewing.json';
import selling from './selling.json';
import serving from './serving.json';
import sketching from './sketching.json';
import talking from './talking.json';
import teaching from './teaching.json';
import trades from './trades.json';

export const stocks = {
    announcing,
    changing,
    grammar,
    handling,
    living,
    outlining,
    plotting,
    progressing,
    reviewing,
    selling,
    serving,
    sketching,
    talking,
    teaching,
    trades,
};
