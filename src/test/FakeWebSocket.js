/** Replaces the global WebSocket. A test plays the server through the latest of `sockets`. */
export class FakeWebSocket {
  static OPEN = 1;
  static sockets = [];

  static install() {
    FakeWebSocket.sockets = [];
    globalThis.WebSocket = FakeWebSocket;
  }

  readyState = 0;
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.sockets.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  acceptHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.receiveFrame({ type: 'ready' });
  }

  receiveFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  receiveClose(code = 1006) {
    this.onclose({ code });
  }
}
