const listeners = new Set();

export const stubNetInfo = {
  state: { isConnected: true, isInternetReachable: true },
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(stubNetInfo.state);
    return () => listeners.delete(listener);
  },
  async refresh() {
    return stubNetInfo.state;
  },
  setState(state) {
    stubNetInfo.state = state;
    listeners.forEach((listener) => listener(state));
  },
};
