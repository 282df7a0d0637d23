import { Button, Card, Stack, Text, ThemeIcon, Title } from "@mantine/core";
import { useSessionStorage } from "@mantine/hooks";
import { Camera, CameraOff, LockKeyhole, ScanLine, ShieldAlert } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type CameraFailure, CameraView } from "./CameraView";

const CAMERA_STATE_STYLES = {
  off: { Icon: ScanLine, color: "blue" },
  denied: { Icon: LockKeyhole, color: "red" },
  missing: { Icon: CameraOff, color: "gray" },
  insecure: { Icon: ShieldAlert, color: "yellow" },
};

interface ScannerProps {
  isPaused: boolean;
  onScan: (code: string) => void;
}

export function Scanner(props: ScannerProps): ReactElement {
  const { t } = useTranslation();
  // A phone's browser often reloads a tab that was in the background.
  const [isOn, setIsOn] = useSessionStorage({ key: "isCameraOn", defaultValue: false });
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  function startCamera(): void {
    setFailure(null);
    setIsOn(true);
  }

  if (isOn && !failure) {
    return <CameraView {...props} onFailure={setFailure} onStop={() => setIsOn(false)} />;
  }

  const state = failure ?? "off";
  const { Icon, color } = CAMERA_STATE_STYLES[state];
  return (
    <Card flex="1 0 auto" padding="sm">
      <Stack flex={1} gap="xs" align="center" justify="center" ta="center" p="sm" role="status">
        <ThemeIcon size={64} radius="xl" color={color}>
          <Icon size={30} />
        </ThemeIcon>
        <Title order={2}>{t(`checkIn.camera.${state}.title`)}</Title>
        <Text size="sm" c="dimmed" maw={320} textWrap="balance">
          {t(`checkIn.camera.${state}.description`)}
        </Text>
      </Stack>
      {state !== "insecure" && (
        <Button
          size="md"
          variant={failure ? "default" : "filled"}
          leftSection={<Camera size={20} />}
          onClick={startCamera}
        >
          {failure ? t("checkIn.camera.retry") : t("checkIn.camera.start")}
        </Button>
      )}
    </Card>
  );
}
