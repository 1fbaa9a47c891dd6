import Bugsnag from "@bugsnag/expo";

const OPTIONS = {
  // A null logger drops delivery failures silently.
  logger: null,
  // Request breadcrumbs are excluded because search URLs contain the user's coordinates.
  enabledBreadcrumbTypes: ["error", "state"],
};

function startReporting() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  try {
    Bugsnag.start({ apiKey, ...OPTIONS });
  } catch (error) {
    // Bugsnag reads its device id from the keychain, whose failure must not end the launch.
    console.warn("Bugsnag.start failed, so crash reporting is off.", error);
  }
}

function reportError(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}

export default { startReporting, reportError };
