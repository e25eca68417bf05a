import { screen } from "@testing-library/react-native";

import { renderWithProviders } from "@/testing/render-with-providers";

import { WelfareWarning } from "../welfare-warning";

describe("WelfareWarning", () => {
  it("cautions against a gene that is only noted as possible", async () => {
    const reasons = [{ code: "possible_gene_risk", values: {} }];

    await renderWithProviders(<WelfareWarning geneOdds={[]} reasons={reasons} />);

    expect(await screen.findByText(/could die or be sick. Confirm it before/)).toBeOnTheScreen();
  });
});
