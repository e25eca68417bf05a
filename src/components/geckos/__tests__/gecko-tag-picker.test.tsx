import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { LIMITS } from "@/api/limits";
import { GeckoTagPicker } from "@/components/geckos/gecko-tag-picker";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { renderWithProviders } from "@/testing/render-with-providers";

function StatefulPicker({ initialIds }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return <GeckoTagPicker selectedIds={selectedIds} onChange={setSelectedIds} />;
}

async function renderPicker(geckos, initialIds = []) {
  serveCollection(geckos);
  await renderWithProviders(<StatefulPicker initialIds={initialIds} />);
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

describe("GeckoTagPicker", () => {
  it("tags the gecko that is checked in the sheet", async () => {
    await renderPicker([createGecko({ name: "Fig" }), createGecko({ name: "Pip" })]);
    await pressButton("Tag a gecko");

    await fireEvent.press(await screen.findByRole("checkbox", { name: /^Pip/ }));

    expect(screen.getByRole("checkbox", { name: /^Pip/ })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: /^Fig/ })).not.toBeChecked();
  });

  it("removes a tag through its chip", async () => {
    const gecko = createGecko({ name: "Fig" });
    await renderPicker([gecko], [gecko.id]);

    await pressButton("Remove Fig");

    expect(screen.queryByText("Fig")).toBeNull();
  });

  it("says that only the owner sees a private gecko's tag", async () => {
    const gecko = createGecko({ visibility: "private" });

    await renderPicker([gecko], [gecko.id]);

    expect(await screen.findByText("Only you see the tag of a private gecko.")).toBeOnTheScreen();
  });

  it("disables the other geckos at the limit", async () => {
    const tagged = Array.from({ length: LIMITS.taggedGeckoMaxCount }, () => createGecko());
    const taggedIds = tagged.map(({ id }) => id);
    await renderPicker([...tagged, createGecko({ name: "Atlas" })], taggedIds);

    await pressButton("Tag a gecko");

    expect(await screen.findByRole("checkbox", { name: /^Atlas/ })).toBeDisabled();
  });
});
