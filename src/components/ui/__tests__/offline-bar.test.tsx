import { screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { OfflineBar } from "@/components/ui/offline-bar";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

function BarWithQueuedChange() {
  const { enqueueOperation } = useOfflineQueue();
  useEffect(() => {
    const payload = { geckoId: "ember", name: "Ember", changes: { notes: "Shed" } };
    enqueueOperation({ type: "updateGecko", payload });
  }, [enqueueOperation]);
  return <OfflineBar />;
}

it("promises nothing while the queue is empty", async () => {
  await renderWithProviders(<OfflineBar />);

  await setOnline(false);

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

it("counts the changes that wait for a connection", async () => {
  const { rerender } = await renderWithProviders(<OfflineBar />);
  await setOnline(false);

  await rerender(<BarWithQueuedChange />);

  expect(await screen.findByText(/1 change sends when you’re back/)).toBeOnTheScreen();
});
