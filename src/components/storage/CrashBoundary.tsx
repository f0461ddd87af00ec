import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useServices } from "@/contexts/ServicesContext";
import { CrashFallback } from "./CrashFallback";

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Catches a render error and offers to mount `children` again. */
export function CrashBoundary({ children }: CrashBoundaryProps) {
  const { appearance } = useServices();
  return (
    // After an error during start-up, the splash screen would cover the fallback.
    <ErrorBoundary FallbackComponent={CrashFallback} onError={() => appearance.hideSplashScreen()}>
      {children}
    </ErrorBoundary>
  );
}
