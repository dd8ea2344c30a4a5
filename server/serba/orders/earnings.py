"""A driver's earnings per day and per job."""

from collections.abc import Collection
from datetime import date, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Bundle

from serba.drivers.debt import get_debt_level
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.pagination import Page, PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.orders.driver_schemas import DailyEarnings, EarningsResponse, EarningTotals, JobEarningResponse
from serba.orders.models import JobEarning, Order
from serba.orders.values import get_cash_amount
from serba.pricing.fares import round_to_km

DAYS_PER_WEEK = 7

JOB_AMOUNTS_BY_PERIOD = select(JobEarning.created_at, JobEarning.earning, JobEarning.tip, JobEarning.cash_kept).where(
    JobEarning.driver_id == bindparam("driver_id"),
    JobEarning.created_at >= bindparam("start"),
    JobEarning.created_at < bindparam("end"),
)
# Columns, because two ORM objects for each row would take twice as long.
JOB_COLUMNS: Bundle[Any] = Bundle(
    "job",
    JobEarning.id,
    JobEarning.created_at,
    JobEarning.order_id,
    JobEarning.earning,
    JobEarning.tip,
    JobEarning.cash_kept,
    Order.kind,
    Order.vehicle,
    Order.payment_method,
    Order.pickup_json["text"].astext.label("pickup_text"),
    Order.dropoff_json["text"].astext.label("dropoff_text"),
    Order.distance_meters,
    Order.subtotal,
    Order.fare,
    Order.discount,
    Order.total.label("order_total"),
)
JOBS_BY_DRIVER = PagedQuery(
    select(JOB_COLUMNS).join_from(JobEarning, Order).where(JobEarning.driver_id == bindparam("driver_id")), JobEarning
)


class JobAmounts(NamedTuple):
    earning: int
    tip: int
    cash_kept: int


def sum_jobs(jobs: Collection[JobAmounts]) -> EarningTotals:
    earning = sum(job.earning for job in jobs)
    tips = sum(job.tip for job in jobs)
    cash_kept = sum(job.cash_kept for job in jobs)
    return EarningTotals(
        job_count=len(jobs),
        earning=earning,
        tips=tips,
        total=earning + tips,
        cash_kept=cash_kept,
        wallet_change=earning + tips - cash_kept,
    )


async def group_week_jobs(uow: UnitOfWork, driver_id: UUID, today: date) -> dict[date, list[JobAmounts]]:
    timezone = uow.settings.timezone
    monday = today - timedelta(days=today.weekday())
    jobs_by_day: dict[date, list[JobAmounts]] = {monday + timedelta(days=index): [] for index in range(DAYS_PER_WEEK)}
    start, end = get_day_start(monday, timezone), get_day_start(monday + timedelta(weeks=1), timezone)
    rows = await uow.session.execute(JOB_AMOUNTS_BY_PERIOD, {"driver_id": driver_id, "start": start, "end": end})
    for created_at, earning, tip, cash_kept in rows:
        jobs_by_day[created_at.astimezone(timezone).date()].append(JobAmounts(earning, tip, cash_kept))
    return jobs_by_day


async def get_earnings(uow: UnitOfWork, driver_id: UUID) -> EarningsResponse:
    today = uow.today
    jobs_by_day = await group_week_jobs(uow, driver_id, today)
    account = await uow.session.get_one(UserAccount, driver_id)
    return EarningsResponse(
        today=sum_jobs(jobs_by_day[today]),
        week=sum_jobs([job for jobs in jobs_by_day.values() for job in jobs]),
        days=[
            DailyEarnings(**dict(sum_jobs(jobs)), date=day, is_today=day == today) for day, jobs in jobs_by_day.items()
        ],
        commission_debt=account.commission_debt,
        debt_level=get_debt_level(account.commission_debt),
    )


def serialize_job_earning(job: Row[*tuple[Any, ...]]) -> JobEarningResponse:
    return JobEarningResponse(
        order_id=job.order_id,
        kind=job.kind,
        vehicle=job.vehicle,
        payment_method=job.payment_method,
        pickup_text=job.pickup_text,
        dropoff_text=job.dropoff_text,
        distance_km=round_to_km(job.distance_meters),
        fare=job.fare,
        discount=job.discount,
        commission=job.fare - job.earning,
        earning=job.earning,
        tip=job.tip,
        total=job.earning + job.tip,
        cash_collected=get_cash_amount(job.payment_method, job.order_total),
        cash_advanced=get_cash_amount(job.payment_method, job.subtotal),
        cash_kept=job.cash_kept,
        wallet_change=job.earning + job.tip - job.cash_kept,
        created_at=job.created_at,
    )


async def list_job_earnings(uow: UnitOfWork, driver_id: UUID, page: PageRequest) -> Page[JobEarningResponse]:
    jobs, next_cursor = await JOBS_BY_DRIVER.fetch_page(uow.session, page, driver_id=driver_id)
    return Page(items=[serialize_job_earning(job) for job in jobs], next_cursor=next_cursor)
