export const pen = (more = {}) => ({
    language: 'en',
    seed: 1,
    counter: 0,
    idea: '',
    existingBlanks: [],
    used: new Set(),
    said: '',
    blankTables: [{ 'step {n}': ['What is step {n}?', 2] }],
    ...more,
});
