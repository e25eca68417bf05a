import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import type { OwnGecko } from "@/state/collection/own-gecko";
import { getTodayDate } from "@/utils/calendar-date";
import { playHaptic } from "@/utils/haptics";
import { findPreviousEntry, getWeightChange } from "@/utils/weights/growth";

import { useGramsParser } from "./use-grams-parser";
import { useOwnWeights } from "./use-own-weights";

export type WeighingResult = { gecko: OwnGecko; grams: number; dropPercent: number | null };

export function useWeighAll(initialGeckos: OwnGecko[]) {
  const { enqueueOperation } = useOfflineQueue();
  const readGrams = useGramsParser();
  // The order is fixed at the start: a new weight would otherwise reorder a list sorted by weight.
  const [geckos] = useState(initialGeckos);
  const [date] = useState(getTodayDate);
  const [index, setIndex] = useState(0);
  const [gramsText, setGramsText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [results, setResults] = useState<WeighingResult[]>([]);
  const { closeScreen } = useDiscardConfirmation(gramsText !== "");

  const gecko = geckos[index];
  const entries = useOwnWeights(gecko?.id ?? "");
  const previousEntry = findPreviousEntry(entries, date);
  const todayEntry = entries.find((entry) => entry.date === date);

  function changeText(text: string) {
    setGramsText(text);
    setErrorMessage(undefined);
  }

  function goToIndex(nextIndex: number) {
    changeText("");
    setIndex(nextIndex);
  }

  function saveWeight() {
    const { grams, errorMessage: message } = readGrams(gramsText);
    if (!gecko || grams === undefined) return setErrorMessage(message);

    const note = todayEntry?.note ?? null;
    const entry = { id: randomUUID(), geckoId: gecko.id, date, grams, note };
    const replaceExisting = todayEntry !== undefined;
    enqueueOperation({
      type: "createWeight",
      payload: { geckoName: gecko.name, entry, replaceExisting },
    });

    const change = previousEntry && getWeightChange(previousEntry.grams, grams);
    const otherResults = results.filter((result) => result.gecko.id !== gecko.id);
    setResults([...otherResults, { gecko, grams, dropPercent: change?.dropPercent ?? null }]);
    playHaptic("success");
    goToIndex(index + 1);
  }

  return {
    /** Undefined after the last gecko. */
    gecko,
    index,
    geckoCount: geckos.length,
    previousEntry,
    todayEntry,
    gramsText,
    errorMessage,
    results,
    changeText,
    goToIndex,
    saveWeight,
    closeScreen,
  };
}
