// An SMTP server that keeps each message as a file and delivers none. It runs beside the local
// Supabase as a process of its own, so that any number of test workers can read what was sent.
const { execFileSync, fork } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { buffer } = require('node:stream/consumers');
const { ROOT } = require('./scratch');

const MAIL = path.join(ROOT, '.cache/mail');
const LEASE = path.join(MAIL, 'lease.json');
const CHECK_MS = 20_000;

const mailboxOf = (address) => path.join(MAIL, encodeURIComponent(address.toLowerCase()));

async function keep(stream, { envelope }) {
  const message = await buffer(stream);
  for (const { address } of envelope.rcptTo) {
    const mailbox = mailboxOf(address);
    fs.mkdirSync(mailbox, { recursive: true });
    fs.writeFileSync(`${mailbox}.partial`, message);
    fs.renameSync(
      `${mailbox}.partial`,
      path.join(mailbox, `${fs.readdirSync(mailbox).length}.eml`),
    );
  }
}

/** Ends this process once a newer sink has taken over, or its Supabase has stopped. */
function leaveWhenUnneeded(port) {
  let misses = 0;
  setInterval(async () => {
    if (!fs.existsSync(MAIL)) process.exit();
    if (!fs.existsSync(LEASE)) return;
    const lease = JSON.parse(fs.readFileSync(LEASE));
    misses = await fetch(lease.apiUrl, { method: 'HEAD' }).then(
      () => 0,
      () => misses + 1,
    );
    if (lease.port !== port || misses > 2) process.exit();
  }, CHECK_MS);
}

function listen(host) {
  const { SMTPServer } = require('smtp-server');
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  sink.on('error', console.error);
  sink.listen(0, host, () => {
    const { port } = sink.server.address();
    process.send(port);
    leaveWhenUnneeded(port);
  });
}

/**
 * Starts a sink with no mail on a free port of `host`, then calls `startServer(port)`, which
 * returns the address of the Supabase that the sink is to live as long as.
 */
function startMailSink(host, startServer) {
  fs.rmSync(MAIL, { recursive: true, force: true });
  fs.mkdirSync(MAIL, { recursive: true });
  const port = Number(execFileSync(process.execPath, [__filename, host]));
  let apiUrl;
  try {
    apiUrl = startServer(port);
  } finally {
    fs.writeFileSync(LEASE, JSON.stringify({ port, apiUrl }));
  }
}

if (require.main === module) {
  const [host] = process.argv.slice(2);
  if (process.send) listen(host);
  else {
    fork(__filename, [host], { detached: true, stdio: 'ignore' }).once('message', (port) =>
      process.stdout.write(String(port), () => process.exit()),
    );
  }
}

module.exports = { MAIL, mailboxOf, startMailSink };
