const { WebSocketServer } = require("ws");
const logins = require("../demo/logins.json");

// By field name. They replace the sampler's placeholders, which make no readable screen.
const SAMPLE_VALUES = {
  address: "410 Alder St",
  bandName: "Paper Lanterns",
  biography: "Four friends and two chiming guitars.",
  body: "Load-in is at six.",
  cancelNoticeDays: 7,
  capacity: 180,
  countryCode: "US",
  countryName: "United States",
  displayName: "Noor Vale",
  durationMinutes: 90,
  isOtherCurrency: false,
  isOwnVenue: false,
  lat: 30.2895,
  lng: -97.715,
  missingItems: [],
  note: "Two sets, with a short break.",
  placeName: "The Copper Heron",
  priceNote: "$12 at the door",
  radiusKm: 10,
  region: "Texas",
  roles: ["audience", "band", "venue", "moderator"],
  shortages: [],
  styleCounts: { rock: 1 },
  totalCount: 1,
  town: "Austin",
};

/** A `JSON.stringify` replacer. `this` is the object that holds the field. */
function replacePlaceholder(name, value) {
  if (this.items?.length === 0) return value;
  return SAMPLE_VALUES[name] ?? (value === "string" ? `Sample ${name}` : value);
}

/** Adds what only the preview needs: readable values, the DEV tab's routes and an idle socket. */
module.exports = function extendForPreview(app, server) {
  app.set("json replacer", replacePlaceholder);
  app.delete("/dev/rate-limits", (request, response) => response.sendStatus(204));
  app.get("/dev/emails", (request, response) =>
    response.json(logins.map(({ email }) => ({ recipient: email, subject: "123456" }))),
  );
  new WebSocketServer({ server }).on("connection", (socket) =>
    socket.on("message", (frame) =>
      socket.send(JSON.stringify({ type: JSON.parse(frame).type === "auth" ? "auth.ok" : "pong" })),
    ),
  );
  // An open socket must not keep the process alive after Ctrl-C.
  server.on("upgrade", (request, socket) => socket.unref());
};
