export const getNetworkStateAsync = jest.fn(async () => ({ isConnected: true }));
