import type { Page } from "@playwright/test";

export interface Figure {
  png: Buffer;
  /** In CSS pixels. */
  width: number;
  caption?: string;
}

const BASE_CSS = `
  body { margin: 0; }
  main { display: flex; align-items: flex-start; gap: 16px; width: max-content; }
  main { padding: 12px; background: #d9d6cd; }
  figure { margin: 0; }
  figcaption { padding-bottom: 6px; font: 13px sans-serif; }
  img { display: block; }
`;

/** Lays `figures` out side by side in `page`, and returns a PNG. `css` extends the base style. */
export async function composeImages(page: Page, figures: Figure[], css = ""): Promise<Buffer> {
  const elements = figures.map(
    ({ png, width, caption }) => `<figure>
      ${caption ? `<figcaption>${caption}</figcaption>` : ""}
      <img width="${width}" src="data:image/png;base64,${png.toString("base64")}">
    </figure>`,
  );
  await page.setContent(`<style>${BASE_CSS}${css}</style><main>${elements.join("")}</main>`);
  return page.locator("main").screenshot();
}
