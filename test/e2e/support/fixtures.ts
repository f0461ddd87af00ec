import { test as baseTest, expect } from "@playwright/test";

export { seedPreview } from "../../../dev/automation/seedPreview";
export { expect };

/** Fails a flow that requests another origin, throws an uncaught error or logs an error. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, use) => {
    const externalUrls = [];
    const pageErrors = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
    context.on("console", (message) => {
      if (message.type() === "error") pageErrors.push(message.text());
    });

    await use(context);

    expect(externalUrls, "requests outside the preview's origin").toEqual([]);
    expect(pageErrors, "page errors").toEqual([]);
  },
});
