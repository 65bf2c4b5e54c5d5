"""Comparison keys for the names of places and tracks."""

import unicodedata

# Letters that Unicode decomposition leaves unchanged. `str.casefold` already expands sharp s.
_LETTER_FOLDS = str.maketrans(
    {
        "ł": "l",
        "ø": "o",
        "æ": "ae",
        "œ": "oe",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "\N{MODIFIER LETTER APOSTROPHE}": "",
        "\N{MODIFIER LETTER TURNED COMMA}": "",
    }
)


def normalize_name(name: str) -> str:
    """Return the letters and digits of `name`, without case, accents, spaces or punctuation."""
    decomposed = unicodedata.normalize("NFKD", name).casefold().translate(_LETTER_FOLDS)
    return "".join(filter(str.isalnum, decomposed))
