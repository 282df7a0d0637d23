import { useNavigation } from "@react-navigation/native";
import type { StayParams } from "@/domain/stay/stayRules";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

/** Returns a function that opens the confirm step, after sign-in for a guest. */
export function useChooseRoom(params: StayParams): (roomTypeId: string) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn("room");

  return roomTypeId =>
    requireSignIn(() => navigation.navigate("RoomConfirm", { ...params, roomTypeId }));
}
