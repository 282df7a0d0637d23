import { useAtom } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { stepFreeAtom } from "@/state/stepFree";
import { SwitchRow } from "@/ui/components/SwitchRow";

type StepFreeSwitchProps = Partial<
  Pick<ComponentProps<typeof SwitchRow>, "title" | "subtitle" | "icon" | "style">
>;

export function StepFreeSwitch(props: StepFreeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const [stepFree, setStepFree] = useAtom(stepFreeAtom);

  return (
    <SwitchRow
      title={t("directions.stepFree")}
      {...props}
      value={stepFree}
      onChange={setStepFree}
    />
  );
}
