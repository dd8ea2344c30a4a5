from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.promos.models import Promo
from serba.promos.schemas import PromoInput

FIELD_NAMES = ("code", "title", "services", "discount_pct", "max_discount", "min_spend", "per_user_limit")
DAILY_PROMOS = [
    ("HEMAT20", "Diskon 20% perjalanan", ["ride"], 20, 15_000, 20_000, 1),
    ("KENYANG30", "Makan hemat 30%", ["food"], 30, 20_000, 40_000, 2),
    ("KIRIM25", "Kirim paket diskon 25%", ["courier"], 25, 10_000, 15_000, 3),
    ("SERBA10", "10% di semua layanan", ["ride", "food", "courier"], 10, 8_000, 0, 5),
]
# From Monday to Sunday.
WEEKDAY_PROMOS = [
    ("SENINSERU", "Makan bareng 40%", ["food"], 40, 40_000, 100_000, 1),
    ("SELASAGAS", "Selasa jalan jauh 35%", ["ride"], 35, 25_000, 50_000, 1),
    ("RABUJAJAN", "Rabu jajan 25%", ["food"], 25, 10_000, 25_000, 1),
    ("KAMISKIRIM", "Kamis kirim 40%", ["courier"], 40, 15_000, 25_000, 1),
    ("JUMATBERKAH", "Jumat berbagi 35%", ["food", "courier"], 35, 30_000, 75_000, 1),
    ("MALMING", "Malam minggu 30%", ["ride"], 30, 20_000, 30_000, 1),
    ("MINGGUMAGER", "Minggu santai 40%", ["food"], 40, 30_000, 80_000, 1),
]


def list_promo_inputs(day: date) -> list[PromoInput]:
    return [
        PromoInput.model_validate(dict(zip(FIELD_NAMES, values, strict=True)) | {"valid_date": day})
        for values in [*DAILY_PROMOS, WEEKDAY_PROMOS[day.weekday()]]
    ]


async def ensure_daily_promos(uow: UnitOfWork) -> None:
    """Create the missing sample promos of today and tomorrow, and keep any that an operator changed."""
    promos = [*list_promo_inputs(uow.today), *list_promo_inputs(uow.today + timedelta(days=1))]
    # Promos are listed in creation order.
    rows = [
        promo.model_dump(by_alias=False) | {"created_at": uow.now + timedelta(milliseconds=index)}
        for index, promo in enumerate(promos)
    ]
    await uow.session.execute(insert(Promo).on_conflict_do_nothing(), rows)
