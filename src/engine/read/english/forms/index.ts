import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { isTag } from '../words/token';
import { readAppeal, readThanks } from './appeal';
import { readChange } from './change';
import { readComparison } from './comparison';
import type { Draft, FormRule } from './draft';
import { readExperiment } from './experiment';
import { readHowTo } from './howto';
import { readLesson } from './lesson';
import { readList } from './list';
import { readNews, readNotice } from './notice';
import { readExplainer, readQuestion } from './question';
import { readReview } from './review';
import { readRoutine } from './routine';
import { readSituation } from './situation';
import { readStatement } from './statement';
import { readEvent, readPlot } from './story';
import { readPitch, readThing } from './thing';
import { readWhatIf } from './whatif';

/** From the most marked form to the least. The first rule that recognises the idea wins. */
const RULES: FormRule[] = [
    readThanks,
    readAppeal,
    readWhatIf,
    readComparison,
    readSituation,
    readList,
    readLesson,
    readExplainer,
    readNotice,
    readNews,
    readExperiment,
    readChange,
    readHowTo,
    readReview,
    readQuestion,
    readRoutine,
    readPitch,
    readEvent,
    readPlot,
    readStatement,
    readThing,
];

export function readForm(idea: Idea): Draft {
    for (const rule of RULES) {
        const draft = rule(idea);
        if (draft) return draft;
    }
    const thing = findThing(idea.main);
    const isBareTopic =
        idea.opening.length <= 3 && idea.opening.every((token) => isTag(token, 'noun', 'adj'));
    return {
        form: 'unknown',
        thing: thing?.head.sense?.isListed ? thing : null,
        topic: isBareTopic ? idea.main : undefined,
    };
}
