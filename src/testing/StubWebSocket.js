/** A WebSocket that connects to nothing. Tests play the server with `open`, `receive` and `drop`. */
export class StubWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    StubWebSocket.instances.push(this);
  }

  send(message) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.isClosed = true;
  }

  open() {
    this.onopen?.({});
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  drop(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
