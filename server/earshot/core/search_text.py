"""The form in which names are stored and compared for search."""

import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)
APOSTROPHE_DELETIONS = str.maketrans("", "", "'’‘ʼʻ`´")


def normalize_search_text(text: str) -> str:
    """Return the words of `text`, separated by spaces, without case, accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(APOSTROPHE_DELETIONS))
    characters = (
        character if character.isalnum() else " "
        for character in decomposed_text.casefold().translate(LETTER_REPLACEMENTS)
        if not unicodedata.category(character).startswith("M")
    )
    return " ".join("".join(characters).split())
