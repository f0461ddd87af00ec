import { useFormContext } from "react-hook-form";
import { useNamedPlayer } from "@/hooks/players/useNamedPlayer";
import { getNameKey } from "@/lib/players/playerName";
import type { Player } from "@/lib/schema/player";
import type { SetupValues } from "./useSetupForm";

/** Changes the seats of the New round form. */
export function useSetupSeats() {
  const { getValues, setValue, setError, clearErrors } = useFormContext<SetupValues>();
  const obtainPlayer = useNamedPlayer();

  function setSeatOrder(seatOrder: string[]) {
    setValue("seatOrder", seatOrder);
    clearErrors("seatOrder");
  }

  function seatPlayer(playerId: string) {
    const seatOrder = getValues("seatOrder");
    if (!seatOrder.includes(playerId)) setSeatOrder([...seatOrder, playerId]);
  }

  function unseatPlayer(playerId: string) {
    setSeatOrder(getValues("seatOrder").filter((id) => id !== playerId));
  }

  /** Clears the field at once, ready for the next name. Resolves to null if nobody is seated. */
  async function seatTypedName(): Promise<Player | null> {
    const typedName = getValues("typedName");
    setValue("typedName", "");
    const nameKey = getNameKey(typedName);
    if (getValues("pendingNameKeys").includes(nameKey)) return null;
    setValue("pendingNameKeys", [...getValues("pendingNameKeys"), nameKey]);
    const result = await obtainPlayer(typedName, getValues("seatOrder"));
    setValue(
      "pendingNameKeys",
      getValues("pendingNameKeys").filter((key) => key !== nameKey),
    );
    if (result.isErr()) {
      setValue("typedName", typedName);
      setError("typedName", { message: result.error });
      return null;
    }
    seatPlayer(result.value.id);
    return result.value;
  }

  return { setSeatOrder, seatPlayer, unseatPlayer, seatTypedName };
}
