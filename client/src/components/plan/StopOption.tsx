import type { LucideIcon } from "lucide-react-native";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import type { ReactElement } from "react";
import { Icon } from "@/ui/components/Icon";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { sizes } from "@/ui/tokens";
import { StopSummary, type StopSummaryProps } from "./StopSummary";

type StopOptionProps = Omit<StopSummaryProps, "trailing"> & { icon?: LucideIcon; onPress(): void };

/** A row that puts a stop into the day. */
export function StopOption({
  icon = CirclePlus,
  onPress,
  ...summary
}: StopOptionProps): ReactElement {
  const { title, overline, subtitle } = summary;

  return (
    <Touchable aria-label={joinLabels(title, overline, subtitle)} onPress={() => onPress()}>
      <StopSummary
        {...summary}
        trailing={<Icon icon={icon} size={sizes.iconLarge} color="accent" />}
      />
    </Touchable>
  );
}
