import type { Rewrite } from './rewrite';

const MEASURES =
    'splash|pinch|dash|squeeze|drizzle|dab|drop|knob|handful|shot|scoop|glug|slice|clove|sprig|bunch|piece|bowl|jar|bucket|pot|pan|cup|litre|liter|glass|tin|can|coat|layer|tbsp|tsp|(?:tea|table)?spoon(?:ful)?';

/** An amount, with the small words that it was typed without. */
export const AMOUNTS: Rewrite[] = [
    [new RegExp(`^(half|quarter) (?:an? )?(${MEASURES}) (?:of )?`), '$1 a $2 of '],
    [
        new RegExp(
            `^((?:[\\d/.½]+|an?|one|two|three|four) (?:${MEASURES})(?:e?s)?) (?:of )?(?=\\w)`,
        ),
        '$1 of ',
    ],
    [/^([\d.]+ ?(?:g|kg|ml|oz|lb)) (?:of )?(?=\w)/, '$1 of '],
    [new RegExp(`^(?:(?:big|small|thin|thick|good) )?(?:${MEASURES}) of `), 'a $&'],
];

/** Steps that are always jotted down the same way. */
export const SHORTHAND: Rewrite[] = [
    [
        /^((?:(?:air|pan|deep|tumble|stir).|par)?(?:fry|dry|bake|boil|simmer|roast|steam|grill|microwave|chill|freeze|soak|steep|rest|leave|knead|blend|cook|marinate|sear|toast|whisk|stir|mix|prove|proof|rise|cool|hold|brew|poach|blanch|cure|beat|scrub|massage)(?: it| them)?) (?=[\d-]+ ?(?:sec|min|hour|hr))/,
        '$1 for ',
    ],
    [/^(oven|air fryer|grill|iron|timer) (?:on |to |at )?(?=\d)/, 'set the $1 to '],
    [/^(?:in(?:to)? the )?(fridge|freezer) (?=overnight|till|until|for )/, 'leave it in the $1 '],
    [
        /^(?:in(?:to)? the )?(fridge|freezer|oven|air fryer) (?:for )?(?=\d+ ?(?:min|h))/,
        'put it in the $1 for ',
    ],
    [/^(?:in(?:to)? the )?(fridge|freezer|oven|air fryer)(?=$| for )/, 'put it in the $1'],
    [/^(?:\w+ side (?:up|down)|face (?:up|down)|upside down)\b/, 'place it $&'],
    [/^cream (?:the )?(?=butter)/, 'cream the '],
    [/^room temp(?:erature)?$/, 'bring it to room temperature'],
    [
        /^(?:chin|elbows?|shoulders|knees|back|head|eyes|arms|feet|hips|chest|heels|core) (?:up|down|in|out|back|straight|bent|flat|apart|tight|forward|closed|low|high)\b/,
        'keep your $&',
    ],
    [/^(phones?|screens?|laptop) away$/, 'put the $1 away'],
    [/^(phone|camera|light|lamp) (?=at )/, 'keep the $1 '],
    [/^off the heat\b/, 'take it $&'],
    [/^same (?=time|way)/, 'stick to the same '],
    [/^(\w+s) (?=in \d+ (?:days|weeks)$)/, 'expect $1 '],
    [/^inside out$/, 'turn it $&'],
    [/^(?:air|drip).dry$/, 'let it $&'],
    [/^overnight\b/, 'leave it $&'],
    [
        /^(?:ice bath|(?:quick|good|final|light|gentle|cold|hot|cool|quarter|half) (?:turn|rinse|wash|stir|wipe|shake|mix|sand|blast|soak))$/,
        'give it {a} $&',
    ],
    [
        /^(engine|tap|hob|fan|timer|grid|flash|heating|heat|oven|power|water|gas|lights?|\w+ mode|notifications|hdr|wifi) (on|off|up|down)$/i,
        'turn the $1 $2',
    ],
    [/^no (?!more|need)(\w+)$/, 'skip the $1'],
];
