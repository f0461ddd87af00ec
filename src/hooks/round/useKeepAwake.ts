import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);
}
