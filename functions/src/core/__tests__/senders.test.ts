import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { gatewaySender, smtpSender } from '../senders';

test('mail reaches an SMTP server whole, and a refused login is an error', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _, done) =>
      password === 'secret' ? done(null, { user: 1 }) : done(new Error('No')),
    onData: (stream, _, done) => simpleParser(stream).then(mail => done(void received.push(mail))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const sender = password =>
    smtpSender(
      `smtp://hairpin:${password}@127.0.0.1:${smtp.server.address().port}`,
      'Hairpin <codes@hairpin.test>',
    );
  const message = { to: 'rider@hairpin.test', subject: '发卡弯验证码', text: '验证码 123456' };

  await sender('secret')(message);
  await expect(sender('wrong')(message)).rejects.toThrow('Invalid login');
  smtp.close();
  expect(received.map(mail => [mail.to.text, mail.subject, mail.text.trim()])).toEqual([
    Object.values(message),
  ]);
});

test('an SMS is posted to the gateway, and a refusal is an error', async () => {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push(await json(request));
    response.writeHead(request.headers.authorization === 'Bearer good' ? 202 : 401).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const sender = token => gatewaySender(`http://127.0.0.1:${gateway.address().port}`, token);
  const message = { to: '+8613800138000', subject: 'unused', text: '验证码 123456' };

  await sender('good')(message);
  await expect(sender('bad')(message)).rejects.toThrow('401');
  gateway.close();
  expect(received[0]).toEqual({ to: message.to, text: message.text });
});
