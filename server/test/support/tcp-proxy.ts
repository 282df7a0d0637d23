import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { listenOnFreePort } from "./server-process.js";

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards loopback connections to a service, so that a test can cut them and no others. */
export class TcpProxy {
  /** The service's URL with the proxy's host and port. */
  url = "";
  /** While true, each new connection is closed at once. */
  isRefusing = false;
  /** While true, connections stay open and the service's answers are discarded. */
  isUnresponsive = false;
  /** While set, a connection is cut when its client sends matching data, which is not forwarded. */
  cutPattern: RegExp | undefined;
  patternMatchCount = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, socket =>
    this.forwardConnection(socket),
  );

  private constructor(private readonly serviceUrl: URL) {}

  static async start(serviceUrl: string) {
    const proxy = new TcpProxy(new URL(serviceUrl));
    const url = new URL(serviceUrl);
    url.host = `127.0.0.1:${await listenOnFreePort(proxy.server)}`;
    proxy.url = url.href;
    return proxy;
  }

  cutConnections() {
    for (const socket of this.sockets) {
      socket.destroy();
    }
  }

  async stop() {
    this.cutConnections();
    await once(this.server.close(), "close");
  }

  private forwardConnection(client: Socket) {
    if (this.isRefusing) {
      client.destroy();
      return;
    }
    const port = Number(this.serviceUrl.port || DEFAULT_POSTGRES_PORT);
    const service = connect({ host: this.serviceUrl.hostname, port, noDelay: true });
    this.trackSocket(client, service);
    this.trackSocket(service, client);

    client.on("data", data => {
      if (this.cutPattern?.test(data.toString("latin1"))) {
        this.patternMatchCount += 1;
        client.destroy();
      } else {
        service.write(data);
      }
    });
    service.on("data", data => {
      if (!this.isUnresponsive) {
        client.write(data);
      }
    });
  }

  private trackSocket(socket: Socket, peer: Socket) {
    this.sockets.add(socket);
    socket.on("error", () => peer.destroy());
    socket.on("close", () => {
      this.sockets.delete(socket);
      peer.destroy();
    });
  }
}
