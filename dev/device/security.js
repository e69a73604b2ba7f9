/** A phone without a passcode, until simulatePasscode gives it one. */
export function createSecurity() {
  let answerPrompt = null;

  return {
    hasPasscode: async () => answerPrompt !== null,
    authenticate: async () => answerPrompt(),
    protectAppSwitcher: () => () => {},

    /** onPrompt plays the user at each prompt, and resolves with 'success', 'cancelled' or 'failed'. */
    simulatePasscode(onPrompt) {
      answerPrompt = onPrompt;
    },
  };
}
