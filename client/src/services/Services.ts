import type { ComponentType } from "react";
import type { MapCanvasProps } from "./MapCanvas";
import type { NotificationCenter } from "./NotificationCenter";
import type { PushGateway } from "./PushGateway";
import type { TokenStorage } from "./TokenStorage";

/** What differs between the entry points. Everything else is imported directly. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  notificationCenter: NotificationCenter;
  MapCanvas: ComponentType<MapCanvasProps>;
}
