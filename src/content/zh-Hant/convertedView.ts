/** The reader folds an idea to Simplified before it looks for a kit's words or a row's triggers. */
const LEFT_SIMPLIFIED = /\/words\/\d+$|\/rows\/\d+\/0$/;

/** The content with each text converted when it is first read, so that no second copy is bundled. */
export function convertedView<Content extends object>(
    content: Content,
    convert: (text: string) => string,
    path = '',
): Content {
    const converted = (value: unknown, at: string): unknown => {
        // A blank's name is a key, so its table is converted whole.
        if (at.endsWith('/blanks')) return JSON.parse(convert(JSON.stringify(value)));
        if (typeof value === 'object' && value !== null) return convertedView(value, convert, at);
        return typeof value === 'string' && !LEFT_SIMPLIFIED.test(at) ? convert(value) : value;
    };
    const read = new Map<string, unknown>();
    return new Proxy(content, {
        get(target, key): unknown {
            const value: unknown = Reflect.get(target, key);
            if (typeof key === 'symbol' || value === undefined) return value;
            if (!read.has(key)) read.set(key, converted(value, `${path}/${key}`));
            return read.get(key);
        },
    });
}
