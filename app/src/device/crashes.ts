const REPORT_WAIT_MS = 1500;

export type Crashes = {
  /** An error's message can quote a member. Only its name and frames may leave the phone. */
  onUncaught(report: (error: unknown, isFatal: boolean) => Promise<void>): () => void;
};

export const crashes: Crashes = {
  onUncaught(report) {
    const defaultHandler = ErrorUtils.getGlobalHandler();

    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      // The default handler ends the app, so the report gets a moment first.
      const reported = Promise.resolve().then(() => report(error, isFatal));
      const timeIsUp = new Promise((resolve) => setTimeout(resolve, REPORT_WAIT_MS));
      const carryOn = () => defaultHandler(error, isFatal);
      Promise.race([reported, timeIsUp]).then(carryOn, carryOn);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
