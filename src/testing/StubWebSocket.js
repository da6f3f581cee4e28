/** A WebSocket with no connection. Tests simulate the server with `open`, `receive` and `drop`. */
export class StubWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSED = 3;
  static instances = [];

  sentMessages = [];
  readyState = StubWebSocket.CONNECTING;

  constructor(url) {
    this.url = url;
    StubWebSocket.instances.push(this);
  }

  get isClosed() {
    return this.readyState === StubWebSocket.CLOSED;
  }

  send(message) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.readyState = StubWebSocket.CLOSED;
  }

  open() {
    this.readyState = StubWebSocket.OPEN;
    this.onopen?.({});
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  drop(code = 1006) {
    this.readyState = StubWebSocket.CLOSED;
    this.onclose?.({ code });
  }
}
