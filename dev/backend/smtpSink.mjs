import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** @typedef {{to: string, subject: string, text: string}} Mail */

/**
 * Starts an SMTP server on a free loopback port that delivers nothing.
 *
 * @param {(mail: Mail) => void} onMail Receives each mail.
 */
export async function startSmtpSink(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, {envelope}, callback) {
      simpleParser(stream)
        .then(({subject, text}) => {
          onMail({to: envelope.rcptTo[0].address, subject, text});
          callback();
        })
        .catch(callback);
    },
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));

  return {
    port: smtpServer.server.address().port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
