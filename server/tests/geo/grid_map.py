"""The map of the test suite: a 12x12 km street grid with 500 m blocks around (-6.2, 106.82)."""

from dev.sample_map.osm_document import OsmDocument
from serba.geo.schemas import Location

CENTER_LAT, CENTER_LNG = -6.2, 106.82
METERS_PER_DEGREE_LAT, METERS_PER_DEGREE_LNG = 110_587, 110_673
GRID_OFFSETS = range(-6000, 6001, 500)


def get_position(east_meters, north_meters):
    return CENTER_LNG + east_meters / METERS_PER_DEGREE_LNG, CENTER_LAT + north_meters / METERS_PER_DEGREE_LAT


def create_location(east_meters=0, north_meters=0, text="Jalan Uji"):
    """Return a location by its offset from the centre. Multiples of 500 m are junctions."""
    lng, lat = get_position(east_meters, north_meters)
    return Location(text=text, lat=round(lat, 7), lng=round(lng, 7))


PICKUP = create_location(text="Stasiun Gambir")
# 4.0 km from PICKUP by road, for both vehicles.
DROPOFF = create_location(north_meters=-4000, text="Grand Indonesia")
# The fastest car route between these two takes the toll road.
TOLL_PICKUP = create_location(-6000, 6000, "Gerbang Barat")
TOLL_DROPOFF = create_location(6000, 6000, "Gerbang Timur")
# On a road that has no connection to the grid.
ISLAND = create_location(0, 20_000, "Pulau Uji")
# More than 500 m from every road.
OFF_ROAD = create_location(0, 60_000, "Laut Jawa")


def create_grid_document():
    document = OsmDocument()
    for number, offset in enumerate(GRID_OFFSETS, start=1):
        column = [get_position(offset, north) for north in GRID_OFFSETS]
        row = [get_position(east, offset) for east in GRID_OFFSETS]
        document.add_way(column, {"highway": "secondary", "name": f"Jalan Bujur {number}"})
        document.add_way(row, {"highway": "secondary", "name": f"Jalan Lintang {number}"})

    toll_road = [get_position(*offset) for offset in [(-6000, 6000), (-5500, 6200), (5500, 6200), (6000, 6000)]]
    document.add_way(toll_road, {"highway": "motorway", "toll": "yes", "oneway": "no", "name": "Jalan Tol Uji"})
    document.add_way([get_position(-200, 20_000), get_position(200, 20_000)], {"highway": "residential"})

    document.add_node(get_position(15, 15), {"railway": "station", "name": "Gambir"})
    document.add_node(get_position(15, -3985), {"shop": "mall", "name": "Grand Indonesia"})
    village = [get_position(*offset) for offset in [(-900, -900), (900, -900), (900, 900), (-900, 900), (-900, -900)]]
    document.add_way(village, {"boundary": "administrative", "admin_level": "7", "name": "Menteng"})
    return document
