import type { PushGateway, PushMessage } from "@/services/PushGateway";

type PushGatewayCall = { method: "register"; token: string } | { method: "unregister" };

interface FakePushGateway extends PushGateway {
  /** Oldest first. */
  calls: PushGatewayCall[];
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const calls: PushGatewayCall[] = [];
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    calls,
    async register(token) {
      calls.push({ method: "register", token });
    },
    async unregister() {
      calls.push({ method: "unregister" });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message) {
      for (const handler of handlers) handler(message);
    },
  };
}
