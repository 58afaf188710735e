import {once} from 'node:events';
import {type AddressInfo, createServer, type Socket} from 'node:net';
import {createInterface} from 'node:readline';
import {LOOPBACK_HOST} from '../../../dev/stack/ports';

export interface Delivery {
  recipient: string;
  messageId: string;
}

/** An SMTP server that records only each delivery's identity, and can stall a sender. */
export class MailSink {
  readonly deliveries: Delivery[] = [];
  private readonly server = createServer(socket => this.serveClient(socket));
  private onSenderStalled: (() => void) | null = null;

  /** Resolves with the port. */
  async startListening(): Promise<number> {
    await once(this.server.listen(0, LOOPBACK_HOST).unref(), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  /** Leaves the next DATA command unanswered, and resolves when it arrives. */
  stallNextSender(): Promise<void> {
    return new Promise(resolve => (this.onSenderStalled = resolve));
  }

  private serveClient(socket: Socket): void {
    const delivery: Delivery = {recipient: '', messageId: ''};
    let isReadingMessage = false;
    const sendReply = (code: number) => socket.write(`${code} OK\r\n`);

    const readCommand = (line: string) => {
      delivery.recipient ||= /^RCPT TO:<(.*)>/.exec(line)?.[1] ?? '';
      isReadingMessage = line === 'DATA';
      if (!isReadingMessage) {
        sendReply(line === 'QUIT' ? 221 : 250);
      } else if (this.onSenderStalled) {
        this.onSenderStalled();
        this.onSenderStalled = null;
      } else {
        sendReply(354);
      }
    };
    const readMessageLine = (line: string) => {
      delivery.messageId ||= /^Message-ID: (.*)/.exec(line)?.[1] ?? '';
      if (line === '.') {
        isReadingMessage = false;
        this.deliveries.push(delivery);
        sendReply(250);
      }
    };

    createInterface({input: socket, crlfDelay: Infinity})
      .on('line', line =>
        isReadingMessage ? readMessageLine(line) : readCommand(line),
      )
      // A killed worker resets its connection.
      .on('error', () => socket.destroy());
    sendReply(220);
  }
}
