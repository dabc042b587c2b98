const items = new Map();

module.exports = {
  ...require('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(
    async ({ service }) => items.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    items.set(service, { username, password, service });
    return { service };
  }),
  resetGenericPassword: jest.fn(async ({ service }) => items.delete(service)),
};
