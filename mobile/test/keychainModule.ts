export const keychainItems = new Map();

/** An in-memory version of react-native-keychain's native module. */
export const keychainModule = {
  async setGenericPasswordForOptions(options, username, password) {
    keychainItems.set(options.service, {...options, username, password});
    return {service: options.service};
  },
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => keychainItems.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({service}) =>
    keychainItems.delete(service),
  getAllGenericPasswordServices: async () => [...keychainItems.keys()],
};
