/** Each case is an idea, its template or null, and what its brief must include. */
export function describeReadings(behaviour, read, cases) {
    describe(behaviour, () => {
        test.each(cases)('%s', (idea, template, brief) => {
            expect(read(idea, template)).toMatchObject(brief);
        });
    });
}
