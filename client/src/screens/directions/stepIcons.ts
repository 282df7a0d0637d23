import type { LucideIcon } from "lucide-react-native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import StairsArrowDownLeft from "lucide-react-native/icons/stairs-arrow-down-left";
import StairsArrowUpRight from "lucide-react-native/icons/stairs-arrow-up-right";
import TriangleRight from "lucide-react-native/icons/triangle-right";
import type { RouteStep } from "@/domain/routing/steps";
import type { Turn } from "@/domain/routing/turns";

const TURN_ICONS: Record<Turn, LucideIcon> = {
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
};

export function getStepIcon({ kind, turn, start, end }: RouteStep): LucideIcon {
  if (kind === "lift") return ArrowUpDown;
  if (kind === "ramp") return TriangleRight;
  if (kind === "stairs") return end.level < start.level ? StairsArrowDownLeft : StairsArrowUpRight;
  return TURN_ICONS[turn ?? "straight"];
}
