from array import array
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Sequence
from itertools import chain

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import process
from rapidfuzz.distance import OSA

from serba.geo.places.records import Place
from serba.geo.places.words import GENERIC_WORDS, get_contractions, get_synonyms, normalize_text

type Scores = NDArray[np.float32]

# How well a query word matches, by where the place has it.
NAME_SCORE = 1.0
ALIAS_SCORE = 0.95
CONTRACTION_SCORE = 0.8
ADDRESS_SCORE = 0.55
# Factors for inexact matches.
PREFIX_FACTOR = 0.9
TYPO_FACTOR = 0.75

MIN_TYPO_WORD_LENGTH = 4
MIN_TWO_TYPOS_WORD_LENGTH = 8
MAX_CORRECTION_COUNT = 12


class WordIndex:
    """An inverted index in alphabetical order, so that the postings of all words with one prefix are one slice."""

    def __init__(self, places: Sequence[Place]) -> None:
        # Typed arrays, because the process would keep the memory of half a million temporary objects.
        place_indexes: defaultdict[str, array[int]] = defaultdict(lambda: array("i"))
        scores: defaultdict[str, array[float]] = defaultdict(lambda: array("d"))
        for place_index, place in enumerate(places):
            for word, score in _score_place_words(place).items():
                place_indexes[word].append(place_index)
                scores[word].append(score)

        self._place_count = len(places)
        self._words = sorted(scores)
        self._offsets = np.cumsum([0, *(len(scores[word]) for word in self._words)])
        self._place_indexes = np.fromiter(chain.from_iterable(place_indexes[word] for word in self._words), np.intp)
        self._scores = np.fromiter(chain.from_iterable(scores[word] for word in self._words), np.float32)
        self._name_words = sorted((word for word in self._words if max(scores[word]) > CONTRACTION_SCORE), key=len)

    def score_word(self, word: str) -> Scores:
        """Return each place's score for `word` as a whole word or a prefix; 0 where it does not match."""
        scores = np.zeros(self._place_count, dtype=np.float32)
        self._add_matches(scores, word, factor=1)
        return scores

    def score_typos(self, word: str) -> Scores:
        """Return each place's score for the indexed words that are one or two edits away from `word`."""
        scores = np.zeros(self._place_count, dtype=np.float32)
        if len(word) < MIN_TYPO_WORD_LENGTH:
            return scores
        max_edit_count = 2 if len(word) >= MIN_TWO_TYPOS_WORD_LENGTH else 1
        start = bisect_left(self._name_words, max(len(word) - max_edit_count, MIN_TYPO_WORD_LENGTH), key=len)
        end = bisect_left(self._name_words, len(word) + max_edit_count + 1, key=len)
        candidates = self._name_words[start:end]
        corrections = process.extract(
            word, candidates, scorer=OSA.distance, score_cutoff=max_edit_count, limit=MAX_CORRECTION_COUNT
        )
        for correction, _, _ in corrections:
            self._add_matches(scores, correction, factor=TYPO_FACTOR)
        return scores

    def _add_matches(self, scores: Scores, word: str, *, factor: float) -> None:
        start = bisect_left(self._words, word)
        # "!" sorts before, and "~" after, every letter and digit.
        for suffix, match_factor in (("!", factor), ("~", factor * PREFIX_FACTOR)):
            end = bisect_left(self._words, word + suffix)
            postings = slice(self._offsets[start], self._offsets[end])
            np.maximum.at(scores, self._place_indexes[postings], self._scores[postings] * match_factor)
            start = end


def _score_place_words(place: Place) -> dict[str, float]:
    name_words = normalize_text(place.name).split()
    alias_words = normalize_text(" ".join(place.aliases)).split()
    # In ascending order of score, so that a repeated word keeps its highest.
    return {
        **dict.fromkeys(normalize_text(place.address).split(), ADDRESS_SCORE),
        **dict.fromkeys(
            get_contractions([word for word in name_words if word not in GENERIC_WORDS]), CONTRACTION_SCORE
        ),
        **dict.fromkeys(alias_words + get_synonyms(alias_words), ALIAS_SCORE),
        **dict.fromkeys(name_words + get_synonyms(name_words), NAME_SCORE),
    }
