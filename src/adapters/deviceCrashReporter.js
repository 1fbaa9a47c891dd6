import Bugsnag from "@bugsnag/expo";

function startReporting() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    // A null logger drops delivery failures silently.
    logger: null,
    // Request breadcrumbs are excluded because search URLs contain the user's coordinates.
    enabledBreadcrumbTypes: ["error", "state"],
  });
}

function reportError(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}

export default { startReporting, reportError };
