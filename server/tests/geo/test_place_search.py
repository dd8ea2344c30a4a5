import pytest

from dev.sample_map.osm_document import OsmDocument
from serba.geo.places.records import Place
from serba.geo.places.search import PlaceIndex
from serba.geo.places.service import search_places
from serba.geo.schemas import PlaceCategory
from tests.geo.grid_map import PICKUP, create_location, get_position


def create_place(name, *, address="", aliases=(), east_meters=0, importance=0.3, category=PlaceCategory.OTHER):
    location = create_location(east_meters)
    return Place(category, name, list(aliases), address, location.lat, location.lng, importance)


def search_index(places, query):
    return PlaceIndex(places, []).search_places(query, PICKUP)


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("kasab", "Kota Kasablanka"),
        ("  KASABLANKA   kota ", "Kota Kasablanka"),
        ("gg. mawar 3", "Gang Mawar III"),
        ("rumah sakit pelni", "RS Pelni"),
        ("sman 8", "SMA Negeri 8"),
        ("rscm", "Rumah Sakit Cipto Mangunkusumo"),
        ("jl. m.h. thamrin", "Jalan Mohammad Husni Thamrin"),
        ("sudriman", "Jalan Jenderal Sudirman"),
        ("grandindonesia", "Grand Indonesia"),
        ("cafe batavia", "Café Batavia"),
        ("mcdonalds", "McDonald's"),
        ("Jl. Kebon Sirih No.12, RT.1/RW.2, Gambir, Jakarta Pusat 10340", "Jalan Kebon Sirih"),
    ],
)
def test_query_as_typed_finds_place(query, name):
    results = search_index([create_place("Jalan Pusat 12"), create_place(name)], query)

    assert [place.name for place in results] == [name]


@pytest.mark.parametrize("query", ["", " , ", "%_\\", "🙂", "zzzzqq"])
def test_query_without_matching_word_finds_nothing(query):
    assert search_index([create_place("Stasiun Gambir")], query) == []


def test_map_without_places_finds_nothing():
    assert search_index([], "gambir") == []


def test_whole_alias_ranks_above_part_of_name():
    monument = create_place("Monumen Nasional", aliases=["Monas"])

    assert search_index([create_place("Parkir Timur Monas"), monument], "monas")[0] == monument


def test_nearer_branch_ranks_first():
    far_branch, near_branch = (create_place("Indomaret", east_meters=meters) for meters in (5000, 500))

    assert search_index([far_branch, near_branch], "indomaret") == [near_branch, far_branch]


def test_landmark_ranks_above_slightly_nearer_shop():
    mall = create_place("Plaza Senayan", east_meters=2000, importance=0.9)

    assert search_index([create_place("Apotek Senayan", east_meters=1000), mall], "senayan")[0] == mall


@pytest.mark.parametrize("query", ["indomaret tebet", "indomaret, tebet"])
def test_area_in_query_selects_branch(query):
    tebet_branch = create_place("Indomaret", address="Tebet", east_meters=2000)

    assert search_index([create_place("Indomaret", address="Menteng"), tebet_branch], query)[0] == tebet_branch


def test_long_street_is_listed_once_at_its_nearest_part():
    far_part, near_part = (
        create_place("Jalan Panjang", east_meters=meters, category=PlaceCategory.STREET) for meters in (3000, 1000)
    )

    assert search_index([far_part, near_part], "panjang") == [near_part]


def test_import_merges_neighbouring_places_with_one_name(import_document, map_settings):
    document = OsmDocument()
    document.add_way([get_position(0, 0), get_position(300, 0)], {"highway": "primary", "name": "Jalan Casablanca"})
    document.add_node(get_position(50, 10), {"highway": "bus_stop", "name": "KOTA KASABLANKA", "alt_name": "Kokas"})
    document.add_node(get_position(50, 120), {"shop": "mall", "name": "Kota Kasablanka"})
    import_document(document)

    results = search_places(map_settings, query="kokas", origin=None)

    assert [(place.name, place.category) for place in results] == [("Kota Kasablanka", "mall")]
