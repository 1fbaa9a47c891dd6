const { once } = require("node:events");
const { simpleParser } = require("mailparser");
const { SMTPServer } = require("smtp-server");

/** Starts a real SMTP server that keeps the emails it receives. */
module.exports = async function startSmtpInbox() {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      emails.push({ recipient: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  smtpServer.on("error", (error) => {
    // Stopping the API server during a delivery resets its connection.
    if (error.code !== "ECONNRESET" && error.code !== "EPIPE") throw error;
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    port: listener.address().port,
    getEmails: (recipient) => emails.filter((email) => email.recipient === recipient),
    stopInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
