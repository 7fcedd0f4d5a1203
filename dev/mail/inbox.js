import { once } from "node:events";
import express from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { startHttpServer } from "../../backend/httpServer.js";
import { renderInboxPage } from "./inboxPage.js";

/** Starts an SMTP server that keeps mail in memory, and an HTTP server that shows it. */
export const startMailInbox = async ({ host, httpPort, smtpPort }) => {
    const messages = [];
    const controls = { isAccepting: true };

    const app = express()
        .get("/", (_req, res) => res.send(renderInboxPage(messages)))
        .get("/messages", (_req, res) => {
            res.json(messages.map(({ to, subject, text }) => ({ to, subject, text })));
        });
    const httpServer = await startHttpServer(app, { host, port: httpPort });

    const smtpServer = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        greetingDelay: 0,
        onConnect: (_session, callback) => {
            callback(controls.isAccepting ? null : new Error("Simulated outage"));
        },
        onData: (stream, _session, callback) => {
            simpleParser(stream).then((mail) => {
                messages.push({ ...mail, to: mail.to.text });
                callback();
            }, callback);
        },
    });
    // Emitted when a client disconnects mid-message; an unhandled one would end the process.
    smtpServer.on("error", (error) => console.error(`SMTP inbox: ${error.message}`));
    const smtpListener = smtpServer.listen(smtpPort, "127.0.0.1");
    await once(smtpListener, "listening");

    return {
        messages,
        controls,
        httpPort: httpServer.port,
        smtpPort: smtpListener.address().port,
        stop: () => Promise.all([httpServer.stop(), new Promise((done) => smtpServer.close(done))]),
    };
};
