export interface Variant {
  colorScheme: "light" | "dark";
  locale: "en-GB" | "de-DE";
  viewport: { width: number; height: number };
  fontScale: number;
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export const DEFAULT_VARIANT: Variant = {
  colorScheme: "light",
  locale: "en-GB",
  viewport: REGULAR_PHONE,
  fontScale: 1,
};

/** Each theme occurs with each language and each size. The last variant is the tightest layout. */
export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { colorScheme: "dark", locale: "de-DE", viewport: REGULAR_PHONE, fontScale: 1 },
  { colorScheme: "light", locale: "de-DE", viewport: SMALL_PHONE, fontScale: 1 },
  { colorScheme: "dark", locale: "en-GB", viewport: SMALL_PHONE, fontScale: 1 },
  { colorScheme: "light", locale: "de-DE", viewport: SMALL_PHONE, fontScale: 1.5 },
];

export function formatVariant({ colorScheme, locale, viewport, fontScale }: Variant): string {
  return `${colorScheme} · ${locale} · ${viewport.width} × ${viewport.height} · font ${fontScale}`;
}
