export const getNetworkStateAsync = jest.fn(async () => ({ isConnected: true }));
export const useNetworkState = () => ({ isConnected: true });
