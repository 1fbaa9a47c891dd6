"""The form in which names are stored and compared for search."""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)
APOSTROPHE_DELETIONS = str.maketrans("", "", "'’‘ʼʻ`´")
WORD = re.compile(r"[^\W_]+")


def normalize_search_text(text: str) -> str:
    """Return the words of `text`, separated by spaces, without case, accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(APOSTROPHE_DELETIONS))
    folded_text = decomposed_text.casefold()
    if not folded_text.isascii():
        folded_text = "".join(
            character
            for character in folded_text.translate(LETTER_REPLACEMENTS)
            if not unicodedata.category(character).startswith("M")
        )
    return " ".join(WORD.findall(folded_text))
