import { useAtom } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { stepFreeAtom } from "@/state/stepFree";
import { SwitchRow } from "@/ui/components/SwitchRow";

type StepFreeSwitchProps = Pick<ComponentProps<typeof SwitchRow>, "icon" | "style">;

export function StepFreeSwitch(props: StepFreeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const [stepFree, setStepFree] = useAtom(stepFreeAtom);

  return (
    <SwitchRow
      {...props}
      title={t("directions.stepFree")}
      value={stepFree}
      onChange={setStepFree}
    />
  );
}
