import { factsOfKind, type BriefSlots, type Fact, type OwnProp } from '../brief';
import { bestFirst } from '../random';

const MOST_OBJECTS = 4;

/** What a language must say for its facts and props to be cut short. */
export interface ShortFormRules {
    isFeature: (detail: Fact) => boolean;
    sumOf: (price: string) => string | undefined;
    /** A prop as a direction names it. */
    named: (word: string) => string;
    comma: string;
    and: string;
}

function listed(names: string[], { comma, and }: ShortFormRules): string | undefined {
    return names.length > 1 ? names.slice(0, -1).join(comma) + and + names.at(-1) : names[0];
}

/** Short forms of an idea's facts and props, for hooks and directions. */
export function shortForms(facts: Fact[], props: OwnProp[], rules: ShortFormRules): BriefSlots {
    const [price] = factsOfKind('price', facts);
    const features = facts
        .filter((fact) => fact.kind === 'detail' && rules.isFeature(fact))
        .map(({ text, label = text }) => label);
    return {
        // "Folds into a pocket" says more than "set of 4".
        feature: bestFirst(features, (feature) => feature.length)[0],
        sum: rules.sumOf(price?.text ?? ''),
        objects: listed(
            props.slice(0, MOST_OBJECTS).map(({ word }) => rules.named(word)),
            rules,
        ),
    };
}
