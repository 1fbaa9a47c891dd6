from earshot.core.search_text import normalize_search_text

# People add or omit these when they type a venue's name. "&" is dropped as punctuation.
STOP_WORDS = frozenset({"the", "and"})


def normalize_venue_name(name: str) -> str:
    """Return the search form of `name`, which is empty only if `name` is blank."""
    words = normalize_search_text(name.replace(".", "")).split()
    significant_words = [word for word in words if word not in STOP_WORDS]
    return " ".join(significant_words or words or name.split())
