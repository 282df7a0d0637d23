import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { App } from "@/App";
import type { Services } from "@/services/Services";
import { createFakePushGateway } from "../createFakePushGateway";
import { getDevApiUrl } from "../getDevApiUrl";
import { browserTokenStorage } from "./browserTokenStorage";
import { FontScaleProvider } from "./FontScaleProvider";
import { previewNotificationCenter } from "./previewNotificationCenter";
import { SvgMapCanvas } from "./SvgMapCanvas";

// The client is compiled without the DOM's types, which a phone lacks.
declare const localStorage: { getItem(key: string): string | null };

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const fontScale = Number(localStorage.getItem("fontScale") ?? 1);

const services: Services = {
  // Read at run time, so that one export works with any server.
  apiUrl: localStorage.getItem("apiUrl") ?? getDevApiUrl(),
  tokenStorage: browserTokenStorage,
  pushGateway: createFakePushGateway(),
  notificationCenter: previewNotificationCenter,
  MapCanvas: SvgMapCanvas,
};

export function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <FontScaleProvider fontScale={fontScale}>
          <App services={services} />
        </FontScaleProvider>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
