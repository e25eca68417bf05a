import { useState } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { readJson, writeJson } from "@/state/json-storage";

const STORAGE_KEY = "recent-searches";
const MAX_SEARCH_COUNT = 8;

/** The signed-in user's last searches, newest first. They stay on the device. */
export function useRecentSearches() {
  const { storage } = useUserSession();
  const readSearches = () => readJson<string[]>(storage, STORAGE_KEY) ?? [];
  const [recentSearches, setRecentSearches] = useState(readSearches);

  function saveSearches(searches: string[]) {
    writeJson(storage, STORAGE_KEY, searches);
    setRecentSearches(searches);
  }

  function addRecentSearch(query: string) {
    const others = readSearches().filter((other) => other.toLowerCase() !== query.toLowerCase());
    saveSearches([query, ...others].slice(0, MAX_SEARCH_COUNT));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => saveSearches([]) };
}
