import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { replaceStop } from "@/domain/suggestions/alternatives";
import { getStopName } from "@/domain/suggestions/stopTypes";
import type { SuggestedStop } from "@/domain/suggestions/types";
import { showToast } from "@/ui/showToast";
import { layout } from "@/ui/tokens";
import { BookDayFooter } from "./BookDayFooter";
import { DayCarousel } from "./DayCarousel";
import { DayDetails } from "./DayDetails";
import { NoDayFits } from "./NoDayFits";
import { SwapSheet } from "./SwapSheet";
import type { DayBooking } from "./useDayBooking";
import { type DayOption, useSuggestedDays } from "./useSuggestedDays";
import type { SuggestionData } from "./useSuggestionData";

type DayChooserProps = {
  data: SuggestionData;
  /** The visitor has just signed in, and `data` does not have their plan yet. */
  isLoading: boolean;
  booking: DayBooking;
  onEditChoices(): void;
};

export function DayChooser({
  data,
  isLoading,
  booking,
  onEditChoices,
}: DayChooserProps): ReactElement {
  const { flow, refusedStopId, refusedStopIds } = booking;
  const { t } = useTranslation();
  const { planner, options, replaceStops } = useSuggestedDays(data, refusedStopIds);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [swapStopId, setSwapStopId] = useState<string>();
  const day = options[selectedIndex];
  if (!day) return <NoDayFits input={data.input} onEditChoices={onEditChoices} />;

  const swapStop = day.stops.find(({ id }) => id === (refusedStopId ?? swapStopId));

  function closeSwapSheet(): void {
    setSwapStopId(undefined);
    if (refusedStopId) flow.clearError();
  }

  function changeStop(
    { theme, stops }: DayOption,
    stop: SuggestedStop,
    replacement?: SuggestedStop,
  ): void {
    const newStops = replaceStop(stops, stop, replacement);
    replaceStops(theme, stops, newStops);
    closeSwapSheet();
    showToast({
      message: t(replacement ? "suggestions.stop.swapped" : "suggestions.stop.dropped", {
        name: getStopName(replacement ?? stop),
      }),
      action: { label: t("plan.undo"), onPress: () => replaceStops(theme, newStops, stops) },
    });
  }

  return (
    <>
      <View pointerEvents={flow.isPending ? "none" : "auto"} style={layout.fill}>
        <ScrollView>
          <DayCarousel
            options={options}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <DayDetails
            key={day.theme}
            day={day}
            planner={planner}
            onSwap={stop => setSwapStopId(stop.id)}
            onDrop={stop => changeStop(day, stop)}
          />
        </ScrollView>
      </View>
      <BookDayFooter
        day={day}
        savedDay={data.savedDay}
        planner={planner}
        flow={swapStop && refusedStopId ? { ...flow, error: null } : flow}
        disabled={isLoading}
      />
      {swapStop && (
        <SwapSheet
          planner={planner}
          stops={day.stops}
          stop={swapStop}
          onReplace={replacement => changeStop(day, swapStop, replacement)}
          onClose={closeSwapSheet}
        />
      )}
    </>
  );
}
