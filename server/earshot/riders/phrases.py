"""Normalizes gear names, so that case, accents, punctuation, spacing and plurals compare equal."""

import re
import unicodedata

ABBREVIATIONS = {
    "mic": "microphone",
    "mike": "microphone",
    "amp": "amplifier",
    "cab": "cabinet",
    "gtr": "guitar",
}
# Latin diacritics, and the punctuation inside "D.I." and "DI's".
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f.'’]")
PLURAL_SUFFIX = re.compile(r"(?:(?<=x)|(?<=ss|sh|ch))es$|(?<=.[^s])s$")
# NFKD turns one character into as many as 18.
MAX_DECOMPOSED_LENGTH = 256


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, singular and unabbreviated."""
    decomposed_text = unicodedata.normalize("NFKD", text)[:MAX_DECOMPOSED_LENGTH]
    folded_text = IGNORED_CHARACTERS.sub("", decomposed_text.casefold())
    spaced_text = "".join(
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in folded_text.replace("&", " and ").replace("×", "x")
    )
    singular_words = (PLURAL_SUFFIX.sub("", word) for word in spaced_text.split())
    return [ABBREVIATIONS.get(word, word) for word in singular_words]


def build_phrase_key(text: str) -> str:
    """Return the comparison key of `text`. It has no spaces, so "SM 58" equals "SM58"."""
    return "".join(split_words(text)) or text.strip()
