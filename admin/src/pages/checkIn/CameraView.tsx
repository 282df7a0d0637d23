import { ActionIcon } from "@mantine/core";
import { CameraOff } from "lucide-react";
import QrScanner from "qr-scanner";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import classes from "./CameraView.module.css";
import { createScanFilter } from "./scanFilter";

/** Lower than the library's 25, so that a phone's battery lasts a shift. */
const MAX_SCANS_PER_SECOND = 8;

export type CameraFailure = "denied" | "missing" | "insecure";

interface CameraViewProps {
  isPaused: boolean;
  onScan: (code: string) => void;
  onFailure: (failure: CameraFailure) => void;
  onStop: () => void;
}

export function CameraView({ isPaused, onScan, onFailure, onStop }: CameraViewProps): ReactElement {
  const { t } = useTranslation();
  const containerRef = useRef<HTMLDivElement>(null);
  const [isReady, setIsReady] = useState(false);
  const [acceptScan] = useState(createScanFilter);
  const handleFailure = useEffectEvent(onFailure);
  const handleDecode = useEffectEvent((code: string) => {
    if (acceptScan({ code, timeMs: performance.now(), isPaused })) onScan(code);
  });

  useEffect(() => {
    // A destroyed scanner stops its element's stream 300 ms later, so each needs its own element.
    const video = document.createElement("video");
    containerRef.current?.append(video);
    const scanner = new QrScanner(video, ({ data }) => handleDecode(data), {
      returnDetailedScanResult: true,
      maxScansPerSecond: MAX_SCANS_PER_SECOND,
    });
    scanner.start().then(
      () => setIsReady(true),
      async () => handleFailure(await getCameraFailure()),
    );
    return () => {
      scanner.destroy();
      video.remove();
    };
  }, []);

  return (
    <div className={classes.camera}>
      <div ref={containerRef} className={classes.video} aria-hidden />
      <div className={classes.frame} />
      <div className={classes.footer}>
        <span role="status">
          {t(isReady ? "checkIn.camera.scanning" : "checkIn.camera.starting")}
        </span>
        <ActionIcon
          variant="default"
          radius="xl"
          aria-label={t("checkIn.camera.stop")}
          onClick={onStop}
        >
          <CameraOff size={20} />
        </ActionIcon>
      </div>
    </div>
  );
}

/** qr-scanner rejects with the same message whatever the cause. */
async function getCameraFailure(): Promise<CameraFailure> {
  if (!window.isSecureContext) return "insecure";
  return (await QrScanner.hasCamera()) ? "denied" : "missing";
}
