import { Duplex } from 'node:stream';

type Callback = (error?: Error | null) => void;

/**
 * A socket whose reading can be suspended, so that TCP slows the sender. aedes reads in paused
 * mode, which `socket.pause()` does not stop, and its `client.pause()` miscounts the packets that
 * complete meanwhile.
 */
export class PausableConnection extends Duplex {
  private isSuspended = false;

  constructor(private readonly socket: Duplex) {
    super();
    socket.on('data', (chunk: Buffer) => {
      if (!this.push(chunk)) socket.pause();
    });
    socket.on('end', () => this.push(null));
    socket.on('error', (error) => this.destroy(error));
    socket.on('close', () => this.destroy());
  }

  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    if (isSuspended) this.socket.pause();
    else this.socket.resume();
  }

  override _read(): void {
    if (!this.isSuspended) this.socket.resume();
  }

  override _writev(writes: { chunk: Buffer }[], callback: Callback): void {
    this.socket.write(Buffer.concat(writes.map(({ chunk }) => chunk)), callback);
  }

  override _destroy(error: Error | null, callback: Callback): void {
    this.socket.destroy();
    callback(error);
  }
}
