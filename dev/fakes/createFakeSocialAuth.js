/** `requestIdToken` resolves to the value given to `setCredential`; by default the user cancels. */
export function createFakeSocialAuth() {
  let credential = null;

  return {
    setCredential(value) {
      credential = value;
    },
    requestIdToken: async () => credential,
  };
}
