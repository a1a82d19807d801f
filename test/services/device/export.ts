export const removeExports = jest.fn(async () => {});
