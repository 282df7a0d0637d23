export interface PushMessage {
  title: string | null;
  body: string | null;
  /** The deep link to the subject of the message. */
  url: string | null;
}

/** Remote notifications, independent of the relay that delivers them. */
export interface PushGateway {
  /** Links the device's push token to the current session. */
  register(token: string): Promise<void>;
  /** Stops delivery to this device. It needs no session, so it also works after a 401. */
  unregister(): Promise<void>;
  /** Calls `handler` for each message received in the foreground, until unsubscribed. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
