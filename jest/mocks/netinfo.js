const listeners = new Set();
let isConnected = true;

module.exports = {
  configure: jest.fn(),
  addEventListener: listener => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
  setConnected: connected => {
    isConnected = connected;
    listeners.forEach(listener => listener({ isConnected }));
  },
};
