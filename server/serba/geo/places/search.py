import math
from collections.abc import Sequence
from functools import lru_cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from serba.geo.builds import PLACES_FILE_NAME, get_build_directory
from serba.geo.distance import METERS_PER_DEGREE, calculate_distance_meters
from serba.geo.places.areas import AreaIndex, NamedArea
from serba.geo.places.records import Place, read_places_file
from serba.geo.places.word_index import ADDRESS_SCORE, Scores, WordIndex
from serba.geo.places.words import GENERIC_WORDS, normalize_text, split_query
from serba.geo.schemas import Coordinates, PlaceCategory
from serba.infrastructure.settings import Settings

MAX_RESULT_COUNT = 10
CANDIDATE_COUNT = 40

# A place's rank is its text match, from 0 to 1, plus these weighted terms.
COVERAGE_WEIGHT = 0.12
IMPORTANCE_WEIGHT = 0.25
PROXIMITY_WEIGHT = 0.25
HALF_PROXIMITY_METERS = 4000
OPTIONAL_WORD_WEIGHT = 0.2
# With no place that matches every word, a result must match this share of them.
MIN_MATCHED_WORD_SHARE = 0.5
# A word that this many places match is taken as correctly spelled.
COMMON_WORD_PLACE_COUNT = 100

# The index holds a street once per village; the results show it once.
SAME_STREET_METERS = 5000
# Reverse geocoding names a point after a place within this radius, which grows with importance.
MIN_PLACE_RADIUS_METERS = 25
MAX_PLACE_RADIUS_METERS = 100
LINEAR_OR_AREAL_CATEGORIES = {PlaceCategory.STREET, PlaceCategory.AREA}


class PlaceIndex:
    """The places of one map build, searched in memory."""

    def __init__(self, places: Sequence[Place], areas: Sequence[NamedArea]) -> None:
        self.areas = AreaIndex(areas)
        self._places = places
        self._words = WordIndex(places)
        self._lats = np.array([place.lat for place in places], dtype=np.float32)
        self._lngs = np.array([place.lng for place in places], dtype=np.float32)
        self._importances = np.array([place.importance for place in places], dtype=np.float32)
        self._name_word_counts = np.array([_count_name_words(place) for place in places], dtype=np.float32)
        self._is_point = np.array([place.category not in LINEAR_OR_AREAL_CATEGORIES for place in places], dtype=bool)
        self._radiuses = np.interp(self._importances**2, (0, 1), (MIN_PLACE_RADIUS_METERS, MAX_PLACE_RADIUS_METERS))
        self._indexes_by_alias: dict[str, list[int]] = {}
        for index, place in enumerate(places):
            for alias in place.aliases:
                self._indexes_by_alias.setdefault(normalize_text(alias), []).append(index)

    def search_places(self, query: str, origin: Coordinates | None) -> list[Place]:
        required_words, optional_words = split_query(query)
        if not required_words:
            return []
        required_scores = self._score_required_words(required_words)
        matched_counts = (required_scores > 0).sum(axis=0, dtype=np.int8)
        max_matched_count = matched_counts.max(initial=0)
        if max_matched_count < len(required_words) * MIN_MATCHED_WORD_SHARE:
            return []

        indexes = np.flatnonzero(matched_counts == max_matched_count)
        ranks = self._rank_text(required_words, required_scores.take(indexes, axis=1), indexes)
        for word in optional_words:
            ranks += self._words.score_word(word)[indexes] * (OPTIONAL_WORD_WEIGHT / len(optional_words))
        ranks += self._importances[indexes] * IMPORTANCE_WEIGHT
        if origin is not None:
            ranks += PROXIMITY_WEIGHT / (1 + self._calculate_distances(origin)[indexes] / HALF_PROXIMITY_METERS)

        top_indexes = np.argpartition(-ranks, min(CANDIDATE_COUNT, len(ranks) - 1))[:CANDIDATE_COUNT]
        ranked_indexes = indexes[top_indexes[np.argsort(-ranks[top_indexes])]]
        return _remove_repeated_streets([self._places[index] for index in ranked_indexes])

    def find_nearby_place(self, point: Coordinates) -> Place | None:
        """Return the most important point of interest whose radius covers `point`, preferring the nearer."""
        relative_distances = self._calculate_distances(point) / self._radiuses
        indexes = np.flatnonzero(self._is_point & (relative_distances <= 1))
        if len(indexes) == 0:
            return None
        ranks = self._importances[indexes] - relative_distances[indexes] / 2
        return self._places[int(indexes[ranks.argmax()])]

    def _score_required_words(self, words: list[str]) -> Scores:
        """Return a row of place scores per word. When no name has all the words, the rare ones may be typos."""
        scores = np.array([self._words.score_word(word) for word in words])
        if scores.min(axis=0).max(initial=0) <= ADDRESS_SCORE:
            for word, row in zip(words, scores, strict=True):
                if np.count_nonzero(row) < COMMON_WORD_PLACE_COUNT:
                    np.maximum(row, self._words.score_typos(word), out=row)
        return scores

    def _rank_text(self, words: list[str], scores: Scores, indexes: NDArray[np.intp]) -> Scores:
        """Return the mean word score, plus a bonus for the share of the name, or a whole alias, that `words` cover."""
        name_match_counts = (scores > ADDRESS_SCORE).sum(axis=0, dtype=np.int8)
        coverages = np.minimum(name_match_counts / self._name_word_counts[indexes], 1)
        coverages[np.isin(indexes, self._indexes_by_alias.get(" ".join(words), []))] = 1
        ranks: Scores = scores.mean(axis=0) + coverages * COVERAGE_WEIGHT
        return ranks

    def _calculate_distances(self, origin: Coordinates) -> Scores:
        """Return the distance to every place in meters, on a plane, which is accurate at city scale."""
        north = self._lats - origin.lat
        east = (self._lngs - origin.lng) * math.cos(math.radians(origin.lat))
        distances: Scores = np.sqrt(north * north + east * east) * METERS_PER_DEGREE
        return distances


def get_place_index(settings: Settings) -> PlaceIndex:
    """Return the process's place index for the active build."""
    return _load_place_index(get_build_directory(settings.map_directory))


@lru_cache(maxsize=1)
def _load_place_index(build_directory: Path) -> PlaceIndex:
    return PlaceIndex(*read_places_file(build_directory / PLACES_FILE_NAME))


def _count_name_words(place: Place) -> int:
    return max(1, sum(word not in GENERIC_WORDS for word in normalize_text(place.name).split()))


def _remove_repeated_streets(places: list[Place]) -> list[Place]:
    results: list[Place] = []
    for place in places:
        is_repeated = place.category is PlaceCategory.STREET and any(
            result.name == place.name
            and calculate_distance_meters(result.coordinates, place.coordinates) < SAME_STREET_METERS
            for result in results
        )
        if not is_repeated:
            results.append(place)
        if len(results) == MAX_RESULT_COUNT:
            break
    return results
