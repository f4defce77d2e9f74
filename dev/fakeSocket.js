/** A stand-in for `device.Socket` that speaks /ws without a server. A test plays the server's part. */
export const createFakeSocket = () => {
  const sockets = [];
  const current = () => sockets.at(-1);

  class Socket {
    sent = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(message) {
      this.sent.push(JSON.parse(message));
    }

    close() {
      this.isClosed = true;
    }
  }

  const emit = event => current().onmessage?.({ data: JSON.stringify(event) });

  return {
    Socket,
    sockets,
    emit,
    accept: () => {
      current().onopen();
      emit({ type: 'ready' });
    },
    drop: (code = 1006) => current().onclose?.({ code }),
    orderUpdated: (orderId, status) => emit({ type: 'order.updated', orderId, status }),
    messageCreated: (threadId, messageId) => emit({ type: 'message.created', threadId, messageId }),
  };
};
