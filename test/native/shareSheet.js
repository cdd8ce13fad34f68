/** react-native-share, with a dealer who shares or cancels. */
export function createShareSheet({cancels = false} = {}) {
  const shared = [];
  return {
    shared,
    async open({failOnCancel = true, ...options}) {
      if (!cancels) {
        shared.push(options);
        return {success: true, message: 'OK'};
      }
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true, message: 'CANCELED'};
    },
  };
}
