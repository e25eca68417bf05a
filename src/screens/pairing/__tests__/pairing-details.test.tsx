import { screen } from "@testing-library/react-native";

import { renderWithProviders } from "@/testing/render-with-providers";

import { GeneOdds } from "../pairing-details";

describe("GeneOdds", () => {
  it("says that the odds exclude a gene that is only noted as possible", async () => {
    const check = { geneOdds: [], reasons: [{ code: "possible_gene_risk", values: {} }] };

    await renderWithProviders(<GeneOdds check={check} />);

    expect(await screen.findByText(/These odds leave out the gene/)).toBeOnTheScreen();
  });
});
