import { applyVariant, parseVariants } from "./support/screenshot-variants";
import { signInWithProvider } from "./support/sign-in";
import { expect, test } from "./support/test";

test("Profile setup shows its submit button without scrolling", async ({ openApp }) => {
  const page = await openApp(null);

  await signInWithProvider(page, "Apple");

  await expect(page.getByRole("button", { name: "Start keeping" })).toBeInViewport({ ratio: 1 });
});

for (const [variantName, variant] of parseVariants("light,large-text")) {
  test(`submitting scrolls to the terms error (${variantName})`, async ({ openApp }) => {
    const page = await openApp(null);
    await signInWithProvider(page, "Apple");
    await expect(page.getByText("is available.")).toBeVisible();
    await applyVariant(page, variant);

    await page.getByRole("button", { name: "Start keeping" }).click();

    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  });
}
