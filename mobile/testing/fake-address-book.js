/** The native side of expo-contacts. */
export default {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Contact: class {
    static getAllDetails = jest.fn();
  },
};
