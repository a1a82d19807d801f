import type { Rewrite } from './rewrite';

/** Notes that are always jotted down the same way: in any idea, of a thing on offer, by a reviewer. */

export const ANYWHERE: Rewrite[] = [
    [/^(?:rained|snowed)\b/, 'it $&'],
    [/^(?:took|takes) (?:\S+ (?:sec|min|hour|day|week|month|year)|ages|forever)/, 'it $&'],
    [/^no(?:where|thing) to /, "there's $&"],
    [/^from (?:some(?:one|body)|an? (?!photo|kit))/, "that's coming $&"],
    [/^(?:up|awake) since /, "I've been $&"],
];

export const ON_OFFER: Rewrite[] = [
    [/^(?:holds|fits|lasts|makes|sleeps|seats|serves|feeds|weighs) (?:\d|an? |up to )/, 'it $&'],
    [/^fits (?:through|in|into|under|over|any|most|all) /, 'it $&'],
    [
        /^(?:(?:re)?opens|closes|shuts|starts|ends|launches|ships|drops|runs|arrives|sells out|comes|includes) (?!and\b)/,
        'it $&',
    ],
    [/^last (?:about|for|up to|\d|an? |all )/, 'they $&'],
    [/^(?:[\d.]+ ?(?:g|kg|oz|ml|cm|l|lb)|A\d|one size)$/, "it's $&"],
    [
        /^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|pouch|can|box)$/,
        'it comes in {a} $&',
    ],
    [/^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|can)s$|^sizes \d/, 'it comes in $&'],
    [/^(?:set|pack|box) of \d+$/, 'you get a $&'],
    [/^(?:lots|loads|plenty) of |^\d+ (?:in an?|per|to an?) /, 'you get $&'],
    [
        /^(?:sold out|right next to|next to|worth|not worth|(?:way |far )?too (?!many|much|few))/,
        "it's $&",
    ],
    [/^(?:too many|not enough \w+s$)/, 'there are $&'],
    [/^(?:too much|not enough|not much) /, "there's $&"],
    [
        /^(?:fun|hard|easy|impossible|quick|simple|safe|ready|good|great|perfect|ideal|suitable) (?:to|for|in|with) /,
        "it's $&",
    ],
    [
        /^\d+ (?:min\w*|miles?|km|hours?|steps|blocks)(?: walk| drive)? (?:from|to|away)\b/,
        "it's $&",
    ],
    [/^\d+.pack$/, 'it comes in {a} $&'],
    [
        /^(?:freezing|boiling|sweltering|heaving|pretty)(?:$| (?:at|in|by|after|on|inside) )/,
        "it's $&",
    ],
    [/^(?:line|queue) (?:out|round|around|down) /, "there's a $&"],
    [/^live (?:music|jazz|comedy)\b|^non.toxic \w+$/, "there's $&"],
    [/^\w+,? not \w+$/, "it's $&"],
    [/^ages \d/, "it's for $&"],
    [/^bit \w+$/, "it's a $&"],
    [/^with (?!more|less|fewer)/, 'it comes $&'],
    [/^from (?:your|an?) (?:own )?(?:photo|picture|drawing)/, "it's made $&"],
];

export const IN_REVIEW: Rewrite[] = [
    [
        /^(?:waited|queued|paid|ordered|tried|got|spent|saw|bought|went|ate|slept|had|loved|liked|hated|stayed|found|felt|would|wouldn't|won't|couldn't|will|can't) (?!like |busy|cold)/,
        'I $&',
    ],
    [
        /^(?:left|arrived|landed|departed|ran|came|started|smelled|smelt|tasted|looked|lasted|broke) (?!my |me )/,
        'it $&',
    ],
];
