from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import func, select

from serba.backoffice.formatting import format_money
from serba.backoffice.record_view import Preview, RecordView
from serba.backoffice.urls import get_list_url
from serba.drivers.models import DriverProfile
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import IS_ACTIVE_ORDER, Order
from serba.orders.values import OrderStatus
from serba.pricing.schemas import OrderKind


class Metric(NamedTuple):
    label: str
    value: int | str
    icon: str
    url: str


class KindTotals(NamedTuple):
    kind: OrderKind
    order_count: int = 0
    completed_count: int = 0
    unfulfilled_count: int = 0
    completed_total: int = 0


async def sum_orders_of_today(uow: UnitOfWork) -> list[KindTotals]:
    is_completed = Order.status == OrderStatus.COMPLETED
    statement = select(
        Order.kind,
        func.count(),
        func.count().filter(is_completed),
        func.count().filter(Order.status.in_([OrderStatus.CANCELLED, OrderStatus.NO_DRIVER])),
        func.coalesce(func.sum(Order.total).filter(is_completed), 0),
    ).where(Order.created_at >= get_day_start(uow.today, uow.settings.timezone))
    rows = await uow.session.execute(statement.group_by(Order.kind))
    totals_by_kind = {kind: KindTotals(kind, *map(int, numbers)) for kind, *numbers in rows}
    return [totals_by_kind.get(kind, KindTotals(kind)) for kind in OrderKind]


async def list_metrics(uow: UnitOfWork, kind_totals: list[KindTotals]) -> list[Metric]:
    active_count = await uow.session.scalar(select(func.count()).select_from(Order).where(IS_ACTIVE_ORDER))
    online_count = await uow.session.scalar(select(func.count()).where(DriverProfile.online))
    completed_total = format_money(sum(totals.completed_total for totals in kind_totals))
    return [
        Metric("Orders today", sum(totals.order_count for totals in kind_totals), "receipt", get_list_url("orders")),
        Metric("Active orders", active_count or 0, "route", get_list_url("orders", tab="active")),
        Metric("Drivers online", online_count or 0, "motorbike", get_list_url("drivers", tab="online")),
        Metric("Completed today", completed_total, "cash", get_list_url("orders")),
    ]


async def load_queues(uow: UnitOfWork, views: Sequence[RecordView]) -> tuple[list[Metric], list[Preview]]:
    """Return the size of each tab that has a dashboard label, and the records of the urgent ones."""
    queues, alerts = [], []
    for view in views:
        for tab in view.tabs:
            if tab.dashboard_label:
                condition, url = tab.get_condition(uow.resources), get_list_url(view.slug, tab=tab.name)
                record_count = await uow.session.scalar(select(func.count()).select_from(view.model).where(condition))
                queues.append(Metric(tab.dashboard_label, record_count or 0, view.icon, url))
                if record_count and tab.is_urgent:
                    alerts.append(await view.load_preview(uow, tab.dashboard_label, condition, url))
    return sorted(queues, key=lambda queue: queue.value == 0), alerts


async def load_dashboard(uow: UnitOfWork, views: Sequence[RecordView]) -> dict[str, object]:
    kind_totals = await sum_orders_of_today(uow)
    queues, alerts = await load_queues(uow, views)
    metrics = await list_metrics(uow, kind_totals)
    return {"today": uow.today, "alerts": alerts, "metrics": metrics, "queues": queues, "kind_totals": kind_totals}
