import math
from collections.abc import Sequence
from functools import lru_cache
from pathlib import Path

import numpy as np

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
GENERIC_WORD_WEIGHT = 0.25
# With no place that matches every word, a result must match this share of them.
MIN_MATCHED_WORD_SHARE = 0.5

# The index holds a street once per village; the results show it once.
SAME_STREET_METERS = 5000
NEARBY_PLACE_METERS = 40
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

    def search_places(self, query: str, origin: Coordinates | None) -> list[Place]:
        words = split_query(query)
        if not words or not self._places:
            return []
        required_words = [word for word in words if word not in GENERIC_WORDS] or words
        word_scores = self._score_words(words, required_words)
        required_scores = np.array([word_scores[word] for word in required_words])

        matched_counts = (required_scores > 0).sum(axis=0, dtype=np.int8)
        if matched_counts.max() < len(required_words) * MIN_MATCHED_WORD_SHARE:
            return []
        indexes = np.flatnonzero(matched_counts == matched_counts.max())

        weights = [1 if word in required_words else GENERIC_WORD_WEIGHT for word in words]
        ranks = self._importances[indexes] * IMPORTANCE_WEIGHT
        for word, weight in zip(words, weights, strict=True):
            ranks += word_scores[word][indexes] * (weight / sum(weights))
        name_match_counts = (required_scores.take(indexes, axis=1) > ADDRESS_SCORE).sum(axis=0, dtype=np.int8)
        ranks += np.minimum(name_match_counts / self._name_word_counts[indexes], 1) * COVERAGE_WEIGHT
        if origin is not None:
            ranks += PROXIMITY_WEIGHT / (1 + self._calculate_distances(origin)[indexes] / HALF_PROXIMITY_METERS)

        best = np.argpartition(-ranks, min(CANDIDATE_COUNT, len(ranks) - 1))[:CANDIDATE_COUNT]
        return _remove_repeated_streets([self._places[index] for index in indexes[best[np.argsort(-ranks[best])]]])

    def find_nearby_place(self, point: Coordinates) -> Place | None:
        """Return the most important point of interest within NEARBY_PLACE_METERS, preferring the nearer."""
        distances = self._calculate_distances(point)
        indexes = np.flatnonzero(self._is_point & (distances <= NEARBY_PLACE_METERS))
        if len(indexes) == 0:
            return None
        ranks = self._importances[indexes] - distances[indexes] / (2 * NEARBY_PLACE_METERS)
        return self._places[int(indexes[ranks.argmax()])]

    def _score_words(self, words: list[str], required_words: list[str]) -> dict[str, Scores]:
        """Score the words as typed, and with typos too when no place has all of them in its name."""
        word_scores = {word: self._words.score_word(word) for word in words}
        if np.minimum.reduce([word_scores[word] for word in required_words]).max() <= ADDRESS_SCORE:
            for word in required_words:
                word_scores[word] = np.maximum(word_scores[word], self._words.score_typos(word))
        return word_scores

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
