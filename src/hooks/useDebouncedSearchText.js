import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 200;

export default function useDebouncedSearchText(text) {
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return searchText;
}
