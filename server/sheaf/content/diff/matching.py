"""Finds the common runs of two sequences of lines or tokens."""

from collections import Counter
from collections.abc import Sequence
from itertools import pairwise

from rapidfuzz.distance import Indel, Levenshtein

# (old index, new index, length)
Match = tuple[int, int, int]

# Indel gives the longest common subsequence, but allocates one bit per pair of tokens.
MAX_INDEL_PAIR_COUNT = 50_000_000
# Bounds Levenshtein's time, which is proportional to token count times edit distance.
MAX_LEVENSHTEIN_CELL_COUNT = 7_000_000_000

MIN_SAMPLE_INTERVAL = 64
MAX_SAMPLE_COUNT = 4000
# Fewer anchors can all lie in one moved passage, and would then misalign everything else.
MIN_ANCHORED_SAMPLE_FRACTION = 0.05


def find_matches(old_keys: Sequence[str], new_keys: Sequence[str]) -> list[Match]:
    """Returns the common runs in order, which can be adjacent, then an empty run at the end."""
    end = (len(old_keys), len(new_keys))
    max_distance = MAX_LEVENSHTEIN_CELL_COUNT // max(*end, 1)
    if len(old_keys) * len(new_keys) <= MAX_INDEL_PAIR_COUNT:
        return _align_keys(old_keys, new_keys, max_distance)
    # Alignment takes quadratic time, so long sequences are aligned between anchors.
    boundaries = [(0, 0), *_find_anchors(old_keys, new_keys), end]
    matches = [
        (old_start + old_offset, new_start + new_offset, length)
        for (old_start, new_start), (old_end, new_end) in pairwise(boundaries)
        for old_offset, new_offset, length in _align_keys(
            old_keys[old_start:old_end], new_keys[new_start:new_end], max_distance
        )
        if length
    ]
    return [*matches, (*end, 0)]


def _align_keys(old_keys: Sequence[str], new_keys: Sequence[str], max_distance: int) -> list[Match]:
    if len(old_keys) * len(new_keys) <= MAX_INDEL_PAIR_COUNT:
        edits = Indel.editops(old_keys, new_keys)
    else:
        distance = Levenshtein.distance(
            old_keys, new_keys, score_cutoff=max_distance, score_hint=64
        )
        if distance > max_distance:
            return [(len(old_keys), len(new_keys), 0)]
        edits = Levenshtein.editops(old_keys, new_keys, score_hint=distance)
    return [(match.a, match.b, match.size) for match in edits.as_matching_blocks()]


def _find_anchors(old_keys: Sequence[str], new_keys: Sequence[str]) -> list[tuple[int, int]]:
    """Returns increasing (old index, new index) pairs of sampled trigrams that occur once."""
    interval = max(MIN_SAMPLE_INTERVAL, len(old_keys) // MAX_SAMPLE_COUNT)
    sample_indexes = range(0, len(old_keys), interval)
    samples = [tuple(old_keys[index : index + 3]) for index in sample_indexes]
    old_indexes = dict(zip(samples, sample_indexes, strict=True))
    new_trigrams = zip(new_keys, new_keys[1:], new_keys[2:], strict=False)
    hits = [
        (trigram, index) for index, trigram in enumerate(new_trigrams) if trigram in old_indexes
    ]
    old_counts, new_counts = Counter(samples), Counter(trigram for trigram, _ in hits)
    candidates = [
        (old_indexes[trigram], new_index)
        for trigram, new_index in hits
        if old_counts[trigram] == new_counts[trigram] == 1
    ]
    # A list's longest common subsequence with its sorted copy is its longest increasing one.
    order = [old_index for old_index, _ in candidates]
    runs = Indel.editops(order, sorted(order)).as_matching_blocks()
    anchors = [anchor for run in runs for anchor in candidates[run.a : run.a + run.size]]
    return anchors if len(anchors) >= MIN_ANCHORED_SAMPLE_FRACTION * len(samples) else []
