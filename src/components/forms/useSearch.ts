import { useState } from "react";
import { useDebounce } from "use-debounce";

const SEARCH_DELAY_MS = 250;

interface Search {
  /** The text as typed, for the `SearchField`. */
  searchText: string;
  setSearchText: (text: string) => void;
  /** The trimmed text once typing has paused, or undefined if it is blank. */
  search: string | undefined;
}

/** Holds the state of a search that runs on the server. */
export function useSearch(): Search {
  const [searchText, setSearchText] = useState("");
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DELAY_MS);
  return { searchText, setSearchText, search };
}
