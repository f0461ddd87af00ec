/**
 * react-native-web's inverted list cancels every wheel event, so a trackpad could not scroll the
 * table sideways. This keeps horizontal wheel events from reaching it.
 */
export function allowHorizontalWheel(): void {
  window.addEventListener(
    "wheel",
    (event) => {
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) event.stopPropagation();
    },
    { capture: true },
  );
}
