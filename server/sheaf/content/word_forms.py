"""Stop words, and the other forms under which a typed word can be in the index."""

from string import ascii_lowercase

from sheaf.content.tokenizer import is_unspaced, stem_words

MIN_PREFIX_LENGTH = 3
MIN_CORRECTABLE_LENGTH = 4
MAX_CORRECTABLE_LENGTH = 32
MIN_COMPOUND_PART_LENGTH = 4
MIN_COMPOUND_HEAD_LENGTH = 3

STOP_WORDS = frozenset(
    """
    a about after all also am an and any are as at be because been before being between both but by
    can could d did do does doing during each for from had has have having he her here him his how
    i if in into is it its ll m me more most must my no nor not of on only or other our re s shall
    she should so some such t than that the their them then there these they this those through to
    too until ve very was we were what when where which while who whom why will with would you your
    """.split()  # noqa: SIM905
)

# The endings that the English stemmer removes or rewrites.
STEMMED_SUFFIXES = (
    *("ing", "ed", "ies", "ation", "ization", "ator", "ment", "ness", "ity", "ance", "ence"),
    *("able", "ible", "ive", "ize", "ism", "ous", "ful", "ally", "ant", "ent", "ical"),
    *("ion", "ly", "ability", "ibility", "ative", "alize", "ality", "ivity", "icate", "icity"),
)
ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяієґ", "αβγδεζηθικλμνξοπρστυφχψω")


def list_completion_stems(prefix: str) -> set[str]:
    """Returns the stems of completions of `prefix` that do not themselves start with it.

    "runnin" is a prefix of "running" but not of its stem, "run".
    """
    completions = [
        prefix + suffix[typed_length:]
        for suffix in STEMMED_SUFFIXES
        for typed_length in range(1, len(suffix))
        if prefix.endswith(suffix[:typed_length])
    ]
    completions.append(prefix + "ing")
    return {stem for stem in stem_words(completions) if not stem.startswith(prefix)}


def is_correctable(word: str) -> bool:
    """Numbers and identifiers are never corrected: one edit makes them a different value."""
    has_valid_length = MIN_CORRECTABLE_LENGTH <= len(word) <= MAX_CORRECTABLE_LENGTH
    return has_valid_length and word.isalpha() and not is_unspaced(word)


def list_one_edit_variants(word: str) -> list[str]:
    """Returns the words one transposition, insertion, substitution or deletion from `word`."""
    alphabet = next((letters for letters in ALPHABETS if word[0] in letters), sorted(set(word)))
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    variants = [
        *(head + tail[1] + tail[0] + tail[2:] for head, tail in splits if len(tail) > 1),
        *(head + letter + tail for head, tail in splits for letter in alphabet),
        *(head + letter + tail[1:] for head, tail in splits if tail for letter in alphabet),
        *(head + tail[1:] for head, tail in splits if tail),
    ]
    return [variant for variant in dict.fromkeys(variants) if variant != word]


def list_compound_parts(word: str) -> list[str]:
    """Returns the suffixes of `word` at which a part of a compound word can start."""
    last_start = len(word) - MIN_COMPOUND_PART_LENGTH
    if last_start < MIN_COMPOUND_HEAD_LENGTH:
        return []
    return [word, *(word[start:] for start in range(MIN_COMPOUND_HEAD_LENGTH, last_start + 1))]
