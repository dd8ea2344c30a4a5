"""The columns of each kind of file. A row holds a record and, optionally, one of its children."""

from dataclasses import dataclass
from datetime import date, time
from enum import StrEnum
from functools import cached_property
from typing import Any, NamedTuple

from pydantic import BaseModel

from serba.catalogue_import.fields import get_default_values
from serba.catalogue_import.vocabulary import normalize_term
from serba.dramas.models import Episode, Title
from serba.dramas.schemas import EpisodeInput, TitleInput
from serba.promos.models import Promo
from serba.promos.schemas import PromoInput
from serba.restaurants.models import MenuItem, Restaurant
from serba.restaurants.schemas import MenuItemInput, RestaurantInput


class ImportKind(StrEnum):
    RESTAURANTS = "restaurants"
    PROMOS = "promos"
    TITLES = "titles"


class ImportColumn(NamedTuple):
    header: str
    indonesian_header: str
    field_name: str
    example: object


@dataclass(frozen=True)
class RecordType:
    plural_name: str
    model: type[Any]
    input_model: type[BaseModel]
    # The natural key, by which a repeated import finds the record.
    key_fields: tuple[str, ...]
    columns: tuple[ImportColumn, ...]
    # Set for a child: the model's foreign key to its parent.
    parent_id_field: str = ""
    # Optional in `input_model`, but an import cannot create the record without them.
    extra_required_fields: tuple[str, ...] = ()

    @cached_property
    def defaults(self) -> dict[str, object]:
        return get_default_values(self.input_model)

    @cached_property
    def required_fields(self) -> list[str]:
        field_names = [column.field_name for column in self.columns]
        return [name for name in field_names if name not in self.defaults or name in self.extra_required_fields]

    def get_header(self, field_name: str) -> str:
        return next(column.header for column in self.columns if column.field_name == field_name)


@dataclass(frozen=True)
class ImportFormat:
    parent: RecordType
    child: RecordType | None = None

    @property
    def record_types(self) -> list[RecordType]:
        return [self.parent, self.child] if self.child else [self.parent]

    @property
    def columns(self) -> list[ImportColumn]:
        return [column for record_type in self.record_types for column in record_type.columns]

    @property
    def key_headers(self) -> list[str]:
        return [self.parent.get_header(field_name) for field_name in self.parent.key_fields]

    def index_headers(self) -> dict[str, str]:
        """Map each accepted spelling, normalized, to the column's header."""
        return {
            normalize_term(spelling): column.header
            for column in self.columns
            for spelling in (column.header, column.indonesian_header)
        }


RESTAURANT_COLUMNS = (
    ImportColumn("restaurant_code", "kode_restoran", "code", "WARUNG-01"),
    ImportColumn("restaurant_name", "nama_restoran", "name", "Warung Contoh"),
    ImportColumn("cuisine", "jenis_masakan", "cuisine", "indonesian"),
    ImportColumn("address", "alamat", "address", "Jl. Sabang No. 1, Jakarta Pusat"),
    ImportColumn("latitude", "lintang", "lat", -6.1852),
    ImportColumn("longitude", "bujur", "lng", 106.8251),
    ImportColumn("opens_at", "jam_buka", "opens_at", time(8)),
    ImportColumn("closes_at", "jam_tutup", "closes_at", time(21, 30)),
    ImportColumn("listed", "ditampilkan", "is_listed", "yes"),
)
DISH_COLUMNS = (
    ImportColumn("dish_code", "kode_menu", "code", "NASGOR"),
    ImportColumn("section", "kategori", "section", "Makanan"),
    ImportColumn("dish_name", "nama_menu", "name", "Nasi Goreng"),
    ImportColumn("description", "deskripsi", "description", "Dengan telur dan kerupuk"),
    ImportColumn("price", "harga", "price", 25_000),
    ImportColumn("available", "tersedia", "available", "yes"),
    ImportColumn("sort_order", "urutan", "sort_order", 1),
)
PROMO_COLUMNS = (
    ImportColumn("code", "kode", "code", "CONTOH20"),
    ImportColumn("valid_date", "tanggal", "valid_date", date(2027, 1, 15)),
    ImportColumn("title", "judul", "title", "Diskon 20% perjalanan"),
    ImportColumn("discount_pct", "diskon", "discount_pct", 20),
    ImportColumn("max_discount", "diskon_maksimal", "max_discount", 15_000),
    ImportColumn("min_spend", "minimal_belanja", "min_spend", 20_000),
    ImportColumn("services", "layanan", "services", "ride, courier"),
    ImportColumn("per_user_limit", "batas_per_pengguna", "per_user_limit", 1),
    ImportColumn("total_quota", "kuota", "total_quota", 500),
)
TITLE_COLUMNS = (
    ImportColumn("slug", "kode_judul", "slug", "judul-contoh"),
    ImportColumn("name", "judul", "name", "Judul Contoh"),
    ImportColumn("synopsis", "sinopsis", "synopsis", "Dua sahabat membuka warung kopi."),
    ImportColumn("genre", "genre", "genre", "comedy"),
    ImportColumn("release_year", "tahun", "release_year", 2026),
    ImportColumn("featured", "unggulan", "is_featured", "no"),
    ImportColumn("published", "ditayangkan", "is_published", "yes"),
)
EPISODE_COLUMNS = (
    ImportColumn("episode_no", "nomor_episode", "no", 1),
    ImportColumn("episode_name", "judul_episode", "name", "Hari Pertama"),
    ImportColumn("duration_seconds", "durasi_detik", "duration_s", 1_500),
    ImportColumn("hls_url", "alamat_hls", "hls_url", "https://video.example.com/contoh/1.m3u8"),
)

FORMATS = {
    ImportKind.RESTAURANTS: ImportFormat(
        RecordType("Restaurants", Restaurant, RestaurantInput, ("code",), RESTAURANT_COLUMNS),
        RecordType("Dishes", MenuItem, MenuItemInput, ("code",), DISH_COLUMNS, "restaurant_id"),
    ),
    ImportKind.PROMOS: ImportFormat(RecordType("Promos", Promo, PromoInput, ("code", "valid_date"), PROMO_COLUMNS)),
    ImportKind.TITLES: ImportFormat(
        RecordType("Titles", Title, TitleInput, ("slug",), TITLE_COLUMNS),
        RecordType("Episodes", Episode, EpisodeInput, ("no",), EPISODE_COLUMNS, "title_id", ("hls_url",)),
    ),
}
